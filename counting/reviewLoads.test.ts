import {OPERATION_MODES} from '../models/operation';
import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../test/builders';
import {
  buildCycles,
  FIELD,
  FILL,
  PASS,
  recordRoute,
  type Leg,
} from '../test/routeBuilders';
import {reviewLoads} from './reviewLoads';

/** The first visit has no arrival, so this gives three complete visits. */
const USUAL_CYCLES = buildCycles(4);
const TIPPING: Leg = {toM: 0, standstillMs: 15 * SECOND_MS};
const TURN: Leg = {toM: 85, standstillMs: MINUTE_MS};
const FILL_IN_BAND: Leg = {...FILL, toM: 45};

describe.each(OPERATION_MODES)('%s', mode => {
  const reviewRoute = (legs: Leg[]) => reviewLoads(recordRoute(legs, mode));

  test('usual cycles give no finding', () => {
    expect(reviewRoute(USUAL_CYCLES)).toEqual([]);
  });

  describe('a drive-through', () => {
    test('is removed, with the standstills as evidence', () => {
      const [finding] = reviewRoute([...USUAL_CYCLES, PASS]);

      expect(finding).toMatchObject({
        type: 'remove',
        cause: 'drive_through',
        isCertain: true,
      });
      // The typical standstill includes 6 s of driving within its radius.
      expect(finding?.evidence).toEqual({
        durationMs: SECOND_MS,
        typicalDurationMs: 5 * MINUTE_MS + 6 * SECOND_MS,
      });
    });

    test('is kept with only two complete stops', () => {
      expect(reviewRoute([...buildCycles(3), PASS])).toEqual([]);
    });

    test('is kept where stops are brief', () => {
      expect(reviewRoute([...buildCycles(6, TIPPING), PASS])).toEqual([]);
    });

    test('is kept where few visits have a stop', () => {
      expect(reviewRoute([...USUAL_CYCLES, ...buildCycles(4, PASS)])).toEqual(
        [],
      );
    });

    test('is kept where half the loads are unloaded on the move', () => {
      const unloading = [{toM: 30}, {toM: 0, speedMs: 1.2}];

      expect(
        reviewRoute([...USUAL_CYCLES, ...buildCycles(3, ...unloading)]),
      ).toEqual([]);
    });

    test('is kept if a gap can hide the stop', () => {
      const hiddenStop = {toM: -20, standstillMs: MINUTE_MS, isGap: true};

      expect(
        reviewRoute([...USUAL_CYCLES, {toM: 20}, hiddenStop, PASS]),
      ).toEqual([]);
    });

    test('is only asked about if the vehicle stopped briefly', () => {
      expect(
        reviewRoute([...USUAL_CYCLES, TIPPING, FIELD, FILL, FIELD]),
      ).toMatchObject([{cause: 'drive_through', isCertain: false}]);
    });
  });

  test('an unusually short last stop is asked about', () => {
    expect(reviewRoute([...USUAL_CYCLES, TIPPING, FIELD])).toMatchObject([
      {type: 'remove', cause: 'short_last_visit', isCertain: false},
    ]);
  });

  describe('a repeated crossing', () => {
    test.each([MINUTE_MS, 52 * MINUTE_MS])(
      'is removed after %d ms outside the circle',
      standstillMs => {
        const legs = [
          ...USUAL_CYCLES,
          {toM: 0},
          {...TURN, standstillMs},
          FILL,
          FIELD,
        ];

        expect(reviewRoute(legs)).toMatchObject([
          {type: 'remove', cause: 'repeated_crossing', isCertain: true},
        ]);
      },
    );

    test('is the count that does not belong to the stop', () => {
      const record = recordRoute([...USUAL_CYCLES, FILL, TURN, PASS], mode);
      const lastCount = record.events.findLast(event => event.counted);

      expect(reviewLoads(record)).toMatchObject([{zoneEventId: lastCount?.id}]);
    });

    test('is only asked about with few visits', () => {
      expect(reviewRoute([FILL, FIELD, FILL, TURN, PASS])).toMatchObject([
        {cause: 'repeated_crossing', isCertain: false},
      ]);
    });

    test('is only asked about if there was time for a second load', () => {
      const fieldWork = {...TURN, standstillMs: 3 * MINUTE_MS};

      expect(
        reviewRoute([...USUAL_CYCLES, FILL, fieldWork, FILL, FIELD]),
      ).toMatchObject([{cause: 'repeated_crossing', isCertain: false}]);
    });

    test('is kept if a gap can hide a trip', () => {
      const gap = {toM: 65, standstillMs: 4 * MINUTE_MS, isGap: true};

      expect(reviewRoute([...USUAL_CYCLES, FILL, TURN, gap, PASS])).toEqual([]);
    });

    test('is not seen in a trip to a field next to the zone', () => {
      const tracks = [95, 55, 95, 55, 95, 55, 95].map(toM => ({
        toM,
        speedMs: 3,
      }));

      expect(
        reviewRoute([...USUAL_CYCLES, FILL, ...tracks, FILL, FIELD]),
      ).toEqual([]);
    });
  });

  describe('a stop without a count', () => {
    test.each([
      {toM: 45, isCertain: true},
      {toM: 74, isCertain: true},
      {toM: 76, isCertain: false},
    ])('at $toM m is added with isCertain $isCertain', ({toM, isCertain}) => {
      expect(
        reviewRoute([...USUAL_CYCLES, {...FILL, toM}, FIELD]),
      ).toMatchObject([{type: 'add', cause: 'missed_visit', isCertain}]);
    });

    test('is ignored if it is unusually short', () => {
      expect(
        reviewRoute([
          ...USUAL_CYCLES,
          {toM: 45, standstillMs: MINUTE_MS},
          FIELD,
        ]),
      ).toEqual([]);
    });

    test('is ignored outside the circle where stops are brief', () => {
      expect(
        reviewRoute([...buildCycles(4, TIPPING), {...TIPPING, toM: 65}, FIELD]),
      ).toEqual([]);
    });

    test('is only asked about with few visits', () => {
      expect(reviewRoute([FILL, FIELD, FILL_IN_BAND, FIELD])).toMatchObject([
        {cause: 'missed_visit', isCertain: false},
      ]);
    });

    test('is only asked about just before a load', () => {
      expect(
        reviewRoute([...USUAL_CYCLES, FILL_IN_BAND, {toM: 250}, FILL, FIELD]),
      ).toMatchObject([{cause: 'missed_visit', isCertain: false}]);
    });

    test('is ignored during a pause', () => {
      const pausedCycle = buildCycles(1).map(leg => ({...leg, isPaused: true}));

      expect(
        reviewRoute([...USUAL_CYCLES, ...pausedCycle, FILL, FIELD]),
      ).toEqual([]);
    });
  });

  describe('a tracking gap', () => {
    test.each([1, 2])(
      'that hides %d cycles gives as many questions',
      cycleCount => {
        const hiddenCycles = buildCycles(cycleCount).map(leg => ({
          ...leg,
          isGap: true,
        }));
        const question = {type: 'add', cause: 'tracking_gap', isCertain: false};

        expect(
          reviewRoute([...USUAL_CYCLES, ...hiddenCycles, FILL, FIELD]),
        ).toMatchObject(Array.from({length: cycleCount}, () => question));
      },
    );

    test('in a cycle of the usual duration is ignored', () => {
      const gap = [
        {...FIELD, isGap: true},
        {toM: 200, isGap: true},
      ];

      expect(
        reviewRoute([...USUAL_CYCLES, FILL, {toM: 200}, ...gap, FILL, FIELD]),
      ).toEqual([]);
    });

    test('during a pause is ignored', () => {
      const lunch = {
        toM: 2_000,
        standstillMs: HOUR_MS,
        isGap: true,
        isPaused: true,
      };

      expect(reviewRoute([...USUAL_CYCLES, lunch, FILL, FIELD])).toEqual([]);
    });

    test('while parked for less than a trip is ignored', () => {
      const parking = {...FIELD, standstillMs: 6.5 * MINUTE_MS, isGap: true};

      expect(reviewRoute([...USUAL_CYCLES, parking, FILL, FIELD])).toEqual([]);
    });
  });
});

test('spreading removes the exit of a last visit that ends inside', () => {
  const record = recordRoute([...USUAL_CYCLES, FILL, TURN, {toM: 0}]);

  expect(reviewLoads(record)).toMatchObject([
    {cause: 'repeated_crossing', isCertain: true},
  ]);
});

test('harvesting removes the entry of a first visit that starts inside', () => {
  const record = recordRoute([FILL, TURN, ...USUAL_CYCLES], 'harvesting');

  expect(reviewLoads(record)).toMatchObject([
    {cause: 'repeated_crossing', isCertain: true},
  ]);
});

describe('harvesting with a last stop in the band', () => {
  const record = recordRoute([...USUAL_CYCLES, FILL_IN_BAND], 'harvesting');

  test('adds the load once the operation has ended', () => {
    expect(reviewLoads(record)).toMatchObject([
      {cause: 'missed_visit', isCertain: true},
    ]);
  });

  test('waits while the vehicle can still enter', () => {
    const operation = {
      ...record.operation,
      status: 'active',
      endedAt: null,
    } as const;

    expect(reviewLoads({...record, operation})).toEqual([]);
  });
});
