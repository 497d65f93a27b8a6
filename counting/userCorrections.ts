import {millisecondsInMinute} from 'date-fns/constants';
import {
  isActiveCorrection,
  type Correction,
  type CorrectionCause,
  type Finding,
} from '../models/correction';
import type {ZoneEvent} from '../models/zoneEvent';
import {isUnusuallyShort, type ReviewContext} from './reviewContext';

const MANUAL_CAUSES: CorrectionCause[] = ['undo', 'added_load', 'count_edit'];
/** A driver who reopens the app can add the load before the first fix arrives. */
const MAX_TAP_LEAD_MS = 2 * millisecondsInMinute;

/**
 * Keeps `findings`, which are in time order, from doubling a correction that
 * the driver made by hand. Each such correction matches the latest earlier
 * finding of its type. That finding is dropped, or only asked if a count in
 * between leaves the match in doubt.
 */
export function deferToUserCorrections(
  findings: Finding[],
  context: ReviewContext,
): Finding[] {
  const matches = new Map<Finding, Correction>();
  for (const correction of context.record.corrections) {
    const finding = findings
      .filter(
        candidate =>
          !matches.has(candidate) && canMatch(correction, candidate, context),
      )
      .at(-1);
    if (finding) {
      matches.set(finding, correction);
    }
  }

  return findings.flatMap(finding => {
    const correction = matches.get(finding);
    if (!correction) {
      return [finding];
    }
    return hasCountBetween(finding, correction, context.record.events)
      ? [{...finding, isCertain: false}]
      : [];
  });
}

function canMatch(
  correction: Correction,
  finding: Finding,
  context: ReviewContext,
): boolean {
  if (!isActiveCorrection(correction) || correction.type !== finding.type) {
    return false;
  }
  const visit = context.visits.find(({id}) => id === finding.visitId);
  if (correction.cause === 'field_change') {
    // The load on board is that of the visit in which the operation ended.
    return correction.type === 'add' && visit?.endedAt === null;
  }
  if (!MANUAL_CAUSES.includes(correction.cause)) {
    return false;
  }
  if (correction.type === 'add') {
    const startedAt = getPeriodStart(finding, context);
    return correction.createdAt >= startedAt - MAX_TAP_LEAD_MS;
  }
  // Undo removes the latest load, which is a real one if the driver was late.
  return (
    correction.createdAt >= finding.loadAt &&
    removesRealLoad(correction, context)
  );
}

/** Returns the start of the visit or the gap that `finding` is about. */
function getPeriodStart(
  {visitId, loadAt}: Finding,
  {record: {visits, gaps}}: ReviewContext,
): number {
  const period =
    visits.find(({id}) => id === visitId) ??
    gaps.find(gap => gap.startedAt <= loadAt && loadAt <= gap.endedAt);
  return period?.startedAt ?? loadAt;
}

function removesRealLoad(
  correction: Correction,
  context: ReviewContext,
): boolean {
  const visit = context.visits.find(({corrections}) =>
    corrections.includes(correction),
  );
  return visit?.counts.length === 1 && !isUnusuallyShort(visit, context);
}

function hasCountBetween(
  finding: Finding,
  correction: Correction,
  events: ZoneEvent[],
): boolean {
  return events.some(
    ({counted, at}) =>
      counted && at > finding.loadAt && at <= correction.createdAt,
  );
}
