import {Camera, MapView, StyleURL} from '@rnmapbox/maps';
import {StyleSheet} from 'react-native';
import type {SatelliteMapProps} from '../../SatelliteMap';
import {toCameraStop} from './mapGeometry';
import {MapLayers} from './MapLayers';
import {usePannedCamera} from './usePannedCamera';

/** Mapbox's terms require both. They sit above the app's scale bar. */
const LOGO_POSITION = {bottom: 28, left: 8};
const ATTRIBUTION_POSITION = {bottom: 28, left: 96};

/** Without momentum, the zone stays where the finger leaves it. */
const GESTURE_SETTINGS = {panDecelerationFactor: 0};

export function MapboxMap({
  camera,
  onPan,
  onLoad,
  ...content
}: SatelliteMapProps) {
  const {appliedCamera, handleCameraChanged} = usePannedCamera(camera, onPan);
  const cameraStop = toCameraStop(appliedCamera);
  const isPannable = onPan !== undefined;

  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleURL={StyleURL.Satellite}
      projection="mercator"
      // Android's SurfaceView ignores its parent's opacity and corner radius.
      surfaceView={false}
      scrollEnabled={isPannable}
      requestDisallowInterceptTouchEvent={isPannable}
      gestureSettings={GESTURE_SETTINGS}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={LOGO_POSITION}
      attributionPosition={ATTRIBUTION_POSITION}
      onCameraChanged={handleCameraChanged}
      onDidFinishLoadingMap={onLoad}>
      <Camera
        {...cameraStop}
        defaultSettings={cameraStop}
        animationMode="none"
        animationDuration={0}
      />
      <MapLayers {...content} />
    </MapView>
  );
}
