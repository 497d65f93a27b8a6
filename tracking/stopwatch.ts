import {clamp} from 'es-toolkit/math/clamp';
import type {Clock} from '../services/Clock';

/** A larger difference between two readings is taken for a clock step. */
const MAX_STEP_MS = 60_000;

export type Stopwatch = ReturnType<typeof createStopwatch>;

/**
 * Measures elapsed time on a wall clock that can be set. A backward step adds
 * nothing and a forward step at most `MAX_STEP_MS`, so read it on every tick.
 */
export function createStopwatch(clock: Clock) {
  let lastReadAt = clock.now();
  let elapsedMs = 0;

  function getElapsedMs(): number {
    const nowMs = clock.now();
    elapsedMs += clamp(nowMs - lastReadAt, 0, MAX_STEP_MS);
    lastReadAt = nowMs;
    return elapsedMs;
  }

  function reset() {
    lastReadAt = clock.now();
    elapsedMs = 0;
  }

  /** Returns true, and resets, if `intervalMs` has elapsed. */
  function pollInterval(intervalMs: number): boolean {
    const isDue = getElapsedMs() >= intervalMs;
    if (isDue) {
      reset();
    }
    return isDue;
  }

  return {getElapsedMs, pollInterval, reset};
}
