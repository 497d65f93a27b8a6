export type SqlValue = string | number | null;
export type SqlRow = Record<string, unknown>;

/** The FileStore path of the database file. */
export const DATABASE_PATH = 'database/tallygate.db';

/** One SQLite connection. `database/connection.ts` adds transactions. */
export interface SqlDatabase {
  /** Creates the file if it is missing, and never replaces an existing one. */
  open(): Promise<void>;
  /** Runs one statement and returns its rows. */
  execute(sql: string, parameters: SqlValue[]): Promise<SqlRow[]>;
}
