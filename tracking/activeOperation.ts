import {checkPlausibility} from '../counting/plausibility';
import {
  createCountingState,
  resetSide,
  type CountingState,
} from '../counting/processFix';
import {
  applyVisits,
  createVisitState,
  endVisitTracking,
  markZoneChange,
  type VisitState,
} from '../counting/visitTracking';
import type {TrackerState} from '../database/trackerStateRepository';
import {createId} from '../models/entity';
import type {OperationRecord} from '../models/operationRecord';
import type {Zone} from '../models/zone';
import {endRecord} from './record/lifecycleEdits';
import {revokeReviewedLoad} from './record/movedLoadEdits';
import {patchOperation} from './record/recomputeRecord';

/** The tracker's whole state for one operation. It is immutable. */
export interface ActiveOperation extends Pick<
  TrackerState,
  'hasPendingRemoval'
> {
  record: OperationRecord;
  zone: Zone;
  counting: CountingState;
  visitState: VisitState;
}

/** Starts or resumes counting for `record`, with the side unknown. */
export function activateRecord(
  record: OperationRecord,
  state: Pick<TrackerState, 'lastFixAt' | 'lastCountAt' | 'hasPendingRemoval'>,
): ActiveOperation {
  const {id, zone} = record.operation;
  if (!zone) {
    throw new Error(`Operation ${id} must have a zone, received null`);
  }
  return {
    record,
    zone,
    counting: createCountingState(state.lastCountAt),
    visitState: createVisitState(record, state.lastFixAt),
    hasPendingRemoval: state.hasPendingRemoval,
  };
}

/** The state outlasts the operation, for "Continue counting". */
export function toTrackerState(active: ActiveOperation): TrackerState {
  const {id, status, watchdogRestarts} = active.record.operation;
  return {
    activeOperationId: status === 'active' ? id : null,
    lastSide: active.counting.side,
    lastFixAt: active.visitState.lastFixAt,
    lastCountAt: active.counting.lastCountAt,
    hasPendingRemoval: active.hasPendingRemoval,
    watchdogRestarts,
  };
}

/** The side becomes unknown, so that moving the boundary never counts a load. */
export function replaceZone(
  active: ActiveOperation,
  zone: Zone,
  nowMs: number,
): ActiveOperation {
  const {record} = active;
  const zoneChange = {
    id: createId(),
    operationId: record.operation.id,
    previousZone: active.zone,
    zone,
    at: nowMs,
  };
  return {
    ...active,
    record: {
      ...patchOperation(record, {zone}),
      zoneChanges: [...record.zoneChanges, zoneChange],
    },
    zone,
    counting: resetSide(active.counting),
    visitState: markZoneChange(active.visitState),
  };
}

/** Ends the record, with its certain findings and its warnings. */
export function endActiveOperation(
  active: ActiveOperation,
  nowMs: number,
): ActiveOperation {
  const visitState = endVisitTracking(active.visitState, nowMs);
  const endedRecord = endRecord(applyVisits(active.record, visitState), nowMs);
  const record = active.hasPendingRemoval
    ? revokeReviewedLoad(endedRecord, nowMs)
    : endedRecord;
  const warnings = checkPlausibility(record, active.counting.side);
  return {
    ...active,
    record: patchOperation(record, {warnings}),
    visitState,
    hasPendingRemoval: active.hasPendingRemoval && record === endedRecord,
  };
}
