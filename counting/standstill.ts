import type {Fix} from '../models/fix';
import type {Visit} from '../models/visit';

/**
 * Consecutive fixes near the first one, `anchor`. Positions define it because
 * many receivers report no speed, or no fix at all while they stand.
 */
export interface Standstill {
  anchor: Fix;
  durationMs: number;
  fixCount: number;
  latSum: number;
  lonSum: number;
  minOffsetM: number;
}

export function startStandstill(fix: Fix, offsetM: number): Standstill {
  return {
    anchor: fix,
    durationMs: 0,
    fixCount: 1,
    latSum: fix.lat,
    lonSum: fix.lon,
    minOffsetM: offsetM,
  };
}

export function extendStandstill(
  standstill: Standstill,
  fix: Fix,
  offsetM: number,
): Standstill {
  return {
    anchor: standstill.anchor,
    durationMs: fix.at - standstill.anchor.at,
    fixCount: standstill.fixCount + 1,
    latSum: standstill.latSum + fix.lat,
    lonSum: standstill.lonSum + fix.lon,
    minOffsetM: Math.min(standstill.minOffsetM, offsetM),
  };
}

/** Returns `visit` with `standstill` included in its summary. */
export function includeStandstill(visit: Visit, standstill: Standstill): Visit {
  const minOffsetM = Math.min(visit.minOffsetM, standstill.minOffsetM);
  if (standstill.durationMs <= visit.longestStandstillMs) {
    return {...visit, minOffsetM};
  }
  return {
    ...visit,
    minOffsetM,
    longestStandstillMs: standstill.durationMs,
    standstillLat: standstill.latSum / standstill.fixCount,
    standstillLon: standstill.lonSum / standstill.fixCount,
  };
}
