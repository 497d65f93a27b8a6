import {compact} from 'es-toolkit/array/compact';
import {maxBy} from 'es-toolkit/array/maxBy';
import type {Finding} from '../models/correction';
import type {OperationRecord} from '../models/operationRecord';
import type {TrackingGap} from '../models/visit';
import type {ZoneEvent} from '../models/zoneEvent';
import {
  isLongEnoughForTrip,
  isStandstillGap,
  isUnusuallyShort,
  type ReviewContext,
} from './reviewContext';
import {getStay, type Stay} from './stays';
import {
  containsGap,
  isCompleteVisit,
  listRemainingCounts,
  type VisitEvidence,
} from './visitEvidence';

type Verdict = Pick<Finding, 'cause' | 'evidence' | 'isCertain'>;

/** Returns a finding for each count of `visit` that is not a load. */
export function findFalseCounts(
  visit: VisitEvidence,
  context: ReviewContext,
): Finding[] {
  const loadEvent = selectLoadEvent(visit, context);
  return compact(
    listRemainingCounts(visit).map(event => {
      const verdict =
        event === loadEvent
          ? checkStandstill(visit, context)
          : checkRepetition(visit, event, context);
      return verdict && createRemoval(visit, event, verdict);
    }),
  );
}

/** A visit is one load: the count of its longest stay inside the zone. */
function selectLoadEvent(
  visit: VisitEvidence,
  {record}: ReviewContext,
): ZoneEvent | undefined {
  const isLoadAccountedFor = visit.corrections.some(
    ({type, cause}) => type === 'add' || cause === 'field_change',
  );
  const hasNoLoad =
    record.operation.mode === 'harvesting'
      ? startsInside(visit, record)
      : endsInside(visit, record);
  return isLoadAccountedFor || hasNoLoad
    ? undefined
    : maxBy(
        listRemainingCounts(visit),
        count => getStay(count, visit, record).durationMs,
      );
}

function startsInside(visit: VisitEvidence, record: OperationRecord): boolean {
  const firstEvent = record.events.find(({at}) => at >= visit.startedAt);
  return (
    visit.arrival === 'handover' ||
    (visit.arrival === 'setup' && firstEvent?.type === 'exit')
  );
}

function endsInside(visit: VisitEvidence, record: OperationRecord): boolean {
  return visit.endedAt === null && record.events.at(-1)?.type === 'enter';
}

function checkRepetition(
  visit: VisitEvidence,
  event: ZoneEvent,
  context: ReviewContext,
): Verdict | null {
  if (visit.gaps.some(gap => canHideTrip(gap, visit, context))) {
    return null;
  }
  const {record, baseline} = context;
  const stay = getStay(event, visit, record);
  // A field change leaves no baseline, but the visit's load is known to be counted.
  const hasEvidence = baseline !== null || visit.arrival === 'handover';
  return {
    cause: 'repeated_crossing',
    evidence: {
      durationMs: stay.excursionMs,
      typicalDurationMs: baseline?.tripMs ?? null,
    },
    isCertain:
      hasEvidence &&
      !canBeSeparateLoad(stay, baseline?.standstillMs ?? 0, context),
  };
}

/** There was time to load, and time to work on a field next to the zone. */
function canBeSeparateLoad(
  {durationMs, excursionMs}: Stay,
  typicalStandstillMs: number,
  {thresholds}: ReviewContext,
): boolean {
  return (
    durationMs >= Math.min(thresholds.minLongStopMs, typicalStandstillMs) &&
    excursionMs >= thresholds.minFieldWorkMs
  );
}

function canHideTrip(
  gap: TrackingGap,
  visit: VisitEvidence,
  context: ReviewContext,
): boolean {
  return (
    containsGap(visit, gap) &&
    !isStandstillGap(gap, context) &&
    isLongEnoughForTrip(gap.endedAt - gap.startedAt, context)
  );
}

function checkStandstill(
  visit: VisitEvidence,
  context: ReviewContext,
): Verdict | null {
  const {baseline, thresholds} = context;
  if (
    !baseline?.hasLongStops ||
    !isCompleteVisit(visit) ||
    !isUnusuallyShort(visit, context) ||
    visit.gaps.length > 0
  ) {
    return null;
  }
  const hasStopped = visit.longestStandstillMs >= thresholds.minStopMs;
  return {
    cause:
      hasStopped && isLastDeparture(visit, context)
        ? 'short_last_visit'
        : 'drive_through',
    evidence: {
      durationMs: visit.longestStandstillMs,
      typicalDurationMs: baseline.standstillMs,
    },
    isCertain: !hasStopped,
  };
}

/** The vehicle may have gone home empty. */
function isLastDeparture(
  visit: VisitEvidence,
  {record: {operation}}: ReviewContext,
): boolean {
  return (
    operation.status === 'ended' &&
    visit.priorAutoCount + visit.counts.length === operation.autoCount
  );
}

function createRemoval(
  visit: VisitEvidence,
  event: ZoneEvent,
  verdict: Verdict,
): Finding {
  return {
    ...verdict,
    // The key omits the cause, so a reversal holds if the cause changes later.
    findingKey: `event:${event.id}`,
    type: 'remove',
    zoneEventId: event.id,
    visitId: visit.id,
    loadAt: event.at,
    status: 'open',
  };
}
