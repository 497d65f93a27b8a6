import {millisecondsInMinute} from 'date-fns/constants';
import {compact} from 'es-toolkit/array/compact';
import {maxBy} from 'es-toolkit/array/maxBy';
import {medianBy} from 'es-toolkit/math/medianBy';
import {range} from 'es-toolkit/math/range';
import type {Finding} from '../models/correction';
import {listLoads} from '../models/loads';
import type {OperationRecord} from '../models/operationRecord';
import type {TrackingGap} from '../models/visit';
import {listAdjacentPairs} from './adjacentPairs';
import {getUnpausedMs} from './pauseTime';
import {
  isLongEnoughForTrip,
  isStandstillGap,
  type ReviewContext,
} from './reviewContext';
import {containsGap} from './visitEvidence';

/** Stands in for the typical cycle until one without a gap is complete. */
const ASSUMED_CYCLE_MS = 20 * millisecondsInMinute;
/** An operation that was left running overnight must not fill End Review. */
const MAX_QUESTIONS_PER_GAP = 3;

/** The time between two loads, or between a load and the start or end. */
interface LoadInterval {
  durationMs: number;
  isBetweenLoads: boolean;
  /** The longest gap in the interval, if a load fits into it. */
  gap: MeasuredGap | undefined;
}

/** `durationMs` excludes pauses. */
type MeasuredGap = TrackingGap & {durationMs: number};

/** Asks about each load that a tracking gap can hide. None is certain. */
export function findGapLoads(
  visitFindings: Finding[],
  context: ReviewContext,
): Finding[] {
  const loadTimes = listLoadTimes(context.record, visitFindings);
  const intervals = listIntervals(loadTimes, context);
  const cycles = intervals.filter(
    ({isBetweenLoads, gap}) => isBetweenLoads && !gap,
  );
  const typicalCycleMs =
    cycles.length > 0 ? medianBy(cycles, cycle => cycle.durationMs) : null;
  return intervals.flatMap(interval => askAboutGap(interval, typicalCycleMs));
}

/** Omits the loads added for a gap or by hand, so an answer changes no key. */
function listLoadTimes(
  {events, corrections}: OperationRecord,
  findings: Finding[],
): number[] {
  const removedEventIds = findings
    .filter(({type, isCertain}) => type === 'remove' && isCertain)
    .map(finding => finding.zoneEventId);
  const loads = listLoads(
    events.filter(({id}) => !removedEventIds.includes(id)),
    corrections.filter(
      ({type, cause}) => type === 'remove' || cause === 'missed_visit',
    ),
  );
  const additions = findings.filter(({type}) => type === 'add');
  return [
    ...compact(loads.map(load => load.at)),
    ...additions.map(finding => finding.loadAt),
  ].sort((first, second) => first - second);
}

function listIntervals(
  loadTimes: number[],
  context: ReviewContext,
): LoadInterval[] {
  const {operation, pauses, gaps} = context.record;
  const endedAt = operation.endedAt ?? gaps.at(-1)?.endedAt ?? 0;
  const bounds = [operation.startedAt, ...loadTimes, endedAt];
  return listAdjacentPairs(bounds).map(([fromAt, toAt], index) => ({
    durationMs: getUnpausedMs(pauses, fromAt, toAt),
    isBetweenLoads: index > 0 && index < loadTimes.length,
    gap: findLongestGap(fromAt, toAt, context),
  }));
}

function findLongestGap(
  fromAt: number,
  toAt: number,
  context: ReviewContext,
): MeasuredGap | undefined {
  const {gaps, pauses} = context.record;
  const candidates = gaps
    .filter(gap => gap.startedAt >= fromAt && gap.startedAt < toAt)
    .map(gap => ({...gap, endedAt: Math.min(gap.endedAt, toAt)}))
    .map(gap => ({
      ...gap,
      durationMs: getUnpausedMs(pauses, gap.startedAt, gap.endedAt),
    }))
    .filter(gap => canHideLoad(gap, context));
  return maxBy(candidates, gap => gap.durationMs);
}

function canHideLoad(gap: MeasuredGap, context: ReviewContext): boolean {
  const {visits, baseline} = context;
  if (!baseline) {
    return gap.durationMs >= ASSUMED_CYCLE_MS / 2;
  }
  if (isStandstillGap(gap, context)) {
    // Coming back to the same position takes a whole trip.
    return gap.durationMs >= baseline.tripMs;
  }
  return visits.some(visit => containsGap(visit, gap))
    ? isLongEnoughForTrip(gap.durationMs, context)
    : gap.durationMs >= baseline.standstillMs;
}

function askAboutGap(
  {durationMs, gap}: LoadInterval,
  typicalCycleMs: number | null,
): Finding[] {
  if (!gap) {
    return [];
  }
  const cycleMs = typicalCycleMs ?? ASSUMED_CYCLE_MS;
  const missingLoadCount = Math.round(durationMs / cycleMs) - 1;
  const gapCapacity = Math.ceil(gap.durationMs / cycleMs);
  const loadCount = Math.min(
    missingLoadCount,
    gapCapacity,
    MAX_QUESTIONS_PER_GAP,
  );
  const spacingMs = (gap.endedAt - gap.startedAt) / (loadCount + 1);
  return range(loadCount).map(index => ({
    findingKey: `gap:${gap.id}:${index}`,
    type: 'add',
    cause: 'tracking_gap',
    zoneEventId: null,
    visitId: null,
    loadAt: Math.round(gap.startedAt + (index + 1) * spacingMs),
    evidence: {durationMs: gap.durationMs, typicalDurationMs: typicalCycleMs},
    isCertain: false,
    status: 'open',
  }));
}
