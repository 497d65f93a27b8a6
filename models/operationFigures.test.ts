import {buildOperation, MINUTE_MS} from '../test/builders';
import {
  getCharge,
  getTargetLoadCount,
  getWorkingTimeMs,
} from './operationFigures';
import type {PriceBasis} from './price';

const operation = buildOperation({
  finalCount: 3,
  capacity: {amount: 16.7, unit: 'tonne'},
  pausedDurationMs: 10 * MINUTE_MS,
});

function getChargeMinor(basis: PriceBasis, amountMicros: number) {
  return getCharge({
    ...operation,
    price: {basis, amountMicros, currency: 'EUR'},
  })?.amountMinor;
}

test('working time excludes pauses', () => {
  expect(getWorkingTimeMs(operation)).toBe(50 * MINUTE_MS);
});

test.each([
  ['load', 42_500_000, 12_750],
  ['hour', 95_000_000, 7_917],
  ['tonne', 3_000_000, 15_030],
] as const)('charges a price per %s', (basis, amountMicros, expectedMinor) => {
  expect(getChargeMinor(basis, amountMicros)).toBe(expectedMinor);
});

test('rounds an exact half of a minor unit up', () => {
  // 50.1 t × 0.15 = 7.515, which floating point computes as 7.51499….
  expect(getChargeMinor('tonne', 150_000)).toBe(752);
});

test('charges nothing for a price in another unit', () => {
  expect(getChargeMinor('cubic_metre', 3_000_000)).toBeUndefined();
});

test('a target rate that needs an exact number of loads is not rounded up', () => {
  const targetLoadCount = getTargetLoadCount({
    ...operation,
    snapshot: {...operation.snapshot, areaHa: 1.1},
    capacity: {amount: 11, unit: 'tonne'},
    target: {type: 'rate', amountPerHa: 50},
  });

  expect(targetLoadCount).toBe(5);
});

test('a target rate gives no load count without a capacity', () => {
  expect(
    getTargetLoadCount(
      buildOperation({target: {type: 'rate', amountPerHa: 25}}),
    ),
  ).toBeNull();
});
