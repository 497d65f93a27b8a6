import {minutesInHour} from 'date-fns/constants';

/** Examples: `UTC+1`, `UTC-3:30`, `UTC`. */
export function formatUtcOffset(utcOffsetMin: number): string {
  if (utcOffsetMin === 0) {
    return 'UTC';
  }
  const sign = utcOffsetMin < 0 ? '-' : '+';
  const hourCount = Math.floor(Math.abs(utcOffsetMin) / minutesInHour);
  const minuteCount = Math.abs(utcOffsetMin) % minutesInHour;
  const minuteSuffix =
    minuteCount === 0 ? '' : `:${String(minuteCount).padStart(2, '0')}`;
  return `UTC${sign}${hourCount}${minuteSuffix}`;
}
