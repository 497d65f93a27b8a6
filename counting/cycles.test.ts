import {
  buildCorrection,
  buildRecord,
  buildZoneEvent,
  MINUTE_MS,
  START_AT,
} from '../test/builders';
import {getTypicalCycleMs, listCycles} from './cycles';

// `buildRecord` counts at minutes 5, 25, 45 and so on.
function getTimeAtMinute(minute: number) {
  return START_AT + minute * MINUTE_MS;
}

test('lists one cycle per load after the first', () => {
  const cycle = {durationMs: 20 * MINUTE_MS, isRemoved: false};

  expect(listCycles(buildRecord(3))).toEqual([
    {...cycle, number: 2, endedAt: getTimeAtMinute(25)},
    {...cycle, number: 3, endedAt: getTimeAtMinute(45)},
  ]);
});

describe('a removed count', () => {
  const event = buildZoneEvent({at: getTimeAtMinute(8)});
  const baseRecord = buildRecord(2);
  const record = {
    ...baseRecord,
    events: [...baseRecord.events, event],
    corrections: [buildCorrection({type: 'remove', zoneEventId: event.id})],
  };

  test('is marked and does not shorten the next cycle', () => {
    expect(listCycles(record)).toMatchObject([
      {durationMs: 3 * MINUTE_MS, isRemoved: true},
      {durationMs: 20 * MINUTE_MS, isRemoved: false},
    ]);
  });

  test('is left out of the typical cycle', () => {
    expect(getTypicalCycleMs(record)).toBe(20 * MINUTE_MS);
  });
});

test('an added load with a time splits its cycle', () => {
  const corrections = [buildCorrection({loadAt: getTimeAtMinute(13)})];

  expect(listCycles({...buildRecord(2), corrections})).toMatchObject([
    {durationMs: 8 * MINUTE_MS},
    {durationMs: 12 * MINUTE_MS},
  ]);
});

test('an added load without a time has no cycle', () => {
  const corrections = [buildCorrection({loadAt: null})];

  expect(listCycles({...buildRecord(2), corrections})).toHaveLength(1);
});

test('pause time is not part of a cycle', () => {
  const pause = {
    id: 'pause-1',
    operationId: 'operation-1',
    startedAt: getTimeAtMinute(10),
    endedAt: getTimeAtMinute(16),
  };

  expect(getTypicalCycleMs({...buildRecord(2), pauses: [pause]})).toBe(
    14 * MINUTE_MS,
  );
});

test('one load gives no typical cycle', () => {
  expect(getTypicalCycleMs(buildRecord(1))).toBeNull();
});
