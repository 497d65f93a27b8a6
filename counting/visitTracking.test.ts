import {zip} from 'es-toolkit/array';
import type {Fix} from '../models/fix';
import {
  createEmptyRecord,
  operationRecordSchema,
} from '../models/operationRecord';
import {
  buildOperation,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  START_AT,
  ZONE,
} from '../test/builders';
import {
  buildDrive,
  buildFix,
  buildFixes,
  buildStandstill,
  listStandstillDistances,
} from '../test/fixBuilders';
import {processFixes} from '../test/processFixes';
import {buildCycles, FIELD, FILL, recordRoute} from '../test/routeBuilders';
import {
  applyVisits,
  carryOverVisit,
  createVisitState,
  endVisitTracking,
  markZoneChange,
  trackVisit,
} from './visitTracking';

const EMPTY_RECORD = createEmptyRecord(buildOperation());
const NEXT_OPERATION = {id: 'operation-2', startedAt: START_AT + MINUTE_MS};

function trackFixes(
  fixes: Fix[],
  initialState = createVisitState(EMPTY_RECORD, START_AT),
  zone = ZONE,
) {
  return zip(fixes, processFixes(fixes, {zone}).outcomes).reduce(
    (state, [fix, outcome]) => trackVisit(state, fix, outcome, zone),
    initialState,
  );
}

function recordFixes(fixes: Fix[]) {
  return applyVisits(EMPTY_RECORD, trackFixes(fixes));
}

describe('visits', () => {
  test('records how each visit began and ended', () => {
    expect(recordRoute([...buildCycles(2), FILL]).visits).toMatchObject([
      {arrival: 'setup', departure: 'travel', priorAutoCount: 0},
      {arrival: 'travel', departure: 'travel', priorAutoCount: 1},
      {arrival: 'travel', departure: null, priorAutoCount: 2, endedAt: null},
    ]);
  });

  test('records the duration and position of the longest standstill', () => {
    const {visits} = recordRoute([
      {toM: 0, standstillMs: MINUTE_MS},
      {...FILL, toM: 30},
      FIELD,
    ]);

    expect(visits[0]?.longestStandstillMs).toBeCloseTo(5 * MINUTE_MS, -4);
    expect(visits[0]?.standstillLat).toBeCloseTo(buildFix(30).lat, 5);
  });

  test.each([
    [99, 1],
    [101, 0],
  ])('a stop at %d m gives %d visits', (distanceM, expectedCount) => {
    expect(
      recordFixes(buildStandstill(distanceM, MINUTE_MS)).visits,
    ).toHaveLength(expectedCount);
  });

  test.each([
    [15 * SECOND_MS, 1],
    [30 * SECOND_MS, 2],
  ])(
    'a wait of %d ms beyond the margin gives %d visits',
    (standstillMs, expectedCount) => {
      expect(
        recordRoute([FILL, {toM: 120, standstillMs}, FILL]).visits,
      ).toHaveLength(expectedCount);
    },
  );

  test.each([
    {
      name: 'out of the zone continues the visit',
      distancesM: [0, 2_000, 0],
      arrival: 'setup',
      departure: null,
    },
    {
      name: 'into the zone marks the visit',
      distancesM: [2_000, 0, 2_000],
      arrival: 'jump',
      departure: 'jump',
    },
  ])('a temporary jump $name', ({distancesM, arrival, departure}) => {
    const fixes = buildFixes(
      distancesM.flatMap(distanceM =>
        listStandstillDistances(distanceM, MINUTE_MS),
      ),
    );

    expect(recordFixes(fixes).visits).toMatchObject([{arrival, departure}]);
  });

  test('a cached first fix creates neither an arrival nor a gap', () => {
    const cachedFix = buildFix(5_000, {at: START_AT - 24 * HOUR_MS});

    expect(recordFixes([cachedFix, buildFix(0)])).toMatchObject({
      visits: [{arrival: 'setup'}],
      gaps: [],
    });
  });

  test('a zone edit that reaches the vehicle is not an arrival', () => {
    const editedState = markZoneChange(trackFixes([buildFix(140)]));

    const state = trackFixes(
      [buildFix(140, {at: START_AT + SECOND_MS})],
      editedState,
      {...ZONE, radiusM: 150},
    );

    expect(applyVisits(EMPTY_RECORD, state).visits).toMatchObject([
      {arrival: 'setup'},
    ]);
  });

  test('the rows satisfy their schemas', () => {
    const record = recordRoute([FILL, {...FIELD, isGap: true}, FILL]);

    expect(operationRecordSchema.parse(record)).toEqual(record);
  });
});

describe('gaps', () => {
  test.each([
    [30_000, 0],
    [30_001, 1],
  ])('%d ms between fixes gives %d gaps', (intervalMs, expectedCount) => {
    expect(recordFixes(buildFixes([0, 0], {intervalMs})).gaps).toHaveLength(
      expectedCount,
    );
  });

  test('a rejected fix does not interrupt a gap', () => {
    const endedAt = START_AT + MINUTE_MS;

    const {gaps} = recordFixes([
      buildFix(0),
      buildFix(0, {at: START_AT + 30 * SECOND_MS, accuracyM: 80}),
      buildFix(0, {at: endedAt}),
    ]);

    expect(gaps).toMatchObject([
      {startedAt: START_AT, endedAt, displacementM: 0},
    ]);
  });

  test('ending records the time since the last fix', () => {
    const endedAt = START_AT + HOUR_MS;

    const {gaps} = endVisitTracking(trackFixes([buildFix(0)]), endedAt);

    expect(gaps).toMatchObject([
      {startedAt: START_AT, endedAt, displacementM: null},
    ]);
  });
});

describe('after a restart', () => {
  const storedRecord = recordFixes(buildStandstill(0, MINUTE_MS));
  const resumedAt = START_AT + 3 * MINUTE_MS;
  const restoredState = createVisitState(storedRecord, START_AT + MINUTE_MS);
  const record = applyVisits(
    storedRecord,
    trackFixes([buildFix(0, {at: resumedAt})], restoredState),
  );

  test('the open visit continues', () => {
    expect(record.visits).toEqual(storedRecord.visits);
  });

  test('the downtime is a gap', () => {
    expect(record.gaps).toMatchObject([
      {
        startedAt: START_AT + MINUTE_MS,
        endedAt: resumedAt,
        displacementM: null,
      },
    ]);
  });
});

describe('carryOverVisit', () => {
  test.each([
    {
      name: 'the open visit',
      toM: 80,
      expected: [{operationId: 'operation-2', arrival: 'handover'}],
    },
    {name: 'nothing on the road', toM: 200, expected: []},
  ])('carries over $name', ({toM, expected}) => {
    const state = carryOverVisit(
      trackFixes(buildDrive(0, toM)),
      NEXT_OPERATION,
      'handover',
    );

    expect(applyVisits(EMPTY_RECORD, state).visits).toMatchObject(expected);
  });
});

describe('applyVisits', () => {
  test('returns the same record if nothing changed', () => {
    const state = trackFixes(buildStandstill(0, MINUTE_MS));
    const record = applyVisits(EMPTY_RECORD, state);

    expect(applyVisits(record, state)).toBe(record);
  });

  test('keeps the identity of an unchanged visit', () => {
    const state = trackFixes(buildDrive(0, 200));
    const record = applyVisits(EMPTY_RECORD, state);
    const returnFixes = buildDrive(200, 0, {startAt: START_AT + MINUTE_MS});

    const {visits} = applyVisits(record, trackFixes(returnFixes, state));

    expect(visits).toHaveLength(2);
    expect(visits[0]).toBe(record.visits[0]);
  });
});
