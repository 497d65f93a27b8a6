import {
  createEmptyPhone,
  wrapTestPhone,
} from '../../test/backup/createTestPhone';
import {buildRecord, HOUR_MS, MINUTE_MS, START_AT} from '../../test/builders';
import {startTestOperation} from '../../test/createTestTracker';
import {endRunningRecord} from './endRunningRecord';

function buildRunningRecord(updatedAt: number) {
  return buildRecord(1, {
    id: 'operation-1',
    status: 'active',
    endedAt: null,
    savedAt: null,
    updatedAt,
  });
}

test('ends the operation at its last update', () => {
  const updatedAt = START_AT + HOUR_MS;

  const {operation} = endRunningRecord(buildRunningRecord(updatedAt));

  expect(operation).toMatchObject({
    status: 'ended',
    endedAt: updatedAt,
    updatedAt,
    savedAt: null,
  });
});

test('does not end the operation before its last event', () => {
  const {operation} = endRunningRecord(buildRunningRecord(START_AT));

  expect(operation.endedAt).toBe(START_AT + 5 * MINUTE_MS);
});

test('closes an open pause and excludes it from the working time', () => {
  const updatedAt = START_AT + HOUR_MS;
  const pause = {
    id: 'pause-1',
    operationId: 'operation-1',
    startedAt: updatedAt - 10 * MINUTE_MS,
    endedAt: null,
  };

  const record = endRunningRecord({
    ...buildRunningRecord(updatedAt),
    pauses: [pause],
  });

  expect(record).toMatchObject({
    operation: {pausedDurationMs: 10 * MINUTE_MS},
    pauses: [{endedAt: updatedAt}],
  });
});

describe('a backup that was made while counting', () => {
  async function restoreRunningOperation() {
    const app = await startTestOperation();
    await app.vehicle.driveCycles(2);
    const driverPhone = wrapTestPhone(app, app.database);
    const officePhone = await createEmptyPhone();
    await officePhone.restoreArchive(await driverPhone.createArchive());
    return {app, driverPhone, officePhone};
  }

  test('restores the operation as ended', async () => {
    const {officePhone} = await restoreRunningOperation();

    expect(await officePhone.readRecords()).toMatchObject([
      {operation: {status: 'ended', finalCount: 2}},
    ]);
  });

  test('is superseded by a backup of the finished operation', async () => {
    const {app, driverPhone, officePhone} = await restoreRunningOperation();
    await app.vehicle.driveCycles(1);
    await app.tracker.endOperation();

    await officePhone.restoreArchive(await driverPhone.createArchive());

    expect(await officePhone.readRecords()).toEqual(
      await driverPhone.readRecords(),
    );
  });
});
