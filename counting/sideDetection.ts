import type {Side} from '../models/zone';

const MIN_HYSTERESIS_M = 10;
const HYSTERESIS_RADIUS_RATIO = 0.15;

type KnownSide = Exclude<Side, 'unknown'>;

export interface SideState {
  side: Side;
  /** The side of the previous accepted fix; null if it was in the band. */
  previousFixSide: KnownSide | null;
}

export function getHysteresisM(radiusM: number): number {
  return Math.max(MIN_HYSTERESIS_M, HYSTERESIS_RADIUS_RATIO * radiusM);
}

/** Returns null if `distanceM` is in the hysteresis band. */
export function classifySide(
  distanceM: number,
  radiusM: number,
): KnownSide | null {
  const hysteresisM = getHysteresisM(radiusM);
  if (distanceM <= radiusM - hysteresisM) {
    return 'inside';
  }
  return distanceM >= radiusM + hysteresisM ? 'outside' : null;
}

/** Returns the confirmed side, which changes with two consecutive fixes. */
export function confirmSide(
  {side, previousFixSide}: SideState,
  fixSide: KnownSide | null,
): Side {
  return fixSide !== null && fixSide === previousFixSide ? fixSide : side;
}
