import type {Visit} from '../models/visit';
import type {SqlExecutor} from './connection';
import {selectChildRows, upsertRows} from './rows';

export function listVisits(
  executor: SqlExecutor,
  operationIds: string[],
): Promise<Visit[]> {
  return selectChildRows(executor, 'visits', operationIds);
}

export function saveVisits(
  executor: SqlExecutor,
  visits: Visit[],
): Promise<void> {
  return upsertRows(executor, 'visits', visits);
}
