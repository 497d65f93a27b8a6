import {range} from 'es-toolkit/math/range';
import {useRef, useState} from 'react';
import {StyleSheet, View, type GestureResponderEvent} from 'react-native';
import Svg, {Circle, Path, Polyline} from 'react-native-svg';
import {mapColors} from '../../assets/colors/palette';
import {getZoneCenter, type Coordinates} from '../../models/zone';
import type {MapCamera, MapContent} from '../../services/SatelliteMap';
import {
  getGridStepM,
  projectCoordinates,
  unprojectPoint,
  type Size,
} from './projection';

interface GridMapProps extends MapContent {
  camera: MapCamera;
  size: Size;
  onPan?: (center: Coordinates) => void;
}

/** A map without imagery: everything is drawn to scale on a metric grid. */
export function GridMap({
  camera,
  size,
  zone,
  driver,
  trail,
  onPan,
}: GridMapProps) {
  // The grid is fixed to the ground, so that it moves when the map pans.
  const [gridOrigin] = useState(camera.center);
  const dragStartRef = useRef({camera, pageX: 0, pageY: 0});
  const {width, height} = size;

  function startDrag({nativeEvent: {pageX, pageY}}: GestureResponderEvent) {
    dragStartRef.current = {camera, pageX, pageY};
  }

  function continueDrag({nativeEvent: {pageX, pageY}}: GestureResponderEvent) {
    const start = dragStartRef.current;
    onPan?.(
      unprojectPoint(
        {x: start.pageX - pageX, y: start.pageY - pageY},
        start.camera,
      ),
    );
  }

  function getCircleCenter(coordinates: Coordinates) {
    const {x, y} = projectCoordinates(coordinates, camera);
    return {cx: x, cy: y};
  }

  return (
    <View
      testID="grid-map"
      onStartShouldSetResponder={() => onPan !== undefined}
      onResponderGrant={startDrag}
      onResponderMove={continueDrag}
      onResponderTerminationRequest={() => false}
      style={StyleSheet.absoluteFill}>
      <Svg
        width={width}
        height={height}
        viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}>
        <Path
          d={buildGridPath(gridOrigin, camera, size)}
          stroke={mapColors.gridLine}
        />
        {zone && (
          <Circle
            testID="zone-circle"
            {...getCircleCenter(getZoneCenter(zone))}
            r={zone.radiusM / camera.metresPerPoint}
            fill={mapColors.zone}
            fillOpacity={0.16}
            stroke={mapColors.zone}
            strokeWidth={3}
          />
        )}
        {trail.length > 1 && (
          <Polyline
            points={trail
              .map(getCircleCenter)
              .map(({cx, cy}) => `${cx},${cy}`)
              .join(' ')}
            fill="none"
            stroke={mapColors.driver}
            strokeWidth={3}
            strokeDasharray="2 7"
            strokeLinecap="round"
          />
        )}
        {driver && (
          <>
            <Circle
              {...getCircleCenter(driver)}
              r={17}
              fill={mapColors.driver}
              fillOpacity={0.3}
            />
            <Circle
              {...getCircleCenter(driver)}
              r={8}
              fill={mapColors.driver}
              stroke={mapColors.label}
              strokeWidth={3}
            />
          </>
        )}
      </Svg>
    </View>
  );
}

function buildGridPath(
  gridOrigin: Coordinates,
  camera: MapCamera,
  {width, height}: Size,
): string {
  const origin = projectCoordinates(gridOrigin, camera);
  const spacing = getGridStepM(camera) / camera.metresPerPoint;
  const halfLineCount = Math.ceil(Math.max(width, height) / 2 / spacing);
  return range(-halfLineCount, halfLineCount + 1)
    .map(index => {
      const x = (origin.x % spacing) + index * spacing;
      const y = (origin.y % spacing) + index * spacing;
      return `M${x} ${-height}V${height}M${-width} ${y}H${width}`;
    })
    .join('');
}
