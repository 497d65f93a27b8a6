import type {OperationVersion, StoredState} from '../../database/backupQueries';
import type {Operation} from '../../models/operation';

export type MergeOutcome =
  'new' | 'updated' | 'unchanged' | 'billedConflict' | 'deletedHere';

export type ArchivedVersion = ReturnType<typeof toArchivedVersion>;

/** Keeps the properties that decide how an archived operation merges. */
export function toArchivedVersion(operation: Operation) {
  const {id, farmId, fieldId, receivedFixCount, updatedAt} = operation;
  return {id, farmId, fieldId, receivedFixCount, updatedAt};
}

/**
 * A copy with fewer fixes was backed up while the operation was running. It
 * lacks the later loads, so it is the older copy even if it was edited last.
 */
function isNewerCopy(
  archived: ArchivedVersion,
  stored: OperationVersion,
): boolean {
  return archived.receivedFixCount === stored.receivedFixCount
    ? archived.updatedAt > stored.updatedAt
    : archived.receivedFixCount > stored.receivedFixCount;
}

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
  const isNewer = isNewerCopy(archived, stored);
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
