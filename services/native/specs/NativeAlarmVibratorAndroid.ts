import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  vibrate(durationMs: number): void;
}

export function getAlarmVibratorModule(): Spec {
  return TurboModuleRegistry.getEnforcing<Spec>('AlarmVibratorAndroid');
}
