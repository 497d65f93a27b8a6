import type {Coordinates} from './zone';

/** One position as the location source delivers it, not yet validated. */
export interface Fix extends Coordinates {
  accuracyM: number;
  speedMs: number | null;
  /** The receiver's timestamp, in milliseconds since the Unix epoch. */
  at: number;
}

export type RejectionReason = 'invalid' | 'accuracy' | 'jump' | 'timestamp';

export type SamplingProfile = 'precise' | 'saver';

export const SAMPLING_PROFILES: Record<
  SamplingProfile,
  {intervalMs: number; distanceFilterM: number}
> = {
  precise: {intervalMs: 1_000, distanceFilterM: 2},
  saver: {intervalMs: 10_000, distanceFilterM: 25},
};
