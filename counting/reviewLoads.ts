import {compact} from 'es-toolkit/array/compact';
import {sortBy} from 'es-toolkit/array/sortBy';
import {
  isActiveCorrection,
  isFindingCause,
  type Correction,
  type Finding,
} from '../models/correction';
import type {OperationRecord} from '../models/operationRecord';
import {findFalseCounts} from './falseCounts';
import {findGapLoads} from './gapLoads';
import {findMissedVisit} from './missedVisits';
import {createReviewContext, type ReviewContext} from './reviewContext';
import {REVIEW_THRESHOLDS} from './reviewThresholds';
import {deferToUserCorrections} from './userCorrections';

/** Returns the open findings and those stored as corrections, in time order. */
export function reviewLoads(
  record: OperationRecord,
  thresholds = REVIEW_THRESHOLDS,
): Finding[] {
  const {corrections} = record;
  const context = createReviewContext(record, thresholds);
  const undecidedFindings = detectFindings(context).filter(
    finding =>
      !corrections.some(correction => isDecisionOn(correction, finding)),
  );
  const storedFindings = corrections
    .filter(correction => !isSuperseded(correction, corrections))
    .map(toStoredFinding);
  return sortBy(
    [
      ...compact(storedFindings),
      ...deferToUserCorrections(undecidedFindings, context),
    ],
    ['loadAt'],
  );
}

function detectFindings(context: ReviewContext): Finding[] {
  const visitFindings = context.visits.flatMap(visit =>
    compact([
      ...findFalseCounts(visit, context),
      findMissedVisit(visit, context),
    ]),
  );
  return sortBy(
    [...visitFindings, ...findGapLoads(visitFindings, context)],
    ['loadAt'],
  );
}

/** A revoked removal of any cause is the driver's word that the load was real. */
function isDecisionOn(correction: Correction, finding: Finding): boolean {
  return finding.type === 'remove'
    ? correction.zoneEventId === finding.zoneEventId
    : correction.findingKey === finding.findingKey;
}

/** Another correction removes the same event, so this one cannot be reapplied. */
function isSuperseded(
  {id, zoneEventId}: Correction,
  corrections: Correction[],
): boolean {
  return (
    zoneEventId !== null &&
    corrections.some(
      other =>
        other.id !== id &&
        other.zoneEventId === zoneEventId &&
        isActiveCorrection(other),
    )
  );
}

function toStoredFinding(correction: Correction): Finding | null {
  const {findingKey, type, cause, zoneEventId, visitId, loadAt, evidence} =
    correction;
  if (!isFindingCause(cause) || !findingKey || !evidence || loadAt === null) {
    return null;
  }
  return {
    findingKey,
    type,
    cause,
    zoneEventId,
    visitId,
    loadAt,
    evidence,
    isCertain: true,
    status: isActiveCorrection(correction) ? 'applied' : 'reversed',
  };
}
