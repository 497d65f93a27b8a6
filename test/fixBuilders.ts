import {destination} from '@turf/destination';
import {range} from 'es-toolkit/math';
import type {Fix} from '../models/fix';
import {SECOND_MS, START_AT, ZONE} from './builders';

/** A fix `distanceM` north of the centre of `ZONE`; south if negative. */
export function buildFix(distanceM: number, overrides: Partial<Fix> = {}): Fix {
  const center = [ZONE.centerLon, ZONE.centerLat];
  const point = destination(center, distanceM, 0, {units: 'meters'});
  const [lon, lat] = point.geometry.coordinates as [number, number];
  return {lat, lon, accuracyM: 4, speedMs: 0, at: START_AT, ...overrides};
}

/** One fix per distance, `intervalMs` apart, the first at `startAt`. */
export function buildFixes(
  distancesM: number[],
  {startAt = START_AT, intervalMs = SECOND_MS} = {},
): Fix[] {
  return distancesM.map((distanceM, index) =>
    buildFix(distanceM, {at: startAt + index * intervalMs}),
  );
}

/** The distance at each second of a straight drive, both ends included. */
export function listDriveDistances(
  fromM: number,
  toM: number,
  speedMs = 5,
): number[] {
  const stepM = toM < fromM ? -speedMs : speedMs;
  const stepCount = Math.ceil((toM - fromM) / stepM);
  return [...range(stepCount).map(index => fromM + index * stepM), toM];
}

/** The distance at each second of a standstill. */
export function listStandstillDistances(
  distanceM: number,
  durationMs: number,
): number[] {
  return range(durationMs / SECOND_MS).map(() => distanceM);
}

/** A straight drive at 1 Hz; the first fix is at `fromM` and `startAt`. */
export function buildDrive(
  fromM: number,
  toM: number,
  {startAt = START_AT, speedMs = 5} = {},
): Fix[] {
  const distancesM = listDriveDistances(fromM, toM, speedMs);
  return buildFixes(distancesM, {startAt}).map(fix => ({...fix, speedMs}));
}

/** A standstill at 1 Hz; the first fix is at `startAt`. */
export function buildStandstill(
  distanceM: number,
  durationMs: number,
  {startAt = START_AT} = {},
): Fix[] {
  return buildFixes(listStandstillDistances(distanceM, durationMs), {startAt});
}
