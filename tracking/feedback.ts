import {millisecondsInHour} from 'date-fns/constants';
import {noop} from 'es-toolkit/function/noop';
import {listLoads} from '../models/loads';
import type {Operation} from '../models/operation';
import {getTargetLoadCount} from '../models/operationFigures';
import {isPaused, type OperationRecord} from '../models/operationRecord';
import type {ZoneEvent} from '../models/zoneEvent';
import {getFixedText, getLoadText, getTimedText} from './notificationTexts';
import type {Runtime} from './runtime';

const IDLE_REMINDER_DELAY_MS = 2 * millisecondsInHour;

function formatDeviceTime(runtime: Runtime, timestampMs: number): string {
  const utcOffsetMin = runtime.services.clock.getUtcOffsetMin(timestampMs);
  return runtime.getLocalization().formatTime(timestampMs, utcOffsetMin);
}

function isTargetReached(operation: Operation): boolean {
  return operation.finalCount >= (getTargetLoadCount(operation) ?? Infinity);
}

/** Signals a target that was just reached; any other new count ends a reminder. */
export function announceCountChange(
  runtime: Runtime,
  previous: Operation,
): void {
  const {operation} = runtime.store.requireActive().record;
  if (isTargetReached(operation) && !isTargetReached(previous)) {
    const {t} = runtime.getLocalization();
    runtime.notifier.show(
      'reminder',
      getFixedText('reminder.targetReached', t),
    );
  } else if (operation.finalCount !== previous.finalCount) {
    runtime.notifier.update('reminder', null);
  }
}

/** `previous` is the operation before `event`. No service is awaited. */
export function announceZoneEvent(
  runtime: Runtime,
  event: ZoneEvent,
  previous: Operation,
): void {
  const {
    notifier,
    services: {feedbackPlayer},
  } = runtime;
  const {record} = runtime.store.requireActive();
  const {t} = runtime.getLocalization();
  const time = formatDeviceTime(runtime, event.at);
  const isLoad = record.operation.finalCount > previous.finalCount;

  feedbackPlayer.playTone(isLoad ? 'loud' : 'subtle').catch(noop);
  if (isLoad) {
    feedbackPlayer.vibrate().catch(noop);
    notifier.show('load', getLoadText(record.operation, time, t));
    announceCountChange(runtime, previous);
  } else if (event.counted) {
    notifier.show('load', getTimedText('movedLoad', time, t));
  } else if (event.type === 'enter' && isPaused(record)) {
    notifier.show('reminder', getFixedText('reminder.paused', t));
  }
}

function getLastActivityAt({
  operation,
  events,
  corrections,
  pauses,
}: OperationRecord): number {
  return Math.max(
    operation.startedAt,
    ...listLoads(events, corrections).map(load => load.at ?? 0),
    ...pauses.map(pause => pause.endedAt ?? 0),
  );
}

/** Reminds once per idle period. */
export function remindIfIdle(runtime: Runtime): void {
  const idleSince = getLastActivityAt(runtime.store.requireActive().record);
  const idleMs = runtime.services.clock.now() - idleSince;
  if (
    idleMs >= IDLE_REMINDER_DELAY_MS &&
    idleSince !== runtime.remindedIdleSince
  ) {
    runtime.remindedIdleSince = idleSince;
    const {t} = runtime.getLocalization();
    runtime.notifier.show('reminder', getFixedText('reminder.idle', t));
  }
}

export async function testFeedback(runtime: Runtime): Promise<void> {
  const {feedbackPlayer, clock} = runtime.services;
  const time = formatDeviceTime(runtime, clock.now());
  const text = getTimedText('test', time, runtime.getLocalization().t);
  await Promise.all([
    feedbackPlayer.playTone('loud'),
    feedbackPlayer.vibrate(),
    runtime.notifier.showAndWait('load', text),
  ]);
}
