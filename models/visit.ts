import {z} from 'zod';
import {countSchema, idSchema, timestampSchema} from './entity';
import {latitudeSchema, longitudeSchema} from './zone';

/**
 * How a visit began or ended:
 * - `travel`: the vehicle drove, possibly during a tracking gap.
 * - `jump`: the position jumped at a discontinuity.
 * - `setup`: the operation started, or its zone was edited.
 * - `handover`: the previous operation has already counted this visit.
 */
const transitionSchema = z.enum(['travel', 'jump', 'setup', 'handover']);
export type VisitTransition = z.infer<typeof transitionSchema>;

/**
 * Summary of one continuous period in or near the zone. An offset is the
 * distance to the zone centre minus the radius: negative inside the circle.
 */
export const visitSchema = z.object({
  id: idSchema,
  operationId: idSchema,
  startedAt: timestampSchema,
  /** `endedAt` and `departure` are null while the vehicle has not left. */
  endedAt: timestampSchema.nullable(),
  arrival: transitionSchema,
  departure: transitionSchema.nullable(),
  /**
   * The operation's `autoCount` at `startedAt`. It assigns counted events to
   * visits, which timestamps cannot do after the clock has stepped back.
   */
  priorAutoCount: countSchema,
  longestStandstillMs: countSchema,
  /** Mean position during the longest standstill. */
  standstillLat: latitudeSchema,
  standstillLon: longitudeSchema,
  minOffsetM: z.number(),
  /** The largest offset from which the vehicle returned into the circle. */
  maxExcursionOffsetM: z.number().nonnegative(),
});
export type Visit = z.infer<typeof visitSchema>;

/** A period of an operation without usable fixes. */
export const trackingGapSchema = z.object({
  id: idSchema,
  operationId: idSchema,
  startedAt: timestampSchema,
  endedAt: timestampSchema,
  /** Distance between the fixes before and after; null if either is unknown. */
  displacementM: z.number().nonnegative().nullable(),
});
export type TrackingGap = z.infer<typeof trackingGapSchema>;
