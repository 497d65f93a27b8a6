import {pick} from 'es-toolkit/object/pick';
import {reviewLoads} from '../../counting/reviewLoads';
import type {Finding} from '../../models/correction';
import type {OperationRecord} from '../../models/operationRecord';
import {appendCorrection, replaceCorrection} from './loadEdits';

/** A declined finding is stored as a revoked correction, so it is not asked again. */
function storeDecision(
  record: OperationRecord,
  finding: Finding,
  isApplied: boolean,
  nowMs: number,
): OperationRecord {
  const revokedAt = isApplied ? null : nowMs;
  const correction = record.corrections.find(
    ({findingKey}) => findingKey === finding.findingKey,
  );
  if (correction) {
    return replaceCorrection(record, {...correction, revokedAt});
  }
  return appendCorrection(record, {
    ...pick(finding, [
      'type',
      'cause',
      'zoneEventId',
      'visitId',
      'loadAt',
      'findingKey',
      'evidence',
    ]),
    createdAt: nowMs,
    revokedAt,
  });
}

export function resolveFinding(
  record: OperationRecord,
  findingKey: string,
  isApplied: boolean,
  nowMs: number,
): OperationRecord {
  const finding = reviewLoads(record).find(
    candidate => candidate.findingKey === findingKey,
  );
  if (!finding) {
    throw new Error(`findingKey must name a finding, received ${findingKey}`);
  }
  return storeDecision(record, finding, isApplied, nowMs);
}

export function applyCertainFindings(
  record: OperationRecord,
  nowMs: number,
): OperationRecord {
  return reviewLoads(record)
    .filter(finding => finding.isCertain && finding.status === 'open')
    .reduce(
      (result, finding) => storeDecision(result, finding, true, nowMs),
      record,
    );
}
