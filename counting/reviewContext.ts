import {medianBy} from 'es-toolkit/math/medianBy';
import type {OperationRecord, Pause} from '../models/operationRecord';
import type {TrackingGap, Visit} from '../models/visit';
import {listAdjacentPairs} from './adjacentPairs';
import {getUnpausedMs} from './pauseTime';
import type {ReviewThresholds} from './reviewThresholds';
import {
  isCompleteVisit,
  listVisitEvidence,
  type VisitEvidence,
} from './visitEvidence';

/** What is usual in one operation. Each visit is judged against it. */
interface Baseline {
  standstillMs: number;
  /** Time from one departure to the next arrival. */
  tripMs: number;
  /** Loading takes a long stop here, so a visit without a stop is no load. */
  hasLongStops: boolean;
}

export interface ReviewContext {
  record: OperationRecord;
  visits: VisitEvidence[];
  /** Null with too few visits. */
  baseline: Baseline | null;
  thresholds: ReviewThresholds;
}

export function createReviewContext(
  record: OperationRecord,
  thresholds: ReviewThresholds,
): ReviewContext {
  const visits = listVisitEvidence(record);
  const referenceVisits = visits.filter(visit =>
    isReferenceVisit(visit, thresholds),
  );
  const baseline = getBaseline(referenceVisits, record.pauses, thresholds);
  return {record, visits, baseline, thresholds};
}

function isReferenceVisit(
  visit: VisitEvidence,
  {minStopMs, maxLoadingOffsetM}: ReviewThresholds,
): boolean {
  const isStopAtZone =
    visit.longestStandstillMs >= minStopMs &&
    visit.minOffsetM <= maxLoadingOffsetM;
  return (
    isCompleteVisit(visit) &&
    !visit.overlapsPause &&
    (visit.counts.length > 0 || isStopAtZone)
  );
}

function getBaseline(
  visits: Visit[],
  pauses: Pause[],
  thresholds: ReviewThresholds,
): Baseline | null {
  // Passes at road speed can outnumber the loads, so the medians omit them.
  const crawls = filterByStandstill(visits, thresholds.minCrawlMs);
  if (crawls.length < thresholds.minReferenceVisitCount) {
    return null;
  }
  const longStopCount = filterByStandstill(
    visits,
    thresholds.minLongStopMs,
  ).length;
  return {
    standstillMs: medianBy(crawls, visit => visit.longestStandstillMs),
    tripMs: medianBy(listAdjacentPairs(crawls), ([previous, next]) =>
      getUnpausedMs(pauses, previous.endedAt ?? next.startedAt, next.startedAt),
    ),
    hasLongStops:
      longStopCount >= thresholds.minReferenceVisitCount &&
      longStopCount >= thresholds.minLongStopShareOfVisits * visits.length &&
      longStopCount >= thresholds.minLongStopShareOfCrawls * crawls.length,
  };
}

function filterByStandstill(visits: Visit[], minStandstillMs: number): Visit[] {
  return visits.filter(visit => visit.longestStandstillMs >= minStandstillMs);
}

/** False without a baseline. */
export function isUnusuallyShort(
  visit: Visit,
  {baseline, thresholds}: ReviewContext,
): boolean {
  return (
    baseline !== null &&
    visit.longestStandstillMs <
      thresholds.minStandstillRatio * baseline.standstillMs
  );
}

export function isLongEnoughForTrip(
  durationMs: number,
  {baseline, thresholds}: ReviewContext,
): boolean {
  return durationMs >= thresholds.minTripRatio * (baseline?.tripMs ?? 0);
}

/** Some receivers deliver no fix while the vehicle stands. */
export function isStandstillGap(
  {displacementM}: TrackingGap,
  {thresholds}: ReviewContext,
): boolean {
  return (
    displacementM !== null && displacementM <= thresholds.standstillRadiusM
  );
}
