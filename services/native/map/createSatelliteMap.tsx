import {setAccessToken, setTelemetryEnabled} from '@rnmapbox/maps';
import {noop} from 'es-toolkit/function/noop';
import {once} from 'es-toolkit/function/once';
import {useEffect, useState} from 'react';
import type {SatelliteMapProps} from '../../SatelliteMap';
import {MapboxMap} from './MapboxMap';

/** `accessToken` must not be blank: Mapbox then throws in native code. */
export function createSatelliteMap(accessToken: string) {
  // Deferred to the first map, so that a headless start never contacts Mapbox.
  const configureMapbox = once(async () => {
    await setAccessToken(accessToken);
    setTelemetryEnabled(false);
  });

  return function SatelliteMap(props: SatelliteMapProps) {
    const [isConfigured, setIsConfigured] = useState(false);

    useEffect(() => {
      // After a failure `onLoad` is never called, so the grid stays visible.
      configureMapbox().then(() => setIsConfigured(true), noop);
    }, []);

    return isConfigured ? <MapboxMap {...props} /> : null;
  };
}
