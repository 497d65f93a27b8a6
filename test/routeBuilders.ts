import {recordTrace} from '../dev/accuracy/recordTrace';
import type {OperationMode} from '../models/operation';
import type {OperationRecord} from '../models/operationRecord';
import {MINUTE_MS, SECOND_MS, START_AT, ZONE} from './builders';
import {
  buildFixes,
  listDriveDistances,
  listStandstillDistances,
} from './fixBuilders';

/** One step on a straight road through the centre of `ZONE`. */
export interface Leg {
  toM: number;
  speedMs?: number;
  /** Standstill after reaching `toM`. */
  standstillMs?: number;
  isGap?: boolean;
  isPaused?: boolean;
}

export const FILL: Leg = {toM: 0, standstillMs: 5 * MINUTE_MS};
export const FIELD: Leg = {toM: 1_000, standstillMs: 2 * MINUTE_MS};
/** From the field through the zone to a field on the other side. */
export const PASS: Leg = {...FIELD, toM: -1_000};

/** Each cycle drives to `stop`, then to the field. */
export function buildCycles(cycleCount: number, ...stop: Leg[]): Leg[] {
  const cycle = [...(stop.length > 0 ? stop : [FILL]), FIELD];
  return Array.from({length: cycleCount}, () => cycle).flat();
}

/** Returns the ended, unreviewed record of a route from the zone centre. */
export function recordRoute(
  legs: Leg[],
  mode: OperationMode = 'spreading',
): OperationRecord {
  let startAt = START_AT;
  const sections = legs.map((leg, index) => {
    const distancesM = [
      ...listDriveDistances(
        legs[index - 1]?.toM ?? 0,
        leg.toM,
        leg.speedMs ?? 6,
      ),
      ...listStandstillDistances(leg.toM, leg.standstillMs ?? 0),
    ];
    const startedAt = startAt;
    startAt += distancesM.length * SECOND_MS;
    const fixes = leg.isGap ? [] : buildFixes(distancesM, {startAt: startedAt});
    return {isPaused: leg.isPaused, fixes, startedAt, endedAt: startAt};
  });
  const pauses = sections
    .filter(section => section.isPaused)
    .map(({startedAt, endedAt}, index) => ({
      id: `pause-${index}`,
      operationId: 'operation-1',
      startedAt,
      endedAt,
    }));
  const fixes = sections.flatMap(section => section.fixes);
  return recordTrace({fixes, zone: ZONE, mode, pauses});
}
