import {z} from 'zod';
import {countSchema, idSchema, timestampSchema} from './entity';

/** Summary of one continuous period in or near the zone. */
export const visitSchema = z.object({
  id: idSchema,
  operationId: idSchema,
  startedAt: timestampSchema,
  /** Null while the vehicle has not left. */
  endedAt: timestampSchema.nullable(),
  longestStandstillMs: countSchema,
});
export type Visit = z.infer<typeof visitSchema>;

/** A period of an operation without usable fixes. */
export const trackingGapSchema = z.object({
  id: idSchema,
  operationId: idSchema,
  startedAt: timestampSchema,
  endedAt: timestampSchema,
});
export type TrackingGap = z.infer<typeof trackingGapSchema>;
