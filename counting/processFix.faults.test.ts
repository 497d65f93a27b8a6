import type {Fix} from '../models/fix';
import {HOUR_MS, MINUTE_MS, SECOND_MS, START_AT} from '../test/builders';
import {
  buildDrive,
  buildFix,
  buildFixes,
  buildStandstill,
  listDriveDistances,
  listStandstillDistances,
} from '../test/fixBuilders';
import {processFixes} from '../test/processFixes';

const DEPARTURE_DISTANCES_M = [
  ...listStandstillDistances(0, 20 * SECOND_MS),
  ...listDriveDistances(0, 100),
];

test.each<Partial<Fix>>([
  {lat: NaN},
  {lon: NaN},
  {lat: 90.1},
  {lat: -90.1},
  {lon: 180.1},
  {lon: -Infinity},
  {lat: 0, lon: 0},
  {accuracyM: 0},
  {accuracyM: -1},
  {accuracyM: NaN},
  {at: NaN},
])('a fix with %p is invalid', overrides => {
  const {outcomes} = processFixes([buildFix(0, overrides)]);

  expect(outcomes).toMatchObject([{rejection: 'invalid', distanceM: null}]);
});

test.each<Partial<Fix>>([{lat: 0}, {lon: 0}, {lon: -180}, {speedMs: null}])(
  'a fix with %p is accepted',
  overrides => {
    expect(processFixes([buildFix(0, overrides)]).rejections).toEqual([null]);
  },
);

describe('a wrong first fix', () => {
  test.each([
    {name: 'is 5 km away', at: START_AT - SECOND_MS},
    {name: 'is cached from yesterday', at: START_AT - 24 * HOUR_MS},
    {name: 'is dated tomorrow', at: START_AT + 24 * HOUR_MS},
  ])('that $name does not affect the first load', ({at}) => {
    const {sideChanges} = processFixes([
      buildFix(5_000, {at}),
      ...buildFixes(DEPARTURE_DISTANCES_M),
    ]);

    expect(sideChanges).toEqual([{type: 'exit', counted: true}]);
  });
});

describe('discontinuity', () => {
  const jumpFixes = buildFixes([0, 0, 2_000, 2_000, 2_000, 2_000, 2_000]);

  test('four agreeing outliers keep the side', () => {
    expect(processFixes(jumpFixes.slice(0, -1))).toMatchObject({
      discontinuityCount: 0,
      state: {side: 'inside'},
    });
  });

  test('five agreeing outliers make the side unknown', () => {
    expect(processFixes(jumpFixes)).toMatchObject({
      discontinuityCount: 1,
      state: {side: 'unknown'},
    });
  });

  test('outliers that disagree are not one', () => {
    const fixes = buildFixes([0, 2_000, 3_000, 4_000, 5_000, 6_000]);

    expect(processFixes(fixes).discontinuityCount).toBe(0);
  });

  test('fixes rejected for accuracy are not one', () => {
    const fixes = jumpFixes.map((fix, index) =>
      index < 2 ? fix : {...fix, accuracyM: 80},
    );

    expect(processFixes(fixes).discontinuityCount).toBe(0);
  });

  test('one fix delivered ten times is not one', () => {
    const fixes = Array.from({length: 10}, () => buildFix(0));

    expect(processFixes(fixes).discontinuityCount).toBe(0);
  });

  test.each([
    [5 * MINUTE_MS - 1, 'precise'],
    [5 * MINUTE_MS, 'saver'],
  ])('the profile %d ms later is %s', (elapsedMs, expected) => {
    const at = START_AT + 6 * SECOND_MS + elapsedMs;

    const {state} = processFixes([...jumpFixes, buildFix(2_000, {at})]);

    expect(state.profile).toBe(expected);
  });
});

describe.each([
  {jumpM: 500, durationMs: 40 * SECOND_MS},
  {jumpM: 500, durationMs: 3 * MINUTE_MS},
  {jumpM: 2_000, durationMs: 40 * SECOND_MS},
  {jumpM: 2_000, durationMs: 3 * MINUTE_MS},
])('a jump of $jumpM m for $durationMs ms', ({jumpM, durationMs}) => {
  function listJumpDistances(fromM: number, toM: number) {
    return [
      ...listStandstillDistances(fromM, MINUTE_MS),
      ...listStandstillDistances(toM, durationMs),
      ...listStandstillDistances(fromM, 30 * SECOND_MS),
    ];
  }

  test('out of the zone leaves only the real exit', () => {
    const distancesM = [
      ...listJumpDistances(0, jumpM),
      ...DEPARTURE_DISTANCES_M,
    ];

    const {sideChanges} = processFixes(buildFixes(distancesM));

    expect(sideChanges).toEqual([{type: 'exit', counted: true}]);
  });

  test.each([1, 5, 10])(
    'into the zone is no event at one fix per %d s',
    intervalS => {
      const fixes = buildFixes(listJumpDistances(jumpM, 0)).filter(
        (_, index) => index % intervalS === 0,
      );

      expect(processFixes(fixes).sideChanges).toEqual([]);
    },
  );
});

describe('delivery order', () => {
  const insideFixes = buildFixes([35, 35]);
  const outsideFix = buildFix(65, {at: START_AT + 3 * SECOND_MS});

  test.each([
    {name: 'repeated', at: outsideFix.at},
    {name: 'older', at: outsideFix.at - SECOND_MS},
  ])('a $name fix does not complete a pair', ({at}) => {
    const {outcomes} = processFixes([
      ...insideFixes,
      outsideFix,
      {...outsideFix, at},
    ]);

    expect(outcomes.at(-1)).toMatchObject({
      rejection: 'timestamp',
      sideChange: null,
    });
  });

  test.each([
    {name: 'a delayed batch', offsetMs: -HOUR_MS},
    {name: 'fixes ahead of the clock', offsetMs: 5 * SECOND_MS},
  ])('a count from $name has the time of its fix', ({offsetMs}) => {
    const startAt = Date.now() + offsetMs;

    const {countTimes} = processFixes(buildFixes([35, 35, 65, 65], {startAt}));

    expect(countTimes).toEqual([startAt + 3 * SECOND_MS]);
  });
});

test('a load counts despite poor accuracy while crossing the boundary', () => {
  const fixes = buildDrive(0, 150).map((fix, index) =>
    index >= 6 && index <= 16 ? {...fix, accuracyM: 65} : fix,
  );

  expect(processFixes(fixes).countTimes).toHaveLength(1);
});

describe('after the clock steps back an hour', () => {
  function buildSecondExit(standstillMs: number) {
    const startAt = START_AT - HOUR_MS;
    return [
      ...buildFixes([35, 35, 65, 65, 35, 35]),
      ...buildStandstill(35, standstillMs, {startAt}),
      ...buildFixes([65, 65], {startAt: startAt + standstillMs}),
    ];
  }

  test('counting continues', () => {
    expect(processFixes(buildSecondExit(MINUTE_MS)).countTimes).toHaveLength(2);
  });

  test('the minimum interval still holds', () => {
    const {sideChanges} = processFixes(buildSecondExit(30 * SECOND_MS));

    expect(sideChanges.at(-1)).toEqual({type: 'exit', counted: false});
  });
});
