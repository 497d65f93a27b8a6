import {createId} from '../../models/entity';
import {isPaused, type OperationRecord} from '../../models/operationRecord';
import {applyCertainFindings} from './findingEdits';
import {retargetRemoval} from './movedLoadEdits';
import {patchOperation} from './recomputeRecord';

// The clock can be set back, so each end time is clamped to its start time.

export function openPause(
  record: OperationRecord,
  nowMs: number,
): OperationRecord {
  if (isPaused(record)) {
    return record;
  }
  const pause = {
    id: createId(),
    operationId: record.operation.id,
    startedAt: nowMs,
    endedAt: null,
  };
  return {...record, pauses: [...record.pauses, pause]};
}

export function closePause(
  record: OperationRecord,
  nowMs: number,
): OperationRecord {
  return {
    ...record,
    pauses: record.pauses.map(pause =>
      pause.endedAt === null
        ? {...pause, endedAt: Math.max(nowMs, pause.startedAt)}
        : pause,
    ),
  };
}

export function endRecord(
  record: OperationRecord,
  nowMs: number,
): OperationRecord {
  const endedRecord = patchOperation(closePause(record, nowMs), {
    status: 'ended',
    endedAt: Math.max(nowMs, record.operation.startedAt),
  });
  return applyCertainFindings(retargetRemoval(endedRecord), nowMs);
}

export function reopenRecord(record: OperationRecord): OperationRecord {
  const {savedAt, billedAt} = record.operation;
  if (savedAt !== null || billedAt !== null) {
    throw new Error(
      `savedAt and billedAt must be null to continue an operation, received ${savedAt} and ${billedAt}`,
    );
  }
  return patchOperation(record, {
    status: 'active',
    endedAt: null,
    warnings: [],
  });
}
