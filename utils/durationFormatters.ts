import {
  millisecondsInMinute,
  millisecondsInSecond,
  minutesInHour,
  secondsInMinute,
} from 'date-fns/constants';

// The symbols h, min and s are the same in every supported language.

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function formatMinuteCount(minuteCount: number): string {
  const hourCount = Math.floor(minuteCount / minutesInHour);
  return `${hourCount}:${padTwoDigits(minuteCount % minutesInHour)}`;
}

/** Example: `4:51 h`. */
export function formatHours(durationMs: number): string {
  return `${formatMinuteCount(Math.round(durationMs / millisecondsInMinute))} h`;
}

/** Examples: `15 s`, `21 min`, `1:05 h`. */
export function formatDuration(durationMs: number): string {
  const secondCount = Math.round(durationMs / millisecondsInSecond);
  if (secondCount < secondsInMinute) {
    return `${secondCount} s`;
  }
  const minuteCount = Math.round(durationMs / millisecondsInMinute);
  return minuteCount < minutesInHour
    ? `${minuteCount} min`
    : formatHours(durationMs);
}

/** Example: `4:51:08`. */
export function formatElapsedTime(durationMs: number): string {
  const secondCount = Math.floor(
    Math.max(0, durationMs) / millisecondsInSecond,
  );
  const minuteCount = Math.floor(secondCount / secondsInMinute);
  return `${formatMinuteCount(minuteCount)}:${padTwoDigits(secondCount % secondsInMinute)}`;
}
