import {isActiveCorrection, type Correction} from './correction';
import type {ZoneEvent} from './zoneEvent';

/** One transport that is part of `finalCount`. */
export interface Load {
  /** Position in time order, starting at 1. */
  loadNumber: number;
  /** Null for an added load whose time is unknown. */
  at: number | null;
  /** Exactly one of `event` and `correction` is set. */
  event: ZoneEvent | null;
  correction: Correction | null;
}

/** Returns the loads in time order; those without a time come last. */
export function listLoads(
  events: ZoneEvent[],
  corrections: Correction[],
): Load[] {
  const activeCorrections = corrections.filter(isActiveCorrection);
  const removedEventIds = new Set(
    activeCorrections.map(correction => correction.zoneEventId),
  );
  const countedLoads = events
    .filter(event => event.counted && !removedEventIds.has(event.id))
    .map(event => ({at: event.at, event, correction: null}));
  const addedLoads = activeCorrections
    .filter(correction => correction.type === 'add')
    .map(correction => ({at: correction.loadAt, event: null, correction}));

  return [...countedLoads, ...addedLoads]
    .sort(compareByTime)
    .map((load, index) => ({...load, loadNumber: index + 1}));
}

/** Sorts ascending, with unknown times last. */
export function compareByTime(
  first: Pick<Load, 'at'>,
  second: Pick<Load, 'at'>,
): number {
  return (
    (first.at ?? Number.MAX_SAFE_INTEGER) -
    (second.at ?? Number.MAX_SAFE_INTEGER)
  );
}

export interface EventOutcome {
  /** Null if the event is not a load. */
  loadNumber: number | null;
  /** The correction that removed the event's count, if any. */
  removal: Correction | null;
}

export function createEventOutcomeLookup(
  loads: Load[],
  corrections: Correction[],
): (eventId: string) => EventOutcome {
  const loadNumbers = new Map(
    loads.map(load => [load.event?.id, load.loadNumber]),
  );
  const removals = new Map(
    corrections
      .filter(isActiveCorrection)
      .map(correction => [correction.zoneEventId, correction]),
  );
  return eventId => ({
    loadNumber: loadNumbers.get(eventId) ?? null,
    removal: removals.get(eventId) ?? null,
  });
}
