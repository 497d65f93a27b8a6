import type {Fix, SamplingProfile} from '../models/fix';
import type {NotificationText} from './NotificationService';

/** The promises never reject, and resolve once the event is processed. */
export interface LocationListener {
  onFix(fix: Fix): Promise<void>;
  /** Location permission or the system's location switch may have changed. */
  onProviderChange(): Promise<void>;
}

export interface LocationRequest {
  profile: SamplingProfile;
  /**
   * True during an operation: updates outlive the app's window and a reboot.
   * False when only a screen needs the position.
   */
  isPersistent: boolean;
  /** Text of Android's mandatory foreground service notification. */
  serviceNotification: NotificationText;
}

export interface LocationSource {
  setListener(listener: LocationListener): void;
  /** Connects the native side to a new UI. Call it on every root mount. */
  attachToUi(): Promise<void>;
  start(request: LocationRequest): Promise<void>;
  /** Reconfigures a started source. */
  update(request: LocationRequest): Promise<void>;
  stop(): Promise<void>;
}
