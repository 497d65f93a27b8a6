import {SAMPLING_PROFILES, type SamplingProfile} from '../models/fix';
import {getDistanceM, type Coordinates} from '../models/zone';

/** Decides what the log and the trail keep. Counting receives every fix. */
export function passesDistanceFilter(
  position: Coordinates,
  lastKeptPosition: Coordinates | undefined,
  profile: SamplingProfile,
): boolean {
  return (
    !lastKeptPosition ||
    getDistanceM(lastKeptPosition, position) >=
      SAMPLING_PROFILES[profile].distanceFilterM
  );
}
