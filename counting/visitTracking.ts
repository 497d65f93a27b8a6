import {compact} from 'es-toolkit/array/compact';
import {partition} from 'es-toolkit/array/partition';
import {isEqual} from 'es-toolkit/predicate/isEqual';
import type {Fix} from '../models/fix';
import type {Operation} from '../models/operation';
import type {OperationRecord} from '../models/operationRecord';
import type {TrackingGap, VisitTransition} from '../models/visit';
import {getDistanceM, type Zone} from '../models/zone';
import type {FixOutcome} from './processFix';
import {REVIEW_THRESHOLDS} from './reviewThresholds';
import {extendStandstill, startStandstill, type Standstill} from './standstill';
import {
  addStandstill,
  addWaypoint,
  createVisitId,
  type VisitHistory,
} from './visitDetection';

export interface VisitState {
  history: VisitHistory;
  gaps: TrackingGap[];
  /** The current standstill, which `history` does not include yet. */
  standstill: Standstill | null;
  /** What will have brought the vehicle to the next accepted fix. */
  nextTransition: VisitTransition;
  autoCount: number;
  /** Null until the first accepted fix of this process. */
  lastFix: Fix | null;
  lastFixAt: number;
}

/**
 * Starts or resumes visit tracking for `record`. A tracking gap is measured
 * from `lastFixAt`: the operation's start, or the last fix before a restart.
 */
export function createVisitState(
  {operation, visits, gaps}: OperationRecord,
  lastFixAt: number,
): VisitState {
  const [[openVisit = null], closedVisits] = partition(
    visits,
    visit => visit.endedAt === null,
  );
  const hasAcceptedFix =
    operation.receivedFixCount > operation.rejectedFixCount;
  return {
    history: {
      operationId: operation.id,
      closedVisits,
      openVisit,
      excursion: null,
    },
    gaps,
    standstill: null,
    nextTransition: hasAcceptedFix ? 'travel' : 'setup',
    autoCount: operation.autoCount,
    lastFix: null,
    lastFixAt,
  };
}

/** Takes every delivered fix with its `processFix` outcome, also while paused. */
export function trackVisit(
  previousState: VisitState,
  fix: Fix,
  outcome: FixOutcome,
  zone: Zone,
  thresholds = REVIEW_THRESHOLDS,
): VisitState {
  const state = outcome.isDiscontinuity
    ? interruptTrack(previousState, 'jump')
    : previousState;
  if (outcome.rejection || outcome.distanceM === null) {
    return state;
  }
  if (!state.lastFix && fix.at < state.lastFixAt) {
    // A cached first fix does not show where the vehicle is now.
    return {...state, lastFix: fix};
  }

  const offsetM = outcome.distanceM - zone.radiusM;
  const {nextTransition: transition, autoCount} = state;
  let {history, standstill} = state;
  const stepM = standstill ? getDistanceM(standstill.anchor, fix) : 0;
  if (standstill && stepM <= thresholds.standstillRadiusM) {
    standstill = extendStandstill(standstill, fix, offsetM);
  } else {
    history = addWaypoint(
      addStandstill(history, standstill),
      {fix, offsetM, stepM, transition, autoCount},
      thresholds,
    );
    standstill = startStandstill(fix, offsetM);
  }

  return {
    history,
    gaps:
      fix.at - state.lastFixAt > thresholds.minGapMs
        ? appendGap(state, fix.at, fix)
        : state.gaps,
    standstill,
    nextTransition: 'travel',
    autoCount: outcome.sideChange?.counted ? autoCount + 1 : autoCount,
    lastFix: fix,
    lastFixAt: fix.at,
  };
}

/** A visit that the new zone begins or ends is not an arrival or a departure. */
export function markZoneChange(state: VisitState): VisitState {
  return interruptTrack(state, 'setup');
}

/** Records a trailing gap. An open visit stays open: the vehicle has not left. */
export function endVisitTracking(
  state: VisitState,
  endedAt: number,
): VisitState {
  return endedAt - state.lastFixAt > REVIEW_THRESHOLDS.minGapMs
    ? {...state, gaps: appendGap(state, endedAt, null), lastFixAt: endedAt}
    : state;
}

/** Returns the state for `nextOperation`, which continues the open visit. */
export function carryOverVisit(
  state: VisitState,
  {id: operationId, startedAt}: Pick<Operation, 'id' | 'startedAt'>,
  arrival: VisitTransition,
): VisitState {
  const {openVisit, excursion} = state.history;
  return {
    ...state,
    history: {
      operationId,
      closedVisits: [],
      openVisit: openVisit && {
        ...openVisit,
        id: createVisitId(operationId, 0),
        operationId,
        startedAt,
        arrival,
        priorAutoCount: 0,
      },
      excursion,
    },
    gaps: [],
    autoCount: 0,
    lastFixAt: startedAt,
  };
}

/**
 * Returns `record` with the visits and gaps of `state`. Unchanged rows keep
 * their identity, and so does `record` if no row changed.
 */
export function applyVisits(
  record: OperationRecord,
  {history, standstill, gaps}: VisitState,
): OperationRecord {
  const {closedVisits, openVisit} = addStandstill(history, standstill);
  const visits = compact([...closedVisits, openVisit]).map((visit, index) => {
    const storedVisit = record.visits[index];
    return storedVisit && isEqual(storedVisit, visit) ? storedVisit : visit;
  });
  return isEqual(visits, record.visits) && gaps.length === record.gaps.length
    ? record
    : {...record, visits, gaps};
}

function interruptTrack(
  state: VisitState,
  nextTransition: VisitTransition,
): VisitState {
  return {
    ...state,
    history: addStandstill(state.history, state.standstill),
    standstill: null,
    nextTransition,
  };
}

function appendGap(
  {history: {operationId}, gaps, lastFix, lastFixAt}: VisitState,
  endedAt: number,
  nextFix: Fix | null,
): TrackingGap[] {
  const gap: TrackingGap = {
    id: `${operationId}-gap-${gaps.length}`,
    operationId,
    startedAt: lastFixAt,
    endedAt,
    displacementM: lastFix && nextFix && getDistanceM(lastFix, nextFix),
  };
  return [...gaps, gap];
}
