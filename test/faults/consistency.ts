import {range} from 'es-toolkit/math';
import {loadOperationRecords} from '../../database/operationRecords';
import {selectOperations} from '../../database/operationRepository';
import {readTrackerState} from '../../database/trackerStateRepository';
import {
  operationRecordSchema,
  type OperationRecord,
} from '../../models/operationRecord';
import type {TestTracker} from '../createTestTracker';

/** Returns every stored record, oldest first. */
export async function readAllRecords({database}: TestTracker) {
  return loadOperationRecords(
    database,
    await selectOperations(database, 'ORDER BY rowid', []),
  );
}

function expectConsistentRecord(record: OperationRecord) {
  const {operation, events, corrections} = operationRecordSchema.parse(record);
  const countActive = (type: string) =>
    corrections.filter(row => row.type === type && row.revokedAt === null)
      .length;

  expect(
    events.filter(event => event.counted).map(event => event.countNo),
  ).toEqual(range(1, operation.autoCount + 1));
  expect(operation.finalCount).toBe(
    operation.autoCount + countActive('add') - countActive('remove'),
  );
}

/** Counts, events, corrections and the tracker state must agree. */
export async function expectConsistentDatabase(app: TestTracker) {
  const records = await readAllRecords(app);
  records.forEach(expectConsistentRecord);

  const activeRecord = records.find(
    ({operation}) => operation.status === 'active',
  );
  const {activeOperationId} = await readTrackerState(app.database);
  expect(activeOperationId).toBe(activeRecord?.operation.id ?? null);
}
