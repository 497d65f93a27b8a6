import type {Operation} from '../models/operation';
import type {OperationRecord} from '../models/operationRecord';
import type {Database, SqlExecutor} from './connection';
import {saveOperationRecord} from './operationRecords';

// A restore fills a `staged_` copy of each table in many short transactions, so
// that counting can write in between, and then applies the copies in one. Child
// rows are staged without an index, so that a commit only appends pages. The
// copies are not TEMP tables, which SQLite may hold in memory.

/** A table is listed before the tables that refer to it. */
const RECORD_TABLES = Object.values({
  operation: 'operations',
  events: 'zone_events',
  corrections: 'corrections',
  visits: 'visits',
  gaps: 'tracking_gaps',
  pauses: 'pauses',
  zoneChanges: 'zone_changes',
} satisfies Record<keyof OperationRecord, string>);

/**
 * Holds the index of ten seasons' random event ids. With the default page cache,
 * applying those rows writes nine times as many bytes.
 */
const RESTORE_CACHE_SIZE_KIB = 32_000;
const DEFAULT_CACHE_SIZE_KIB = 2_000;

/** Captures the table, columns and values of an `upsertRows` statement. */
const UPSERT_PATTERN = /^INSERT INTO ([\s\S]+)ON CONFLICT/;

async function dropStagingTables(database: Database): Promise<void> {
  for (const table of RECORD_TABLES) {
    await database.execute(`DROP TABLE IF EXISTS staged_${table}`);
  }
}

async function createStagingTables(transaction: SqlExecutor): Promise<void> {
  for (const table of RECORD_TABLES) {
    await transaction.execute(
      `CREATE TABLE staged_${table} AS SELECT * FROM ${table} LIMIT 0`,
    );
  }
  await transaction.execute(
    'CREATE INDEX staged_operations_by_id ON staged_operations (id)',
  );
}

async function releaseStaging(database: Database): Promise<void> {
  await database.execute(`PRAGMA cache_size = -${DEFAULT_CACHE_SIZE_KIB}`);
  await dropStagingTables(database);
}

/** Provides empty staging tables while `work` runs. */
export async function runWithStagingTables<Result>(
  database: Database,
  work: () => Promise<Result>,
): Promise<Result> {
  await dropStagingTables(database);
  await database.runTransaction(createStagingTables);
  try {
    await database.execute(`PRAGMA cache_size = -${RESTORE_CACHE_SIZE_KIB}`);
    return await work();
  } finally {
    await releaseStaging(database).catch(() => {
      // The result of `work` stands, and the next restore drops the tables.
    });
  }
}

/** Lets the repositories, which know the columns, write to the staging tables. */
function redirectInserts(executor: SqlExecutor): SqlExecutor {
  return {
    execute(sql, parameters) {
      const clauses = UPSERT_PATTERN.exec(sql)?.[1];
      if (!clauses) {
        throw new Error(`sql must be an upsert, received ${sql}`);
      }
      return executor.execute(`INSERT INTO staged_${clauses}`, parameters);
    },
  };
}

export function stageRecords(
  database: Database,
  records: OperationRecord[],
): Promise<void> {
  return database.runTransaction(async transaction => {
    for (const record of records) {
      await saveOperationRecord(redirectInserts(transaction), record);
    }
  });
}

/**
 * Stores the staged operations that `references` lists, with the given farm and
 * field. Each replaces the stored operation of its id and all its child rows.
 */
export async function applyStagedRecords(
  transaction: SqlExecutor,
  references: Pick<Operation, 'id' | 'farmId' | 'fieldId'>[],
): Promise<void> {
  const idsJson = JSON.stringify(references.map(({id}) => id));
  await transaction.execute(
    `UPDATE staged_operations
     SET farmId = value ->> 'farmId', fieldId = value ->> 'fieldId'
     FROM json_each(?) WHERE staged_operations.id = value ->> 'id'`,
    [JSON.stringify(references)],
  );
  await transaction.execute(
    'DELETE FROM operations WHERE id IN (SELECT value FROM json_each(?))',
    [idsJson],
  );
  for (const table of RECORD_TABLES) {
    const idColumn = table === 'operations' ? 'id' : 'operationId';
    await transaction.execute(
      `INSERT INTO ${table} SELECT * FROM staged_${table}
       WHERE ${idColumn} IN (SELECT value FROM json_each(?)) ORDER BY rowid`,
      [idsJson],
    );
  }
}

/** SQLite words every CHECK, UNIQUE, NOT NULL and FOREIGN KEY error this way. */
export function isConstraintViolation(error: unknown): boolean {
  return String(error).includes('constraint failed');
}
