import type {Pause} from '../models/operationRecord';
import type {SqlExecutor} from './connection';
import {selectChildRows, upsertRows} from './rows';

export function listPauses(
  executor: SqlExecutor,
  operationIds: string[],
): Promise<Pause[]> {
  return selectChildRows(executor, 'pauses', operationIds);
}

export function savePauses(
  executor: SqlExecutor,
  pauses: Pause[],
): Promise<void> {
  return upsertRows(executor, 'pauses', pauses);
}
