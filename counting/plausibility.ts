import {millisecondsInMinute} from 'date-fns/constants';
import {compact} from 'es-toolkit/array/compact';
import {meanBy} from 'es-toolkit/math/meanBy';
import type {Operation, OperationMode} from '../models/operation';
import type {OperationRecord} from '../models/operationRecord';
import type {PlausibilityWarning} from '../models/plausibility';
import type {Side} from '../models/zone';
import type {ZoneEvent} from '../models/zoneEvent';
import {listAdjacentPairs} from './adjacentPairs';

const MIN_AVERAGE_INTERVAL_MS = 3 * millisecondsInMinute;
const MAX_WATCHDOG_RESTARTS = 3;
const MAX_REJECTED_RATIO = 0.2;

/** The side that a count ends on. */
const EXPECTED_LAST_SIDES: Record<OperationMode, Side> = {
  spreading: 'outside',
  harvesting: 'inside',
};

/** Judges the GPS evidence, so corrections do not change the result. */
export function checkPlausibility(
  {operation, events}: OperationRecord,
  lastSide: Side,
): PlausibilityWarning[] {
  return compact([
    checkAutoCount(operation),
    checkIntervals(events),
    checkRestarts(operation),
    checkRejections(operation),
    checkLastSide(operation, lastSide),
  ]);
}

function checkAutoCount({autoCount}: Operation): PlausibilityWarning | null {
  return autoCount === 0 ? {code: 'zero_counts'} : null;
}

function checkIntervals(events: ZoneEvent[]): PlausibilityWarning | null {
  // A pair in reverse order spans a clock step, so its interval is unknown.
  const pairs = listAdjacentPairs(events.filter(event => event.counted)).filter(
    ([previous, next]) => next.at > previous.at,
  );
  if (pairs.length === 0) {
    return null;
  }
  const averageIntervalMs = meanBy(
    pairs,
    ([previous, next]) => next.at - previous.at,
  );
  return averageIntervalMs < MIN_AVERAGE_INTERVAL_MS
    ? {code: 'short_intervals', averageIntervalMs}
    : null;
}

function checkRestarts({
  watchdogRestarts,
}: Operation): PlausibilityWarning | null {
  return watchdogRestarts > MAX_WATCHDOG_RESTARTS
    ? {code: 'watchdog_restarts', restartCount: watchdogRestarts}
    : null;
}

function checkRejections({
  receivedFixCount,
  rejectedFixCount,
}: Operation): PlausibilityWarning | null {
  const rejectedRatio = rejectedFixCount / Math.max(1, receivedFixCount);
  return rejectedRatio > MAX_REJECTED_RATIO
    ? {code: 'rejected_fixes', rejectedRatio}
    : null;
}

function checkLastSide(
  {mode}: Operation,
  lastSide: Side,
): PlausibilityWarning | null {
  return lastSide === 'unknown' || lastSide === EXPECTED_LAST_SIDES[mode]
    ? null
    : {code: 'side_mismatch', lastSide};
}
