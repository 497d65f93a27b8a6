import type {DateRange} from '../models/localDate';
import type {Operation} from '../models/operation';
import type {SqlValue} from '../services/SqlDatabase';
import type {SqlExecutor} from './connection';
import {parseJsonColumn, toJsonColumn, upsertRows} from './rows';

type OperationRow = ReturnType<typeof toRow>;
type Plausibility = Pick<Operation, 'snapshot' | 'warnings'>;

export interface OperationFilter extends DateRange {
  /** Omit it to include every operation in the range. */
  farmId?: string;
}

function toRow(operation: Operation) {
  const {zone, snapshot, warnings, capacity, target, price, ...columns} =
    operation;
  return {
    ...columns,
    centerLat: zone?.centerLat ?? null,
    centerLon: zone?.centerLon ?? null,
    radiusM: zone?.radiusM ?? null,
    plausibilityJson: JSON.stringify({snapshot, warnings}),
    capacityJson: toJsonColumn(capacity),
    targetJson: toJsonColumn(target),
    priceJson: toJsonColumn(price),
  };
}

function toOperation({
  centerLat,
  centerLon,
  radiusM,
  plausibilityJson,
  capacityJson,
  targetJson,
  priceJson,
  ...columns
}: OperationRow): Operation {
  const hasZone = centerLat !== null && centerLon !== null && radiusM !== null;
  return {
    ...columns,
    ...(JSON.parse(plausibilityJson) as Plausibility),
    zone: hasZone ? {centerLat, centerLon, radiusM} : null,
    capacity: parseJsonColumn(capacityJson),
    target: parseJsonColumn(targetJson),
    price: parseJsonColumn(priceJson),
  };
}

/** `clauses` is the SQL that follows the table name. For use in database/ only. */
export async function selectOperations(
  executor: SqlExecutor,
  clauses: string,
  parameters: SqlValue[],
): Promise<Operation[]> {
  const rows = await executor.execute<OperationRow>(
    `SELECT * FROM operations ${clauses}`,
    parameters,
  );
  return rows.map(toOperation);
}

export async function findOperation(
  executor: SqlExecutor,
  operationId: string,
): Promise<Operation | null> {
  const [operation] = await selectOperations(executor, 'WHERE id = ?', [
    operationId,
  ]);
  return operation ?? null;
}

/** Returns the ended operations that match the filter, oldest first. */
export function listEndedOperations(
  executor: SqlExecutor,
  {startDate, endDate, farmId}: OperationFilter,
): Promise<Operation[]> {
  return selectOperations(
    executor,
    `WHERE status = 'ended' AND localDate BETWEEN ? AND ?
     ${farmId ? 'AND farmId = ?' : ''} ORDER BY localDate, startedAt`,
    farmId ? [startDate, endDate, farmId] : [startDate, endDate],
  );
}

/** Returns the latest `limit` ended operations, newest first. */
export function listRecentOperations(
  executor: SqlExecutor,
  limit: number,
): Promise<Operation[]> {
  return selectOperations(
    executor,
    `WHERE status = 'ended' ORDER BY localDate DESC, startedAt DESC LIMIT ?`,
    [limit],
  );
}

export function saveOperations(
  executor: SqlExecutor,
  operations: Operation[],
): Promise<void> {
  return upsertRows(executor, 'operations', operations.map(toRow));
}

/** Deletes the operation with its child rows. Rejects if it is active. */
export async function deleteOperation(
  executor: SqlExecutor,
  operationId: string,
): Promise<void> {
  await executor.execute('DELETE FROM operations WHERE id = ?', [operationId]);
}
