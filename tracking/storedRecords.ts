import type {SqlExecutor} from '../database/connection';
import {findFarm} from '../database/farmRepository';
import {findField} from '../database/fieldRepository';
import {findOperationRecord} from '../database/operationRecords';
import {findVehicle} from '../database/vehicleRepository';
import {createId} from '../models/entity';
import {getLocalDate} from '../models/localDate';
import {
  operationSchema,
  type NameSnapshot,
  type Operation,
  type OperationDetails,
} from '../models/operation';
import {
  createEmptyRecord,
  type OperationRecord,
} from '../models/operationRecord';
import {vehicleIdentitySchema} from '../models/vehicle';
import type {Clock} from '../services/Clock';

/** Reads what an operation copies from its vehicle, farm and field. */
async function readCopiedValues(
  executor: SqlExecutor,
  {vehicleId, farmId, fieldId}: OperationDetails,
): Promise<Pick<Operation, 'snapshot' | 'price'>> {
  const vehicle = await findVehicle(executor, vehicleId);
  if (!vehicle) {
    throw new Error(`vehicleId must name a vehicle, received ${vehicleId}`);
  }
  const farm = farmId === null ? null : await findFarm(executor, farmId);
  const field = fieldId === null ? null : await findField(executor, fieldId);
  const snapshot: NameSnapshot = {
    vehicle: vehicleIdentitySchema.parse(vehicle),
    farmName: farm?.name ?? null,
    fieldName: field?.name ?? null,
    areaHa: field?.areaHa ?? null,
  };
  return {snapshot, price: vehicle.price};
}

/** Keeps the stored names of the vehicle, farm and field that stay the same. */
export async function refreshSnapshot(
  transaction: SqlExecutor,
  operation: Operation,
  details: OperationDetails,
): Promise<NameSnapshot> {
  const {snapshot} = await readCopiedValues(transaction, details);
  const selectSource = (isUnchanged: boolean) =>
    isUnchanged ? operation.snapshot : snapshot;
  const isSameFarm = details.farmId === operation.farmId;
  // A deleted field has no id. Its name follows only the successor of a deleted farm.
  const {fieldName, areaHa} = selectSource(
    details.fieldId === operation.fieldId &&
      (isSameFarm || operation.farmId === null),
  );
  return {
    vehicle: selectSource(details.vehicleId === operation.vehicleId).vehicle,
    farmName: selectSource(isSameFarm).farmName,
    fieldName,
    areaHa,
  };
}

/** Returns the record of a new active operation, without storing it. */
export async function createRecord(
  executor: SqlExecutor,
  clock: Clock,
  details: OperationDetails & Pick<Operation, 'zone' | 'startedAt'>,
): Promise<OperationRecord> {
  const utcOffsetMin = clock.getUtcOffsetMin(details.startedAt);
  const operation: Operation = {
    ...details,
    ...(await readCopiedValues(executor, details)),
    id: createId(),
    status: 'active',
    endedAt: null,
    localDate: getLocalDate(details.startedAt, utcOffsetMin),
    utcOffsetMin,
    pausedDurationMs: 0,
    autoCount: 0,
    finalCount: 0,
    correctionReason: null,
    warnings: [],
    receivedFixCount: 0,
    rejectedFixCount: 0,
    watchdogRestarts: 0,
    savedAt: null,
    billedAt: null,
    updatedAt: clock.now(),
  };
  return createEmptyRecord(operationSchema.parse(operation));
}

export async function readEndedRecord(
  executor: SqlExecutor,
  operationId: string,
): Promise<OperationRecord> {
  const record = await findOperationRecord(executor, operationId);
  if (record?.operation.status !== 'ended') {
    throw new Error(
      `operationId must name an ended operation, received ${operationId}`,
    );
  }
  return record;
}
