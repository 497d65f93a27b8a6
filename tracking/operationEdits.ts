import {markOperationDeleted} from '../database/deletedOperationRepository';
import {saveOperationRecord} from '../database/operationRecords';
import {deleteOperation} from '../database/operationRepository';
import {MIN_REASON_LENGTH} from '../models/correction';
import {MAX_NOTE_LENGTH} from '../models/entity';
import {getLocalDate} from '../models/localDate';
import {operationSchema, type OperationDetails} from '../models/operation';
import type {Price} from '../models/price';
import {
  editEndedRecord,
  patchEndedOperations,
  type EditContext,
} from './editTransactions';
import {resolveFinding} from './record/findingEdits';
import {setLoadCount} from './record/loadEdits';
import {patchOperation, recomputeRecord} from './record/recomputeRecord';
import {createRecord, readEndedRecord, refreshSnapshot} from './storedRecords';

export type {EditContext};

export interface ReviewResult {
  finalCount: number;
  /** Required if `finalCount` differs from the stored one. */
  reason: string;
  endedAt?: number;
}

export interface OperationChanges extends OperationDetails {
  startedAt: number;
  endedAt: number;
  price: Price | null;
}

/** Validates OperationChanges, and drops any other property. */
const changesSchema = operationSchema.pick({
  vehicleId: true,
  farmId: true,
  fieldId: true,
  mode: true,
  capacity: true,
  material: true,
  driverName: true,
  target: true,
  startedAt: true,
  endedAt: true,
  price: true,
});

export function resolveEndedFinding(
  context: EditContext,
  operationId: string,
  findingKey: string,
  isApplied: boolean,
): Promise<void> {
  return editEndedRecord(context, operationId, record =>
    resolveFinding(record, findingKey, isApplied, context.clock.now()),
  );
}

function parseReason(reason: string): string {
  const note = reason.trim();
  if (note.length < MIN_REASON_LENGTH || note.length > MAX_NOTE_LENGTH) {
    throw new Error(
      `reason must have ${MIN_REASON_LENGTH} to ${MAX_NOTE_LENGTH} characters, received ${note.length}`,
    );
  }
  return note;
}

export function saveReview(
  context: EditContext,
  operationId: string,
  {finalCount, reason, endedAt}: ReviewResult,
): Promise<void> {
  return editEndedRecord(context, operationId, record => {
    const {operation} = record;
    const nowMs = context.clock.now();
    const correctedRecord = setLoadCount(record, finalCount, {
      cause: 'count_edit',
      createdAt: nowMs,
      note: finalCount === operation.finalCount ? null : parseReason(reason),
    });
    return patchOperation(correctedRecord, {
      endedAt: endedAt ?? operation.endedAt,
      savedAt: operation.savedAt ?? nowMs,
    });
  });
}

export function updateOperation(
  context: EditContext,
  operationId: string,
  changes: OperationChanges,
): Promise<void> {
  return editEndedRecord(context, operationId, async (record, transaction) =>
    patchOperation(record, {
      ...changesSchema.parse(changes),
      snapshot: await refreshSnapshot(transaction, record.operation, changes),
      localDate: getLocalDate(changes.startedAt, record.operation.utcOffsetMin),
    }),
  );
}

/** Stores an operation without a zone or events. Resolves with its id. */
export function createManualOperation(
  {database, clock, localization}: EditContext,
  {
    loadCount,
    endedAt,
    price,
    ...details
  }: OperationChanges & {loadCount: number},
): Promise<string> {
  return database.runTransaction(async transaction => {
    const nowMs = clock.now();
    const emptyRecord = await createRecord(transaction, clock, {
      ...details,
      zone: null,
    });
    const record = setLoadCount(
      patchOperation(emptyRecord, {
        status: 'ended',
        endedAt,
        price,
        savedAt: nowMs,
      }),
      loadCount,
      {cause: 'manual_entry', createdAt: nowMs},
    );
    await saveOperationRecord(
      transaction,
      recomputeRecord(record, nowMs, localization.t),
    );
    return record.operation.id;
  });
}

/** An operation that is already billed keeps its `billedAt`. */
export function setOperationsBilled(
  context: EditContext,
  operationIds: string[],
  isBilled: boolean,
): Promise<void> {
  const billedAt = isBilled ? context.clock.now() : null;
  return patchEndedOperations(context, operationIds, operation =>
    isBilled === (operation.billedAt !== null) ? null : {billedAt},
  );
}

/** Leaves billed operations unchanged. */
export function setOperationsPrice(
  context: EditContext,
  operationIds: string[],
  price: Price | null,
): Promise<void> {
  return patchEndedOperations(context, operationIds, operation =>
    operation.billedAt === null ? {price} : null,
  );
}

export function deleteEndedOperation(
  {database, clock}: EditContext,
  operationId: string,
): Promise<void> {
  return database.runTransaction(async transaction => {
    const {operation} = await readEndedRecord(transaction, operationId);
    await deleteOperation(transaction, operation.id);
    await markOperationDeleted(transaction, operation.id, clock.now());
  });
}
