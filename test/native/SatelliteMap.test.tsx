import './mockNativeLibraries';
import {act, renderAsync, screen} from '@testing-library/react-native';
import {getDistanceM, getZoneCenter, type Coordinates} from '../../models/zone';
import {createNativeServices} from '../../services/native/createNativeServices';
import {createSatelliteMap} from '../../services/native/map/createSatelliteMap';
import type {SatelliteMapProps} from '../../services/SatelliteMap';
import {SECOND_MS, ZONE} from '../builders';
import {buildConfig} from './mocks/device';
import {mapbox} from './mocks/mapbox';
import {getLastCall} from './mocks/mockFunction';

const CENTER = {lat: 60, lon: 8};
const PANNED_CENTER = {lat: 60.001, lon: 8.002};

async function renderMap(overrides: Partial<SatelliteMapProps> = {}) {
  const SatelliteMap = createSatelliteMap('pk.test');
  const props: SatelliteMapProps = {
    camera: {center: CENTER, metresPerPoint: 1},
    zone: null,
    driver: null,
    trail: [],
    onLoad: jest.fn(),
    onPan: jest.fn(),
    ...overrides,
  };
  await renderAsync(<SatelliteMap {...props} />);

  function setCenter(center: Coordinates) {
    return screen.rerenderAsync(
      <SatelliteMap {...props} camera={{...props.camera, center}} />,
    );
  }
  return {props, setCenter};
}

const getMapProps = () => getLastCall(mapbox.MapView)[0];
const getCameraProps = () => getLastCall(mapbox.Camera)[0];

function getShape(sourceId: string) {
  return mapbox.ShapeSource.mock.calls.findLast(
    ([{id}]) => id === sourceId,
  )?.[0].shape;
}

function emitCameraChange(
  {lat, lon}: Coordinates,
  gestures: {isGestureActive: boolean},
) {
  const center = [lon, lat];
  const bounds = {ne: center, sw: center};
  act(() =>
    getMapProps().onCameraChanged?.({
      properties: {center, bounds, zoom: 15, heading: 0, pitch: 0},
      gestures,
    }),
  );
}

afterEach(() => {
  jest.useRealTimers();
});

describe('startup', () => {
  test.each([undefined, '', ' '])('there is no map for the token %p', token => {
    buildConfig.MAPBOX_ACCESS_TOKEN = token;

    expect(createNativeServices().SatelliteMap).toBeNull();
  });

  test('Mapbox is not called until a map is mounted', () => {
    buildConfig.MAPBOX_ACCESS_TOKEN = 'pk.test';

    expect(createNativeServices().SatelliteMap).not.toBeNull();
    expect(mapbox.setAccessToken).not.toHaveBeenCalled();
  });

  test('sets the token, then disables telemetry, then mounts the map', async () => {
    const steps: string[] = [];
    mapbox.setAccessToken.mockImplementation(async token => {
      await Promise.resolve();
      steps.push(`token ${token}`);
      return token;
    });
    mapbox.setTelemetryEnabled.mockImplementation(isEnabled =>
      steps.push(`telemetry ${isEnabled}`),
    );
    mapbox.MapView.mockImplementation(() => {
      steps.push('map');
      return null;
    });

    await renderMap();

    expect(steps).toEqual(['token pk.test', 'telemetry false', 'map']);
  });

  test('mounts no map if the token cannot be set', async () => {
    mapbox.setAccessToken.mockRejectedValue(new Error('Native failure'));

    await renderMap();

    expect(mapbox.MapView).not.toHaveBeenCalled();
  });

  test('calls onLoad only when the map has loaded', async () => {
    const {props} = await renderMap();
    expect(props.onLoad).not.toHaveBeenCalled();

    getMapProps().onDidFinishLoadingMap?.();

    expect(props.onLoad).toHaveBeenCalledTimes(1);
  });
});

describe('camera', () => {
  test('0.597 m per point is zoom level 16 at latitude 60', async () => {
    await renderMap({camera: {center: CENTER, metresPerPoint: 0.597}});

    expect(getCameraProps().zoomLevel).toBeCloseTo(16);
  });

  test('allows no gesture without onPan', async () => {
    await renderMap({onPan: undefined});

    expect(getMapProps()).toMatchObject({
      scrollEnabled: false,
      zoomEnabled: false,
      rotateEnabled: false,
      pitchEnabled: false,
    });
  });

  test('reports the centre during and at the end of a pan', async () => {
    const {props} = await renderMap();

    emitCameraChange(CENTER, {isGestureActive: true});
    emitCameraChange(PANNED_CENTER, {isGestureActive: false});

    expect(props.onPan).toHaveBeenNthCalledWith(1, CENTER);
    expect(props.onPan).toHaveBeenNthCalledWith(2, PANNED_CENTER);
  });

  test('does not report a move that no gesture caused', async () => {
    const {props} = await renderMap();

    emitCameraChange(PANNED_CENTER, {isGestureActive: false});

    expect(props.onPan).not.toHaveBeenCalled();
  });

  test("applies the parent's centre only after the pan", async () => {
    jest.useFakeTimers();
    const {setCenter} = await renderMap();

    emitCameraChange(PANNED_CENTER, {isGestureActive: true});
    await setCenter(PANNED_CENTER);
    expect(getCameraProps().centerCoordinate).toEqual([8, 60]);

    act(() => jest.advanceTimersByTime(SECOND_MS));
    expect(getCameraProps().centerCoordinate).toEqual([8.002, 60.001]);
  });
});

describe('content', () => {
  test('draws the zone to scale', async () => {
    await renderMap({zone: ZONE});

    const {geometry} = getShape('zone') as GeoJSON.Feature<GeoJSON.Polygon>;
    const distancesM = (geometry.coordinates.flat() as [number, number][]).map(
      ([lon, lat]) => Math.round(getDistanceM(getZoneCenter(ZONE), {lat, lon})),
    );
    expect(new Set(distancesM)).toEqual(new Set([ZONE.radiusM]));
  });

  test('draws the driver and the trail, longitude first', async () => {
    await renderMap({driver: CENTER, trail: [PANNED_CENTER, CENTER]});

    expect(getShape('driver')).toEqual({type: 'Point', coordinates: [8, 60]});
    expect(getShape('trail')).toEqual({
      type: 'LineString',
      coordinates: [
        [8.002, 60.001],
        [8, 60],
      ],
    });
  });

  test('draws no line for a trail of one position', async () => {
    await renderMap({trail: [CENTER]});

    expect(getShape('trail')).toMatchObject({features: []});
  });
});
