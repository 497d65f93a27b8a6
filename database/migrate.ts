import type {Database} from './connection';
import {records} from './migrations/001_records';
import {loadReview} from './migrations/002_loadReview';

/** Each entry is a list of statements. Append only: never edit a released one. */
const MIGRATIONS = [records, loadReview];

/** Enables foreign keys, then applies each pending migration atomically. */
export async function migrateDatabase(database: Database): Promise<void> {
  await database.execute('PRAGMA foreign_keys = ON');
  const [row] = await database.execute<{user_version: number}>(
    'PRAGMA user_version',
  );
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) {
    throw new Error(
      `user_version must be at most ${MIGRATIONS.length}, received ${storedVersion}`,
    );
  }

  for (const [index, statements] of MIGRATIONS.slice(storedVersion).entries()) {
    const version = storedVersion + index + 1;
    await database.runTransaction(async transaction => {
      for (const statement of statements) {
        await transaction.execute(statement);
      }
      await transaction.execute(`PRAGMA user_version = ${version}`);
    });
  }
}
