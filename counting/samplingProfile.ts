import {millisecondsInMinute} from 'date-fns/constants';
import type {SamplingProfile} from '../models/fix';

const PRECISE_MARGIN_M = 300;
const PRECISE_HOLD_MS = 5 * millisecondsInMinute;

export function selectProfile(
  distanceM: number,
  radiusM: number,
): SamplingProfile {
  return distanceM <= radiusM + PRECISE_MARGIN_M ? 'precise' : 'saver';
}

/** The precise profile follows a discontinuity, so that a jump back is seen. */
export function isPreciseHeld(
  discontinuityAt: number | null,
  at: number,
): boolean {
  return discontinuityAt !== null && at - discontinuityAt < PRECISE_HOLD_MS;
}
