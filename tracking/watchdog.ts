import type {Clock} from '../services/Clock';
import {createStopwatch} from './stopwatch';

const FIX_TIMEOUT_MS = 90_000;

export type Watchdog = ReturnType<typeof createWatchdog>;

/** Times the delivery of fixes, not their timestamps, which can be wrong. */
export function createWatchdog(clock: Clock) {
  const stopwatch = createStopwatch(clock);
  let hasTimedOut = false;

  return {
    /** True from a timeout until the next `reset`. */
    hasTimedOut: () => hasTimedOut,
    reset() {
      hasTimedOut = false;
      stopwatch.reset();
    },
    /** Returns true once per `FIX_TIMEOUT_MS` without a `reset`. */
    pollTimeout(): boolean {
      const isExpired = stopwatch.pollInterval(FIX_TIMEOUT_MS);
      hasTimedOut ||= isExpired;
      return isExpired;
    },
  };
}
