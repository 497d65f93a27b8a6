import {memoize} from 'es-toolkit/function/memoize';
import {toWallClock, type DateRange, type LocalDate} from '../models/localDate';
import type {Operation} from '../models/operation';

const DATE_STYLES = {
  /** Wednesday 17 March 2027 */
  full: {weekday: 'long', day: 'numeric', month: 'long', year: 'numeric'},
  /** Wednesday 17 March */
  long: {weekday: 'long', day: 'numeric', month: 'long'},
  /** Wed 17 March */
  medium: {weekday: 'short', day: 'numeric', month: 'long'},
  /** 17 Mar 2027 */
  short: {day: 'numeric', month: 'short', year: 'numeric'},
  /** March 2027 */
  month: {month: 'long', year: 'numeric'},
  /** Wed */
  weekday: {weekday: 'short'},
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type DateStyle = keyof typeof DATE_STYLES;

type TimePrecision = 'minutes' | 'seconds';

/** The formatters use the offset passed in, never the device's time zone. */
export function createDateFormatters(locale: string, uses24HourClock: boolean) {
  const getDateFormat = memoize(
    (style: DateStyle) =>
      new Intl.DateTimeFormat(locale, {...DATE_STYLES[style], timeZone: 'UTC'}),
  );
  const getTimeFormat = memoize(
    (precision: TimePrecision) =>
      new Intl.DateTimeFormat(locale, {
        hour: uses24HourClock ? '2-digit' : 'numeric',
        minute: '2-digit',
        second: precision === 'seconds' ? '2-digit' : undefined,
        hourCycle: uses24HourClock ? 'h23' : 'h12',
        timeZone: 'UTC',
      }),
  );

  function formatDate(date: LocalDate, style: DateStyle): string {
    return getDateFormat(style).format(new Date(date));
  }

  function formatDateRange({startDate, endDate}: DateRange): string {
    const start = formatDate(startDate, 'short');
    return startDate === endDate
      ? start
      : `${start} – ${formatDate(endDate, 'short')}`;
  }

  function formatTime(
    timestampMs: number,
    utcOffsetMin: number,
    precision: TimePrecision = 'minutes',
  ): string {
    return getTimeFormat(precision).format(
      toWallClock(timestampMs, utcOffsetMin),
    );
  }

  /** Example: `09:45 – 14:36`; only the start while `endedAt` is null. */
  function formatTimeRange({
    startedAt,
    endedAt,
    utcOffsetMin,
  }: Pick<Operation, 'startedAt' | 'endedAt' | 'utcOffsetMin'>): string {
    const start = formatTime(startedAt, utcOffsetMin);
    return endedAt === null
      ? start
      : `${start} – ${formatTime(endedAt, utcOffsetMin)}`;
  }

  return {formatDate, formatDateRange, formatTime, formatTimeRange};
}
