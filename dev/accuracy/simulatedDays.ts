import {compact} from 'es-toolkit/array';
import type {Fix} from '../../models/fix';
import {MINUTE_MS, SECOND_MS, START_AT, ZONE} from '../../test/builders';
import {displaceFixes} from '../simulator/faults';
import {ORIGIN} from '../simulator/plane';
import type {RouteOptions} from '../simulator/routeOptions';
import {simulateRoute, type SimulatedRoute} from '../simulator/simulateRoute';
import type {AccuracyCase} from './accuracyCase';

export const LOADS_PER_DAY = 6;

export interface Scenario {
  name: string;
  options?: Partial<RouteOptions>;
  injectFault?: (route: SimulatedRoute) => Fix[];
}

/** Moves the position `distanceM` north, one minute after each entry. */
function displaceWhileFilling(distanceM: number, durationMs: number) {
  return ({fixes, visits}: SimulatedRoute) => {
    const periods = compact(visits.map(visit => visit.enteredAt)).map(at => ({
      startAt: at + MINUTE_MS,
      durationMs,
    }));
    return displaceFixes(fixes, periods, {eastM: 0, northM: distanceM}, ZONE);
  };
}

/** Moves the position to the zone centre, `delayMs` after each exit. */
function displaceIntoZone(delayMs: number, durationMs: number) {
  return ({fixes, visits}: SimulatedRoute) => {
    const periods = compact(visits.map(visit => visit.exitedAt)).map(at => ({
      startAt: at + delayMs,
      durationMs,
    }));
    return displaceFixes(fixes, periods, ORIGIN, ZONE);
  };
}

export const ORDINARY_DAY: Scenario = {name: 'ordinary day'};

export const SCENARIOS: Scenario[] = [
  ORDINARY_DAY,
  {name: 'two crossings per cycle', options: {hasDriveThrough: true}},
  {name: 'turn outside the circle', options: {hasTurnOutside: true}},
  {
    name: '30 m zone, stop at 22 m',
    options: {zone: {...ZONE, radiusM: 30}, stopOffsetM: 22},
  },
  {name: '15 s tipping', options: {stopDurationMs: 15 * SECOND_MS}},
  {name: 'unloading at walking pace', options: {stopDurationMs: 0}},
  {
    name: 'field next to the zone',
    options: {haulDistanceM: 0, fieldDurationMs: 90 * SECOND_MS},
  },
  {
    name: '100 m error for 8 s',
    injectFault: displaceWhileFilling(100, 8 * SECOND_MS),
  },
  {
    name: '500 m jump out for 40 s',
    injectFault: displaceWhileFilling(500, 40 * SECOND_MS),
  },
  {
    name: '2 km jump out for 3 min',
    injectFault: displaceWhileFilling(2_000, 3 * MINUTE_MS),
  },
  {
    name: 'jump in from the road for 40 s',
    injectFault: displaceIntoZone(MINUTE_MS, 40 * SECOND_MS),
  },
  {
    name: 'jump in from the field for 3 min',
    injectFault: displaceIntoZone(4 * MINUTE_MS, 3 * MINUTE_MS),
  },
];

/** The day starts and ends in the zone, so both modes expect `LOADS_PER_DAY`. */
export function simulateDay(
  {name, options, injectFault}: Scenario,
  seed: number,
): AccuracyCase {
  const zone = options?.zone ?? ZONE;
  const route = simulateRoute({
    seed,
    zone,
    mode: 'harvesting',
    startAt: START_AT,
    loadCount: LOADS_PER_DAY,
    ...options,
  });
  return {
    name: `${name} (seed ${seed})`,
    zone,
    fixes: injectFault ? injectFault(route) : route.fixes,
    visits: route.visits,
    driveThroughs: [],
  };
}
