import './mockNativeLibraries';
import {Platform} from 'react-native';
import {
  LocationError,
  LogLevel,
  PersistMode,
} from 'react-native-background-geolocation';
import type {LocationRequest} from '../../services/LocationSource';
import {createLocationSource} from '../../services/native/locationSource';
import {buildFix} from '../fixBuilders';
import {
  buildLocation,
  emitHeadlessEvent,
  emitLocation,
  geolocation,
  PROVIDER_STATE,
  sdkState,
} from './mocks/geolocation';
import {getLastCall} from './mocks/mockFunction';

const REQUEST: LocationRequest = {
  profile: 'precise',
  isPersistent: true,
  serviceNotification: {title: 'Using GPS', body: 'Stays on this phone'},
};
const FIX = buildFix(10, {speedMs: 3});
const LOCATION = buildLocation(FIX);

function createSource() {
  const listener = {onFix: jest.fn(), onProviderChange: jest.fn()};
  const source = createLocationSource();
  source.setListener(listener);
  source.registerHeadlessTask(async () => {});
  return {source, listener};
}

async function startSource(request = REQUEST) {
  const {source, listener} = createSource();
  await source.attachToUi();
  await source.start(request);
  return {source, listener};
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
});

describe('configuration', () => {
  test('keeps fixes coming during a standstill', async () => {
    await startSource();

    expect(sdkState.config).toMatchObject({
      geolocation: {
        distanceFilter: 0,
        allowIdenticalLocations: true,
        pausesLocationUpdatesAutomatically: false,
      },
      activity: {disableStopDetection: true},
    });
  });

  test('neither stores, uploads nor logs positions', async () => {
    await startSource();

    expect(sdkState.config.persistence?.persistMode).toBe(PersistMode.None);
    expect(sdkState.config.http).toEqual({autoSync: false});
    expect(sdkState.config.logger?.logLevel).toBe(LogLevel.Off);
  });

  test('a persistent request outlives a swipe-away and a reboot', async () => {
    await startSource();

    expect(sdkState.config.app).toMatchObject({
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
      notification: {title: 'Using GPS', text: 'Stays on this phone'},
    });
  });

  test('replaces the placeholder text of the permission dialog', async () => {
    await startSource();

    expect(sdkState.config.app?.backgroundPermissionRationale).toMatchObject({
      title: 'Using GPS',
      message: 'Stays on this phone',
    });
  });

  test('a request of a screen needs no background access', async () => {
    await startSource({...REQUEST, isPersistent: false});

    expect(sdkState.config).toMatchObject({
      geolocation: {locationAuthorizationRequest: 'WhenInUse'},
      app: {stopOnTerminate: true, startOnBoot: false},
    });
  });

  test('update changes the interval without a restart', async () => {
    const {source} = await startSource();
    expect(sdkState.config.geolocation?.locationUpdateInterval).toBe(1_000);

    await source.update({...REQUEST, profile: 'saver'});

    expect(sdkState.config.geolocation?.locationUpdateInterval).toBe(10_000);
    expect(geolocation.start).toHaveBeenCalledTimes(1);
  });

  test('attachToUi keeps the configuration that an earlier process stored', async () => {
    await startSource();

    await createSource().source.attachToUi();

    expect(sdkState.config.app?.startOnBoot).toBe(true);
  });
});

describe.each(['android', 'ios'] as const)('call order on %s', platform => {
  const CASES = [
    {calls: ['attachToUi', 'start'], isGpsOn: true},
    {calls: ['start', 'attachToUi'], isGpsOn: true},
    {calls: ['start', 'stop', 'attachToUi', 'start'], isGpsOn: true},
    {calls: ['attachToUi', 'start', 'stop'], isGpsOn: false},
    {calls: ['start', 'attachToUi', 'stop'], isGpsOn: false},
    {calls: ['start', 'stop', 'attachToUi'], isGpsOn: false},
  ] as const;

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  test.each(CASES)('sequential $calls', async ({calls, isGpsOn}) => {
    const {source} = createSource();

    for (const method of calls) {
      await source[method](REQUEST);
    }

    expect(sdkState).toMatchObject({enabled: isGpsOn, isMoving: isGpsOn});
  });

  test.each(CASES)('overlapping $calls', async ({calls, isGpsOn}) => {
    const {source} = createSource();

    await Promise.all(calls.map(method => source[method](REQUEST)));

    expect(sdkState).toMatchObject({enabled: isGpsOn, isMoving: isGpsOn});
  });
});

describe('start and stop', () => {
  test('Android never calls ready without a UI', async () => {
    const {source} = createSource();

    await source.start(REQUEST);
    await source.stop();

    expect(geolocation.ready).not.toHaveBeenCalled();
  });

  test('iOS delivers fixes without a UI', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    const {source, listener} = createSource();

    await source.start(REQUEST);
    emitLocation(LOCATION);

    expect(listener.onFix).toHaveBeenCalledTimes(1);
  });

  test('only switches GPS on if the SDK has resumed by itself', async () => {
    sdkState.enabled = true;

    await createSource().source.start(REQUEST);

    expect(geolocation.start).not.toHaveBeenCalled();
    expect(sdkState.isMoving).toBe(true);
  });

  test('stops again if ready resumes tracking after a stop', async () => {
    const {source} = createSource();
    await source.stop();
    sdkState.enabled = true;

    await source.attachToUi();

    expect(sdkState.enabled).toBe(false);
  });

  test('start rejects if the SDK refuses', async () => {
    geolocation.start.mockRejectedValueOnce(new Error('Permission denied'));

    await expect(createSource().source.start(REQUEST)).rejects.toThrow(
      'Permission denied',
    );
  });

  test('start does not wait for the first fix', async () => {
    geolocation.changePace.mockReturnValue(new Promise(() => {}));

    await expect(createSource().source.start(REQUEST)).resolves.toBeUndefined();
  });

  test('a restart works while an earlier call hangs', async () => {
    const {source} = createSource();
    geolocation.ready.mockReturnValue(new Promise(() => {}));
    void source.attachToUi();

    await source.stop();
    await source.start(REQUEST);

    expect(sdkState.isMoving).toBe(true);
  });
});

describe('listener events', () => {
  test.each([
    {name: 'a known speed', fix: FIX},
    {name: 'an unknown speed', fix: {...FIX, speedMs: null}},
    {name: 'invalid values', fix: {...FIX, lat: 0, lon: 0, accuracyM: -1}},
  ])('converts a location with $name', async ({fix}) => {
    const {listener} = await startSource();

    emitLocation(buildLocation(fix));

    expect(listener.onFix.mock.calls).toEqual([[fix]]);
  });

  test('delivers a location once after a second root mount', async () => {
    const {source, listener} = await startSource();
    await source.attachToUi();

    emitLocation(LOCATION);

    expect(geolocation.ready).toHaveBeenCalledTimes(2);
    expect(listener.onFix).toHaveBeenCalledTimes(1);
  });

  test('drops a sample', async () => {
    const {listener} = await startSource();

    emitLocation({...LOCATION, sample: true});

    expect(listener.onFix).not.toHaveBeenCalled();
  });

  test('delivers a location that the SDK filtered out', async () => {
    const {listener} = await startSource();
    const [onFiltered] = getLastCall(geolocation.onLocationFilter);

    onFiltered({
      location: LOCATION,
      reason: 'low-accuracy',
      accuracy: 900,
      trackingAccuracyThreshold: 500,
    });

    expect(listener.onFix).toHaveBeenCalledWith(FIX);
  });

  test('reports a provider change', async () => {
    const {listener} = await startSource();
    const [onProviderChange] = getLastCall(geolocation.onProviderChange);

    onProviderChange({...PROVIDER_STATE, enabled: false});

    expect(listener.onProviderChange).toHaveBeenCalledTimes(1);
  });

  test('reports a location error as a possible provider change', async () => {
    const {listener} = await startSource();
    const [, onError] = getLastCall(geolocation.onLocation);

    onError?.(LocationError.PermissionDenied);

    expect(listener.onProviderChange).toHaveBeenCalledTimes(1);
  });

  test('switches GPS back on when the SDK turns stationary', async () => {
    await startSource();
    const [onMotionChange] = getLastCall(geolocation.onMotionChange);

    sdkState.isMoving = false;
    onMotionChange({isMoving: false, location: LOCATION});

    expect(sdkState.isMoving).toBe(true);
  });
});

describe('headless events', () => {
  test.each([
    {name: 'location', params: LOCATION},
    {name: 'locationfilter', params: {location: LOCATION}},
  ] as const)('$name delivers a fix', async event => {
    const {listener} = createSource();

    await emitHeadlessEvent(event);

    expect(listener.onFix.mock.calls).toEqual([[FIX]]);
  });

  test.each(['providerchange', 'locationerror'] as const)(
    '%s reports a provider change',
    async name => {
      const {listener} = createSource();

      await emitHeadlessEvent({name, params: {}});

      expect(listener.onProviderChange).toHaveBeenCalledTimes(1);
    },
  );

  test('motionchange switches GPS back on', async () => {
    await startSource();

    sdkState.isMoving = false;
    await emitHeadlessEvent({name: 'motionchange', params: {isMoving: false}});

    expect(sdkState.isMoving).toBe(true);
  });

  test('the task awaits the listener that initialization sets', async () => {
    const source = createLocationSource();
    let isProcessed = false;
    async function onFix() {
      await new Promise(resolve => setImmediate(resolve));
      isProcessed = true;
    }
    source.registerHeadlessTask(async () => {
      await new Promise(resolve => setImmediate(resolve));
      source.setListener({onFix, onProviderChange: jest.fn()});
    });

    await emitHeadlessEvent({name: 'location', params: LOCATION});

    expect(isProcessed).toBe(true);
  });

  test('delivers nothing if initialization fails', async () => {
    const {source, listener} = createSource();
    source.registerHeadlessTask(() =>
      Promise.reject(new Error('disk I/O error')),
    );

    await expect(
      emitHeadlessEvent({name: 'location', params: LOCATION}),
    ).rejects.toThrow('disk I/O error');
    expect(listener.onFix).not.toHaveBeenCalled();
  });
});
