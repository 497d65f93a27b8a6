import type {OperationVersion, StoredState} from '../../database/backupQueries';

export type MergeOutcome =
  'new' | 'updated' | 'unchanged' | 'billedConflict' | 'deletedHere';

/** What decides how an archived operation merges. */
export type ArchivedVersion = Pick<
  OperationVersion,
  'id' | 'farmId' | 'fieldId' | 'updatedAt'
>;

/**
 * Deleting a farm or field clears the reference without changing `updatedAt`.
 * The restore adds that row again, and its statement needs the operation too.
 */
function hasClearedReference(
  archived: ArchivedVersion,
  stored: OperationVersion,
): boolean {
  return (
    archived.updatedAt === stored.updatedAt &&
    ((stored.farmId === null && archived.farmId !== null) ||
      (stored.fieldId === null && archived.fieldId !== null))
  );
}

export function getMergeOutcome(
  archived: ArchivedVersion,
  state: StoredState,
): MergeOutcome {
  const stored = state.operations.get(archived.id);
  if (!stored) {
    return state.deletedOperationIds.has(archived.id) ? 'deletedHere' : 'new';
  }
  if (stored.status !== 'ended') {
    return 'unchanged';
  }
  const isNewer = archived.updatedAt > stored.updatedAt;
  if (stored.billedAt !== null) {
    return isNewer ? 'billedConflict' : 'unchanged';
  }
  return isNewer || hasClearedReference(archived, stored)
    ? 'updated'
    : 'unchanged';
}

export interface RestoreOptions {
  /** Also restores the operations that were deleted on this phone. */
  includeDeleted: boolean;
}

export function shouldRestoreOperation(
  archived: ArchivedVersion,
  state: StoredState,
  {includeDeleted}: RestoreOptions,
): boolean {
  const outcome = getMergeOutcome(archived, state);
  return (
    outcome === 'new' ||
    outcome === 'updated' ||
    (outcome === 'deletedHere' && includeDeleted)
  );
}
