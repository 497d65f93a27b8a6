/** Leaves room for one more unit of the caller's work within a 50 ms block. */
const TIME_SLICE_MS = 16;

let sliceStartedAt = 0;

/**
 * Lets touches, renders and fixes run if the time slice is used up, and returns
 * at once otherwise. Await it after each small unit of work.
 *
 * Never call it inside a transaction: timers stop while the Android activity is
 * paused, and the held database lock would block counting until it resumes.
 */
export async function yieldToUi(): Promise<void> {
  // The difference is negative after the user sets the clock back.
  if (Math.abs(Date.now() - sliceStartedAt) < TIME_SLICE_MS) {
    return;
  }
  // React Native's setImmediate is a microtask, so only a timer yields. A timer
  // costs a frame, hence the time slice.
  await new Promise<void>(resolve => setTimeout(resolve, 0));
  sliceStartedAt = Date.now();
}
