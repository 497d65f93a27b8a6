import {noop} from 'es-toolkit/function';
import {buildSetup, SECOND_MS} from '../builders';
import {
  createTestTracker,
  flushPromises,
  startTestOperation,
  type TestTracker,
} from '../createTestTracker';

const rejectCall = () => Promise.reject(new Error('service unavailable'));
const hangCall = () => new Promise<never>(noop);

const SERVICE_CALLS: [string, (app: TestTracker) => jest.SpyInstance][] = [
  ['the tone', app => jest.spyOn(app.feedbackPlayer, 'playTone')],
  ['the vibration', app => jest.spyOn(app.feedbackPlayer, 'vibrate')],
  [
    'showing a notification',
    app => jest.spyOn(app.notificationService, 'show'),
  ],
  [
    'scheduling a notification',
    app => jest.spyOn(app.notificationService, 'schedule'),
  ],
  [
    'cancelling a notification',
    app => jest.spyOn(app.notificationService, 'cancel'),
  ],
  [
    'reading the permissions',
    app => jest.spyOn(app.permissionService, 'getState'),
  ],
  ['switching the profile', app => jest.spyOn(app.locationSource, 'update')],
];

describe.each([
  ['rejects', rejectCall],
  ['hangs', hangCall],
])('when a call %s', (_name, implementation) => {
  test.each(SERVICE_CALLS)(
    '%s does not affect the count',
    async (_call, spyOnCall) => {
      const app = await startTestOperation();
      const spy = spyOnCall(app).mockImplementation(implementation);

      await app.vehicle.driveCycles(2);
      await app.tracker.endOperation();

      expect(spy).toHaveBeenCalled();
      expect((await app.readRecord(app.operationId)).operation.finalCount).toBe(
        2,
      );
    },
  );

  test('the next notification is still shown', async () => {
    const app = await createTestTracker();
    jest
      .spyOn(app.notificationService, 'createChannels')
      .mockImplementationOnce(implementation);
    await app.tracker.startOperation(buildSetup());

    await app.vehicle.driveCycles(1);

    expect(app.notificationService.displayed.get('status')?.title).toBe(
      'Counting · 1 load',
    );
  });

  test('the location start is retried before the watchdog timeout', async () => {
    const app = await createTestTracker();
    jest
      .spyOn(app.locationSource, 'start')
      .mockImplementationOnce(implementation);
    await app.tracker.startOperation(buildSetup());

    await app.vehicle.driveCycles(1);

    expect(app.getLive()).toMatchObject({
      hasLocationFailure: false,
      record: {operation: {finalCount: 1, watchdogRestarts: 0}},
    });
  });

  test('a watchdog restart gets past the stop', async () => {
    const app = await startTestOperation();
    jest.spyOn(app.locationSource, 'stop').mockImplementation(implementation);

    await app.clock.advanceBy(110 * SECOND_MS);
    await flushPromises();

    expect(app.locationSource.startCount).toBe(2);
  });
});

test('the driver is told when location fails to start', async () => {
  const app = await createTestTracker();
  jest.spyOn(app.locationSource, 'start').mockImplementation(rejectCall);

  await app.tracker.startOperation(buildSetup());
  await flushPromises();

  expect(app.getLive()?.hasLocationFailure).toBe(true);
  expect(app.notificationService.listTitles('locationWarning')).toEqual([
    'Loads are not being counted',
  ]);
});

test('a failed stop is retried when the app returns to the foreground', async () => {
  const app = await startTestOperation();
  jest.spyOn(app.locationSource, 'stop').mockImplementationOnce(rejectCall);
  await app.tracker.endOperation();
  await flushPromises();

  await app.tracker.refreshPermissions();

  expect(app.locationSource.request).toBeNull();
});
