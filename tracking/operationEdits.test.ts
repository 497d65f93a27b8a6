import {reviewLoads} from '../counting/reviewLoads';
import {findOperation} from '../database/operationRepository';
import type {Operation} from '../models/operation';
import type {Price} from '../models/price';
import {
  buildFarm,
  buildField,
  buildRecord,
  buildSetup,
  HOUR_MS,
  MINUTE_MS,
  START_AT,
} from '../test/builders';
import {createTestTracker, startTestOperation} from '../test/createTestTracker';
import {
  createManualOperation,
  deleteEndedOperation,
  resolveEndedFinding,
  saveReview,
  setOperationsBilled,
  setOperationsPrice,
  updateOperation,
  type OperationChanges,
} from './operationEdits';

const ID = 'operation-1';
const PRICE: Price = {basis: 'load', amountMicros: 42_000_000, currency: 'EUR'};
const CHANGES: OperationChanges = {
  ...buildSetup({farmId: 'farm-1', fieldId: 'field-1'}),
  startedAt: START_AT,
  endedAt: START_AT + HOUR_MS,
  price: null,
};

/** Stores an ended, unsaved operation of one hour with three loads. */
function seedOperation(overrides: Partial<Operation> = {}) {
  return createTestTracker({
    records: [buildRecord(3, {id: ID, savedAt: null, ...overrides})],
  });
}

describe('saveReview', () => {
  test('needs no reason for an unchanged count', async () => {
    const app = await seedOperation();

    await saveReview(app, ID, {finalCount: 3, reason: ''});

    expect(await app.readRecord(ID)).toMatchObject({
      operation: {savedAt: app.clock.now()},
      corrections: [],
    });
  });

  test.each([1, 5])(
    'steps the count to %i with the trimmed reason',
    async finalCount => {
      const app = await seedOperation();

      await saveReview(app, ID, {finalCount, reason: ' Tally sheet '});

      const {operation, corrections} = await app.readRecord(ID);
      expect(operation).toMatchObject({
        autoCount: 3,
        finalCount,
        correctionReason: 'Tally sheet',
      });
      expect(corrections).toHaveLength(2);
    },
  );

  test('restores a load that it removed before adding a new one', async () => {
    const app = await seedOperation();
    await saveReview(app, ID, {finalCount: 2, reason: 'Empty run'});

    await saveReview(app, ID, {finalCount: 3, reason: 'Was full'});

    expect((await app.readRecord(ID)).corrections).toMatchObject([
      {type: 'remove', revokedAt: app.clock.now()},
    ]);
  });

  test.each([
    [{finalCount: 2, reason: ' ab '}, 'reason'],
    [{finalCount: -1, reason: 'Typo'}, 'loadCount'],
    [{finalCount: 2, reason: 'Typo', endedAt: START_AT - 1}, 'endedAt'],
  ])('rejects %j and changes nothing', async (review, name) => {
    const app = await seedOperation();
    const record = await app.readRecord(ID);

    await expect(saveReview(app, ID, review)).rejects.toThrow(name);

    expect(await app.readRecord(ID)).toEqual(record);
  });

  test('drops the pause time after an earlier end', async () => {
    const app = await startTestOperation();
    await app.tracker.setPaused(true);
    await app.clock.advanceBy(10 * MINUTE_MS);
    await app.tracker.endOperation();

    await saveReview(app, app.operationId, {
      finalCount: 0,
      reason: '',
      endedAt: START_AT + MINUTE_MS,
    });

    expect(
      (await app.readRecord(app.operationId)).operation.pausedDurationMs,
    ).toBe(MINUTE_MS);
  });

  test('increases updatedAt although the clock is behind it', async () => {
    const app = await seedOperation({updatedAt: START_AT + HOUR_MS});

    await saveReview(app, ID, {finalCount: 3, reason: ''});

    expect((await app.readRecord(ID)).operation.updatedAt).toBe(
      START_AT + HOUR_MS + 1,
    );
  });
});

describe('resolveEndedFinding', () => {
  /** Five loads, and a sixth count that the load review has removed. */
  async function endAfterDriveThrough() {
    const app = await startTestOperation();
    await app.vehicle.driveCycles(5);
    await app.vehicle.driveTo(-400);
    const id = await app.tracker.endOperation();
    const [finding] = reviewLoads(await app.readRecord(id));
    return {app, id, findingKey: finding!.findingKey};
  }

  test('reverses an applied finding', async () => {
    const {app, id, findingKey} = await endAfterDriveThrough();

    await resolveEndedFinding(app, id, findingKey, false);

    expect((await app.readRecord(id)).operation.finalCount).toBe(6);
  });

  test('applies a reversed finding again', async () => {
    const {app, id, findingKey} = await endAfterDriveThrough();
    await resolveEndedFinding(app, id, findingKey, false);

    await resolveEndedFinding(app, id, findingKey, true);

    expect((await app.readRecord(id)).operation.finalCount).toBe(5);
  });
});

describe('updateOperation', () => {
  test('refreshes only the snapshot parts whose id changed', async () => {
    const app = await createTestTracker({
      farms: [buildFarm({name: 'Renamed Farm'})],
      fields: [
        buildField(),
        buildField({id: 'field-2', name: 'Top', areaHa: 4}),
      ],
      records: [buildRecord(3, {id: ID})],
    });

    await updateOperation(app, ID, {...CHANGES, fieldId: 'field-2'});

    expect((await app.readRecord(ID)).operation.snapshot).toMatchObject({
      farmName: 'Oakridge Farm',
      fieldName: 'Top',
      areaHa: 4,
    });
  });

  test('drops the name of a deleted field when the farm changes', async () => {
    const app = await createTestTracker({
      farms: [buildFarm(), buildFarm({id: 'farm-2', name: 'Mill Farm'})],
      records: [buildRecord(3, {id: ID, fieldId: null})],
    });

    await updateOperation(app, ID, {
      ...CHANGES,
      farmId: 'farm-2',
      fieldId: null,
    });

    expect((await app.readRecord(ID)).operation.snapshot).toMatchObject({
      farmName: 'Mill Farm',
      fieldName: null,
      areaHa: null,
    });
  });

  test('keeps the field name when a deleted farm is replaced', async () => {
    const app = await seedOperation({farmId: null, fieldId: null});

    await updateOperation(app, ID, {...CHANGES, fieldId: null});

    expect((await app.readRecord(ID)).operation.snapshot.fieldName).toBe(
      'Long Acre',
    );
  });

  test("derives localDate with the operation's offset, not the device's", async () => {
    const app = await seedOperation();
    app.clock.utcOffsetMin = -300;

    await updateOperation(app, ID, {
      ...CHANGES,
      startedAt: Date.parse('2027-03-15T23:30:00Z'),
    });

    expect((await app.readRecord(ID)).operation).toMatchObject({
      localDate: '2027-03-16',
      utcOffsetMin: 60,
    });
  });
});

test('createManualOperation stores a saved operation without a zone', async () => {
  const app = await createTestTracker();

  const id = await createManualOperation(app, {
    ...CHANGES,
    price: PRICE,
    loadCount: 2,
  });

  expect(await app.readRecord(id)).toMatchObject({
    operation: {
      zone: null,
      autoCount: 0,
      finalCount: 2,
      price: PRICE,
      savedAt: app.clock.now(),
    },
    corrections: [{cause: 'manual_entry'}, {cause: 'manual_entry'}],
  });
});

test.each([
  [null, true, START_AT],
  [1_000, true, 1_000],
  [1_000, false, null],
])(
  'setOperationsBilled with billedAt %s and isBilled %s stores %s',
  async (billedAt, isBilled, expectedBilledAt) => {
    const app = await seedOperation({billedAt});

    await setOperationsBilled(app, [ID], isBilled);

    expect((await app.readRecord(ID)).operation.billedAt).toBe(
      expectedBilledAt,
    );
  },
);

test('setOperationsPrice skips a billed operation', async () => {
  const billedRecord = buildRecord(1, {id: 'billed', billedAt: START_AT});
  const app = await createTestTracker({
    records: [buildRecord(1, {id: ID}), billedRecord],
  });

  await setOperationsPrice(app, [ID, 'billed'], PRICE);

  expect((await app.readRecord(ID)).operation.price).toEqual(PRICE);
  expect(await app.readRecord('billed')).toEqual(billedRecord);
});

describe('deleteEndedOperation', () => {
  test('replaces the operation with a tombstone', async () => {
    const app = await seedOperation();

    await deleteEndedOperation(app, ID);

    expect(await findOperation(app.database, ID)).toBeNull();
    expect(
      await app.database.execute('SELECT id FROM deleted_operations'),
    ).toEqual([{id: ID}]);
  });

  test('rejects the active operation', async () => {
    const app = await startTestOperation();

    await expect(deleteEndedOperation(app, app.operationId)).rejects.toThrow(
      'must name an ended operation',
    );
  });
});
