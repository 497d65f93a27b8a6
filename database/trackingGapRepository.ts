import type {TrackingGap} from '../models/visit';
import type {SqlExecutor} from './connection';
import {selectChildRows, upsertRows} from './rows';

export function listTrackingGaps(
  executor: SqlExecutor,
  operationIds: string[],
): Promise<TrackingGap[]> {
  return selectChildRows(executor, 'tracking_gaps', operationIds);
}

export function saveTrackingGaps(
  executor: SqlExecutor,
  gaps: TrackingGap[],
): Promise<void> {
  return upsertRows(executor, 'tracking_gaps', gaps);
}
