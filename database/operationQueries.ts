import type {DateRange, LocalDate} from '../models/localDate';
import {groupOperations, type OperationGroup} from '../models/totals';
import type {SqlExecutor} from './connection';
import {selectOperations} from './operationRepository';

export interface UnbilledTotals extends DateRange {
  farmId: string;
  operationCount: number;
  loadCount: number;
}

/**
 * Returns the latest `dayCount` days with ended operations before `beforeDate`,
 * newest first. Each group's key is its date.
 */
export async function listLatestDays(
  executor: SqlExecutor,
  beforeDate: LocalDate,
  dayCount: number,
): Promise<OperationGroup[]> {
  const operations = await selectOperations(
    executor,
    `WHERE status = 'ended' AND localDate IN (
       SELECT DISTINCT localDate FROM operations
       WHERE status = 'ended' AND localDate < ?
       ORDER BY localDate DESC LIMIT ?
     ) ORDER BY localDate DESC, startedAt DESC`,
    [beforeDate, dayCount],
  );
  return groupOperations(operations, operation => operation.localDate);
}

/** Returns one row per farm that has unbilled operations. */
export function listUnbilledTotals(
  executor: SqlExecutor,
): Promise<UnbilledTotals[]> {
  return executor.execute(
    `SELECT farmId, COUNT(*) AS operationCount, SUM(finalCount) AS loadCount,
       MIN(localDate) AS startDate, MAX(localDate) AS endDate
     FROM operations
     WHERE status = 'ended' AND billedAt IS NULL AND farmId IS NOT NULL
     GROUP BY farmId`,
  );
}

export async function hasVehicleOperations(
  executor: SqlExecutor,
  vehicleId: string,
): Promise<boolean> {
  const rows = await executor.execute(
    'SELECT 1 FROM operations WHERE vehicleId = ? LIMIT 1',
    [vehicleId],
  );
  return rows.length > 0;
}
