import {z} from 'zod';
import {countSchema, idSchema, nameSchema, timestampSchema} from './entity';
import {fieldSchema} from './farm';
import {localDateSchema} from './localDate';
import {plausibilityWarningSchema} from './plausibility';
import {priceSchema} from './price';
import {capacitySchema} from './quantity';
import {vehicleIdentitySchema} from './vehicle';
import {zoneSchema, type Zone} from './zone';

export const OPERATION_MODES = ['spreading', 'harvesting'] as const;
export type OperationMode = (typeof OPERATION_MODES)[number];

/** The largest count that a user can type. */
export const MAX_LOAD_COUNT = 999;
const MAX_UTC_OFFSET_MIN = 14 * 60;

const targetSchema = z.discriminatedUnion('type', [
  z.object({type: z.literal('loads'), loadCount: z.int().positive()}),
  /** `amountPerHa` is in the unit of the operation's capacity. */
  z.object({type: z.literal('rate'), amountPerHa: z.number().positive()}),
]);
export type Target = z.infer<typeof targetSchema>;

/** Copied at the start, so that a rename or deletion changes no record. */
const nameSnapshotSchema = z.object({
  vehicle: vehicleIdentitySchema,
  farmName: nameSchema.nullable(),
  fieldName: nameSchema.nullable(),
  areaHa: fieldSchema.shape.areaHa,
});
export type NameSnapshot = z.infer<typeof nameSnapshotSchema>;

export const operationSchema = z.object({
  id: idSchema,
  vehicleId: idSchema,
  farmId: idSchema.nullable(),
  fieldId: idSchema.nullable(),
  snapshot: nameSnapshotSchema,
  mode: z.enum(OPERATION_MODES),
  /** Null if and only if the operation was entered by hand. */
  zone: zoneSchema.nullable(),
  status: z.enum(['setup', 'active', 'ended']),
  startedAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
  /** Date and offset at `startedAt`. Every time in the record uses them. */
  localDate: localDateSchema,
  utcOffsetMin: z.int().min(-MAX_UTC_OFFSET_MIN).max(MAX_UTC_OFFSET_MIN),
  /** Sum of the closed pauses between `startedAt` and `endedAt`. */
  pausedDurationMs: countSchema,
  autoCount: countSchema,
  finalCount: countSchema,
  correctionReason: z.string().nullable(),
  warnings: z.array(plausibilityWarningSchema),
  receivedFixCount: countSchema,
  rejectedFixCount: countSchema,
  watchdogRestarts: countSchema,
  capacity: capacitySchema.nullable(),
  material: nameSchema.nullable(),
  driverName: nameSchema.nullable(),
  target: targetSchema.nullable(),
  price: priceSchema.nullable(),
  /** Time of the first Save in End Review. */
  savedAt: timestampSchema.nullable(),
  billedAt: timestampSchema.nullable(),
  updatedAt: timestampSchema,
});
export type Operation = z.infer<typeof operationSchema>;

/** What the user chooses for an operation, apart from its zone. */
export type OperationDetails = Pick<
  Operation,
  | 'vehicleId'
  | 'farmId'
  | 'fieldId'
  | 'mode'
  | 'capacity'
  | 'material'
  | 'driverName'
  | 'target'
>;

export type FieldSelection = Pick<Operation, 'farmId' | 'fieldId'>;

export interface OperationSetup extends OperationDetails {
  zone: Zone;
}

export function isManualOperation(operation: Operation): boolean {
  return operation.zone === null;
}

export function isBilled(operation: Operation): boolean {
  return operation.billedAt !== null;
}

/** True until the count is accepted, by saving End Review or by billing it. */
export function isUnchecked(operation: Operation): boolean {
  return operation.savedAt === null && !isBilled(operation);
}
