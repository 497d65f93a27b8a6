import {noop} from 'es-toolkit/function/noop';
import type {Clock} from '../services/Clock';
import {createStopwatch} from './stopwatch';

export const TASK_TIMEOUT_MS = 10_000;

type Task = () => Promise<void>;

/**
 * Returns a function that runs device calls in order, outside the tracker's
 * queue, and ignores their failure. A waiting task is replaced by a newer one.
 * A task submitted after `TASK_TIMEOUT_MS` no longer waits for the running one.
 */
export function createDetachedRunner(clock: Clock): (task: Task) => void {
  const stopwatch = createStopwatch(clock);
  let runningCall: Promise<void> | null = null;
  let waitingTask: Task | null = null;

  async function runTask(task: Task) {
    waitingTask = null;
    stopwatch.reset();
    const call = task().catch(noop);
    runningCall = call;
    await call;
    if (runningCall === call) {
      runningCall = null;
      if (waitingTask) {
        void runTask(waitingTask);
      }
    }
  }

  return task => {
    if (runningCall && stopwatch.getElapsedMs() < TASK_TIMEOUT_MS) {
      waitingTask = task;
    } else {
      void runTask(task);
    }
  };
}
