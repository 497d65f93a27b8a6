import {applyVisits} from '../counting/visitTracking';
import type {SqlExecutor} from '../database/connection';
import {appendLogEntries} from '../database/gpsLogRepository';
import {
  findOperationRecord,
  saveOperationRecord,
} from '../database/operationRecords';
import {findOperation} from '../database/operationRepository';
import {
  readTrackerState,
  saveTrackerState,
} from '../database/trackerStateRepository';
import type {OperationRecord} from '../models/operationRecord';
import {
  activateRecord,
  toTrackerState,
  type ActiveOperation,
} from './activeOperation';
import type {LogBuffer} from './logBuffer';
import {patchOperation, recomputeRecord} from './record/recomputeRecord';
import type {TrackerDependencies} from './trackerTypes';

/** Deleting a farm or field clears its id in the stored row, but not in memory. */
async function refreshForeignKeys(
  transaction: SqlExecutor,
  record: OperationRecord,
): Promise<OperationRecord> {
  const {farmId, fieldId} =
    (await findOperation(transaction, record.operation.id)) ?? record.operation;
  return patchOperation(record, {farmId, fieldId});
}

export type OperationStore = ReturnType<typeof createOperationStore>;

/** Holds the active operation, and writes what the database lacks of it. */
export function createOperationStore(
  {database, services, getLocalization}: TrackerDependencies,
  log: LogBuffer,
) {
  let active: ActiveOperation | null = null;
  let storedRecord: OperationRecord | null = null;
  let hasFailure = false;

  async function writeRecord(
    transaction: SqlExecutor,
    edited: OperationRecord,
  ) {
    const record = recomputeRecord(
      await refreshForeignKeys(transaction, edited),
      services.clock.now(),
      getLocalization().t,
    );
    await saveOperationRecord(transaction, record, storedRecord);
    return record;
  }

  /**
   * Stores `next` in one transaction, together with the buffered log and the
   * `finishedRecord` that it succeeds. A rejection leaves the store unchanged.
   */
  async function commit(
    next: ActiveOperation,
    finishedRecord?: OperationRecord,
  ) {
    const record = await database.runTransaction(async transaction => {
      if (finishedRecord) {
        await writeRecord(transaction, finishedRecord);
      }
      const writtenRecord = await writeRecord(
        transaction,
        applyVisits(next.record, next.visitState),
      );
      await saveTrackerState(transaction, toTrackerState(next));
      await appendLogEntries(transaction, log.getBufferedEntries());
      return writtenRecord;
    });
    log.markCommitted();
    hasFailure = false;
    active = record.operation.status === 'active' ? {...next, record} : null;
    storedRecord = active && record;
  }

  /** Stores the staged state. After a failure it stays in memory for a retry. */
  async function flush() {
    if (!active) {
      return;
    }
    try {
      await commit(active);
    } catch {
      hasFailure = true;
      active = {
        ...active,
        record: recomputeRecord(
          active.record,
          services.clock.now(),
          getLocalization().t,
        ),
      };
    }
  }

  async function initialize() {
    const state = await readTrackerState(database);
    storedRecord = state.activeOperationId
      ? await findOperationRecord(database, state.activeOperationId)
      : null;
    active = storedRecord && activateRecord(storedRecord, state);
  }

  return {
    commit,
    flush,
    initialize,
    hasFailure: () => hasFailure,
    getActive: () => active,
    requireActive(): ActiveOperation {
      if (!active) {
        throw new Error('An operation must be active, received none');
      }
      return active;
    },
    /** Changes the state in memory; the next commit or flush stores it. */
    stage(next: ActiveOperation) {
      active = next;
    },
  };
}
