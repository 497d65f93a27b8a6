import type {Farm} from '../models/farm';
import type {SqlExecutor} from './connection';
import {upsertRows} from './rows';

export function listFarms(executor: SqlExecutor): Promise<Farm[]> {
  return executor.execute('SELECT * FROM farms ORDER BY name COLLATE NOCASE');
}

export async function findFarm(
  executor: SqlExecutor,
  farmId: string,
): Promise<Farm | null> {
  const [farm] = await executor.execute<Farm>(
    'SELECT * FROM farms WHERE id = ?',
    [farmId],
  );
  return farm ?? null;
}

export function saveFarms(executor: SqlExecutor, farms: Farm[]): Promise<void> {
  return upsertRows(executor, 'farms', farms);
}

/** Deletes the farm with its fields. Operations keep their name snapshot. */
export async function deleteFarm(
  executor: SqlExecutor,
  farmId: string,
): Promise<void> {
  await executor.execute('DELETE FROM farms WHERE id = ?', [farmId]);
}
