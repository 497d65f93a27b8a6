import {z} from 'zod';
import {countSchema} from './entity';

export const plausibilityWarningSchema = z.discriminatedUnion('code', [
  z.object({code: z.literal('zero_counts')}),
  z.object({code: z.literal('short_intervals'), averageIntervalMs: z.number()}),
  z.object({code: z.literal('watchdog_restarts'), restartCount: countSchema}),
  z.object({code: z.literal('rejected_fixes'), rejectedRatio: z.number()}),
  z.object({
    code: z.literal('side_mismatch'),
    lastSide: z.enum(['inside', 'outside']),
  }),
]);
export type PlausibilityWarning = z.infer<typeof plausibilityWarningSchema>;
