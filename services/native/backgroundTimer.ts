import type {EventSubscription} from 'react-native';
import type {BackgroundTimer} from '../BackgroundTimer';
import {getBackgroundTimerModule} from './specs/NativeBackgroundTimerAndroid';

/** React Native suspends JavaScript timers while the Activity is paused. */
export function createAndroidBackgroundTimer(): BackgroundTimer {
  const timerModule = getBackgroundTimerModule();
  let subscription: EventSubscription | null = null;

  return {
    start(intervalMs, onTick) {
      subscription?.remove();
      subscription = timerModule.onTick(onTick);
      timerModule.start(intervalMs);
    },
    stop() {
      subscription?.remove();
      subscription = null;
      timerModule.stop();
    },
  };
}

/** JavaScript timers run as long as location updates keep the process alive. */
export function createIosBackgroundTimer(): BackgroundTimer {
  let intervalId: ReturnType<typeof setInterval> | null = null;

  function stop() {
    if (intervalId !== null) {
      clearInterval(intervalId);
    }
  }

  return {
    start(intervalMs, onTick) {
      stop();
      intervalId = setInterval(() => {
        void onTick();
      }, intervalMs);
    },
    stop,
  };
}
