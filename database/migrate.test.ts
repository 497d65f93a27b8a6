import {
  createMemoryDatabase,
  createMemorySqlDatabase,
} from '../dev/fakes/createMemoryDatabase';
import type {OperationRecord} from '../models/operationRecord';
import {buildCorrection, buildRecord, ZONE} from '../test/builders';
import {seedDatabase} from '../test/seedDatabase';
import {createDatabase} from './connection';
import {migrateDatabase} from './migrate';
import {deleteVehicle, listVehicles} from './vehicleRepository';

async function storeRecords(...records: OperationRecord[]) {
  const {database} = await createMemoryDatabase();
  await seedDatabase(database, {records});
  return database;
}

test('migrating again keeps the stored rows', async () => {
  const database = await storeRecords();

  await migrateDatabase(database);

  expect(await listVehicles(database)).toHaveLength(1);
});

test('a migration that fails leaves none of its tables', async () => {
  const sqlDatabase = await createMemorySqlDatabase();
  const database = createDatabase(sqlDatabase);
  sqlDatabase.onExecute = sql => {
    if (sql.includes('CREATE TABLE zone_events')) {
      throw new Error('disk full');
    }
  };

  await expect(migrateDatabase(database)).rejects.toThrow('disk full');

  expect(await database.execute('SELECT name FROM sqlite_master')).toEqual([]);
});

describe('the schema rejects', () => {
  test('a second active operation', async () => {
    const buildActiveRecord = () =>
      buildRecord(0, {status: 'active', endedAt: null});

    await expect(
      storeRecords(buildActiveRecord(), buildActiveRecord()),
    ).rejects.toThrow('operations.status');
  });

  test.each([29, 151])('radiusM %d', async radiusM => {
    await expect(
      storeRecords(buildRecord(0, {zone: {...ZONE, radiusM}})),
    ).rejects.toThrow('radiusM');
  });

  test('differing counts without a correctionReason', async () => {
    await expect(storeRecords(buildRecord(2, {autoCount: 3}))).rejects.toThrow(
      'correctionReason',
    );
  });

  test('two removals of one event', async () => {
    const record = buildRecord(1, {id: 'operation-1'});
    const buildRemoval = () =>
      buildCorrection({type: 'remove', zoneEventId: record.events[0]!.id});

    await expect(
      storeRecords({...record, corrections: [buildRemoval(), buildRemoval()]}),
    ).rejects.toThrow('corrections.zoneEventId');
  });

  test('deleting a vehicle that has operations', async () => {
    const database = await storeRecords(buildRecord(1));

    await expect(deleteVehicle(database, 'vehicle-1')).rejects.toThrow(
      'FOREIGN KEY',
    );
  });
});
