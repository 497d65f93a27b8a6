import {z} from 'zod';
import {idSchema, noteSchema, timestampSchema} from './entity';

export const MIN_REASON_LENGTH = 3;

/** Causes that the load review detects. */
const FINDING_CAUSES = [
  'drive_through',
  'repeated_crossing',
  'missed_visit',
  'tracking_gap',
  'short_last_visit',
] as const;
export type FindingCause = (typeof FINDING_CAUSES)[number];

/** Causes that come from a user action. */
const USER_CAUSES = [
  'undo',
  'added_load',
  'count_edit',
  'field_change',
  'manual_entry',
] as const;

const evidenceSchema = z.object({
  /** Length of the standstill, excursion or gap that the finding is about. */
  durationMs: z.number(),
  /** The operation's usual value for comparison; null when there is none. */
  typicalDurationMs: z.number().nullable(),
});
export type Evidence = z.infer<typeof evidenceSchema>;

/** Adds one load or removes one counted event, until it is revoked. */
export const correctionSchema = z.object({
  id: idSchema,
  operationId: idSchema,
  type: z.enum(['add', 'remove']),
  cause: z.enum([...USER_CAUSES, ...FINDING_CAUSES]),
  /** The removed event; set if and only if `type` is 'remove'. */
  zoneEventId: idSchema.nullable(),
  visitId: idSchema.nullable(),
  /** Time of the added or removed load; null when unknown. */
  loadAt: timestampSchema.nullable(),
  /** `findingKey` and `evidence` are set for a FindingCause. */
  findingKey: z.string().nullable(),
  evidence: evidenceSchema.nullable(),
  /** The reason that the user typed when making or revoking the correction. */
  note: noteSchema.nullable(),
  createdAt: timestampSchema,
  revokedAt: timestampSchema.nullable(),
});
export type Correction = z.infer<typeof correctionSchema>;
export type CorrectionCause = Correction['cause'];

/**
 * A correction that the load review proposes. It is 'open' until a Correction
 * with its `findingKey` exists, then 'applied', or 'reversed' if that is revoked.
 */
export interface Finding extends Pick<
  Correction,
  'type' | 'zoneEventId' | 'visitId'
> {
  findingKey: string;
  cause: FindingCause;
  loadAt: number;
  evidence: Evidence;
  /**
   * An open finding is applied when the operation ends if it is certain, and
   * asked otherwise. Always true once the finding is applied or reversed.
   */
  isCertain: boolean;
  status: 'open' | 'applied' | 'reversed';
}

export function isActiveCorrection(correction: Correction): boolean {
  return correction.revokedAt === null;
}

export function isFindingCause(cause: CorrectionCause): cause is FindingCause {
  return FINDING_CAUSES.some(findingCause => findingCause === cause);
}
