import {endOfISOWeek} from 'date-fns/endOfISOWeek';
import {endOfMonth} from 'date-fns/endOfMonth';
import {parseISO} from 'date-fns/parseISO';
import {startOfISOWeek} from 'date-fns/startOfISOWeek';
import {startOfMonth} from 'date-fns/startOfMonth';
import {subMonths} from 'date-fns/subMonths';
import {toLocalDate, type DateRange, type LocalDate} from './localDate';
import type {Operation} from './operation';
import {groupOperations, type OperationGroup} from './totals';

export const PERIODS = ['thisWeek', 'thisMonth', 'lastMonth'] as const;
export type Period = (typeof PERIODS)[number];

/** Weeks run from Monday to Sunday. */
export function getPeriodRange(period: Period, today: LocalDate): DateRange {
  const date =
    period === 'lastMonth' ? subMonths(parseISO(today), 1) : parseISO(today);
  const [start, end] =
    period === 'thisWeek'
      ? [startOfISOWeek(date), endOfISOWeek(date)]
      : [startOfMonth(date), endOfMonth(date)];
  return {startDate: toLocalDate(start), endDate: toLocalDate(end)};
}

/** Groups the operations that share a vehicle, a unit and a price. */
export function groupByPrice(operations: Operation[]): OperationGroup[] {
  return groupOperations(operations, ({vehicleId, capacity, price}) =>
    [
      vehicleId,
      capacity?.unit,
      price?.basis,
      price?.amountMicros,
      price?.currency,
    ].join(),
  );
}
