import type {MapState} from '@rnmapbox/maps';
import {debounce} from 'es-toolkit/function/debounce';
import {useEffect, useMemo, useState} from 'react';
import type {MapCamera, SatelliteMapProps} from '../../SatelliteMap';

/** Mapbox's idle event cannot end a pan: it also waits for tiles to load. */
const PAN_END_DELAY_MS = 250;

/**
 * Freezes the camera that is sent to Mapbox during a pan. The parent's camera
 * lags behind the finger, so applying it would pull the map back.
 */
export function usePannedCamera(
  camera: MapCamera,
  onPan: SatelliteMapProps['onPan'],
) {
  const [frozenCamera, setFrozenCamera] = useState<MapCamera | null>(null);
  const schedulePanEnd = useMemo(
    () => debounce(() => setFrozenCamera(null), PAN_END_DELAY_MS),
    [],
  );

  useEffect(() => () => schedulePanEnd.cancel(), [schedulePanEnd]);

  function handleCameraChanged({gestures, properties}: MapState) {
    if (!gestures.isGestureActive && !frozenCamera) {
      return;
    }
    const [lon, lat] = properties.center as [number, number];
    setFrozenCamera(frozenCamera ?? camera);
    schedulePanEnd();
    onPan?.({lat, lon});
  }

  return {appliedCamera: frozenCamera ?? camera, handleCameraChanged};
}
