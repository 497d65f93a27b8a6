import {millisecondsInSecond} from 'date-fns/constants';
import type {Fix} from '../../models/fix';
import {createRandom} from './random';
import {measureFixes} from './receiver';
import {
  createRoad,
  driveToBoundary,
  driveToField,
  driveToStop,
  driveToYard,
  getLanePoint,
  transferLoad,
  turnOutside,
  workField,
  type Drive,
} from './routeLegs';
import {DEFAULT_SITE, type RouteOptions} from './routeOptions';
import {SimulatedVehicle} from './SimulatedVehicle';

export interface TrueVisit {
  /** Null for the visit in which the route starts. */
  enteredAt: number | null;
  /** Null for the visit in which the route ends. */
  exitedAt: number | null;
}

export interface SimulatedRoute {
  /** One fix per second. */
  fixes: Fix[];
  visits: TrueVisit[];
}

/**
 * Simulates `loadCount` loads, starting with a stop in the zone. Spreading
 * ends on the field and harvesting ends in the zone, as a working day does.
 */
export function simulateRoute(routeOptions: RouteOptions): SimulatedRoute {
  const options = {...DEFAULT_SITE, ...routeOptions};
  const random = createRandom(options.seed);
  const vehicle = new SimulatedVehicle(getLanePoint(options, 0));
  const road = createRoad(options, random);
  const visits = driveCycles({vehicle, options, road, random});
  return {fixes: measureFixes(vehicle.samples, options, random), visits};
}

function driveCycles(drive: Drive): TrueVisit[] {
  const {mode, loadCount, endsInZone} = drive.options;
  const visits: TrueVisit[] = [];
  for (let index = 0; index < loadCount; index += 1) {
    const enteredAt = index === 0 ? null : returnToZone(drive);
    transferLoad(drive);
    visits.push({enteredAt, exitedAt: leaveZone(drive)});
    driveToField(drive);
    workField(drive);
  }
  if (mode === 'harvesting' || endsInZone) {
    visits.push({enteredAt: returnToZone(drive), exitedAt: null});
    transferLoad(drive);
  }
  return visits;
}

/** Returns the time of the exit. */
function leaveZone(drive: Drive): number {
  if (drive.options.hasTurnOutside) {
    turnOutside(drive);
  }
  driveToBoundary(drive);
  return getCurrentTime(drive);
}

/** Returns the time of the entry. */
function returnToZone(drive: Drive): number {
  driveToYard(drive);
  driveToBoundary(drive);
  const enteredAt = getCurrentTime(drive);
  driveToStop(drive);
  return enteredAt;
}

function getCurrentTime({vehicle, options}: Drive): number {
  return options.startAt + vehicle.samples.length * millisecondsInSecond;
}
