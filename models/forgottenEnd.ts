import {millisecondsInMinute} from 'date-fns/constants';
import {listLoads} from './loads';
import type {OperationRecord} from './operationRecord';

/** Longer than the last trip to the field normally takes. */
const MIN_IDLE_DURATION_MS = 45 * millisecondsInMinute;

/** Returns the time of the last event or load, if the operation ended long after it. */
export function findEarlierEnd({
  operation,
  events,
  corrections,
}: OperationRecord): number | null {
  const activities = [...events, ...listLoads(events, corrections)];
  const lastActivityAt = Math.max(
    ...activities.map(activity => activity.at ?? 0),
  );
  const idleDurationMs = (operation.endedAt ?? 0) - lastActivityAt;
  return lastActivityAt > operation.startedAt &&
    idleDurationMs >= MIN_IDLE_DURATION_MS
    ? lastActivityAt
    : null;
}
