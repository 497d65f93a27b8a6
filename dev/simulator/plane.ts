import {destination} from '@turf/destination';
import type {Coordinates, Zone} from '../../models/zone';

/** Metres east and north of the zone centre. */
export interface Point {
  eastM: number;
  northM: number;
}

export const ORIGIN: Point = {eastM: 0, northM: 0};

export function getLengthM(from: Point, to: Point): number {
  return Math.hypot(to.eastM - from.eastM, to.northM - from.northM);
}

export function translatePoint(
  point: Point,
  eastM: number,
  northM: number,
): Point {
  return {eastM: point.eastM + eastM, northM: point.northM + northM};
}

export function interpolatePoint(from: Point, to: Point, ratio: number): Point {
  return translatePoint(
    from,
    (to.eastM - from.eastM) * ratio,
    (to.northM - from.northM) * ratio,
  );
}

export function toCoordinates(point: Point, zone: Zone): Coordinates {
  const bearingDegrees =
    (Math.atan2(point.eastM, point.northM) * 180) / Math.PI;
  const {geometry} = destination(
    [zone.centerLon, zone.centerLat],
    getLengthM(ORIGIN, point),
    bearingDegrees,
    {units: 'meters'},
  );
  const [lon, lat] = geometry.coordinates as [number, number];
  return {lat, lon};
}
