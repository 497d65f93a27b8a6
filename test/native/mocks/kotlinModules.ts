import type {EventSubscription} from 'react-native';
import type {Spec as VibratorSpec} from '../../../services/native/specs/NativeAlarmVibratorAndroid';
import type {Spec as TimerSpec} from '../../../services/native/specs/NativeBackgroundTimerAndroid';
import {mockFunction} from './mockFunction';

const tickListeners = new Set<() => void | Promise<void>>();

export const timerModule = {
  start: mockFunction<TimerSpec['start']>(),
  stop: mockFunction<TimerSpec['stop']>(),
  onTick: mockFunction<TimerSpec['onTick']>(listener => {
    tickListeners.add(listener);
    const subscription: Pick<EventSubscription, 'remove'> = {
      remove: () => tickListeners.delete(listener),
    };
    return subscription as EventSubscription;
  }),
};

export const vibratorModule = {
  vibrate: mockFunction<VibratorSpec['vibrate']>(),
};

export async function emitTick() {
  for (const listener of tickListeners) {
    await listener();
  }
}

beforeEach(() => {
  tickListeners.clear();
});
