import {minBy} from 'es-toolkit/array';
import {sumBy} from 'es-toolkit/math';
import type {OperationMode} from '../../models/operation';
import type {TrueVisit} from '../simulator/simulateRoute';
import type {Labels} from './accuracyCase';

const MAX_MATCH_DISTANCE_MS = 15 * 60_000;

export interface Score {
  expectedCount: number;
  falseCount: number;
  missedCount: number;
}

/**
 * Assigns each load to the visit or drive-through nearest in time. A visit
 * matches one load; every other load is false, and an unmatched visit is missed.
 */
export function scoreLoads(
  loadTimes: number[],
  {visits, driveThroughs}: Labels,
  mode: OperationMode,
): Score {
  const assignedPeriods = loadTimes.map(at =>
    findNearestPeriod(at, [...visits, ...driveThroughs]),
  );
  const expectedVisits = visits.filter(
    visit => (mode === 'spreading' ? visit.exitedAt : visit.enteredAt) !== null,
  );
  const matchCount = expectedVisits.filter(visit =>
    assignedPeriods.includes(visit),
  ).length;
  return {
    expectedCount: expectedVisits.length,
    falseCount: loadTimes.length - matchCount,
    missedCount: expectedVisits.length - matchCount,
  };
}

export function sumScores(scores: Score[]): Score {
  return {
    expectedCount: sumBy(scores, score => score.expectedCount),
    falseCount: sumBy(scores, score => score.falseCount),
    missedCount: sumBy(scores, score => score.missedCount),
  };
}

export function countErrors({falseCount, missedCount}: Score): number {
  return falseCount + missedCount;
}

export function getErrorRate(score: Score): number {
  return countErrors(score) / Math.max(1, score.expectedCount);
}

function findNearestPeriod(at: number, periods: TrueVisit[]) {
  const getDistanceMs = ({enteredAt, exitedAt}: TrueVisit) =>
    Math.max(0, (enteredAt ?? at) - at, at - (exitedAt ?? at));
  return minBy(
    periods.filter(period => getDistanceMs(period) <= MAX_MATCH_DISTANCE_MS),
    getDistanceMs,
  );
}
