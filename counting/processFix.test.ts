import {HOUR_MS, SECOND_MS, START_AT} from '../test/builders';
import {buildFix, buildFixes} from '../test/fixBuilders';
import {processFixes} from '../test/processFixes';
import {createCountingState, resetSide} from './processFix';

// The radius is 50 m: inside is 40 m or less, and outside is 60 m or more.
const EXIT_DISTANCES_M = [35, 35, 65, 65];
const ROUND_TRIP_DISTANCES_M = [...EXIT_DISTANCES_M, 35, 35];
const EXIT_AT = START_AT + 3 * SECOND_MS;

describe('side changes', () => {
  test('spreading counts the exit only', () => {
    const {sideChanges} = processFixes(buildFixes(ROUND_TRIP_DISTANCES_M));

    expect(sideChanges).toEqual([
      {type: 'exit', counted: true},
      {type: 'enter', counted: false},
    ]);
  });

  test('harvesting counts the entry only', () => {
    const {sideChanges} = processFixes(buildFixes(ROUND_TRIP_DISTANCES_M), {
      mode: 'harvesting',
    });

    expect(sideChanges).toEqual([
      {type: 'exit', counted: false},
      {type: 'enter', counted: true},
    ]);
  });

  test.each([
    {distanceM: 35, side: 'inside'},
    {distanceM: 65, side: 'outside'},
  ])('the first confirmed side, $side, is no event', ({distanceM, side}) => {
    const result = processFixes(buildFixes([distanceM, distanceM]));

    expect(result).toMatchObject({state: {side}, sideChanges: []});
  });

  test('one fix on the new side changes nothing', () => {
    expect(processFixes(buildFixes([35, 35, 65])).state.side).toBe('inside');
  });

  test('fixes in the band keep the side', () => {
    const {state} = processFixes(buildFixes([35, 35, 48, 55, 48, 55]));

    expect(state.side).toBe('inside');
  });

  test('an accepted fix in the band resets the pair', () => {
    const {state} = processFixes(buildFixes([35, 35, 65, 55, 65]));

    expect(state.side).toBe('inside');
  });

  test('a rejected fix does not reset the pair', () => {
    const {state} = processFixes([
      ...buildFixes([35, 35, 65]),
      buildFix(55, {at: EXIT_AT, accuracyM: 80}),
      buildFix(65, {at: EXIT_AT + SECOND_MS}),
    ]);

    expect(state.side).toBe('outside');
  });

  test('a crossing while paused is an uncounted event', () => {
    const result = processFixes(buildFixes(EXIT_DISTANCES_M), {isPaused: true});

    expect(result).toMatchObject({
      sideChanges: [{type: 'exit', counted: false}],
      state: {lastCountAt: null},
    });
  });
});

describe('resetSide', () => {
  const {state: insideState} = processFixes(buildFixes([35, 35]));

  test('makes the next confirmed side no event', () => {
    const fixes = buildFixes([65, 65], {startAt: EXIT_AT});

    const result = processFixes(fixes, {}, resetSide(insideState));

    expect(result).toMatchObject({state: {side: 'outside'}, sideChanges: []});
  });

  test('keeps the jump reference', () => {
    const fixes = [buildFix(2_000, {at: EXIT_AT})];

    const {rejections} = processFixes(fixes, {}, resetSide(insideState));

    expect(rejections).toEqual(['jump']);
  });
});

describe('minimum interval', () => {
  test.each([
    {elapsedMs: 59_999, counted: false},
    {elapsedMs: 60_000, counted: true},
    {elapsedMs: -HOUR_MS, counted: true},
  ])(
    'an exit $elapsedMs ms after lastCountAt has counted $counted',
    ({elapsedMs, counted}) => {
      const state = createCountingState(EXIT_AT - elapsedMs);

      const {sideChanges} = processFixes(
        buildFixes(EXIT_DISTANCES_M),
        {},
        state,
      );

      expect(sideChanges).toEqual([{type: 'exit', counted}]);
    },
  );

  test('an uncounted exit does not extend the interval', () => {
    const initialState = createCountingState(START_AT);

    const {state} = processFixes(
      buildFixes(EXIT_DISTANCES_M),
      {},
      initialState,
    );

    expect(state.lastCountAt).toBe(START_AT);
  });
});

describe('jump protection', () => {
  test.each([
    [40, null],
    [40.1, 'accuracy'],
  ])('accuracyM %d gives rejection %s', (accuracyM, expected) => {
    const {rejections} = processFixes([buildFix(0, {accuracyM})]);

    expect(rejections).toEqual([expected]);
  });

  test.each([
    [119.9, null],
    [120.1, 'jump'],
  ])('an implied speed of %d km/h gives rejection %s', (speedKmh, expected) => {
    const {rejections} = processFixes(buildFixes([0, speedKmh / 3.6]));

    expect(rejections).toEqual([null, expected]);
  });

  test('the speed is measured from the last accepted fix', () => {
    const {rejections} = processFixes(buildFixes([0, 2_000, 5]));

    expect(rejections).toEqual([null, 'jump', null]);
  });

  test('a rejected fix has its distance for the log', () => {
    const {outcomes} = processFixes(buildFixes([0, 2_000]));

    expect(outcomes[1]?.distanceM).toBeCloseTo(2_000);
  });
});

describe('sampling profile', () => {
  test.each([
    [349.9, 'precise'],
    [350.1, 'saver'],
  ])('distanceM %d selects %s', (distanceM, expected) => {
    expect(processFixes([buildFix(distanceM)]).state.profile).toBe(expected);
  });

  test('a rejected fix does not change the profile', () => {
    expect(processFixes(buildFixes([0, 2_000])).state.profile).toBe('precise');
  });
});
