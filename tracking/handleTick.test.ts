import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../test/builders';
import {
  flushPromises,
  startTestOperation,
  type TestTracker,
} from '../test/createTestTracker';

function getRestartCount(app: TestTracker) {
  return app.getLive()?.record.operation.watchdogRestarts;
}

describe('watchdog', () => {
  test.each([
    [89, 0],
    [90, 1],
    [179, 1],
    [180, 2],
  ])(
    'after %i s without fixes has restarted %i times',
    async (seconds, restartCount) => {
      const app = await startTestOperation();

      await app.clock.advanceBy(seconds * SECOND_MS);

      expect(getRestartCount(app)).toBe(restartCount);
    },
  );

  test('does not restart during a 20-minute standstill', async () => {
    const app = await startTestOperation();

    await app.vehicle.standStill(20 * MINUTE_MS);

    expect(getRestartCount(app)).toBe(0);
  });

  test('keeps the side across a restart', async () => {
    const app = await startTestOperation();
    await app.vehicle.visitZone();

    await app.clock.advanceBy(100 * SECOND_MS);

    expect(app.getLive()?.side).toBe('inside');
  });

  test('warns once until fixes return', async () => {
    const app = await startTestOperation();
    await app.clock.advanceBy(10 * MINUTE_MS);
    expect(app.getLive()?.hasLocationFailure).toBe(true);

    await app.vehicle.visitZone();

    expect(app.getLive()?.hasLocationFailure).toBe(false);
    expect(app.notificationService.listTitles('locationWarning')).toHaveLength(
      1,
    );
    expect(app.notificationService.displayed.has('locationWarning')).toBe(
      false,
    );
  });

  test('still times out after the clock steps back', async () => {
    const app = await startTestOperation();

    app.clock.setTime(app.clock.now() - HOUR_MS);
    await app.clock.advanceBy(100 * SECOND_MS);

    expect(getRestartCount(app)).toBe(1);
  });

  test('does not take a forward clock step for a timeout', async () => {
    const app = await startTestOperation();

    app.clock.setTime(app.clock.now() + HOUR_MS);
    await app.clock.advanceBy(10 * SECOND_MS);

    expect(getRestartCount(app)).toBe(0);
  });
});

describe('heartbeat', () => {
  test('renews the status notification once a minute', async () => {
    const app = await startTestOperation();

    await app.vehicle.standStill(3 * MINUTE_MS);
    await flushPromises();

    expect(app.notificationService.listTitles('status')).toHaveLength(4);
  });

  test('keeps "Counting has stopped" five minutes ahead', async () => {
    const app = await startTestOperation();

    await app.vehicle.standStill(3 * MINUTE_MS);
    await flushPromises();

    expect(
      app.notificationService.scheduled.get('countingStopped'),
    ).toMatchObject({
      title: 'Counting has stopped. Open Tallygate.',
      timestampMs: app.clock.now() + 5 * MINUTE_MS,
    });
  });
});

test('commits the buffered log every 30 s', async () => {
  const app = await startTestOperation();
  const runTransaction = jest.spyOn(app.database, 'runTransaction');

  await app.vehicle.standStill(5 * MINUTE_MS);

  expect(runTransaction).toHaveBeenCalledTimes(10);
});
