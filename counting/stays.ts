import type {OperationRecord} from '../models/operationRecord';
import type {Visit} from '../models/visit';
import type {ZoneEvent} from '../models/zoneEvent';

/** The period inside the zone that a count begins or ends. */
export interface Stay {
  durationMs: number;
  /** The longer of the adjacent periods outside the zone in the same visit. */
  excursionMs: number;
}

export function getStay(
  count: ZoneEvent,
  visit: Visit,
  {events, operation}: OperationRecord,
): Stay {
  const visitEndedAt =
    visit.endedAt ?? operation.endedAt ?? Number.MAX_SAFE_INTEGER;
  const entryIndex = events.indexOf(count) - (count.type === 'exit' ? 1 : 0);

  // Entries and exits do not alternate where the side was unknown.
  function findEventTime(index: number, type: ZoneEvent['type']) {
    const event = events[index];
    return event?.type === type &&
      event.at >= visit.startedAt &&
      event.at <= visitEndedAt
      ? event.at
      : null;
  }

  const enteredAt = findEventTime(entryIndex, 'enter') ?? visit.startedAt;
  const exitedAt = findEventTime(entryIndex + 1, 'exit') ?? visitEndedAt;
  const previousExitAt = findEventTime(entryIndex - 1, 'exit') ?? enteredAt;
  const nextEntryAt = findEventTime(entryIndex + 2, 'enter') ?? exitedAt;
  return {
    durationMs: exitedAt - enteredAt,
    excursionMs: Math.max(enteredAt - previousExitAt, nextEntryAt - exitedAt),
  };
}
