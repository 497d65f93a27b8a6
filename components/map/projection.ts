import type {Coordinates} from '../../models/zone';
import type {MapCamera} from '../../services/SatelliteMap';

const METRES_PER_DEGREE_LAT = 111_195;
const MIN_GRID_SPACING_POINTS = 36;
const GRID_STEP_FACTORS = [1, 2, 2.5, 5];

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The ground area that a map must show in full. */
export interface Viewport {
  center: Coordinates;
  widthM: number;
  heightM: number;
}

function getMetresPerDegreeLon({lat}: Coordinates): number {
  return METRES_PER_DEGREE_LAT * Math.cos((lat * Math.PI) / 180);
}

/** Returns the equirectangular offset from the camera's centre; y points south. */
export function projectCoordinates(
  {lat, lon}: Coordinates,
  {center, metresPerPoint}: MapCamera,
): Point {
  return {
    x: ((lon - center.lon) * getMetresPerDegreeLon(center)) / metresPerPoint,
    y: ((center.lat - lat) * METRES_PER_DEGREE_LAT) / metresPerPoint,
  };
}

export function unprojectPoint(
  {x, y}: Point,
  {center, metresPerPoint}: MapCamera,
): Coordinates {
  return {
    lat: center.lat - (y * metresPerPoint) / METRES_PER_DEGREE_LAT,
    lon: center.lon + (x * metresPerPoint) / getMetresPerDegreeLon(center),
  };
}

export function fitCamera(
  {center, widthM, heightM}: Viewport,
  {width, height}: Size,
): MapCamera {
  return {center, metresPerPoint: Math.max(widthM / width, heightM / height)};
}

/** Returns the round ground distance of one grid cell and of the scale bar. */
export function getGridStepM({metresPerPoint}: MapCamera): number {
  const minStepM = MIN_GRID_SPACING_POINTS * metresPerPoint;
  const magnitude = 10 ** Math.floor(Math.log10(minStepM));
  const factor = GRID_STEP_FACTORS.find(
    candidate => candidate * magnitude >= minStepM,
  );
  return (factor ?? 10) * magnitude;
}
