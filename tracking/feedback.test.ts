import {
  buildLocalization,
  GERMAN_LOCALE,
  HOUR_MS,
  MINUTE_MS,
} from '../test/builders';
import {
  createTestTracker,
  flushPromises,
  startTestOperation,
} from '../test/createTestTracker';

test('signals the target once, when it is reached', async () => {
  const app = await startTestOperation({target: {type: 'loads', loadCount: 2}});
  await app.vehicle.driveCycles(1);
  expect(app.notificationService.listTitles('reminder')).toEqual([]);

  await app.vehicle.driveCycles(2);

  expect(app.notificationService.listTitles('reminder')).toEqual([
    'Target reached',
  ]);
});

describe('the pause reminder', () => {
  async function enterZoneWhilePaused() {
    const app = await startTestOperation();
    await app.vehicle.driveCycles(1);
    await app.tracker.setPaused(true);
    await app.vehicle.visitZone();
    return app;
  }

  test('appears on entering the zone', async () => {
    const app = await enterZoneWhilePaused();

    expect(app.notificationService.displayed.get('reminder')?.title).toBe(
      'Counting is paused',
    );
  });

  test('disappears when the pause ends', async () => {
    const app = await enterZoneWhilePaused();

    await app.tracker.setPaused(false);
    await flushPromises();

    expect(app.notificationService.displayed.has('reminder')).toBe(false);
  });
});

test('reminds once, two hours after the last load', async () => {
  const app = await startTestOperation();
  await app.clock.advanceBy(HOUR_MS);
  await app.tracker.addLoad();
  await app.clock.advanceBy(119 * MINUTE_MS);
  expect(app.notificationService.listTitles('reminder')).toEqual([]);

  await app.clock.advanceBy(10 * MINUTE_MS);

  expect(app.notificationService.listTitles('reminder')).toEqual([
    'No load for two hours',
  ]);
});

test('follows a language change in texts and channel names', async () => {
  const app = await startTestOperation();

  app.getLocalization.mockReturnValue(buildLocalization(GERMAN_LOCALE));
  await app.vehicle.driveCycles(1);

  expect(app.notificationService.listTitles('load')).toEqual([
    'Fuhre Nr. 1 – 09:46',
  ]);
  expect(app.notificationService.channelNames?.loads).toBe('Gezählte Fuhren');
});

describe('testFeedback', () => {
  test('gives the tone, the vibration and a notification', async () => {
    const app = await createTestTracker();

    await app.tracker.testFeedback();

    expect(app.feedbackPlayer.tones).toEqual(['loud']);
    expect(app.feedbackPlayer.vibrationCount).toBe(1);
    expect(app.notificationService.listTitles('load')).toEqual([
      'Test – 09:45',
    ]);
  });

  test('rejects if a part fails', async () => {
    const app = await createTestTracker();
    jest
      .spyOn(app.feedbackPlayer, 'playTone')
      .mockRejectedValue(new Error('no audio'));

    await expect(app.tracker.testFeedback()).rejects.toThrow('no audio');
  });
});
