import {Mutex} from 'async-mutex';
import type {SqlDatabase, SqlValue} from '../services/SqlDatabase';

export interface SqlExecutor {
  /** `Row` is the caller's claim about the columns that `sql` selects. */
  execute<Row = never>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface Database extends SqlExecutor {
  /**
   * Commits if `work` resolves and rolls back if it rejects. `work` must use
   * its `transaction` argument: a call on the Database itself would deadlock.
   */
  runTransaction<Result>(
    work: (transaction: SqlExecutor) => Promise<Result>,
  ): Promise<Result>;
}

/** Serializes access, so that no statement joins another's transaction. */
export function createDatabase(sqlDatabase: SqlDatabase): Database {
  const mutex = new Mutex();

  async function execute<Row>(sql: string, parameters: SqlValue[] = []) {
    return (await sqlDatabase.execute(sql, parameters)) as Row[];
  }

  async function rollBack() {
    try {
      await execute('ROLLBACK');
    } catch {
      // SQLite has already rolled back, as it does when the disk is full.
    }
  }

  return {
    execute: (sql, parameters) =>
      mutex.runExclusive(() => execute(sql, parameters)),
    runTransaction: work =>
      mutex.runExclusive(async () => {
        try {
          await execute('BEGIN');
          const result = await work({execute});
          await execute('COMMIT');
          return result;
        } catch (error) {
          await rollBack();
          throw error;
        }
      }),
  };
}
