import {type Correction} from './correction';
import {
  compareByTime,
  createEventOutcomeLookup,
  listLoads,
  type EventOutcome,
} from './loads';
import type {OperationRecord, Pause, ZoneChange} from './operationRecord';
import type {ZoneEvent} from './zoneEvent';

export type TimelineEntry = {id: string; at: number | null} & (
  | ({type: 'event'; event: ZoneEvent} & EventOutcome)
  | {type: 'addedLoad'; correction: Correction; loadNumber: number}
  | {type: 'pause'; pause: Pause}
  | {type: 'zoneChange'; zoneChange: ZoneChange}
);

/** Returns everything that happened, in time order. Hand-entered loads have no entry. */
export function listTimeline({
  events,
  corrections,
  pauses,
  zoneChanges,
}: OperationRecord): TimelineEntry[] {
  const loads = listLoads(events, corrections);
  const getOutcome = createEventOutcomeLookup(loads, corrections);

  const entries: TimelineEntry[] = events.map(event => ({
    type: 'event',
    id: event.id,
    at: event.at,
    event,
    ...getOutcome(event.id),
  }));
  for (const {correction, loadNumber, at} of loads) {
    if (correction && correction.cause !== 'manual_entry') {
      entries.push({
        type: 'addedLoad',
        id: correction.id,
        at,
        correction,
        loadNumber,
      });
    }
  }
  for (const pause of pauses) {
    entries.push({type: 'pause', id: pause.id, at: pause.startedAt, pause});
  }
  for (const zoneChange of zoneChanges) {
    entries.push({
      type: 'zoneChange',
      id: zoneChange.id,
      at: zoneChange.at,
      zoneChange,
    });
  }
  return entries.sort(compareByTime);
}
