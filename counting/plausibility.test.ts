import {
  buildRecord,
  buildZoneEvent,
  MINUTE_MS,
  START_AT,
} from '../test/builders';
import {checkPlausibility} from './plausibility';

function buildRecordWithCounts(offsetsMs: number[]) {
  return {
    ...buildRecord(offsetsMs.length),
    events: offsetsMs.map(offsetMs =>
      buildZoneEvent({at: START_AT + offsetMs}),
    ),
  };
}

test.each([
  [0, [{code: 'zero_counts'}]],
  [1, []],
])('autoCount %d gives %j', (loadCount, expected) => {
  expect(checkPlausibility(buildRecord(loadCount), 'outside')).toEqual(
    expected,
  );
});

test.each([
  [180_000, []],
  [179_999, [{code: 'short_intervals', averageIntervalMs: 179_999}]],
])('an average interval of %d ms gives %j', (intervalMs, expected) => {
  const record = buildRecordWithCounts([0, MINUTE_MS, 2 * intervalMs]);

  expect(checkPlausibility(record, 'outside')).toEqual(expected);
});

test('a clock step does not shorten the average interval', () => {
  const record = buildRecordWithCounts(
    [0, 20, -20, 0].map(offsetMin => offsetMin * MINUTE_MS),
  );

  expect(checkPlausibility(record, 'outside')).toEqual([]);
});

test.each([
  [3, []],
  [4, [{code: 'watchdog_restarts', restartCount: 4}]],
])('%d watchdog restarts give %j', (watchdogRestarts, expected) => {
  const record = buildRecord(2, {watchdogRestarts});

  expect(checkPlausibility(record, 'outside')).toEqual(expected);
});

test.each([
  [20, []],
  [21, [{code: 'rejected_fixes', rejectedRatio: 0.21}]],
])('%d rejected fixes of 100 give %j', (rejectedFixCount, expected) => {
  const record = buildRecord(2, {receivedFixCount: 100, rejectedFixCount});

  expect(checkPlausibility(record, 'outside')).toEqual(expected);
});

test.each([
  ['spreading', 'outside', []],
  ['spreading', 'inside', [{code: 'side_mismatch', lastSide: 'inside'}]],
  ['harvesting', 'inside', []],
  ['harvesting', 'outside', [{code: 'side_mismatch', lastSide: 'outside'}]],
  ['harvesting', 'unknown', []],
] as const)('%s with lastSide %s gives %j', (mode, lastSide, expected) => {
  expect(checkPlausibility(buildRecord(2, {mode}), lastSide)).toEqual(expected);
});
