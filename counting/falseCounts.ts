import {compact} from 'es-toolkit/array';
import type {Finding} from '../models/correction';
import type {TrackingGap} from '../models/visit';
import type {ZoneEvent} from '../models/zoneEvent';
import {
  isLongEnoughForTrip,
  isUnusuallyShort,
  type ReviewContext,
} from './reviewContext';
import {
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

/** A visit is one load: its first entry, or its last exit. */
function selectLoadEvent(
  visit: VisitEvidence,
  {record}: ReviewContext,
): ZoneEvent | undefined {
  const isLoadAccountedFor = visit.corrections.some(
    ({type, cause}) => type === 'add' || cause === 'field_change',
  );
  if (isLoadAccountedFor) {
    return undefined;
  }
  const counts = listRemainingCounts(visit);
  if (record.operation.mode === 'harvesting') {
    return visit.arrival === 'handover' ? undefined : counts[0];
  }
  const isBackInside =
    visit.endedAt === null && record.events.at(-1)?.type === 'enter';
  return isBackInside ? undefined : counts.at(-1);
}

function checkRepetition(
  visit: VisitEvidence,
  event: ZoneEvent,
  context: ReviewContext,
): Verdict {
  const {baseline} = context;
  return {
    cause: 'repeated_crossing',
    evidence: {
      durationMs: getExcursionMs(event, context.record.events),
      typicalDurationMs: baseline?.tripMs ?? null,
    },
    isCertain:
      baseline !== null &&
      !visit.gaps.some(gap => canHideTrip(gap, visit, context)),
  };
}

/** Returns the time outside the zone after an exit, or before an entry. */
function getExcursionMs(event: ZoneEvent, events: ZoneEvent[]): number {
  const index = events.indexOf(event);
  const counterpart = events[event.type === 'exit' ? index + 1 : index - 1];
  return counterpart ? Math.abs(counterpart.at - event.at) : 0;
}

function canHideTrip(
  {startedAt, endedAt, displacementM}: TrackingGap,
  visit: VisitEvidence,
  context: ReviewContext,
): boolean {
  const isWithinVisit =
    startedAt >= visit.startedAt && endedAt < (visit.endedAt ?? Infinity);
  const isStandstill =
    displacementM !== null &&
    displacementM <= context.thresholds.standstillRadiusM;
  return (
    isWithinVisit &&
    !isStandstill &&
    isLongEnoughForTrip(endedAt - startedAt, context)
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
