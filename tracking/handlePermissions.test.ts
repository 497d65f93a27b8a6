import type {PermissionState} from '../models/permissions';
import {MINUTE_MS, SECOND_MS} from '../test/builders';
import {
  flushPromises,
  restartProcess,
  startTestOperation,
} from '../test/createTestTracker';

const DOWNGRADE: Partial<PermissionState> = {backgroundLocation: 'blocked'};
const UPGRADE: Partial<PermissionState> = {backgroundLocation: 'granted'};

test.each<[Partial<PermissionState>, string]>([
  [DOWNGRADE, 'with the screen locked'],
  [{location: 'blocked'}, 'lost access'],
  [{isLocationPrecise: false}, 'precise location'],
  [{isLocationEnabled: false}, 'switched off'],
])('warns and counts nothing after the change %j', async (changes, cause) => {
  const app = await startTestOperation();
  await app.vehicle.visitZone();

  await app.changePermissions(changes);
  await app.vehicle.visitField();

  expect(
    app.notificationService.displayed.get('locationWarning')?.body,
  ).toContain(cause);
  expect(app.notificationService.displayed.get('status')?.title).toBe(
    'Not counting · 0 loads',
  );
  expect((await app.readRecord(app.operationId)).events).toEqual([]);
});

test('does not count the side change that happened without permission', async () => {
  const app = await startTestOperation();
  await app.vehicle.visitZone();
  await app.changePermissions(DOWNGRADE);
  await app.vehicle.visitField();

  await app.changePermissions(UPGRADE);
  await app.vehicle.visitField();

  expect(app.getLive()).toMatchObject({side: 'outside', record: {events: []}});
});

test('resumes without a provider event once permission is back', async () => {
  const app = await startTestOperation();
  await app.changePermissions(DOWNGRADE);

  app.permissionService.setState(UPGRADE);
  await app.vehicle.driveCycles(1);

  expect(app.getLive()?.record.operation.finalCount).toBe(1);
  expect(app.notificationService.displayed.has('locationWarning')).toBe(false);
});

test('notices a downgrade without a provider event within 30 s', async () => {
  const app = await startTestOperation();

  app.permissionService.setState(DOWNGRADE);
  await app.clock.advanceBy(30 * SECOND_MS);
  await flushPromises();

  expect(app.listener.onPermissionsChange).toHaveBeenLastCalledWith(
    expect.objectContaining(DOWNGRADE),
  );
});

test('suspends the watchdog without permission', async () => {
  const app = await startTestOperation();
  await app.changePermissions(DOWNGRADE);

  await app.clock.advanceBy(10 * MINUTE_MS);

  expect(app.getLive()?.record.operation.watchdogRestarts).toBe(0);
});

test('warns at launch if permission was withdrawn while the process was dead', async () => {
  const app = await startTestOperation();
  app.permissionService.setState(DOWNGRADE);

  const {notificationService} = await restartProcess(app);

  expect(notificationService.displayed.has('locationWarning')).toBe(true);
});
