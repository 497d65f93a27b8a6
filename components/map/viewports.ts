import {getZoneCenter, type Coordinates, type Zone} from '../../models/zone';
import {projectCoordinates, unprojectPoint, type Viewport} from './projection';

/** A constant margin makes a larger radius draw a larger circle. */
const ZONE_MARGIN_M = 35;
/** Keeps the driver dot clear of the edges and the labels. */
const LIVE_VIEWPORT_SCALE = 1.6;

export function getZoneViewport(zone: Zone): Viewport {
  const sizeM = 2 * (zone.radiusM + ZONE_MARGIN_M);
  return {center: getZoneCenter(zone), widthM: sizeM, heightM: sizeM};
}

/** Returns a viewport that contains both the zone and the driver. */
export function getLiveViewport(
  zone: Zone,
  driver: Coordinates | null,
): Viewport {
  const {radiusM} = zone;
  const metricCamera = {center: getZoneCenter(zone), metresPerPoint: 1};
  const {x, y} = projectCoordinates(
    driver ?? metricCamera.center,
    metricCamera,
  );
  const [left, right] = [Math.min(x, -radiusM), Math.max(x, radiusM)];
  const [top, bottom] = [Math.min(y, -radiusM), Math.max(y, radiusM)];
  return {
    center: unprojectPoint(
      {x: (left + right) / 2, y: (top + bottom) / 2},
      metricCamera,
    ),
    widthM: (right - left) * LIVE_VIEWPORT_SCALE,
    heightM: (bottom - top) * LIVE_VIEWPORT_SCALE,
  };
}
