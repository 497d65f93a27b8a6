import type {GpsLogEntry} from '../models/gpsLog';
import type {SqlExecutor} from './connection';
import {upsertRows} from './rows';

/** About two 14-hour days of fixes, after the distance filter. */
export const MAX_LOG_ENTRY_COUNT = 30_000;

/** Returns the latest `limit` entries, newest first. */
export function listLogEntries(
  executor: SqlExecutor,
  limit: number,
): Promise<GpsLogEntry[]> {
  return executor.execute('SELECT * FROM gps_log ORDER BY id DESC LIMIT ?', [
    limit,
  ]);
}

/** Stores `entries`, whose ids ascend, and deletes the oldest over the limit. */
export async function appendLogEntries(
  executor: SqlExecutor,
  entries: GpsLogEntry[],
): Promise<void> {
  const lastEntry = entries.at(-1);
  if (lastEntry) {
    await executor.execute('DELETE FROM gps_log WHERE id <= ?', [
      lastEntry.id - MAX_LOG_ENTRY_COUNT,
    ]);
    await upsertRows(executor, 'gps_log', entries);
  }
}

export async function deleteLogEntries(executor: SqlExecutor): Promise<void> {
  await executor.execute('DELETE FROM gps_log');
}
