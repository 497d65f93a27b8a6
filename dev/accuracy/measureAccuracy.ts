import {compact} from 'es-toolkit/array';
import {listLoads} from '../../models/loads';
import {OPERATION_MODES} from '../../models/operation';
import type {OperationRecord} from '../../models/operationRecord';
import {replayTrace} from '../replay/replayTrace';
import type {AccuracyCase, Labels} from './accuracyCase';
import {scoreLoads, sumScores, type Score} from './scoreLoads';

export interface CaseResult {
  name: string;
  beforeReview: Score;
  afterReview: Score;
}

export function scoreRecord(
  {operation, events, corrections}: OperationRecord,
  labels: Labels,
): Score {
  const loadTimes = compact(listLoads(events, corrections).map(({at}) => at));
  return scoreLoads(loadTimes, labels, operation.mode);
}

/** Replays `accuracyCase` through the real tracker, once in each mode. */
export async function measureAccuracy(
  accuracyCase: AccuracyCase,
): Promise<CaseResult> {
  const {name, fixes, zone} = accuracyCase;
  const records = await Promise.all(
    OPERATION_MODES.map(mode => replayTrace({fixes, zone, mode})),
  );
  return {
    name,
    beforeReview: sumScores(
      records.map(record =>
        scoreRecord({...record, corrections: []}, accuracyCase),
      ),
    ),
    afterReview: sumScores(
      records.map(record => scoreRecord(record, accuracyCase)),
    ),
  };
}
