import {listLoads} from '../../models/loads';
import type {OperationRecord} from '../../models/operationRecord';

type ReplaySummary = ReturnType<typeof summarizeReplay>;

/** Returns what `--json` prints. */
export function summarizeReplay({
  operation,
  events,
  corrections,
}: OperationRecord) {
  return {
    autoCount: operation.autoCount,
    finalCount: operation.finalCount,
    loadTimestamps: listLoads(events, corrections).flatMap(
      load => load.at ?? [],
    ),
    rejectedFixCount: operation.rejectedFixCount,
    watchdogRestarts: operation.watchdogRestarts,
    warnings: operation.warnings.map(warning => warning.code),
  };
}

export function formatSummary(summary: ReplaySummary): string {
  return [
    ...summary.loadTimestamps.map(
      (at, index) => `Load ${index + 1}: ${new Date(at).toISOString()}`,
    ),
    `Counted by GPS: ${summary.autoCount}`,
    `After load review: ${summary.finalCount}`,
    `Rejected fixes: ${summary.rejectedFixCount}`,
    `Watchdog restarts: ${summary.watchdogRestarts}`,
    `Warnings: ${summary.warnings.join(', ') || 'none'}`,
  ].join('\n');
}
