import {CircleLayer, FillLayer, LineLayer, ShapeSource} from '@rnmapbox/maps';
import {circle} from '@turf/circle';
import {mapColors} from '../../../assets/colors/palette';
import {getZoneCenter, type Coordinates, type Zone} from '../../../models/zone';
import type {MapContent} from '../../SatelliteMap';
import {toPosition} from './mapGeometry';

const EMPTY_SHAPE: GeoJSON.FeatureCollection = {
  type: 'FeatureCollection',
  features: [],
};

/** A polygon, because the radius of a CircleLayer is in pixels. */
function toZoneShape(zone: Zone): GeoJSON.Feature {
  return circle(toPosition(getZoneCenter(zone)), zone.radiusM, {
    units: 'meters',
  });
}

function toTrailShape(trail: Coordinates[]): GeoJSON.LineString {
  return {type: 'LineString', coordinates: trail.map(toPosition)};
}

/** Mapbox's own location marker would start a second location client. */
function toDriverShape(driver: Coordinates): GeoJSON.Point {
  return {type: 'Point', coordinates: toPosition(driver)};
}

/** Empty sources stay mounted, because Mapbox stacks layers in mount order. */
export function MapLayers({zone, trail, driver}: MapContent) {
  return (
    <>
      <ShapeSource id="zone" shape={zone ? toZoneShape(zone) : EMPTY_SHAPE}>
        <FillLayer id="zone-area" style={layerStyles.zoneArea} />
        <LineLayer id="zone-boundary" style={layerStyles.zoneBoundary} />
      </ShapeSource>
      <ShapeSource
        id="trail"
        shape={trail.length > 1 ? toTrailShape(trail) : EMPTY_SHAPE}>
        <LineLayer id="trail-line" style={layerStyles.trail} />
      </ShapeSource>
      <ShapeSource
        id="driver"
        shape={driver ? toDriverShape(driver) : EMPTY_SHAPE}>
        <CircleLayer id="driver-dot" style={layerStyles.driver} />
      </ShapeSource>
    </>
  );
}

const layerStyles = {
  zoneArea: {fillColor: mapColors.zone, fillOpacity: 0.18},
  zoneBoundary: {lineColor: mapColors.zone, lineWidth: 3},
  trail: {
    lineColor: mapColors.driver,
    lineWidth: 3,
    lineOpacity: 0.7,
    lineCap: 'round',
    lineJoin: 'round',
  },
  driver: {
    circleColor: mapColors.driver,
    circleRadius: 7,
    circleStrokeColor: mapColors.label,
    circleStrokeWidth: 3,
  },
} as const;
