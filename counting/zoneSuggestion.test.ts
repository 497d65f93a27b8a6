import {recordTrace} from '../dev/accuracy/recordTrace';
import {simulateDay} from '../dev/accuracy/simulatedDays';
import {
  buildCorrection,
  buildRecord,
  HOUR_MS,
  START_AT,
  ZONE,
} from '../test/builders';
import {
  buildCycles,
  FIELD,
  FILL,
  PASS,
  recordRoute,
} from '../test/routeBuilders';
import {reviewLoads} from './reviewLoads';
import {suggestZone} from './zoneSuggestion';

const FILL_IN_BAND = {...FILL, toM: 45};

test.each([
  {name: 'stops in the band', options: {stopOffsetM: 48}},
  {name: 'turns outside the circle', options: {hasTurnOutside: true}},
])('the zone suggested for $name avoids the findings', scenario => {
  const replay = {...simulateDay(scenario, 1), mode: 'spreading'} as const;
  const record = recordTrace(replay);

  const zone = suggestZone(record) ?? ZONE;

  expect(reviewLoads(record)).not.toEqual([]);
  expect(reviewLoads(recordTrace({...replay, zone}))).toEqual([]);
});

test('shrinks the zone to exclude passes along its edge', () => {
  const record = recordRoute([...buildCycles(4), ...buildCycles(2, {toM: 33})]);

  expect(suggestZone(record)).toEqual({...ZONE, radiusM: 30});
});

test('suggests nothing for passes through the centre', () => {
  expect(suggestZone(recordRoute([...buildCycles(4), PASS, FIELD]))).toBeNull();
});

test('suggests nothing for a single finding', () => {
  expect(
    suggestZone(recordRoute([...buildCycles(4), FILL_IN_BAND, FIELD])),
  ).toBeNull();
});

test('suggests nothing for an operation without a zone', () => {
  expect(suggestZone(buildRecord(0, {zone: null}))).toBeNull();
});

describe('with two stops in the band', () => {
  const record = recordRoute([FIELD, ...buildCycles(2, FILL_IN_BAND)]);

  test('moves the centre towards them', () => {
    expect(suggestZone(record)?.centerLat).toBeGreaterThan(ZONE.centerLat);
  });

  test('ignores reversed findings', () => {
    const corrections = reviewLoads(record).map(finding =>
      buildCorrection({...finding, revokedAt: START_AT}),
    );

    expect(suggestZone({...record, corrections})).toBeNull();
  });

  test('ignores findings from before the last zone edit', () => {
    const zoneChange = {
      id: 'change-1',
      operationId: 'operation-1',
      previousZone: ZONE,
      zone: ZONE,
      at: START_AT + HOUR_MS,
    };

    expect(suggestZone({...record, zoneChanges: [zoneChange]})).toBeNull();
  });
});
