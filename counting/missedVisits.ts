import type {Finding} from '../models/correction';
import type {OperationMode} from '../models/operation';
import type {Visit} from '../models/visit';
import {isPausedAt} from './pauseTime';
import {
  isLongEnoughForTrip,
  isUnusuallyShort,
  type ReviewContext,
} from './reviewContext';
import {listRemainingCounts, type VisitEvidence} from './visitEvidence';

/** Returns a finding if `visit` looks like a load and has no count. */
export function findMissedVisit(
  visit: VisitEvidence,
  context: ReviewContext,
): Finding | null {
  const {record, baseline} = context;
  const loadAt = getLoadAt(visit, record.operation.mode);
  if (
    !isCountDue(visit, context) ||
    isAccountedFor(visit) ||
    isPausedAt(record.pauses, loadAt) ||
    !(hasLoadingStop(visit, context) || hasUnobservedCrossing(visit))
  ) {
    return null;
  }
  return {
    findingKey: `visit:${visit.id}`,
    type: 'add',
    cause: 'missed_visit',
    zoneEventId: null,
    visitId: visit.id,
    loadAt,
    evidence: {
      durationMs: visit.longestStandstillMs,
      typicalDurationMs: baseline?.standstillMs ?? null,
    },
    isCertain: isCertainLoad(visit, context),
    status: 'open',
  };
}

/** A departure during a gap gets the last time the vehicle was seen there. */
function getLoadAt(
  {startedAt, endedAt, gaps}: VisitEvidence,
  mode: OperationMode,
): number {
  if (mode === 'harvesting' || endedAt === null) {
    return startedAt;
  }
  return gaps.find(gap => gap.endedAt === endedAt)?.startedAt ?? endedAt;
}

/** The vehicle has made the crossing that the mode counts. */
function isCountDue(
  {id, arrival, departure}: Visit,
  {record: {operation, visits}}: ReviewContext,
): boolean {
  // Without any travel, only the reported position was at the zone.
  const hasTravelled = arrival === 'travel' || departure === 'travel';
  if (!hasTravelled || arrival === 'handover') {
    return false;
  }
  if (operation.mode === 'spreading') {
    return departure === 'travel' || departure === 'jump';
  }
  // A jump into the first visit corrects a wrong first fix.
  const hasArrived =
    arrival === 'travel' || (arrival === 'jump' && id !== visits[0]?.id);
  const canStillEnter = departure === null && operation.status === 'active';
  return hasArrived && !canStillEnter;
}

/**
 * A count that was removed as a repetition accounts for nothing: the crossing
 * that was to replace it can have fallen within the minimum count interval.
 */
function isAccountedFor(visit: VisitEvidence): boolean {
  return (
    listRemainingCounts(visit).length > 0 ||
    visit.corrections.some(({cause}) => cause !== 'repeated_crossing')
  );
}

function hasLoadingStop(visit: Visit, context: ReviewContext): boolean {
  const {minStopMs, minLongStopMs} = context.thresholds;
  const minStandstillMs = isAtLoadingPoint(visit, context)
    ? minStopMs
    : minLongStopMs;
  return (
    visit.longestStandstillMs >= minStandstillMs &&
    !isUnusuallyShort(visit, context)
  );
}

/** Where loading is brief, a stop outside the circle can be at a junction. */
function isAtLoadingPoint(
  {minOffsetM}: Visit,
  {baseline, thresholds}: ReviewContext,
): boolean {
  return (
    minOffsetM <= (baseline?.hasLongStops ? thresholds.maxLoadingOffsetM : 0)
  );
}

function hasUnobservedCrossing(visit: VisitEvidence): boolean {
  const hasJump = visit.arrival === 'jump' || visit.departure === 'jump';
  return visit.minOffsetM <= 0 && (hasJump || visit.gaps.length > 0);
}

function isCertainLoad(visit: VisitEvidence, context: ReviewContext): boolean {
  return (
    context.baseline !== null &&
    !visit.overlapsPause &&
    isAtLoadingPoint(visit, context) &&
    !isUnusuallyShort(visit, context) &&
    !isWaitBesideLoad(visit, context)
  );
}

/** A stop nearer to the centre lies too close in time for a trip in between. */
function isWaitBesideLoad(visit: Visit, context: ReviewContext): boolean {
  return context.visits.some(
    other =>
      other.minOffsetM < visit.minOffsetM &&
      hasLoadingStop(other, context) &&
      !isLongEnoughForTrip(getTimeBetweenMs(visit, other), context),
  );
}

function getTimeBetweenMs(first: Visit, second: Visit): number {
  return Math.max(
    second.startedAt - (first.endedAt ?? Infinity),
    first.startedAt - (second.endedAt ?? Infinity),
  );
}
