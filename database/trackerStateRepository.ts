import type {Side} from '../models/zone';
import type {SqlExecutor} from './connection';
import {upsertRows} from './rows';

const ROW_ID = 1;

/** What the tracker needs, apart from the operation's record, to resume. */
export interface TrackerState {
  activeOperationId: string | null;
  lastSide: Side;
  /** Time of the last accepted fix, where a tracking gap would start. */
  lastFixAt: number;
  lastCountAt: number | null;
  /** A field change has already given the next counted load to another operation. */
  hasPendingRemoval: boolean;
  watchdogRestarts: number;
}

type TrackerStateRow = Omit<TrackerState, 'hasPendingRemoval'> & {
  hasPendingRemoval: number;
};

export async function readTrackerState(
  executor: SqlExecutor,
): Promise<TrackerState> {
  const [row] = await executor.execute<TrackerStateRow>(
    `SELECT activeOperationId, lastSide, lastFixAt, lastCountAt,
       hasPendingRemoval, watchdogRestarts
     FROM tracker_state`,
  );
  if (!row) {
    throw new Error('tracker_state must have one row, received none');
  }
  return {...row, hasPendingRemoval: row.hasPendingRemoval === 1};
}

export function saveTrackerState(
  executor: SqlExecutor,
  state: TrackerState,
): Promise<void> {
  return upsertRows(executor, 'tracker_state', [
    {...state, id: ROW_ID, hasPendingRemoval: Number(state.hasPendingRemoval)},
  ]);
}
