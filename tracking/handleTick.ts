import {millisecondsInMinute} from 'date-fns/constants';
import {remindIfIdle} from './feedback';
import {getFixedText} from './notificationTexts';
import {publishState} from './publishState';
import {patchOperation} from './record/recomputeRecord';
import {getBlocker, type TrackerContext} from './trackerContext';

const TICK_INTERVAL_MS = 5_000;
const FLUSH_INTERVAL_MS = 30_000;
const HEARTBEAT_INTERVAL_MS = millisecondsInMinute;
const STOPPED_WARNING_DELAY_MS = 5 * millisecondsInMinute;

/** The system shows the warning only if this process dies and stops postponing it. */
function postponeStoppedWarning(context: TrackerContext) {
  const text = getFixedText('countingStopped', context.getLocalization().t);
  context.notifier.reschedule(
    'countingStopped',
    text,
    STOPPED_WARNING_DELAY_MS,
  );
}

export function startTicks(context: TrackerContext): void {
  context.watchdog.reset();
  context.flushStopwatch.reset();
  context.heartbeatStopwatch.reset();
  context.services.backgroundTimer.start(TICK_INTERVAL_MS, context.onTick);
  postponeStoppedWarning(context);
}

export function stopTicks({services, notifier}: TrackerContext): void {
  services.backgroundTimer.stop();
  notifier.cancel('countingStopped');
  notifier.cancel('reminder');
}

async function checkWatchdog(context: TrackerContext) {
  const {store, location, log, watchdog} = context;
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
  publishState(context);
}

async function flushIfDue(context: TrackerContext) {
  const {store, flushStopwatch} = context;
  const hadFailure = store.hasFailure();
  if (flushStopwatch.pollInterval(FLUSH_INTERVAL_MS) || hadFailure) {
    await store.flush();
  }
  if (store.hasFailure() !== hadFailure) {
    publishState(context);
  }
}

export async function handleTick(context: TrackerContext): Promise<void> {
  if (!context.store.getActive()) {
    return;
  }
  if (context.heartbeatStopwatch.pollInterval(HEARTBEAT_INTERVAL_MS)) {
    context.notifier.renew('status');
    postponeStoppedWarning(context);
    remindIfIdle(context);
  }
  if (!getBlocker(context)) {
    await checkWatchdog(context);
  }
  await flushIfDue(context);
}
