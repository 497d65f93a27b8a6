import {REVIEW_THRESHOLDS} from '../counting/reviewThresholds';
import {carryOverVisit} from '../counting/visitTracking';
import {listLoads} from '../models/loads';
import type {OperationSetup} from '../models/operation';
import {getOperationDetails} from '../models/operationDefaults';
import type {OperationRecord} from '../models/operationRecord';
import type {VisitTransition} from '../models/visit';
import type {ActiveOperation} from './activeOperation';
import {isOnCountedSide} from './pendingRemoval';
import {addLoad, findLastLoad, removeLoad} from './record/loadEdits';
import type {FieldChange} from './trackerTypes';

interface Handover {
  finishedRecord: OperationRecord;
  next: ActiveOperation;
}

export function getNextSetup(
  {record: {operation}, zone}: ActiveOperation,
  {farmId, fieldId}: FieldChange,
): OperationSetup {
  const {target} = operation;
  return {
    ...getOperationDetails(operation),
    farmId,
    fieldId,
    zone,
    // A rate fits any field; a number of loads was meant for the finished one.
    target: target?.type === 'rate' ? target : null,
  };
}

/** The load can come from a count, the load review or an earlier operation. */
function hasOpenVisitLoad({record, visitState}: ActiveOperation): boolean {
  const {openVisit} = visitState.history;
  if (!openVisit) {
    return false;
  }
  return (
    openVisit.arrival === 'handover' ||
    listLoads(record.events, record.corrections).some(
      ({event, correction}) =>
        (event?.countNo ?? 0) > openVisit.priorAutoCount ||
        correction?.visitId === openVisit.id,
    )
  );
}

/** A load that queues outside the circle can have been counted in this visit. */
function isLoadOnBoardCounted(ended: ActiveOperation): boolean {
  const pathM = ended.visitState.history.excursion?.pathM ?? 0;
  return (
    isOnCountedSide(ended) ||
    (hasOpenVisitLoad(ended) && pathM < REVIEW_THRESHOLDS.minTripPathM)
  );
}

/** Decides whether the next operation's load review expects a load for the visit. */
function getNextArrival(
  ended: ActiveOperation,
  loadOnBoard: FieldChange['loadOnBoard'],
): VisitTransition {
  if (hasOpenVisitLoad(ended)) {
    return 'handover';
  }
  const {openVisit} = ended.visitState.history;
  return loadOnBoard && openVisit ? openVisit.arrival : 'setup';
}

/** Carries the tracking state of `ended` over, and assigns the load on board. */
export function handOverToNextField(
  ended: ActiveOperation,
  nextRecord: OperationRecord,
  loadOnBoard: FieldChange['loadOnBoard'],
): Handover {
  const nowMs = nextRecord.operation.startedAt;
  const origin = {cause: 'field_change', createdAt: nowMs} as const;
  const next = {
    ...ended,
    record: nextRecord,
    visitState: carryOverVisit(
      ended.visitState,
      nextRecord.operation,
      getNextArrival(ended, loadOnBoard),
    ),
  };
  if (ended.hasPendingRemoval) {
    // An earlier field change has already assigned this load.
    return {finishedRecord: ended.record, next};
  }

  const isCounted = isLoadOnBoardCounted(ended);
  if (loadOnBoard === 'finished_field' && !isCounted) {
    return {
      finishedRecord: addLoad(ended.record, nowMs, origin),
      next: {...next, hasPendingRemoval: true},
    };
  }
  const load = findLastLoad(ended.record);
  if (loadOnBoard === 'next_field' && isCounted && load) {
    return {
      finishedRecord: removeLoad(ended.record, load, origin),
      next: {...next, record: addLoad(nextRecord, load.at, origin)},
    };
  }
  return {finishedRecord: ended.record, next};
}
