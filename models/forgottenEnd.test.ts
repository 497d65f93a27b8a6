import {
  buildCorrection,
  buildRecord,
  HOUR_MS,
  MINUTE_MS,
  START_AT,
} from '../test/builders';
import {findEarlierEnd} from './forgottenEnd';

const LAST_EVENT_AT = START_AT + 5 * MINUTE_MS;

test.each([
  [45 * MINUTE_MS - 1, null],
  [45 * MINUTE_MS, LAST_EVENT_AT],
])('an end %d ms after the last event gives %s', (idleMs, expected) => {
  expect(
    findEarlierEnd(buildRecord(1, {endedAt: LAST_EVENT_AT + idleMs})),
  ).toBe(expected);
});

test('never proposes an end before an added load', () => {
  const loadAt = START_AT + HOUR_MS;
  const record = {
    ...buildRecord(1, {endedAt: START_AT + 9 * HOUR_MS}),
    corrections: [buildCorrection({loadAt})],
  };

  expect(findEarlierEnd(record)).toBe(loadAt);
});

test('proposes nothing without an event', () => {
  expect(
    findEarlierEnd(buildRecord(0, {endedAt: START_AT + 9 * HOUR_MS})),
  ).toBeNull();
});
