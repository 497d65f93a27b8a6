import {type Correction} from '../../models/correction';
import {
  compareByTime,
  createEventOutcomeLookup,
  listLoads,
  type Load,
} from '../../models/loads';
import type {
  OperationRecord,
  Pause,
  ZoneChange,
} from '../../models/operationRecord';
import type {ZoneEvent} from '../../models/zoneEvent';

/** An entry and the exit that follows it. Either can be missing. */
export interface CrossingsItem {
  type: 'crossings';
  events: [ZoneEvent, ...ZoneEvent[]];
  loadNumber: number | null;
  /** The correction that removed the counted event, if any. */
  removal: Correction | null;
}

/** Consecutive added loads that have the same cause and time. */
export interface AddedLoadsItem {
  type: 'addedLoads';
  firstLoadNumber: number;
  loadCount: number;
  correction: Correction;
}

/** One row of the event table. `at` is null for an added load without a time. */
export type TimelineItem = {at: number | null} & (
  | CrossingsItem
  | AddedLoadsItem
  | {type: 'pause'; pause: Pause}
  | {type: 'zoneChange'; zoneChange: ZoneChange}
);

function pairEvents(events: ZoneEvent[]): CrossingsItem['events'][] {
  const pairs: CrossingsItem['events'][] = [];
  for (const event of events) {
    const lastPair = pairs.at(-1);
    if (event.type === 'exit' && lastPair?.at(-1)?.type === 'enter') {
      lastPair.push(event);
    } else {
      pairs.push([event]);
    }
  }
  return pairs;
}

function listCrossingsItems(
  record: OperationRecord,
  loads: Load[],
): TimelineItem[] {
  const getOutcome = createEventOutcomeLookup(loads, record.corrections);
  return pairEvents(record.events).map(events => {
    const {id, at} = events.find(event => event.counted) ?? events[0];
    return {
      type: 'crossings',
      at,
      events,
      ...getOutcome(id),
    };
  });
}

function listAddedLoadsItems(loads: Load[]): TimelineItem[] {
  const items: (TimelineItem & AddedLoadsItem)[] = [];
  for (const {at, loadNumber, correction} of loads) {
    if (!correction) {
      continue;
    }
    const lastItem = items.at(-1);
    if (lastItem?.at === at && lastItem.correction.cause === correction.cause) {
      lastItem.loadCount += 1;
    } else {
      items.push({
        type: 'addedLoads',
        at,
        firstLoadNumber: loadNumber,
        loadCount: 1,
        correction,
      });
    }
  }
  return items;
}

/** Returns every event, load, pause and zone change once, in time order. */
export function listTimelineItems(record: OperationRecord): TimelineItem[] {
  const loads = listLoads(record.events, record.corrections);
  return [
    ...listCrossingsItems(record, loads),
    ...listAddedLoadsItems(loads),
    ...record.pauses.map((pause): TimelineItem => ({
      type: 'pause',
      at: pause.startedAt,
      pause,
    })),
    ...record.zoneChanges.map((zoneChange): TimelineItem => ({
      type: 'zoneChange',
      at: zoneChange.at,
      zoneChange,
    })),
  ].sort(compareByTime);
}
