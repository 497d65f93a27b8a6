import type {
  BackgroundGeolocation,
  Config,
  DeviceSettings,
  HeadlessEvent,
  Location,
  ProviderChangeEvent,
  State,
} from 'react-native-background-geolocation';
import type {Fix} from '../../../models/fix';
import {getLastCall, mockFunction} from './mockFunction';

type Api = BackgroundGeolocation;

export const PROVIDER_STATE: ProviderChangeEvent = {
  enabled: true,
  status: 3,
  network: true,
  gps: true,
  accuracyAuthorization: 0,
};

const INITIAL_SDK_STATE = {
  config: {} as Config,
  enabled: false,
  isMoving: false,
  isReady: false,
};

/** The state of the library's native SDK. */
export const sdkState = {...INITIAL_SDK_STATE};

function updateState(changes: Partial<typeof sdkState>): State {
  const {config, enabled, isMoving} = Object.assign(sdkState, changes);
  return {
    ...config,
    enabled,
    isMoving,
    schedulerEnabled: false,
    trackingMode: 1,
    odometer: 0,
    odometerError: 0,
    didLaunchInBackground: false,
    didDeviceReboot: false,
  };
}

const subscribe = () => ({remove: jest.fn()});

export const geolocation = {
  ready: mockFunction<Api['ready']>(async config =>
    updateState({
      isReady: true,
      config: config.reset === false ? sdkState.config : config,
    }),
  ),
  setConfig: mockFunction<Api['setConfig']>(async config =>
    updateState({config}),
  ),
  start: mockFunction<Api['start']>(async () =>
    updateState({enabled: true, isMoving: false}),
  ),
  stop: mockFunction<Api['stop']>(async () =>
    updateState({enabled: false, isMoving: false}),
  ),
  changePace: mockFunction<Api['changePace']>(async isMoving => {
    if (!sdkState.enabled) {
      throw new Error('changePace requires a started SDK');
    }
    return updateState({isMoving});
  }),
  getProviderState: mockFunction<Api['getProviderState']>(
    async () => PROVIDER_STATE,
  ),
  onLocation: mockFunction<Api['onLocation']>(subscribe),
  onLocationFilter: mockFunction<Api['onLocationFilter']>(subscribe),
  onMotionChange: mockFunction<Api['onMotionChange']>(subscribe),
  onProviderChange: mockFunction<Api['onProviderChange']>(subscribe),
  registerHeadlessTask: mockFunction<Api['registerHeadlessTask']>(),
  deviceSettings: {
    isIgnoringBatteryOptimizations: mockFunction<
      DeviceSettings['isIgnoringBatteryOptimizations']
    >(async () => true),
    showIgnoreBatteryOptimizations: mockFunction<
      DeviceSettings['showIgnoreBatteryOptimizations']
    >(async () => ({
      action: 'IGNORE_BATTERY_OPTIMIZATIONS',
      manufacturer: 'Google',
      model: 'Pixel',
      version: '16',
      seen: false,
      lastSeenAt: new Date(0),
    })),
    show: mockFunction<DeviceSettings['show']>(async () => true),
  },
};

export function buildLocation(fix: Fix): Location {
  const timestamp = new Date(fix.at).toISOString();
  return {
    uuid: `location-${fix.at}`,
    timestamp,
    recorded_at: timestamp,
    age: 0,
    odometer: 0,
    odometer_error: 0,
    is_moving: true,
    coords: {
      latitude: fix.lat,
      longitude: fix.lon,
      accuracy: fix.accuracyM,
      speed: fix.speedMs ?? -1,
    },
    battery: {is_charging: false, level: 1},
    activity: {type: 'in_vehicle', confidence: 100},
  };
}

/** Listeners get locations only after `ready`, and only while GPS is on. */
export function emitLocation(location: Location) {
  if (sdkState.isReady && sdkState.isMoving) {
    for (const [listener] of geolocation.onLocation.mock.calls) {
      listener(location);
    }
  }
}

export async function emitHeadlessEvent(event: HeadlessEvent) {
  const [task] = getLastCall(geolocation.registerHeadlessTask);
  await task(event);
}

export async function emitHeadlessLocation(location: Location) {
  if (sdkState.isMoving) {
    await emitHeadlessEvent({name: 'location', params: location});
  }
}

beforeEach(() => {
  Object.assign(sdkState, INITIAL_SDK_STATE);
});
