import type {RejectionReason, SamplingProfile} from './fix';

/**
 * One row of the Diagnostics log. The measurements are null for a watchdog
 * restart, and wherever an invalid fix had no finite value.
 */
export interface GpsLogEntry {
  id: number;
  operationId: string | null;
  type: 'fix' | 'restart';
  lat: number | null;
  lon: number | null;
  accuracyM: number | null;
  speedMs: number | null;
  distanceM: number | null;
  profile: SamplingProfile;
  rejected: RejectionReason | null;
  at: number;
}
