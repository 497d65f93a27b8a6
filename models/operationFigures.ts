import {millisecondsInHour, millisecondsInMinute} from 'date-fns/constants';
import {round} from 'es-toolkit/math/round';
import type {Operation} from './operation';
import {multiplyPrice, type Money} from './price';
import type {Quantity} from './quantity';

/** Quantities are billed in thousandths of their unit. */
const QUANTITY_SCALE = 1_000;

export function getTotalQuantity({
  capacity,
  finalCount,
}: Pick<Operation, 'capacity' | 'finalCount'>): Quantity | null {
  return capacity && {...capacity, amount: capacity.amount * finalCount};
}

/**
 * Returns the duration without pauses, or 0 while the operation is active. It
 * is rounded to whole minutes, so that printed rows add up to printed totals.
 */
export function getWorkingTimeMs(operation: Operation): number {
  const {startedAt, endedAt, pausedDurationMs} = operation;
  const durationMs = (endedAt ?? startedAt) - startedAt - pausedDurationMs;
  const minuteCount = Math.round(durationMs / millisecondsInMinute);
  return Math.max(0, minuteCount) * millisecondsInMinute;
}

/** Returns null without a price, or if the price is for another unit. */
export function getCharge(operation: Operation): Money | null {
  const {price} = operation;
  if (!price) {
    return null;
  }
  if (price.basis === 'load') {
    return multiplyPrice(price, operation.finalCount, 1);
  }
  if (price.basis === 'hour') {
    return multiplyPrice(
      price,
      getWorkingTimeMs(operation),
      millisecondsInHour,
    );
  }
  const quantity = getTotalQuantity(operation);
  if (quantity?.unit !== price.basis) {
    return null;
  }
  const scaledAmount = Math.round(quantity.amount * QUANTITY_SCALE);
  return multiplyPrice(price, scaledAmount, QUANTITY_SCALE);
}

/** Returns null without a target, or if a rate lacks the capacity or area. */
export function getTargetLoadCount({
  target,
  capacity,
  snapshot: {areaHa},
}: Operation): number | null {
  if (target?.type === 'loads') {
    return target.loadCount;
  }
  if (!target || !capacity || areaHa === null) {
    return null;
  }
  // Rounding first keeps a floating-point excess from adding a whole load.
  return Math.ceil(round((target.amountPerHa * areaHa) / capacity.amount, 6));
}
