import {buildSetup, MINUTE_MS} from '../test/builders';
import {
  createTestTracker,
  flushPromises,
  startTestOperation,
} from '../test/createTestTracker';
import {buildFix} from '../test/fixBuilders';

test('keeps location on until the last subscriber leaves', async () => {
  const app = await createTestTracker();
  const unsubscribeFirst = app.tracker.watchPosition();
  const unsubscribeSecond = app.tracker.watchPosition();

  unsubscribeFirst();
  unsubscribeFirst();
  await flushPromises();
  expect(app.locationSource.request?.isPersistent).toBe(false);

  unsubscribeSecond();
  await flushPromises();
  expect(app.locationSource.request).toBeNull();
});

test('keeps location on for an operation after the subscriber leaves', async () => {
  const app = await createTestTracker();
  const unsubscribe = app.tracker.watchPosition();

  await app.tracker.startOperation(buildSetup());
  unsubscribe();
  await flushPromises();

  expect(app.locationSource.request?.isPersistent).toBe(true);
});

test('starts location for a subscriber only with permission', async () => {
  const app = await createTestTracker();
  await app.changePermissions({location: 'denied'});
  app.tracker.watchPosition();
  await flushPromises();
  expect(app.locationSource.startCount).toBe(0);

  await app.changePermissions({location: 'granted'});
  await flushPromises();

  expect(app.locationSource.startCount).toBe(1);
});

test('reports no position without a subscriber', async () => {
  const app = await startTestOperation();

  await app.vehicle.driveTo(30);

  expect(app.listener.onPositionChange).not.toHaveBeenCalled();
});

test('gives a new subscriber the latest position and the thinned trail at once', async () => {
  const app = await startTestOperation();
  await app.vehicle.driveTo(30);
  await app.vehicle.standStill(MINUTE_MS);

  app.tracker.watchPosition();

  const position = app.listener.onPositionChange.mock.lastCall?.[0];
  expect(position?.fix.at).toBe(app.clock.now());
  expect(position?.distanceM).toBeCloseTo(30);
  expect(position?.trail).toHaveLength(4);
});

test('reports an inaccurate fix but not an invalid one', async () => {
  const app = await createTestTracker();
  const inaccurateFix = buildFix(0, {accuracyM: 200});
  app.tracker.watchPosition();

  await app.locationSource.replayFixes([
    inaccurateFix,
    buildFix(0, {lat: NaN}),
  ]);

  expect(app.listener.onPositionChange.mock.calls).toEqual([
    [{fix: inaccurateFix, distanceM: null, trail: []}],
  ]);
});
