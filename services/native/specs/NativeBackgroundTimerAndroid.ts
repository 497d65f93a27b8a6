import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export interface Spec extends TurboModule {
  /** Replaces the running timer, and keeps the CPU awake until `stop`. */
  start(intervalMs: number): void;
  stop(): void;
  readonly onTick: CodegenTypes.EventEmitter<void>;
}

export function getBackgroundTimerModule(): Spec {
  return TurboModuleRegistry.getEnforcing<Spec>('BackgroundTimerAndroid');
}
