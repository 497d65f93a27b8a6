import type {Database, SqlExecutor} from '../database/connection';
import {saveOperationRecord} from '../database/operationRecords';
import {findOperation, saveOperations} from '../database/operationRepository';
import type {Operation} from '../models/operation';
import type {OperationRecord} from '../models/operationRecord';
import type {Clock} from '../services/Clock';
import type {Localization} from '../utils/localization';
import {getNextUpdatedAt, recomputeRecord} from './record/recomputeRecord';
import {readEndedRecord} from './storedRecords';

export interface EditContext {
  database: Database;
  clock: Clock;
  localization: Localization;
}

export function editEndedRecord(
  {database, clock, localization}: EditContext,
  operationId: string,
  edit: (
    record: OperationRecord,
    transaction: SqlExecutor,
  ) => OperationRecord | Promise<OperationRecord>,
): Promise<void> {
  return database.runTransaction(async transaction => {
    const storedRecord = await readEndedRecord(transaction, operationId);
    const editedRecord = await edit(storedRecord, transaction);
    const record = recomputeRecord(editedRecord, clock.now(), localization.t);
    await saveOperationRecord(transaction, record, storedRecord);
  });
}

/** Skips each operation that is not ended, or for which `getChanges` returns null. */
export function patchEndedOperations(
  {database, clock}: EditContext,
  operationIds: string[],
  getChanges: (operation: Operation) => Partial<Operation> | null,
): Promise<void> {
  return database.runTransaction(async transaction => {
    for (const operationId of operationIds) {
      const operation = await findOperation(transaction, operationId);
      const changes = operation?.status === 'ended' && getChanges(operation);
      if (changes) {
        const updatedAt = getNextUpdatedAt(operation, clock.now());
        await saveOperations(transaction, [
          {...operation, ...changes, updatedAt},
        ]);
      }
    }
  });
}
