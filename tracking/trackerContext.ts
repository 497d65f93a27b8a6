import {
  getLocationBlocker,
  type LocationBlocker,
  type PermissionState,
} from '../models/permissions';
import type {LocationController} from './locationController';
import type {LogBuffer} from './logBuffer';
import type {Notifier} from './notifier';
import type {OperationStore} from './operationStore';
import type {PositionFeed} from './positionFeed';
import type {Stopwatch} from './stopwatch';
import type {TrackerDependencies, TrackerListener} from './trackerTypes';
import type {Watchdog} from './watchdog';

/** The parts of one tracker, which its commands and handlers share. */
export interface TrackerContext extends TrackerDependencies {
  readonly listener: TrackerListener;
  readonly location: LocationController;
  readonly log: LogBuffer;
  readonly notifier: Notifier;
  readonly positions: PositionFeed;
  readonly store: OperationStore;
  readonly watchdog: Watchdog;
  /** Time since the buffered log and totals were last flushed. */
  readonly flushStopwatch: Stopwatch;
  /** Time since the notifications that expire were last renewed. */
  readonly heartbeatStopwatch: Stopwatch;
  /** Runs `handleTick` in the queue. */
  readonly onTick: () => Promise<void>;
  isInitialized: boolean;
  /** Null until the first successful read. */
  permissions: PermissionState | null;
  /** Start of the last period without a load that the driver was reminded of. */
  remindedIdleSince: number | null;
}

export function getBlocker({
  permissions,
}: TrackerContext): LocationBlocker | null {
  return permissions && getLocationBlocker(permissions);
}
