import {minutesInDay} from 'date-fns/constants';
import {getLocalDate} from '../models/localDate';
import type {MasterData} from '../models/masterData';
import type {Operation} from '../models/operation';
import type {OperationRecord} from '../models/operationRecord';
import type {SqlExecutor} from './connection';
import {listTombstones} from './deletedOperationRepository';
import {readMasterData} from './masterDataQueries';
import {loadOperationRecords} from './operationRecords';
import {selectOperations} from './operationRepository';

export type OperationVersion = Pick<
  Operation,
  | 'id'
  | 'vehicleId'
  | 'farmId'
  | 'fieldId'
  | 'status'
  | 'receivedFixCount'
  | 'billedAt'
  | 'updatedAt'
>;

/** What a restore compares an archive with. */
export interface StoredState {
  masterData: MasterData;
  operations: Map<string, OperationVersion>;
  deletedOperationIds: Set<string>;
}

export async function readStoredState(
  transaction: SqlExecutor,
): Promise<StoredState> {
  const masterData = await readMasterData(transaction);
  const tombstones = await listTombstones(transaction);
  const versions = await transaction.execute<OperationVersion>(
    `SELECT id, vehicleId, farmId, fieldId, status, receivedFixCount, billedAt,
       updatedAt
     FROM operations`,
  );
  return {
    masterData,
    operations: new Map(versions.map(version => [version.id, version])),
    deletedOperationIds: new Set(tombstones.map(({id}) => id)),
  };
}

/** Returns the id of every operation, in insertion order. */
export async function listOperationIds(
  executor: SqlExecutor,
): Promise<string[]> {
  const rows = await executor.execute<{id: string}>(
    'SELECT id FROM operations ORDER BY rowid',
  );
  return rows.map(row => row.id);
}

export async function listRecordsByIds(
  transaction: SqlExecutor,
  operationIds: string[],
): Promise<OperationRecord[]> {
  const operations = await selectOperations(
    transaction,
    'WHERE id IN (SELECT value FROM json_each(?)) ORDER BY rowid',
    [JSON.stringify(operationIds)],
  );
  return loadOperationRecords(transaction, operations);
}

/** Returns whether a `startedAt` or `updatedAt` lies between the exclusive bounds. */
export async function hasOperationActivity(
  executor: SqlExecutor,
  afterMs: number,
  beforeMs: number,
): Promise<boolean> {
  // `startedAt` is indexed behind `localDate`. These dates cover any UTC offset.
  const firstDate = getLocalDate(afterMs, -minutesInDay);
  const lastDate = getLocalDate(beforeMs, minutesInDay);
  const rows = await executor.execute(
    `SELECT 1 FROM operations WHERE updatedAt > ? AND updatedAt < ?
     UNION ALL
     SELECT 1 FROM operations
     WHERE localDate BETWEEN ? AND ? AND startedAt > ? AND startedAt < ?
     LIMIT 1`,
    [afterMs, beforeMs, firstDate, lastDate, afterMs, beforeMs],
  );
  return rows.length > 0;
}
