import {createMemoryDatabase} from '../dev/fakes/createMemoryDatabase';
import {buildCorrection, buildRecord, START_AT, ZONE} from '../test/builders';
import {seedDatabase} from '../test/seedDatabase';
import {findOperationRecord, saveOperationRecord} from './operationRecords';

const operationId = 'operation-1';

test('reads back a record with its child rows', async () => {
  const {database} = await createMemoryDatabase();
  const record = {
    ...buildRecord(3, {
      id: operationId,
      capacity: {amount: 18.5, unit: 'cubic_metre'},
      target: {type: 'rate', amountPerHa: 25},
      price: {basis: 'load', amountMicros: 42_000_000, currency: 'EUR'},
      material: `'); DROP TABLE operations; --`,
    }),
    corrections: [
      buildCorrection({evidence: {durationMs: 1, typicalDurationMs: 2}}),
    ],
    pauses: [{id: 'pause-1', operationId, startedAt: START_AT, endedAt: null}],
    zoneChanges: [
      {
        id: 'change-1',
        operationId,
        previousZone: ZONE,
        zone: {...ZONE, radiusM: 80},
        at: START_AT,
      },
    ],
  };

  await seedDatabase(database, {records: [record]});

  expect(await findOperationRecord(database, operationId)).toEqual(record);
});

test('reads back an operation without a zone', async () => {
  const {database} = await createMemoryDatabase();
  const record = buildRecord(0, {id: operationId, zone: null});

  await seedDatabase(database, {records: [record]});

  expect(await findOperationRecord(database, operationId)).toEqual(record);
});

test('does not rewrite child rows that are already stored', async () => {
  const {database, sqlDatabase} = await createMemoryDatabase();
  const storedRecord = buildRecord(3, {id: operationId});
  await seedDatabase(database, {records: [storedRecord]});
  const statements: string[] = [];
  sqlDatabase.onExecute = sql => statements.push(sql);

  await saveOperationRecord(
    database,
    {...storedRecord, corrections: [buildCorrection()]},
    storedRecord,
  );

  expect(statements).toEqual([
    expect.stringContaining('INSERT INTO operations'),
    expect.stringContaining('INSERT INTO corrections'),
  ]);
});

test('returns null for an unknown operationId', async () => {
  const {database} = await createMemoryDatabase();

  expect(await findOperationRecord(database, 'unknown')).toBeNull();
});
