import {millisecondsInSecond} from 'date-fns/constants';
import {isValidFix, type Fix, type RejectionReason} from '../models/fix';
import {getDistanceM} from '../models/zone';

export const MAX_ACCURACY_M = 40;
/** 120 km/h. */
const MAX_SPEED_M_PER_S = 120 / 3.6;
const DISCONTINUITY_FIX_COUNT = 5;
/** A shorter jump is multipath noise, or a receiver that catches up. */
const MIN_LONG_JUMP_M = 300;

/** Consecutive fixes, rejected for a jump or their time, that agree. */
interface OutlierRun {
  lastFix: Fix;
  fixCount: number;
  /** The first fix's `at` minus the reference's, or 0 if it is not earlier. */
  timeStepMs: number;
}

export interface FilterState {
  /** The fix that the next one is compared with. */
  reference: Fix | null;
  outlierRun: OutlierRun | null;
}

interface FilterResult extends FilterState {
  rejection: RejectionReason | null;
  discontinuity: Pick<OutlierRun, 'timeStepMs'> | null;
}

export const INITIAL_FILTER_STATE: FilterState = {
  reference: null,
  outlierRun: null,
};

/** Returns the verdict on `fix` together with the next filter state. */
export function filterFix(
  {reference, outlierRun}: FilterState,
  fix: Fix,
): FilterResult {
  const defect = checkQuality(fix);
  if (defect) {
    return {reference, outlierRun, rejection: defect, discontinuity: null};
  }

  const rejection = reference && checkMotion(reference, fix);
  if (!reference || !rejection) {
    const isJumpTarget =
      reference && outlierRun && continuesLongJump(reference, outlierRun, fix);
    const discontinuity = isJumpTarget ? {timeStepMs: 0} : null;
    return {reference: fix, outlierRun: null, rejection: null, discontinuity};
  }

  const run = extendOutlierRun(outlierRun, reference, fix);
  return run.fixCount < DISCONTINUITY_FIX_COUNT
    ? {reference, outlierRun: run, rejection, discontinuity: null}
    : {reference: fix, outlierRun: null, rejection, discontinuity: run};
}

function checkQuality(fix: Fix): RejectionReason | null {
  if (!isValidFix(fix)) {
    return 'invalid';
  }
  return fix.accuracyM > MAX_ACCURACY_M ? 'accuracy' : null;
}

function checkMotion(previousFix: Fix, fix: Fix): RejectionReason | null {
  const elapsedS = (fix.at - previousFix.at) / millisecondsInSecond;
  if (elapsedS <= 0) {
    return 'timestamp';
  }
  const speedMPerS = getDistanceM(previousFix, fix) / elapsedS;
  return speedMPerS > MAX_SPEED_M_PER_S ? 'jump' : null;
}

function extendOutlierRun(
  run: OutlierRun | null,
  reference: Fix,
  fix: Fix,
): OutlierRun {
  if (run?.lastFix.at === fix.at) {
    return run;
  }
  if (run && !checkMotion(run.lastFix, fix)) {
    return {...run, lastFix: fix, fixCount: run.fixCount + 1};
  }
  const timeStepMs = Math.min(0, fix.at - reference.at);
  return {lastFix: fix, fixCount: 1, timeStepMs};
}

/**
 * At the saver interval, the implied speed of a 500 m jump falls below the
 * limit before `DISCONTINUITY_FIX_COUNT` fixes have arrived.
 */
function continuesLongJump(
  reference: Fix,
  {lastFix}: OutlierRun,
  fix: Fix,
): boolean {
  return (
    lastFix.at > reference.at &&
    getDistanceM(reference, lastFix) >= MIN_LONG_JUMP_M &&
    getDistanceM(lastFix, fix) < getDistanceM(reference, fix)
  );
}
