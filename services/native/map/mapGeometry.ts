import type {CameraStop} from '@rnmapbox/maps';
import type {Coordinates} from '../../../models/zone';
import type {MapCamera} from '../../SatelliteMap';

const EQUATOR_LENGTH_M = 40_075_016.686;
/** Width of Mapbox's world at zoom level 0. */
const WORLD_WIDTH_PT = 512;

export function toPosition({lat, lon}: Coordinates): [number, number] {
  return [lon, lat];
}

export function toCameraStop({center, metresPerPoint}: MapCamera): CameraStop {
  const parallelLengthM =
    EQUATOR_LENGTH_M * Math.cos((center.lat * Math.PI) / 180);
  return {
    centerCoordinate: toPosition(center),
    zoomLevel: Math.log2(parallelLengthM / (WORLD_WIDTH_PT * metresPerPoint)),
  };
}
