import type {OperationRecord} from '../../models/operationRecord';

/**
 * Ends an operation that was running during the backup at its last recorded
 * activity. `updatedAt` is kept, so that the finished operation replaces it.
 */
export function endRunningRecord(record: OperationRecord): OperationRecord {
  const {operation, events, pauses} = record;
  if (operation.status === 'ended') {
    return record;
  }
  const openPause = pauses.find(pause => pause.endedAt === null);
  const endedAt = Math.max(
    operation.startedAt,
    operation.updatedAt,
    events.at(-1)?.at ?? 0,
    openPause?.startedAt ?? 0,
  );
  const openPauseDurationMs = openPause ? endedAt - openPause.startedAt : 0;
  return {
    ...record,
    operation: {
      ...operation,
      status: 'ended',
      endedAt,
      pausedDurationMs: operation.pausedDurationMs + openPauseDurationMs,
    },
    pauses: pauses.map(pause =>
      pause === openPause ? {...pause, endedAt} : pause,
    ),
  };
}
