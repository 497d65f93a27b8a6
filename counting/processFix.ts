import type {Fix, RejectionReason, SamplingProfile} from '../models/fix';
import type {OperationMode} from '../models/operation';
import {
  getDistanceM,
  getZoneCenter,
  type Side,
  type Zone,
} from '../models/zone';
import type {ZoneEvent} from '../models/zoneEvent';
import {filterFix, INITIAL_FILTER_STATE, type FilterState} from './fixFilter';
import {isPreciseHeld, selectProfile} from './samplingProfile';
import {classifySide, confirmSide, type SideState} from './sideDetection';

const MIN_COUNT_INTERVAL_MS = 60_000;

export const COUNTED_EVENT_TYPES: Record<OperationMode, ZoneEvent['type']> = {
  spreading: 'exit',
  harvesting: 'enter',
};

export interface CountingState extends SideState {
  profile: SamplingProfile;
  lastCountAt: number | null;
  discontinuityAt: number | null;
  filter: FilterState;
}

export interface CountingContext {
  zone: Zone;
  mode: OperationMode;
  isPaused: boolean;
}

export type SideChange = Pick<ZoneEvent, 'type' | 'counted'>;

export interface FixOutcome {
  rejection: RejectionReason | null;
  /** Distance to the zone centre; null for an invalid fix. */
  distanceM: number | null;
  sideChange: SideChange | null;
  isDiscontinuity: boolean;
}

export function createCountingState(lastCountAt: number | null): CountingState {
  return {
    side: 'unknown',
    previousFixSide: null,
    profile: 'precise',
    lastCountAt,
    discontinuityAt: null,
    filter: INITIAL_FILTER_STATE,
  };
}

/** The next confirmed side creates no event. Jump protection is kept. */
export function resetSide(state: CountingState): CountingState {
  return {...state, side: 'unknown', previousFixSide: null, profile: 'precise'};
}

/** Applies the live counting rules. It reads no clock: `fix.at` is the time. */
export function processFix(
  previousState: CountingState,
  fix: Fix,
  context: CountingContext,
): {state: CountingState; outcome: FixOutcome} {
  const {zone} = context;
  const filter = filterFix(previousState.filter, fix);
  const {rejection, discontinuity} = filter;
  const isDiscontinuity = discontinuity !== null;
  const state = isDiscontinuity
    ? applyDiscontinuity(previousState, fix.at, discontinuity.timeStepMs)
    : previousState;
  const distanceM =
    rejection === 'invalid' ? null : getDistanceM(fix, getZoneCenter(zone));

  if (rejection || distanceM === null) {
    return {
      state: {...state, filter},
      outcome: {rejection, distanceM, sideChange: null, isDiscontinuity},
    };
  }

  const fixSide = classifySide(distanceM, zone.radiusM);
  const side = confirmSide(state, fixSide);
  const sideChange = getSideChange(state, side, fix.at, context);
  return {
    state: {
      side,
      previousFixSide: fixSide,
      profile: isPreciseHeld(state.discontinuityAt, fix.at)
        ? 'precise'
        : selectProfile(distanceM, zone.radiusM),
      lastCountAt: sideChange?.counted ? fix.at : state.lastCountAt,
      discontinuityAt: state.discontinuityAt,
      filter,
    },
    outcome: {rejection, distanceM, sideChange, isDiscontinuity},
  };
}

function applyDiscontinuity(
  state: CountingState,
  at: number,
  timeStepMs: number,
): CountingState {
  const {lastCountAt} = state;
  return {
    ...resetSide(state),
    lastCountAt: lastCountAt === null ? null : lastCountAt + timeStepMs,
    discontinuityAt: at,
  };
}

function getSideChange(
  state: CountingState,
  side: Side,
  at: number,
  context: CountingContext,
): SideChange | null {
  if (side === state.side || state.side === 'unknown') {
    return null;
  }
  const type = side === 'inside' ? 'enter' : 'exit';
  // `lastCountAt` is in the future if the clock stepped back before a restart.
  const hasIntervalElapsed =
    state.lastCountAt === null ||
    Math.abs(at - state.lastCountAt) >= MIN_COUNT_INTERVAL_MS;
  const counted =
    type === COUNTED_EVENT_TYPES[context.mode] &&
    !context.isPaused &&
    hasIntervalElapsed;
  return {type, counted};
}
