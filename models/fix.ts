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

/** Every comparison is false for NaN. Receivers report 0/0 without a position. */
export function isValidFix({lat, lon, accuracyM, at}: Fix): boolean {
  return (
    lat >= -90 &&
    lat <= 90 &&
    lon >= -180 &&
    lon <= 180 &&
    (lat !== 0 || lon !== 0) &&
    accuracyM > 0 &&
    at >= 0 &&
    Number.isSafeInteger(at)
  );
}
