import {isActiveCorrection, type Correction} from '../models/correction';
import type {OperationRecord} from '../models/operationRecord';
import type {TrackingGap, Visit} from '../models/visit';
import type {ZoneEvent} from '../models/zoneEvent';
import {getPausedMs} from './pauseTime';

/** A visit with the rows of the record that concern it. */
export interface VisitEvidence extends Visit {
  /** The counted events, including those that a correction removes. */
  counts: ZoneEvent[];
  /** The active corrections that remove a count or add the visit's load. */
  corrections: Correction[];
  /** Includes a gap during which the vehicle arrived or left. */
  gaps: TrackingGap[];
  overlapsPause: boolean;
}

export function listVisitEvidence(record: OperationRecord): VisitEvidence[] {
  const countedEvents = record.events.filter(event => event.counted);
  const activeCorrections = record.corrections.filter(isActiveCorrection);

  return record.visits.map((visit, index) => {
    const endedAt = visit.endedAt ?? Infinity;
    const counts = countedEvents.slice(
      visit.priorAutoCount,
      record.visits[index + 1]?.priorAutoCount,
    );
    return {
      ...visit,
      counts,
      corrections: activeCorrections.filter(
        ({visitId, zoneEventId}) =>
          visitId === visit.id || counts.some(({id}) => id === zoneEventId),
      ),
      gaps: record.gaps.filter(
        gap => gap.endedAt >= visit.startedAt && gap.startedAt < endedAt,
      ),
      overlapsPause: getPausedMs(record.pauses, visit.startedAt, endedAt) > 0,
    };
  });
}

/** The vehicle drove to the zone and away again. */
export function isCompleteVisit({arrival, departure}: Visit): boolean {
  return arrival === 'travel' && departure === 'travel';
}

export function listRemainingCounts(visit: VisitEvidence): ZoneEvent[] {
  return visit.counts.filter(
    ({id}) => !visit.corrections.some(({zoneEventId}) => zoneEventId === id),
  );
}

/** The vehicle was at the zone both before and after `gap`. */
export function containsGap(visit: Visit, gap: TrackingGap): boolean {
  return (
    gap.startedAt >= visit.startedAt &&
    gap.endedAt < (visit.endedAt ?? Infinity)
  );
}
