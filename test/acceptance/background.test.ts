import {SECOND_MS} from '../builders';
import {
  flushPromises,
  restartProcess,
  startTestOperation,
} from '../createTestTracker';

test('acceptance 7: locked screen counts a load and raises its notification', async () => {
  // No React tree is mounted and no screen watches the position.
  const app = await startTestOperation();

  await app.vehicle.driveCycles(1);

  const {operation} = await app.readRecord(app.operationId);
  expect(operation.finalCount).toBe(1);
  expect(app.notificationService.listTitles('load')).toEqual([
    'Load #1 – 09:46',
  ]);
});

test('acceptance 8: reboot restores the foreground notification and counting continues', async () => {
  const app = await startTestOperation();
  await app.vehicle.driveCycles(1);

  const rebootedApp = await restartProcess(app);

  expect(rebootedApp.notificationService.listTitles('status')).toEqual([
    'Counting · 1 load',
  ]);
  await rebootedApp.vehicle.driveCycles(1);
  const {operation} = await rebootedApp.readRecord(app.operationId);
  expect(operation.finalCount).toBe(2);
});

test('acceptance 9: watchdog restarts location once in 100 s without fixes', async () => {
  const app = await startTestOperation();
  await app.vehicle.visitZone();

  await app.clock.advanceBy(100 * SECOND_MS);
  await flushPromises();

  const log = await app.tracker.readLog(500);
  expect(log.filter(entry => entry.type === 'restart')).toHaveLength(1);
  expect(app.getLive()?.record.operation.watchdogRestarts).toBe(1);
  expect(app.locationSource.startCount).toBe(2);
});
