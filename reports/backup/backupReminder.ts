import {millisecondsInDay} from 'date-fns/constants';
import {hasOperationActivity} from '../../database/backupQueries';
import type {SqlExecutor} from '../../database/connection';

const REMINDER_AGE_MS = 30 * millisecondsInDay;

/**
 * Returns whether an operation was started or changed after the last backup and
 * more than 30 days ago. Billing an old operation does not remind at once.
 */
export function isBackupOverdue(
  database: SqlExecutor,
  lastBackupAt: number | null,
  nowMs: number,
): Promise<boolean> {
  return hasOperationActivity(
    database,
    lastBackupAt ?? 0,
    nowMs - REMINDER_AGE_MS,
  );
}
