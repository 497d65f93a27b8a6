import {distance} from '@turf/distance';
import {z} from 'zod';

export const MIN_RADIUS_M = 30;
export const MAX_RADIUS_M = 150;
export const DEFAULT_RADIUS_M = 60;
export const RADIUS_STEP_M = 5;

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export interface Coordinates {
  lat: number;
  lon: number;
}

export const zoneSchema = z.object({
  centerLat: latitudeSchema,
  centerLon: longitudeSchema,
  radiusM: z.int().min(MIN_RADIUS_M).max(MAX_RADIUS_M),
});
export type Zone = z.infer<typeof zoneSchema>;

export type Side = 'inside' | 'outside' | 'unknown';

export function getZoneCenter(zone: Zone): Coordinates {
  return {lat: zone.centerLat, lon: zone.centerLon};
}

/** Returns the haversine distance. */
export function getDistanceM(from: Coordinates, to: Coordinates): number {
  return distance([from.lon, from.lat], [to.lon, to.lat], {units: 'meters'});
}
