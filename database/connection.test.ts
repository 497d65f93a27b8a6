import {createMemoryDatabase} from '../dev/fakes/createMemoryDatabase';
import {buildFarm} from '../test/builders';
import type {Database} from './connection';
import {listFarms, saveFarms} from './farmRepository';

function runFailingTransaction(database: Database) {
  return database.runTransaction(async transaction => {
    await saveFarms(transaction, [buildFarm({id: 'rolled-back'})]);
    throw new Error('injected failure');
  });
}

test('rolls back a transaction that rejects', async () => {
  const {database} = await createMemoryDatabase();

  await expect(runFailingTransaction(database)).rejects.toThrow(
    'injected failure',
  );

  expect(await listFarms(database)).toEqual([]);
});

test('a concurrent write is not rolled back with the transaction', async () => {
  const {database} = await createMemoryDatabase();

  await Promise.allSettled([
    runFailingTransaction(database),
    saveFarms(database, [buildFarm()]),
  ]);

  expect(await listFarms(database)).toEqual([buildFarm()]);
});
