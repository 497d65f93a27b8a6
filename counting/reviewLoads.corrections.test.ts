import type {Correction, CorrectionCause} from '../models/correction';
import type {OperationRecord} from '../models/operationRecord';
import {buildCorrection, MINUTE_MS, START_AT} from '../test/builders';
import {
  buildCycles,
  FIELD,
  FILL,
  PASS,
  recordRoute,
} from '../test/routeBuilders';
import {reviewLoads} from './reviewLoads';

const TURN = {toM: 85, standstillMs: MINUTE_MS};
const DRIVE_THROUGH = [...buildCycles(4), PASS];
const REPEATED_CROSSING = [...buildCycles(4), FILL, TURN, PASS];
const MISSED_VISIT = [...buildCycles(4), {...FILL, toM: 45}, FIELD];

/** Adds a correction that was made at the end of the operation. */
function addCorrection(
  record: OperationRecord,
  overrides: Partial<Correction>,
): OperationRecord {
  const createdAt = record.operation.endedAt ?? START_AT;
  const correction = buildCorrection({
    createdAt,
    loadAt: createdAt,
    ...overrides,
  });
  return {...record, corrections: [...record.corrections, correction]};
}

function removeCount(
  record: OperationRecord,
  countIndex: number,
  cause: CorrectionCause,
  revokedAt: number | null = null,
) {
  const zoneEventId = record.events
    .filter(event => event.counted)
    .at(countIndex)?.id;
  return addCorrection(record, {type: 'remove', cause, zoneEventId, revokedAt});
}

function storeFindings(
  record: OperationRecord,
  revokedAt: number | null,
): OperationRecord {
  const corrections = reviewLoads(record).map(finding =>
    buildCorrection({...finding, revokedAt}),
  );
  return {...record, corrections};
}

describe.each([
  {cause: 'drive_through', legs: DRIVE_THROUGH},
  {cause: 'repeated_crossing', legs: REPEATED_CROSSING},
  {cause: 'missed_visit', legs: MISSED_VISIT},
  {
    cause: 'tracking_gap',
    legs: [
      ...buildCycles(4),
      {...FILL, isGap: true},
      {...PASS, isGap: true},
      FILL,
      FIELD,
    ],
  },
])('a stored $cause finding', ({cause, legs}) => {
  test.each([
    {status: 'applied', revokedAt: null},
    {status: 'reversed', revokedAt: START_AT},
  ])('stays $status as the operation continues', ({status, revokedAt}) => {
    const {corrections} = storeFindings(recordRoute(legs), revokedAt);
    const laterRecord = recordRoute([...legs, ...buildCycles(2)]);

    expect(reviewLoads({...laterRecord, corrections})).toMatchObject([
      {cause, status},
    ]);
  });
});

describe('undo', () => {
  test('of a drive-through leaves no finding', () => {
    expect(
      reviewLoads(removeCount(recordRoute(DRIVE_THROUGH), -1, 'undo')),
    ).toEqual([]);
  });

  test.each([-1, -2])(
    'of count %d of a repeated crossing keeps the other',
    countIndex => {
      const record = removeCount(
        recordRoute(REPEATED_CROSSING),
        countIndex,
        'undo',
      );

      expect(reviewLoads(record)).toEqual([]);
    },
  );

  test('of the load after a drive-through turns the finding into a question', () => {
    const record = removeCount(
      recordRoute([...DRIVE_THROUGH, FILL, FIELD]),
      -1,
      'undo',
    );

    expect(reviewLoads(record)).toMatchObject([
      {cause: 'drive_through', isCertain: false},
    ]);
  });

  test('of one drive-through leaves another certain', () => {
    const record = removeCount(
      recordRoute([...DRIVE_THROUGH, FIELD]),
      -1,
      'undo',
    );

    expect(reviewLoads(record)).toMatchObject([
      {cause: 'drive_through', isCertain: true},
    ]);
  });

  test('that was revoked protects the count', () => {
    const record = removeCount(
      recordRoute(DRIVE_THROUGH),
      -1,
      'undo',
      START_AT,
    );

    expect(reviewLoads(record)).toEqual([]);
  });

  test('hides a reversed finding about the same count', () => {
    const record = storeFindings(recordRoute(DRIVE_THROUGH), START_AT);

    expect(reviewLoads(removeCount(record, -1, 'undo'))).toEqual([]);
  });
});

describe('an added load', () => {
  test('minutes after a missed visit replaces the finding', () => {
    expect(reviewLoads(addCorrection(recordRoute(MISSED_VISIT), {}))).toEqual(
      [],
    );
  });

  test('without a time replaces the finding', () => {
    const record = addCorrection(recordRoute(MISSED_VISIT), {
      cause: 'count_edit',
      loadAt: null,
    });

    expect(reviewLoads(record)).toEqual([]);
  });

  test('a cycle later turns the finding into a question', () => {
    const record = addCorrection(
      recordRoute([...MISSED_VISIT, FILL, FIELD]),
      {},
    );

    expect(reviewLoads(record)).toMatchObject([
      {cause: 'missed_visit', isCertain: false},
    ]);
  });

  test('replaces only one of two findings', () => {
    const record = recordRoute([...MISSED_VISIT, {...FILL, toM: 45}, FIELD]);

    expect(reviewLoads(addCorrection(record, {}))).toHaveLength(1);
  });

  test.each<[string, Partial<Correction>]>([
    ['from before the visit', {createdAt: START_AT, loadAt: START_AT}],
    ['that was revoked', {revokedAt: START_AT}],
    ['from a field change', {cause: 'field_change'}],
  ])('%s leaves the finding certain', (_name, overrides) => {
    const record = addCorrection(recordRoute(MISSED_VISIT), overrides);

    expect(reviewLoads(record)).toMatchObject([
      {cause: 'missed_visit', isCertain: true},
    ]);
  });
});

describe('a load moved to another field', () => {
  test('is not added again', () => {
    expect(
      reviewLoads(removeCount(recordRoute(buildCycles(5)), -1, 'field_change')),
    ).toEqual([]);
  });

  test('makes the other count of its visit a repeated crossing', () => {
    const record = removeCount(
      recordRoute(REPEATED_CROSSING),
      -1,
      'field_change',
    );

    expect(reviewLoads(record)).toMatchObject([{cause: 'repeated_crossing'}]);
  });
});

test('restores a load whose second exit fell within the minimum interval', () => {
  const legs = [...buildCycles(4), FILL, {toM: 85}, {toM: 0}];
  const {corrections} = storeFindings(recordRoute(legs), null);

  expect(
    reviewLoads({...recordRoute([...legs, FIELD]), corrections}),
  ).toMatchObject([
    {cause: 'repeated_crossing', status: 'applied'},
    {cause: 'missed_visit', status: 'open', isCertain: true},
  ]);
});
