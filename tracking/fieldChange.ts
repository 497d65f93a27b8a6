import {carryOverVisit} from '../counting/visitTracking';
import type {OperationSetup} from '../models/operation';
import type {OperationRecord} from '../models/operationRecord';
import type {ActiveOperation} from './activeOperation';
import {isOnCountedSide, markVisitHandedOver} from './pendingRemoval';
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
  const {vehicleId, mode, capacity, material, driverName, target} = operation;
  return {
    vehicleId,
    farmId,
    fieldId,
    mode,
    zone,
    capacity,
    material,
    driverName,
    // A rate fits any field; a number of loads was meant for the finished one.
    target: target?.type === 'rate' ? target : null,
  };
}

/** Carries the tracking state of `ended` over, and assigns the load on board. */
export function handOverToNextField(
  ended: ActiveOperation,
  nextRecord: OperationRecord,
  loadOnBoard: FieldChange['loadOnBoard'],
): Handover {
  const now = nextRecord.operation.startedAt;
  const origin = {cause: 'field_change', createdAt: now} as const;
  const next = {
    ...ended,
    record: nextRecord,
    visitState: carryOverVisit(ended.visitState, nextRecord.operation),
  };
  if (ended.hasPendingRemoval) {
    // An earlier field change has already assigned this load.
    return {finishedRecord: ended.record, next};
  }

  const isCounted = isOnCountedSide(ended);
  if (loadOnBoard === 'finished_field' && !isCounted) {
    return {
      finishedRecord: addLoad(ended.record, now, origin),
      next: {
        ...next,
        visitState: markVisitHandedOver(next.visitState),
        hasPendingRemoval: true,
      },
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
