export type PermissionKind =
  'location' | 'backgroundLocation' | 'notifications' | 'batteryExemption';

/**
 * 'denied' can be requested; 'blocked' changes only in the system settings;
 * 'unavailable' does not exist on this platform.
 */
export type PermissionStatus = 'granted' | 'denied' | 'blocked' | 'unavailable';

export interface PermissionState extends Record<
  PermissionKind,
  PermissionStatus
> {
  /** False if the user allowed only approximate location. */
  isLocationPrecise: boolean;
  /** False if location services are switched off for the whole device. */
  isLocationEnabled: boolean;
}

export type LocationBlocker =
  | 'services_off'
  | 'no_location'
  | 'no_background_location'
  | 'approximate_location';

/** Returns the first condition that prevents counting, or null. */
export function getLocationBlocker(
  state: PermissionState,
): LocationBlocker | null {
  if (!state.isLocationEnabled) {
    return 'services_off';
  }
  if (state.location !== 'granted') {
    return 'no_location';
  }
  if (state.backgroundLocation !== 'granted') {
    return 'no_background_location';
  }
  return state.isLocationPrecise ? null : 'approximate_location';
}
