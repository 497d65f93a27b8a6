import {without} from 'es-toolkit/array/without';
import {reviewLoads} from '../../counting/reviewLoads';
import {isActiveCorrection} from '../../models/correction';
import {listLoads} from '../../models/loads';
import type {OperationRecord} from '../../models/operationRecord';
import type {ZoneEvent} from '../../models/zoneEvent';
import {appendCorrection, removeLoad, replaceCorrection} from './loadEdits';

// "Next field" can add the load on board to the finished operation before GPS
// has counted it. These edits keep that load out of the next operation.

export function removeMovedLoad(
  record: OperationRecord,
  event: ZoneEvent,
  nowMs: number,
): OperationRecord {
  return appendCorrection(record, {
    type: 'remove',
    cause: 'field_change',
    zoneEventId: event.id,
    loadAt: event.at,
    createdAt: nowMs,
  });
}

/**
 * For a moved load that GPS missed and the load review added. Returns `record`
 * itself if the review added none.
 */
export function revokeReviewedLoad(
  record: OperationRecord,
  nowMs: number,
): OperationRecord {
  const load = listLoads(record.events, record.corrections).find(
    ({correction}) => correction?.findingKey,
  );
  return load
    ? removeLoad(record, load, {cause: 'field_change', createdAt: nowMs})
    : record;
}

/** Moves a removal that fell on a drive-through on to the real load after it. */
export function retargetRemoval(record: OperationRecord): OperationRecord {
  const {events, corrections} = record;
  const activeCorrections = corrections.filter(isActiveCorrection);
  const removal = activeCorrections.find(
    ({type, cause}) => type === 'remove' && cause === 'field_change',
  );
  if (!removal) {
    return record;
  }
  const findings = reviewLoads({
    ...record,
    corrections: without(corrections, removal),
  }).filter(({isCertain, status}) => isCertain && status !== 'reversed');
  const findFinding = (eventId: string | null) =>
    findings.find(({zoneEventId}) => zoneEventId === eventId);
  const visitId = findFinding(removal.zoneEventId)?.visitId;
  const isDriveThrough = findings.some(
    finding => finding.visitId === visitId && finding.cause === 'drive_through',
  );
  const event = events.find(({id, counted}) => counted && !findFinding(id));
  if (
    !event ||
    !isDriveThrough ||
    activeCorrections.some(({zoneEventId}) => zoneEventId === event.id)
  ) {
    return record;
  }
  return replaceCorrection(record, {
    ...removal,
    zoneEventId: event.id,
    loadAt: event.at,
  });
}
