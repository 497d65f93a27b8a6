import type {Fix} from '../models/fix';
import type {Visit, VisitTransition} from '../models/visit';
import type {ReviewThresholds} from './reviewThresholds';
import {includeStandstill, type Standstill} from './standstill';

/** Movement outside the circle since the vehicle was last inside it. */
interface Excursion {
  startedAt: number;
  pathM: number;
  maxOffsetM: number;
}

export interface VisitHistory {
  operationId: string;
  closedVisits: Visit[];
  openVisit: Visit | null;
  excursion: Excursion | null;
}

/** A fix that starts a new standstill, and how the vehicle got there. */
export interface Waypoint {
  fix: Fix;
  offsetM: number;
  /** Distance driven since the previous waypoint. */
  stepM: number;
  transition: VisitTransition;
  /** The operation's `autoCount` before `fix`. */
  autoCount: number;
}

export function addStandstill(
  history: VisitHistory,
  standstill: Standstill | null,
): VisitHistory {
  return history.openVisit && standstill
    ? {...history, openVisit: includeStandstill(history.openVisit, standstill)}
    : history;
}

export function addWaypoint(
  history: VisitHistory,
  waypoint: Waypoint,
  thresholds: ReviewThresholds,
): VisitHistory {
  if (waypoint.offsetM > thresholds.visitMarginM) {
    return closeVisit(extendExcursion(history, waypoint), waypoint);
  }
  const visiting = history.openVisit
    ? history
    : (reopenVisit(history, waypoint, thresholds) ??
      startVisit(history, waypoint));
  return waypoint.offsetM > 0
    ? extendExcursion(visiting, waypoint)
    : endExcursion(visiting, waypoint, thresholds);
}

function startVisit(
  {operationId, closedVisits}: VisitHistory,
  {fix, offsetM, transition, autoCount}: Waypoint,
): VisitHistory {
  const openVisit: Visit = {
    id: createVisitId(operationId, closedVisits.length),
    operationId,
    startedAt: fix.at,
    endedAt: null,
    arrival: transition,
    departure: null,
    priorAutoCount: autoCount,
    longestStandstillMs: 0,
    standstillLat: fix.lat,
    standstillLon: fix.lon,
    minOffsetM: offsetM,
    maxExcursionOffsetM: 0,
  };
  return {operationId, closedVisits, openVisit, excursion: null};
}

export function createVisitId(operationId: string, index: number): string {
  return `${operationId}-visit-${index}`;
}

function closeVisit(
  history: VisitHistory,
  {fix, transition}: Waypoint,
): VisitHistory {
  if (!history.openVisit) {
    return history;
  }
  const visit = {...history.openVisit, endedAt: fix.at, departure: transition};
  return {
    ...history,
    closedVisits: [...history.closedVisits, visit],
    openVisit: null,
  };
}

/** Continues the last visit if the vehicle has made no trip since; otherwise null. */
function reopenVisit(
  history: VisitHistory,
  {fix, transition}: Waypoint,
  {minTripMs, minFieldWorkMs}: ReviewThresholds,
): VisitHistory | null {
  const lastVisit = history.closedVisits.at(-1);
  if (!lastVisit?.endedAt) {
    return null;
  }
  const isJumpBack = lastVisit.departure === 'jump' && transition === 'jump';
  // A zone edit can take in a vehicle that has just left with its load.
  const minAbsenceMs = transition === 'setup' ? minFieldWorkMs : minTripMs;
  if (!isJumpBack && Math.abs(fix.at - lastVisit.endedAt) >= minAbsenceMs) {
    return null;
  }
  return {
    ...history,
    closedVisits: history.closedVisits.slice(0, -1),
    openVisit: {...lastVisit, endedAt: null, departure: null},
  };
}

function extendExcursion(
  history: VisitHistory,
  waypoint: Waypoint,
): VisitHistory {
  const {openVisit, excursion} = history;
  if (!openVisit || openVisit.minOffsetM > 0) {
    return history;
  }
  return {
    ...history,
    excursion: {
      startedAt: excursion?.startedAt ?? waypoint.fix.at,
      pathM: (excursion?.pathM ?? 0) + waypoint.stepM,
      maxOffsetM: Math.max(excursion?.maxOffsetM ?? 0, waypoint.offsetM),
    },
  };
}

/** A trip to a field next to the zone can stay within `visitMarginM`. */
function endExcursion(
  history: VisitHistory,
  waypoint: Waypoint,
  {minTripMs, minTripPathM}: ReviewThresholds,
): VisitHistory {
  const {openVisit, excursion} = history;
  if (!openVisit || !excursion) {
    return history;
  }
  const isTrip =
    excursion.pathM >= minTripPathM &&
    waypoint.fix.at - excursion.startedAt >= minTripMs;
  if (isTrip) {
    return startVisit(closeVisit(history, waypoint), waypoint);
  }
  const maxExcursionOffsetM = Math.max(
    openVisit.maxExcursionOffsetM,
    excursion.maxOffsetM,
  );
  return {
    ...history,
    openVisit: {...openVisit, maxExcursionOffsetM},
    excursion: null,
  };
}
