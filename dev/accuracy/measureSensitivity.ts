import {reviewLoads} from '../../counting/reviewLoads';
import {
  REVIEW_THRESHOLDS,
  type ReviewThresholds,
} from '../../counting/reviewThresholds';
import {OPERATION_MODES} from '../../models/operation';
import {buildCorrection} from '../../test/builders';
import type {AccuracyCase} from './accuracyCase';
import {scoreRecord} from './measureAccuracy';
import {recordTrace} from './recordTrace';
import {sumScores, type Score} from './scoreLoads';

const VARIATION_RATIO = 0.25;

interface Sensitivity {
  name: keyof ReviewThresholds;
  lowered: Score;
  raised: Score;
}

/** Scores `cases` with each threshold in turn lowered and raised by 25%. */
export function measureSensitivity(cases: AccuracyCase[]): Sensitivity[] {
  const names = Object.keys(REVIEW_THRESHOLDS) as (keyof ReviewThresholds)[];
  return names.map(name => {
    const scoreWithFactor = (factor: number) =>
      scoreCases(cases, {
        ...REVIEW_THRESHOLDS,
        [name]: REVIEW_THRESHOLDS[name] * factor,
      });
    return {
      name,
      lowered: scoreWithFactor(1 - VARIATION_RATIO),
      raised: scoreWithFactor(1 + VARIATION_RATIO),
    };
  });
}

function scoreCases(
  cases: AccuracyCase[],
  thresholds: ReviewThresholds,
): Score {
  const scores = cases.flatMap(accuracyCase =>
    OPERATION_MODES.map(mode => {
      const record = recordTrace({...accuracyCase, mode}, thresholds);
      const corrections = reviewLoads(record, thresholds)
        .filter(finding => finding.isCertain)
        .map(finding => buildCorrection(finding));
      return scoreRecord({...record, corrections}, accuracyCase);
    }),
  );
  return sumScores(scores);
}
