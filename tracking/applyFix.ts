import {
  processFix,
  type FixOutcome,
  type SideChange,
} from '../counting/processFix';
import {applyVisits, trackVisit} from '../counting/visitTracking';
import {createId} from '../models/entity';
import type {Fix} from '../models/fix';
import type {Operation} from '../models/operation';
import {isPaused} from '../models/operationRecord';
import type {ZoneEvent} from '../models/zoneEvent';
import type {ActiveOperation} from './activeOperation';
import {settlePendingRemoval} from './pendingRemoval';
import {patchOperation} from './record/recomputeRecord';

interface FixResult {
  active: ActiveOperation;
  outcome: FixOutcome;
  event: ZoneEvent | null;
}

function createZoneEvent(
  operation: Operation,
  {lat, lon, accuracyM, at}: Fix,
  {type, counted}: SideChange,
): ZoneEvent {
  return {
    id: createId(),
    operationId: operation.id,
    type,
    counted,
    countNo: counted ? operation.autoCount + 1 : null,
    lat,
    lon,
    accuracyM,
    at,
  };
}

/** Returns the state after `fix`. It performs no I/O. */
export function applyFix(
  previous: ActiveOperation,
  fix: Fix,
  nowMs: number,
): FixResult {
  const {zone} = previous;
  const {operation} = previous.record;
  const {state: counting, outcome} = processFix(previous.counting, fix, {
    zone,
    mode: operation.mode,
    isPaused: isPaused(previous.record),
  });
  const visitState = trackVisit(previous.visitState, fix, outcome, zone);
  const canChangeFindings =
    outcome.sideChange !== null ||
    visitState.history.closedVisits !==
      previous.visitState.history.closedVisits ||
    visitState.gaps !== previous.visitState.gaps;
  const record = patchOperation(
    canChangeFindings
      ? applyVisits(previous.record, visitState)
      : previous.record,
    {
      receivedFixCount: operation.receivedFixCount + 1,
      rejectedFixCount:
        operation.rejectedFixCount + (outcome.rejection ? 1 : 0),
    },
  );

  const event =
    outcome.sideChange && createZoneEvent(operation, fix, outcome.sideChange);
  const active = {
    ...previous,
    record: event ? {...record, events: [...record.events, event]} : record,
    counting,
    visitState,
  };
  return {active: settlePendingRemoval(active, event, nowMs), outcome, event};
}
