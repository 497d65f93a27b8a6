import {addDays} from 'date-fns/addDays';
import {millisecondsInMinute} from 'date-fns/constants';
import {formatISO} from 'date-fns/formatISO';
import {parseISO} from 'date-fns/parseISO';
import {z} from 'zod';

/** A calendar date without a time zone, as `YYYY-MM-DD`. */
export type LocalDate = string;
export const localDateSchema = z.iso.date();

/** Both bounds are inclusive. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

/** Returns a Date whose UTC fields equal the wall clock at `utcOffsetMin`. */
export function toWallClock(timestampMs: number, utcOffsetMin: number): Date {
  return new Date(timestampMs + utcOffsetMin * millisecondsInMinute);
}

export function getLocalDate(
  timestampMs: number,
  utcOffsetMin: number,
): LocalDate {
  return toWallClock(timestampMs, utcOffsetMin).toISOString().slice(0, 10);
}

/** Returns the calendar date of `date` in the device's time zone. */
export function toLocalDate(date: Date): LocalDate {
  return formatISO(date, {representation: 'date'});
}

export function shiftLocalDate(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseISO(date), dayCount));
}
