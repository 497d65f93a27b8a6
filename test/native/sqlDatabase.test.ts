import './mockNativeLibraries';
import {createSqlDatabase} from '../../services/native/sqlDatabase';
import {DATABASE_PATH} from '../../services/SqlDatabase';
import {fileSystem, STORE_PATH} from './mocks/fileSystem';
import {getLastCall} from './mocks/mockFunction';
import {sqlite, sqliteConnection} from './mocks/sqlite';

async function openDatabase() {
  const database = createSqlDatabase();
  await database.open();
  return database;
}

test('opens nothing until open is called', async () => {
  const database = createSqlDatabase();

  await expect(database.execute('SELECT 1', [])).rejects.toThrow(
    'requires an open database',
  );
  expect(sqlite.open).not.toHaveBeenCalled();
});

test('keeps the file at DATABASE_PATH, excluded from iOS backups', async () => {
  await openDatabase();

  const [{location, name}] = getLastCall(sqlite.open);
  expect(`${location}/${name}`).toBe(`${STORE_PATH}/${DATABASE_PATH}`);
  expect(fileSystem.mkdir).toHaveBeenCalledWith(location, {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test.each([
  ['journal_mode', 'delete'],
  ['synchronous', 3],
  ['fullfsync', 1],
  ['temp_store', 2],
])('sets %s to %s', async (pragma, expected) => {
  const database = await openDatabase();

  expect(await database.execute(`PRAGMA ${pragma}`, [])).toEqual([
    {[pragma]: expected},
  ]);
});

test('binds parameters and returns rows', async () => {
  const database = await openDatabase();

  const rows = await database.execute('SELECT ? AS name, ? AS note', [
    "O'Neill",
    null,
  ]);

  expect(rows).toEqual([{name: "O'Neill", note: null}]);
});

test('a second open reuses the connection', async () => {
  const database = await openDatabase();

  await database.open();

  expect(sqlite.open).toHaveBeenCalledTimes(1);
});

test('a damaged file is closed and kept', async () => {
  sqliteConnection.execute.mockRejectedValue(
    new Error('file is not a database'),
  );

  await expect(openDatabase()).rejects.toThrow('file is not a database');

  expect(sqliteConnection.close).toHaveBeenCalledTimes(1);
  expect(fileSystem.unlink).not.toHaveBeenCalled();
});

test('open can be retried after a failure', async () => {
  const database = createSqlDatabase();
  sqlite.open.mockImplementationOnce(() => {
    throw new Error('could not open database');
  });
  await expect(database.open()).rejects.toThrow('could not open database');

  await database.open();

  expect(await database.execute('SELECT 1 AS value', [])).toEqual([{value: 1}]);
});
