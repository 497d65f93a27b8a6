import {isValidFix, type Fix} from '../models/fix';
import {getDistanceM, getZoneCenter, type Zone} from '../models/zone';
import {MAX_ACCURACY_M} from './fixFilter';
import {classifySide} from './sideDetection';

const MAX_SETUP_ACCURACY_M = 50;
const MAX_FIX_AGE_MS = 30_000;

export interface SetupReadiness {
  canConfirm: boolean;
  hint:
    'no_fix' | 'poor_accuracy' | 'marginal_accuracy' | 'outside_zone' | null;
}

export function getSetupReadiness(
  fix: Fix | null,
  zone: Zone | null,
  nowMs: number,
): SetupReadiness {
  if (!fix || !isValidFix(fix) || nowMs - fix.at > MAX_FIX_AGE_MS) {
    return {canConfirm: false, hint: 'no_fix'};
  }
  if (fix.accuracyM > MAX_SETUP_ACCURACY_M) {
    return {canConfirm: false, hint: 'poor_accuracy'};
  }
  if (!zone) {
    return {canConfirm: false, hint: 'no_fix'};
  }
  if (fix.accuracyM > MAX_ACCURACY_M) {
    return {canConfirm: true, hint: 'marginal_accuracy'};
  }
  const distanceM = getDistanceM(fix, getZoneCenter(zone));
  const isInside = classifySide(distanceM, zone.radiusM) === 'inside';
  return {canConfirm: true, hint: isInside ? null : 'outside_zone'};
}
