import BackgroundGeolocation, {
  type HeadlessEvent,
  type Location,
  type LocationFilterEvent,
  type MotionChangeEvent,
} from 'react-native-background-geolocation';
import type {Fix} from '../../models/fix';
import type {LocationListener} from '../LocationSource';

export interface GeolocationHandlers extends LocationListener {
  /** The library has switched GPS off until it detects movement. */
  onStationary(): void;
}

function toFix({coords, timestamp}: Location): Fix {
  // The library reports an unknown speed as -1, or omits it.
  const {latitude, longitude, accuracy, speed = -1} = coords;
  return {
    lat: latitude,
    lon: longitude,
    accuracyM: accuracy,
    speedMs: speed < 0 ? null : speed,
    at: new Date(timestamp).getTime(),
  };
}

async function handleLocation(
  location: Location,
  handlers: GeolocationHandlers,
) {
  // The library delivers the best of its samples again as a regular location.
  if (!location.sample) {
    await handlers.onFix(toFix(location));
  }
}

function handleMotionChange(
  event: MotionChangeEvent,
  handlers: GeolocationHandlers,
) {
  if (!event.isMoving) {
    handlers.onStationary();
  }
}

/** Events take this path on iOS, and on Android while an Activity exists. */
export function subscribeToEvents(handlers: GeolocationHandlers): void {
  function handleProviderChange() {
    void handlers.onProviderChange();
  }

  // Without its second argument, onLocation passes errors off as locations.
  BackgroundGeolocation.onLocation(location => {
    void handleLocation(location, handlers);
  }, handleProviderChange);
  BackgroundGeolocation.onLocationFilter(({location}) => {
    void handleLocation(location, handlers);
  });
  BackgroundGeolocation.onMotionChange(event =>
    handleMotionChange(event, handlers),
  );
  BackgroundGeolocation.onProviderChange(handleProviderChange);
}

/** Events take this path on Android after a swipe-away or a reboot. */
export async function handleHeadlessEvent(
  {name, params}: HeadlessEvent,
  handlers: GeolocationHandlers,
): Promise<void> {
  switch (name) {
    case 'location':
      return handleLocation(params as Location, handlers);
    case 'locationfilter':
      return handleLocation((params as LocationFilterEvent).location, handlers);
    case 'motionchange':
      return handleMotionChange(params as MotionChangeEvent, handlers);
    case 'locationerror':
    case 'providerchange':
      return handlers.onProviderChange();
    default:
      return;
  }
}
