import {screen} from '@testing-library/react-native';
import type {FakeServices} from '../../dev/fakes/createFakeServices';
import type {SatelliteMapProps} from '../../services/SatelliteMap';

/** Draws nothing, so MapView shows its grid until a test calls `onLoad`. */
export function FakeSatelliteMap() {
  return null;
}

export function installSatelliteMap(services: FakeServices) {
  services.SatelliteMap = FakeSatelliteMap;
}

/** Returns the camera, zone and callbacks that the map last received. */
export function getSatelliteMapProps() {
  return screen.UNSAFE_getByType(FakeSatelliteMap).props as SatelliteMapProps;
}
