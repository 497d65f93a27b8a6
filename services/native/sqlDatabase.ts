import {open, type DB} from '@op-engineering/op-sqlite';
import {DATABASE_PATH, type SqlDatabase} from '../SqlDatabase';
import {createParentDirectory} from './fileOperations';
import {getFileName, getParentDirectory, toAbsolutePath} from './filePaths';

const CONNECTION_PRAGMAS = [
  // Unlike WAL, this leaves every commit in the one file that recovery shares.
  'PRAGMA journal_mode = DELETE',
  // With FULL, a power loss can restore the deleted journal and undo a commit.
  'PRAGMA synchronous = EXTRA',
  // A plain fsync does not flush the storage controller's cache on iOS.
  'PRAGMA fullfsync = ON',
  // SQLite may find no writable temporary directory on Android.
  'PRAGMA temp_store = MEMORY',
];

async function openConnection(): Promise<DB> {
  const absolutePath = toAbsolutePath(DATABASE_PATH);
  await createParentDirectory(absolutePath);
  const connection = open({
    name: getFileName(absolutePath),
    location: getParentDirectory(absolutePath),
  });
  try {
    for (const pragma of CONNECTION_PRAGMAS) {
      await connection.execute(pragma);
    }
    return connection;
  } catch (error) {
    connection.close();
    throw error;
  }
}

export function createSqlDatabase(): SqlDatabase {
  let connection: DB | null = null;

  return {
    async open() {
      connection ??= await openConnection();
    },
    async execute(sql, parameters) {
      if (!connection) {
        throw new Error(`execute requires an open database, received ${sql}`);
      }
      const {rows} = await connection.execute(sql, parameters);
      return rows;
    },
  };
}
