import {isPreciseHeld} from '../counting/samplingProfile';
import type {VisitState} from '../counting/visitTracking';
import type {ZoneEvent} from '../models/zoneEvent';
import type {ActiveOperation} from './activeOperation';
import {removeMovedLoad} from './record/movedLoadEdits';

/** Spreading counts a load as it leaves the zone, harvesting as it arrives. */
export function isOnCountedSide({record, counting}: ActiveOperation): boolean {
  const isInside = counting.side === 'inside';
  return record.operation.mode === 'spreading' ? !isInside : isInside;
}

/** Keeps the load review from adding a load for the open visit. */
function markVisitHandedOver(state: VisitState): VisitState {
  const {openVisit} = state.history;
  return {
    ...state,
    history: {
      ...state.history,
      openVisit: openVisit && {...openVisit, arrival: 'handover'},
    },
  };
}

/**
 * Completes a field change once the moved load has crossed the boundary. If a
 * pause or restart left that crossing uncounted, there is nothing to remove.
 */
export function settlePendingRemoval(
  active: ActiveOperation,
  event: ZoneEvent | null,
  nowMs: number,
): ActiveOperation {
  if (!active.hasPendingRemoval) {
    return active;
  }
  const {record, counting, visitState} = active;
  if (event?.counted) {
    return {
      ...active,
      record: removeMovedLoad(record, event, nowMs),
      hasPendingRemoval: false,
    };
  }
  // While the precise profile is held, the position may still jump back.
  const isSideReliable =
    counting.side !== 'unknown' &&
    !isPreciseHeld(counting.discontinuityAt, visitState.lastFixAt);
  return isSideReliable && isOnCountedSide(active)
    ? {
        ...active,
        visitState: markVisitHandedOver(visitState),
        hasPendingRemoval: false,
      }
    : active;
}
