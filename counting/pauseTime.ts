import {sumBy} from 'es-toolkit/math/sumBy';
import type {Pause} from '../models/operationRecord';

/** Returns how much of the period from `fromAt` to `toAt` was paused. */
export function getPausedMs(
  pauses: Pause[],
  fromAt: number,
  toAt: number,
): number {
  return sumBy(pauses, ({startedAt, endedAt}) =>
    Math.max(0, Math.min(toAt, endedAt ?? toAt) - Math.max(fromAt, startedAt)),
  );
}

export function getUnpausedMs(
  pauses: Pause[],
  fromAt: number,
  toAt: number,
): number {
  return toAt - fromAt - getPausedMs(pauses, fromAt, toAt);
}

export function isPausedAt(pauses: Pause[], at: number): boolean {
  return pauses.some(
    ({startedAt, endedAt}) => startedAt <= at && at <= (endedAt ?? Infinity),
  );
}
