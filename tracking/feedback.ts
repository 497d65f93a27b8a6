import {millisecondsInHour} from 'date-fns/constants';
import {noop} from 'es-toolkit/function/noop';
import {listLoads} from '../models/loads';
import type {Operation} from '../models/operation';
import {getTargetLoadCount} from '../models/operationFigures';
import {isPaused, type OperationRecord} from '../models/operationRecord';
import type {ZoneEvent} from '../models/zoneEvent';
import {getFixedText, getLoadText, getTimedText} from './notificationTexts';
import type {TrackerContext} from './trackerContext';

const IDLE_REMINDER_DELAY_MS = 2 * millisecondsInHour;

function formatDeviceTime(
  context: TrackerContext,
  timestampMs: number,
): string {
  const utcOffsetMin = context.services.clock.getUtcOffsetMin(timestampMs);
  return context.getLocalization().formatTime(timestampMs, utcOffsetMin);
}

function isTargetReached(operation: Operation): boolean {
  return operation.finalCount >= (getTargetLoadCount(operation) ?? Infinity);
}

/** Signals a target that was just reached; any other new count ends a reminder. */
export function announceCountChange(
  context: TrackerContext,
  previous: Operation,
): void {
  const {operation} = context.store.requireActive().record;
  if (isTargetReached(operation) && !isTargetReached(previous)) {
    const {t} = context.getLocalization();
    context.notifier.show(
      'reminder',
      getFixedText('reminder.targetReached', t),
    );
  } else if (operation.finalCount !== previous.finalCount) {
    context.notifier.update('reminder', null);
  }
}

/** `previous` is the operation before `event`. No service is awaited. */
export function announceZoneEvent(
  context: TrackerContext,
  event: ZoneEvent,
  previous: Operation,
): void {
  const {
    notifier,
    services: {feedbackPlayer},
  } = context;
  const {record} = context.store.requireActive();
  const {t} = context.getLocalization();
  const time = formatDeviceTime(context, event.at);
  const isLoad = record.operation.finalCount > previous.finalCount;

  feedbackPlayer.playTone(isLoad ? 'loud' : 'subtle').catch(noop);
  if (isLoad) {
    feedbackPlayer.vibrate().catch(noop);
    notifier.show('load', getLoadText(record.operation, time, t));
    announceCountChange(context, previous);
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
export function remindIfIdle(context: TrackerContext): void {
  const idleSince = getLastActivityAt(context.store.requireActive().record);
  const idleMs = context.services.clock.now() - idleSince;
  if (
    idleMs >= IDLE_REMINDER_DELAY_MS &&
    idleSince !== context.remindedIdleSince
  ) {
    context.remindedIdleSince = idleSince;
    const {t} = context.getLocalization();
    context.notifier.show('reminder', getFixedText('reminder.idle', t));
  }
}

export async function testFeedback(context: TrackerContext): Promise<void> {
  const {feedbackPlayer, clock} = context.services;
  const time = formatDeviceTime(context, clock.now());
  const text = getTimedText('test', time, context.getLocalization().t);
  await Promise.all([
    feedbackPlayer.playTone('loud'),
    feedbackPlayer.vibrate(),
    context.notifier.showAndWait('load', text),
  ]);
}
