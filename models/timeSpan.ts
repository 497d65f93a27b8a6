import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
} from 'date-fns/constants';
import {getLocalDate, type LocalDate} from './localDate';

export interface TimeSpan {
  startedAt: number;
  endedAt: number;
  utcOffsetMin: number;
}

export interface TimeOfDay {
  hours: number;
  minutes: number;
}

function getTimestampOnStartDate(
  {startedAt, utcOffsetMin}: TimeSpan,
  {hours, minutes}: TimeOfDay,
): number {
  const midnightMs = Date.parse(getLocalDate(startedAt, utcOffsetMin));
  return (
    midnightMs +
    hours * millisecondsInHour +
    (minutes - utcOffsetMin) * millisecondsInMinute
  );
}

function moveSpan(span: TimeSpan, shiftMs: number): TimeSpan {
  return {
    ...span,
    startedAt: span.startedAt + shiftMs,
    endedAt: span.endedAt + shiftMs,
  };
}

export function setSpanDate(span: TimeSpan, date: LocalDate): TimeSpan {
  const currentDate = getLocalDate(span.startedAt, span.utcOffsetMin);
  return moveSpan(span, Date.parse(date) - Date.parse(currentDate));
}

/** A start at or after the end moves the end too, which keeps the duration. */
export function setSpanStart(span: TimeSpan, time: TimeOfDay): TimeSpan {
  const startedAt = getTimestampOnStartDate(span, time);
  return startedAt < span.endedAt
    ? {...span, startedAt}
    : moveSpan(span, startedAt - span.startedAt);
}

/** An end before the start's minute is on the next day. */
export function setSpanEnd(span: TimeSpan, time: TimeOfDay): TimeSpan {
  const endedAt = getTimestampOnStartDate(span, time);
  const isNextDay = endedAt <= span.startedAt - millisecondsInMinute;
  return {
    ...span,
    endedAt: isNextDay
      ? endedAt + millisecondsInDay
      : Math.max(endedAt, span.startedAt),
  };
}
