import {compact} from 'es-toolkit/array/compact';
import {sortBy} from 'es-toolkit/array/sortBy';
import {medianBy} from 'es-toolkit/math/medianBy';
import {listLoads} from '../models/loads';
import type {OperationRecord} from '../models/operationRecord';
import {getUnpausedMs} from './pauseTime';

export interface Cycle {
  /** Position among the loads and the removed counts; the first cycle is 2. */
  number: number;
  endedAt: number;
  /** Time since the previous load, without pauses. */
  durationMs: number;
  isRemoved: boolean;
}

/** A removed count has a cycle of its own and does not shorten the next one. */
export function listCycles(record: OperationRecord): Cycle[] {
  const cycles: Cycle[] = [];
  let previousLoadAt: number | null = null;
  for (const [index, {at, isRemoved}] of listCycleEnds(record).entries()) {
    if (previousLoadAt !== null) {
      const durationMs = getUnpausedMs(record.pauses, previousLoadAt, at);
      cycles.push({number: index + 1, endedAt: at, durationMs, isRemoved});
    }
    if (!isRemoved) {
      previousLoadAt = at;
    }
  }
  return cycles;
}

/** Returns the median cycle duration; null with fewer than two timed loads. */
export function getTypicalCycleMs(record: OperationRecord): number | null {
  const cycles = listCycles(record).filter(cycle => !cycle.isRemoved);
  return cycles.length > 0 ? medianBy(cycles, cycle => cycle.durationMs) : null;
}

function listCycleEnds({events, corrections}: OperationRecord) {
  const loads = listLoads(events, corrections);
  const loadEvents = new Set(loads.map(load => load.event));
  const loadEnds = compact(loads.map(load => load.at)).map(at => ({
    at,
    isRemoved: false,
  }));
  const removedEnds = events
    .filter(event => event.counted && !loadEvents.has(event))
    .map(({at}) => ({at, isRemoved: true}));
  return sortBy([...loadEnds, ...removedEnds], ['at']);
}
