import {millisecondsInSecond} from 'date-fns/constants';
import {range} from 'es-toolkit/math';
import {interpolatePoint, translatePoint, type Point} from './plane';
import type {Random} from './random';
import type {RouteOptions} from './routeOptions';
import type {SimulatedVehicle} from './SimulatedVehicle';

// A straight lane runs through the zone from west to east. The road starts at
// its east end and winds further east to the field.

const LANE_MARGIN_M = 30;
const DETOUR_M = 400;
const WORKING_WIDTH_M = 12;
const UNLOADING_PATH_M = 30;
const ROAD_SEGMENT_COUNT = 60;
const YARD_SPEED_M_PER_S = 4;
const FIELD_SPEED_M_PER_S = 2.2;
const WALKING_SPEED_M_PER_S = 1.2;
const TURN_WAIT_MS = 40_000;

export interface Drive {
  vehicle: SimulatedVehicle;
  options: Required<RouteOptions>;
  /** From the east end of the lane to the field. */
  road: Point[];
  random: Random;
}

export function getLanePoint(
  {stopOffsetM}: Required<RouteOptions>,
  eastM: number,
): Point {
  return {eastM, northM: stopOffsetM};
}

export function createRoad(
  options: Required<RouteOptions>,
  random: Random,
): Point[] {
  const start = getLanePoint(options, options.zone.radiusM + LANE_MARGIN_M);
  const end = translatePoint(start, options.haulDistanceM, 0);
  const bendM = options.haulDistanceM * random.drawUniform(0.08, 0.16);
  return range(ROAD_SEGMENT_COUNT + 1).map(index => {
    const ratio = index / ROAD_SEGMENT_COUNT;
    const angle = Math.PI * ratio;
    const northM = bendM * Math.sin(angle) * Math.sin(2 * angle);
    return translatePoint(interpolatePoint(start, end, ratio), 0, northM);
  });
}

function varyValue(value: number, random: Random): number {
  return value * random.drawUniform(0.85, 1.15);
}

export function transferLoad({vehicle, options, random}: Drive) {
  if (options.stopDurationMs > 0) {
    vehicle.standStill(varyValue(options.stopDurationMs, random));
    return;
  }
  const path = [-UNLOADING_PATH_M / 2, UNLOADING_PATH_M / 2].map(eastM =>
    getLanePoint(options, eastM),
  );
  vehicle.drivePath(path, WALKING_SPEED_M_PER_S, WALKING_SPEED_M_PER_S);
}

export function turnOutside({vehicle, options}: Drive) {
  const turningPoint = getLanePoint(
    options,
    -options.zone.radiusM - LANE_MARGIN_M,
  );
  vehicle.drivePath([turningPoint], YARD_SPEED_M_PER_S, 0);
  vehicle.standStill(TURN_WAIT_MS);
}

export function driveToBoundary({vehicle, options}: Drive) {
  const boundary = getLanePoint(options, options.zone.radiusM);
  vehicle.drivePath([boundary], YARD_SPEED_M_PER_S, YARD_SPEED_M_PER_S);
}

export function driveToStop({vehicle, options}: Drive) {
  const endSpeedMs = options.stopDurationMs > 0 ? 0 : WALKING_SPEED_M_PER_S;
  vehicle.drivePath([getLanePoint(options, 0)], YARD_SPEED_M_PER_S, endSpeedMs);
}

export function driveToField({vehicle, options, road, random}: Drive) {
  const speedMs = varyValue(options.roadSpeedMs, random);
  vehicle.drivePath(road, speedMs, FIELD_SPEED_M_PER_S);
}

/** Drives up one track and back down the next. */
export function workField({vehicle, options, random}: Drive) {
  const durationS =
    varyValue(options.fieldDurationMs, random) / millisecondsInSecond;
  const trackLengthM = (FIELD_SPEED_M_PER_S * durationS) / 2;
  const gate = vehicle.position;
  const path = [
    translatePoint(gate, 0, trackLengthM),
    translatePoint(gate, WORKING_WIDTH_M, trackLengthM),
    translatePoint(gate, WORKING_WIDTH_M, 0),
  ];
  vehicle.drivePath(path, FIELD_SPEED_M_PER_S, FIELD_SPEED_M_PER_S);
}

export function driveToYard({vehicle, options, road, random}: Drive) {
  const path = [
    ...[...road].reverse(),
    ...(options.hasDriveThrough ? listDetourPoints(options) : []),
  ];
  const speedMs = varyValue(options.roadSpeedMs, random);
  vehicle.drivePath(path, speedMs, YARD_SPEED_M_PER_S);
}

/** Leads west through the zone, and around it back to the east end of the lane. */
function listDetourPoints(options: Required<RouteOptions>): Point[] {
  const west = getLanePoint(options, -DETOUR_M);
  const east = getLanePoint(options, options.zone.radiusM + LANE_MARGIN_M);
  return [
    west,
    translatePoint(west, 0, -DETOUR_M),
    translatePoint(east, 0, -DETOUR_M),
    east,
  ];
}
