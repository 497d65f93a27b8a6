import {isPaused} from '../../models/operationRecord';
import type {LocationBlocker} from '../../models/permissions';
import type {RootState} from '../store/store';
import {selectLiveOperation} from './liveSlice';
import {selectLocationBlocker} from './permissionsSlice';

/** Counting continues during 'storage_failure', and stops during the others. */
export type LiveInterruption =
  LocationBlocker | 'paused' | 'storage_failure' | 'location_failure';

/** Returns the most urgent reason why the operation is not running normally. */
export function selectLiveInterruption(
  state: RootState,
): LiveInterruption | null {
  const liveOperation = selectLiveOperation(state);
  const blocker = selectLocationBlocker(state);
  if (!liveOperation) {
    return null;
  }
  if (blocker) {
    return blocker;
  }
  if (isPaused(liveOperation.record)) {
    return 'paused';
  }
  if (liveOperation.hasStorageFailure) {
    return 'storage_failure';
  }
  return liveOperation.hasLocationFailure ? 'location_failure' : null;
}
