import {zipObject} from 'es-toolkit/array';
import type {Database as SqlJsDatabase} from 'sql.js';
import type {SqlDatabase, SqlRow, SqlValue} from '../../services/SqlDatabase';

/** Real SQLite, compiled to WebAssembly and held in memory. */
export class FakeSqlDatabase implements SqlDatabase {
  /** Runs before each statement. Throw from it to make the statement fail. */
  onExecute: ((sql: string) => void) | null = null;

  constructor(readonly connection: SqlJsDatabase) {}

  async open() {}

  async execute(sql: string, parameters: SqlValue[]) {
    this.onExecute?.(sql);
    const statement = this.connection.prepare(sql, parameters);
    try {
      const columnNames = statement.getColumnNames();
      const rows: SqlRow[] = [];
      while (statement.step()) {
        rows.push(zipObject(columnNames, statement.get()));
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  /** While the disk is full, reads succeed and writes fail. */
  setDiskFull(isDiskFull: boolean) {
    this.onExecute = sql => {
      if (isDiskFull && /^\s*(INSERT|UPDATE|DELETE|CREATE)/.test(sql)) {
        throw new Error('database or disk is full');
      }
    };
  }
}
