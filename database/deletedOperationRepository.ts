import type {SqlExecutor} from './connection';
import {upsertRows} from './rows';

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
