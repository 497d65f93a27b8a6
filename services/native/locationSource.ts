import {noop} from 'es-toolkit/function/noop';
import {Platform} from 'react-native';
import BackgroundGeolocation from 'react-native-background-geolocation';
import type {
  LocationListener,
  LocationRequest,
  LocationSource,
} from '../LocationSource';
import {BASE_CONFIG, buildGeolocationConfig} from './geolocationConfig';
import {
  handleHeadlessEvent,
  subscribeToEvents,
  type GeolocationHandlers,
} from './geolocationEvents';

export interface NativeLocationSource extends LocationSource {
  /** Each headless event awaits `initializeApp`, then goes to the listener. */
  registerHeadlessTask(initializeApp: () => Promise<void>): void;
}

/**
 * `reset: false` keeps the stored configuration, which may be that of an active
 * operation, and makes a repeated call harmless. Each start sets it in full.
 */
function signalReady() {
  return BackgroundGeolocation.ready({...BASE_CONFIG, reset: false});
}

/**
 * iOS needs `ready` before any other call. Android must get it only from
 * `attachToUi`: after a headless call, the reopened app receives no events.
 */
async function signalReadyOnIos() {
  if (Platform.OS === 'ios') {
    await signalReady();
  }
}

function applyConfig(request: LocationRequest) {
  return BackgroundGeolocation.setConfig(buildGeolocationConfig(request));
}

export function createLocationSource(): NativeLocationSource {
  let listener: LocationListener | null = null;
  let requestedState: 'unknown' | 'started' | 'stopped' = 'unknown';

  /**
   * The library starts with GPS off. Its answer can wait for a first fix, so it
   * is not awaited; if no fix follows, the watchdog restarts the source.
   */
  function keepGpsOn() {
    if (requestedState === 'started') {
      BackgroundGeolocation.changePace(true).catch(noop);
    }
  }

  const handlers: GeolocationHandlers = {
    onFix: async fix => listener?.onFix(fix),
    onProviderChange: async () => listener?.onProviderChange(),
    onStationary: keepGpsOn,
  };
  subscribeToEvents(handlers);

  return {
    setListener(nextListener) {
      listener = nextListener;
    },

    async attachToUi() {
      const {enabled} = await signalReady();
      // `ready` resumes the stored state, which can overtake a concurrent stop.
      if (enabled && requestedState === 'stopped') {
        await BackgroundGeolocation.stop();
      }
      keepGpsOn();
    },

    async start(request) {
      requestedState = 'started';
      await signalReadyOnIos();
      const {enabled} = await applyConfig(request);
      if (!enabled && requestedState === 'started') {
        await BackgroundGeolocation.start();
      }
      keepGpsOn();
    },

    async update(request) {
      await applyConfig(request);
    },

    async stop() {
      requestedState = 'stopped';
      await signalReadyOnIos();
      await BackgroundGeolocation.stop();
    },

    registerHeadlessTask(initializeApp) {
      BackgroundGeolocation.registerHeadlessTask(async event => {
        await initializeApp();
        await handleHeadlessEvent(event, handlers);
      });
    },
  };
}
