import {pick} from 'es-toolkit/object';
import {isPausedAt} from '../../counting/pauseTime';
import {createCountingState, processFix} from '../../counting/processFix';
import {REVIEW_THRESHOLDS} from '../../counting/reviewThresholds';
import {
  applyVisits,
  createVisitState,
  trackVisit,
} from '../../counting/visitTracking';
import {
  createEmptyRecord,
  type OperationRecord,
  type Pause,
} from '../../models/operationRecord';
import type {ZoneEvent} from '../../models/zoneEvent';
import {buildOperation, buildZoneEvent} from '../../test/builders';
import type {Replay} from '../replay/replayTrace';

/**
 * Returns the ended, unreviewed record that the pure rules give for a trace.
 * Unlike `replayTrace`, it runs no tracker, so `thresholds` can be varied.
 */
export function recordTrace(
  {fixes, zone, mode, pauses = []}: Replay & {pauses?: Pause[]},
  thresholds = REVIEW_THRESHOLDS,
): OperationRecord {
  const operation = buildOperation({
    id: 'operation-1',
    zone,
    mode,
    startedAt: fixes[0]?.at ?? 0,
    endedAt: fixes.at(-1)?.at ?? 0,
  });
  const record = createEmptyRecord(operation);
  const events: ZoneEvent[] = [];
  let countingState = createCountingState(null);
  let visitState = createVisitState(record, operation.startedAt);

  for (const fix of fixes) {
    const context = {zone, mode, isPaused: isPausedAt(pauses, fix.at)};
    const {state, outcome} = processFix(countingState, fix, context);
    countingState = state;
    visitState = trackVisit(visitState, fix, outcome, zone, thresholds);
    if (outcome.sideChange) {
      events.push(
        buildZoneEvent({
          ...pick(fix, ['lat', 'lon', 'accuracyM', 'at']),
          ...outcome.sideChange,
          id: `event-${events.length}`,
          countNo: outcome.sideChange.counted ? visitState.autoCount : null,
        }),
      );
    }
  }

  const {autoCount} = visitState;
  return {
    ...applyVisits(record, visitState),
    operation: {...operation, autoCount, finalCount: autoCount},
    events,
    pauses,
  };
}
