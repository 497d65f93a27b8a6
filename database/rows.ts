import {chunk} from 'es-toolkit/array/chunk';
import type {SqlValue} from '../services/SqlDatabase';
import type {SqlExecutor} from './connection';

/** Keeps the widest table below SQLite's limit of 32,766 parameters. */
const MAX_ROWS_PER_STATEMENT = 500;

/**
 * Inserts `rows`, or updates those whose `id` exists. Property names are used
 * as column names, so `rows` must not carry unvalidated properties.
 */
export async function upsertRows<Row extends Record<keyof Row, SqlValue>>(
  executor: SqlExecutor,
  table: string,
  rows: Row[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {}) as (keyof Row & string)[];
  const placeholders = `(${columns.map(() => '?').join()})`;
  const assignments = columns
    .filter(column => column !== 'id')
    .map(column => `${column} = excluded.${column}`);

  for (const batch of chunk(rows, MAX_ROWS_PER_STATEMENT)) {
    await executor.execute(
      `INSERT INTO ${table} (${columns.join()})
       VALUES ${batch.map(() => placeholders).join()}
       ON CONFLICT (id) DO UPDATE SET ${assignments.join()}`,
      batch.flatMap(row => columns.map(column => row[column])),
    );
  }
}

/** Returns the rows of `table` for `operationIds`, in insertion order. */
export function selectChildRows<Row>(
  executor: SqlExecutor,
  table: string,
  operationIds: string[],
): Promise<Row[]> {
  return executor.execute<Row>(
    `SELECT * FROM ${table}
     WHERE operationId IN (SELECT value FROM json_each(?)) ORDER BY rowid`,
    [JSON.stringify(operationIds)],
  );
}

export function toJsonColumn(value: object | null): string | null {
  return value && JSON.stringify(value);
}

export function parseJsonColumn<Value>(json: string | null): Value | null {
  return json === null ? null : (JSON.parse(json) as Value);
}
