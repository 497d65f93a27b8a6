import {z} from 'zod';
import {correctionSchema} from './correction';
import {idSchema, timestampSchema} from './entity';
import {operationSchema, type Operation} from './operation';
import {trackingGapSchema, visitSchema} from './visit';
import {zoneSchema} from './zone';
import {zoneEventSchema} from './zoneEvent';

const pauseSchema = z.object({
  id: idSchema,
  operationId: idSchema,
  startedAt: timestampSchema,
  /** Null while the operation is paused. */
  endedAt: timestampSchema.nullable(),
});
export type Pause = z.infer<typeof pauseSchema>;

const zoneChangeSchema = z.object({
  id: idSchema,
  operationId: idSchema,
  previousZone: zoneSchema,
  zone: zoneSchema,
  at: timestampSchema,
});
export type ZoneChange = z.infer<typeof zoneChangeSchema>;

/**
 * An operation with its child rows, each list in insertion order. Records are
 * immutable: an edit returns a new record that shares the unchanged rows.
 */
export const operationRecordSchema = z.object({
  operation: operationSchema,
  events: z.array(zoneEventSchema),
  corrections: z.array(correctionSchema),
  visits: z.array(visitSchema),
  gaps: z.array(trackingGapSchema),
  pauses: z.array(pauseSchema),
  zoneChanges: z.array(zoneChangeSchema),
});
export type OperationRecord = z.infer<typeof operationRecordSchema>;

export function createEmptyRecord(operation: Operation): OperationRecord {
  return {
    operation,
    events: [],
    corrections: [],
    visits: [],
    gaps: [],
    pauses: [],
    zoneChanges: [],
  };
}

export function isPaused(record: OperationRecord): boolean {
  return record.pauses.at(-1)?.endedAt === null;
}
