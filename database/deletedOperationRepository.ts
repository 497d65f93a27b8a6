import {z} from 'zod';
import {idSchema, timestampSchema} from '../models/entity';
import type {SqlExecutor} from './connection';
import {upsertRows} from './rows';

/** `id` is the id of the deleted operation. */
export const tombstoneSchema = z.object({
  id: idSchema,
  deletedAt: timestampSchema,
});
export type Tombstone = z.infer<typeof tombstoneSchema>;

/** Stores a tombstone, so that a restore does not silently undo the deletion. */
export function markOperationDeleted(
  executor: SqlExecutor,
  operationId: string,
  deletedAt: number,
): Promise<void> {
  return upsertRows(executor, 'deleted_operations', [
    {id: operationId, deletedAt},
  ]);
}

export function listTombstones(executor: SqlExecutor): Promise<Tombstone[]> {
  return executor.execute('SELECT * FROM deleted_operations ORDER BY rowid');
}

/** Adds the missing `tombstones`, and keeps none for an operation that exists. */
export async function mergeTombstones(
  transaction: SqlExecutor,
  tombstones: Tombstone[],
): Promise<void> {
  await transaction.execute(
    `INSERT OR IGNORE INTO deleted_operations (id, deletedAt)
     SELECT value ->> 'id', value ->> 'deletedAt' FROM json_each(?)`,
    [JSON.stringify(tombstones)],
  );
  await transaction.execute(
    'DELETE FROM deleted_operations WHERE id IN (SELECT id FROM operations)',
  );
}
