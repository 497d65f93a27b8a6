import type {Tracker} from '../../tracking/trackerTypes';
import {buildSetup, SECOND_MS, ZONE} from '../builders';
import {
  createTestTracker,
  flushPromises,
  startTestOperation,
} from '../createTestTracker';
import {expectConsistentDatabase, readAllRecords} from './consistency';

async function countTwoLoadsOnFullDisk() {
  const app = await startTestOperation();
  app.sqlDatabase.setDiskFull(true);
  await app.vehicle.driveCycles(2);
  return app;
}

test('keeps counting and announcing loads in memory', async () => {
  const app = await countTwoLoadsOnFullDisk();

  expect(app.getLive()?.record.operation.finalCount).toBe(2);
  expect(app.notificationService.listTitles('load')).toEqual([
    'Load #1 – 09:46',
    'Load #2 – 09:50',
  ]);
});

test('tells the driver once', async () => {
  const app = await countTwoLoadsOnFullDisk();

  expect(app.getLive()?.hasStorageFailure).toBe(true);
  expect(app.notificationService.listTitles('storageWarning')).toEqual([
    'The count could not be saved',
  ]);
});

test('writes the loads and withdraws the warning once there is space', async () => {
  const app = await countTwoLoadsOnFullDisk();

  app.sqlDatabase.setDiskFull(false);
  await app.clock.advanceBy(5 * SECOND_MS);
  await flushPromises();

  expect((await app.readRecord(app.operationId)).operation.finalCount).toBe(2);
  expect(app.getLive()?.hasStorageFailure).toBe(false);
  expect(app.notificationService.displayed.has('storageWarning')).toBe(false);
  await expectConsistentDatabase(app);
});

test.each<[string, (tracker: Tracker) => Promise<unknown>]>([
  ['addLoad', tracker => tracker.addLoad()],
  ['undoLastLoad', tracker => tracker.undoLastLoad()],
  ['setPaused', tracker => tracker.setPaused(true)],
  ['changeZone', tracker => tracker.changeZone({...ZONE, radiusM: 100})],
  [
    'changeField',
    tracker =>
      tracker.changeField({
        farmId: null,
        fieldId: null,
        loadOnBoard: 'next_field',
      }),
  ],
  ['endOperation', tracker => tracker.endOperation()],
])(
  'a failed %s rejects and is not written later',
  async (_name, runCommand) => {
    const app = await countTwoLoadsOnFullDisk();

    await expect(runCommand(app.tracker)).rejects.toThrow('disk is full');
    app.sqlDatabase.setDiskFull(false);
    await app.vehicle.driveCycles(1);

    expect(await readAllRecords(app)).toMatchObject([
      {
        operation: {status: 'active', finalCount: 3, zone: ZONE},
        corrections: [],
        pauses: [],
        zoneChanges: [],
      },
    ]);
  },
);

test('a failed startOperation leaves location off', async () => {
  const app = await createTestTracker();
  app.sqlDatabase.setDiskFull(true);

  await expect(app.tracker.startOperation(buildSetup())).rejects.toThrow(
    'disk is full',
  );

  expect(app.getLive()).toBeNull();
  expect(app.locationSource.request).toBeNull();
});
