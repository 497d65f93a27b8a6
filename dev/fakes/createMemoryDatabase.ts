import initSqlJs from 'sql.js';
import {createDatabase} from '../../database/connection';
import {migrateDatabase} from '../../database/migrate';
import {FakeSqlDatabase} from './FakeSqlDatabase';

/** For Node. `fileBytes` is the content of an existing database file. */
export async function createMemorySqlDatabase(fileBytes?: Uint8Array) {
  const sqlJs = await initSqlJs();
  return new FakeSqlDatabase(new sqlJs.Database(fileBytes));
}

/** For Node. Returns a migrated database and the connection under it. */
export async function createMemoryDatabase(fileBytes?: Uint8Array) {
  const sqlDatabase = await createMemorySqlDatabase(fileBytes);
  const database = createDatabase(sqlDatabase);
  await migrateDatabase(database);
  return {database, sqlDatabase};
}
