import type {DB, open, QueryResult} from '@op-engineering/op-sqlite';
import {createMemorySqlDatabase} from '../../../dev/fakes/createMemoryDatabase';
import type {FakeSqlDatabase} from '../../../dev/fakes/FakeSqlDatabase';
import type {SqlValue} from '../../../services/SqlDatabase';
import {mockFunction} from './mockFunction';

let databaseFile: FakeSqlDatabase;

/** Real SQLite, which stands for the content of the database file. */
export function getDatabaseFile() {
  return databaseFile;
}

export async function replaceDatabaseFile(fileBytes?: Uint8Array) {
  databaseFile = await createMemorySqlDatabase(fileBytes);
}

export const sqliteConnection = {
  execute: mockFunction<DB['execute']>(async (sql, parameters = []) => {
    const rows = await databaseFile.execute(sql, parameters as SqlValue[]);
    return {rows: rows as QueryResult['rows'], rowsAffected: 0};
  }),
  close: mockFunction<DB['close']>(),
};

export const sqlite = {
  open: mockFunction<typeof open>(
    () => sqliteConnection as Pick<DB, 'execute' | 'close'> as DB,
  ),
};

beforeEach(() => replaceDatabaseFile());
