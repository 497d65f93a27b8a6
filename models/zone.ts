import {z} from 'zod';

export const MIN_RADIUS_M = 30;
export const MAX_RADIUS_M = 150;
export const DEFAULT_RADIUS_M = 60;
export const RADIUS_STEP_M = 5;

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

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

/**
 * Returns the haversine distance. It runs three times per fix, and Turf's
 * version takes more than twice as long without a JIT compiler.
 */
export function getDistanceM(from: Coordinates, to: Coordinates): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const latSine = Math.sin((toLat - fromLat) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const haversine =
    latSine * latSine + Math.cos(fromLat) * Math.cos(toLat) * lonSine * lonSine;
  // Rounding can push `haversine` above 1 for antipodal points.
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}
