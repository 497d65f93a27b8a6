import type {TFunction} from 'i18next';
import {getPausedMs} from '../../counting/pauseTime';
import {listLoads} from '../../models/loads';
import type {Operation} from '../../models/operation';
import type {OperationRecord} from '../../models/operationRecord';
import {summarizeCorrections} from '../../utils/correctionTexts';

export function patchOperation(
  record: OperationRecord,
  changes: Partial<Operation>,
): OperationRecord {
  return {...record, operation: {...record.operation, ...changes}};
}

/** Increases even if the clock was set back, since a restore keeps the newer copy. */
export function getNextUpdatedAt(operation: Operation, nowMs: number): number {
  return Math.max(nowMs, operation.updatedAt + 1);
}

function getPausedDurationMs({operation, pauses}: OperationRecord): number {
  const closedPauses = pauses.filter(pause => pause.endedAt !== null);
  return getPausedMs(
    closedPauses,
    operation.startedAt,
    operation.endedAt ?? Infinity,
  );
}

/** Derives the operation's totals from its child rows. It follows every edit. */
export function recomputeRecord(
  record: OperationRecord,
  nowMs: number,
  t: TFunction,
): OperationRecord {
  const {operation, events, corrections} = record;
  return patchOperation(record, {
    autoCount: events.filter(event => event.counted).length,
    finalCount: listLoads(events, corrections).length,
    correctionReason: summarizeCorrections(corrections, t) || null,
    pausedDurationMs: getPausedDurationMs(record),
    updatedAt: getNextUpdatedAt(operation, nowMs),
  });
}
