import type {Field} from '../models/farm';
import type {SqlExecutor} from './connection';
import {upsertRows} from './rows';

/** Returns the fields of all farms. */
export function listFields(executor: SqlExecutor): Promise<Field[]> {
  return executor.execute('SELECT * FROM fields ORDER BY name COLLATE NOCASE');
}

export async function findField(
  executor: SqlExecutor,
  fieldId: string,
): Promise<Field | null> {
  const [field] = await executor.execute<Field>(
    'SELECT * FROM fields WHERE id = ?',
    [fieldId],
  );
  return field ?? null;
}

export function saveFields(
  executor: SqlExecutor,
  fields: Field[],
): Promise<void> {
  return upsertRows(executor, 'fields', fields);
}

export async function deleteField(
  executor: SqlExecutor,
  fieldId: string,
): Promise<void> {
  await executor.execute('DELETE FROM fields WHERE id = ?', [fieldId]);
}
