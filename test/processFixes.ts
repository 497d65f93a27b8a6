import {compact} from 'es-toolkit/array';
import {
  createCountingState,
  processFix,
  type CountingContext,
} from '../counting/processFix';
import type {Fix} from '../models/fix';
import {ZONE} from './builders';

/** Runs `processFix` over `fixes`; by default spreading at `ZONE`. */
export function processFixes(
  fixes: Fix[],
  context: Partial<CountingContext> = {},
  initialState = createCountingState(null),
) {
  let state = initialState;
  const outcomes = fixes.map(fix => {
    const result = processFix(state, fix, {
      zone: ZONE,
      mode: 'spreading',
      isPaused: false,
      ...context,
    });
    state = result.state;
    return result.outcome;
  });
  return {
    state,
    outcomes,
    rejections: outcomes.map(outcome => outcome.rejection),
    sideChanges: compact(outcomes.map(outcome => outcome.sideChange)),
    countTimes: fixes
      .filter((_, index) => outcomes[index]?.sideChange?.counted)
      .map(fix => fix.at),
    discontinuityCount: outcomes.filter(outcome => outcome.isDiscontinuity)
      .length,
  };
}
