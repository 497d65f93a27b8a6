import {millisecondsInMinute} from 'date-fns/constants';
import {remindIfIdle} from './feedback';
import {getFixedText} from './notificationTexts';
import {publishState} from './publishState';
import {patchOperation} from './record/recomputeRecord';
import {getBlocker, type Runtime} from './runtime';

const TICK_INTERVAL_MS = 5_000;
const FLUSH_INTERVAL_MS = 30_000;
const HEARTBEAT_INTERVAL_MS = millisecondsInMinute;
const STOPPED_WARNING_DELAY_MS = 5 * millisecondsInMinute;

/** The system shows the warning only if this process dies and stops postponing it. */
function postponeStoppedWarning(runtime: Runtime) {
  const text = getFixedText('countingStopped', runtime.getLocalization().t);
  runtime.notifier.reschedule(
    'countingStopped',
    text,
    STOPPED_WARNING_DELAY_MS,
  );
}

export function startTicks(runtime: Runtime): void {
  runtime.watchdog.reset();
  runtime.flushStopwatch.reset();
  runtime.heartbeatStopwatch.reset();
  runtime.services.backgroundTimer.start(TICK_INTERVAL_MS, runtime.onTick);
  postponeStoppedWarning(runtime);
}

export function stopTicks({services, notifier}: Runtime): void {
  services.backgroundTimer.stop();
  notifier.cancel('countingStopped');
  notifier.cancel('reminder');
}

async function checkWatchdog(runtime: Runtime) {
  const {store, location, log, watchdog} = runtime;
  if (!watchdog.pollTimeout()) {
    // Retries a start or profile change that failed.
    location.synchronize();
    return;
  }
  location.restart();
  const active = store.requireActive();
  const watchdogRestarts = active.record.operation.watchdogRestarts + 1;
  store.stage({
    ...active,
    record: patchOperation(active.record, {watchdogRestarts}),
  });
  log.appendRestart(active);
  await store.flush();
  publishState(runtime);
}

async function flushIfDue(runtime: Runtime) {
  const {store, flushStopwatch} = runtime;
  const hadFailure = store.hasFailure();
  if (flushStopwatch.pollInterval(FLUSH_INTERVAL_MS) || hadFailure) {
    await store.flush();
  }
  if (store.hasFailure() !== hadFailure) {
    publishState(runtime);
  }
}

export async function handleTick(runtime: Runtime): Promise<void> {
  if (!runtime.store.getActive()) {
    return;
  }
  if (runtime.heartbeatStopwatch.pollInterval(HEARTBEAT_INTERVAL_MS)) {
    runtime.notifier.renew('status');
    postponeStoppedWarning(runtime);
    remindIfIdle(runtime);
  }
  if (!getBlocker(runtime)) {
    await checkWatchdog(runtime);
  }
  await flushIfDue(runtime);
}
