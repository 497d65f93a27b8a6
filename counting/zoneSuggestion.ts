import {medianBy} from 'es-toolkit/math/medianBy';
import type {FindingCause} from '../models/correction';
import type {OperationRecord} from '../models/operationRecord';
import type {Visit} from '../models/visit';
import {
  getDistanceM,
  getZoneCenter,
  MAX_RADIUS_M,
  MIN_RADIUS_M,
  RADIUS_STEP_M,
  type Zone,
} from '../models/zone';
import {reviewLoads} from './reviewLoads';
import {REVIEW_THRESHOLDS} from './reviewThresholds';
import {classifySide} from './sideDetection';

/** One finding can be chance; a second of the same cause points at the zone. */
const MIN_AFFECTED_VISIT_COUNT = 2;

/**
 * Returns a zone that would have avoided the repeated findings since the last
 * zone edit, or null if there is none.
 */
export function suggestZone(record: OperationRecord): Zone | null {
  const {zone} = record.operation;
  if (!zone) {
    return null;
  }
  const zoneSetAt = record.zoneChanges.at(-1)?.at ?? 0;
  const visits = record.visits.filter(visit => visit.startedAt >= zoneSetAt);
  const stops = visits.filter(
    visit => visit.longestStandstillMs >= REVIEW_THRESHOLDS.minLongStopMs,
  );
  const findings = reviewLoads(record).filter(
    finding => finding.status !== 'reversed',
  );

  function listAffectedVisits(cause: FindingCause): Visit[] {
    return visits.filter(({id}) =>
      findings.some(
        finding => finding.cause === cause && finding.visitId === id,
      ),
    );
  }

  return (
    centerOnStops(zone, listAffectedVisits('missed_visit'), stops) ??
    excludePasses(zone, listAffectedVisits('drive_through'), stops) ??
    includeExcursions(zone, listAffectedVisits('repeated_crossing'))
  );
}

function centerOnStops(
  zone: Zone,
  missedVisits: Visit[],
  stops: Visit[],
): Zone | null {
  const missedStops = missedVisits.filter(visit => !isStopInside(visit, zone));
  if (missedStops.length < MIN_AFFECTED_VISIT_COUNT) {
    return null;
  }
  const suggestion = {
    ...zone,
    centerLat: medianBy(missedStops, visit => visit.standstillLat),
    centerLon: medianBy(missedStops, visit => visit.standstillLon),
  };
  const containsMissedStops = missedStops.every(visit =>
    isStopInside(visit, suggestion),
  );
  return containsMissedStops && keepsStops(stops, zone, suggestion)
    ? suggestion
    : null;
}

function excludePasses(
  zone: Zone,
  passes: Visit[],
  stops: Visit[],
): Zone | null {
  if (passes.length < MIN_AFFECTED_VISIT_COUNT) {
    return null;
  }
  const nearestPassM =
    zone.radiusM + Math.min(...passes.map(visit => visit.minOffsetM));
  const radiusM = Math.floor(nearestPassM / RADIUS_STEP_M) * RADIUS_STEP_M;
  const suggestion = {...zone, radiusM};
  return radiusM >= MIN_RADIUS_M && keepsStops(stops, zone, suggestion)
    ? suggestion
    : null;
}

function includeExcursions(zone: Zone, visits: Visit[]): Zone | null {
  if (visits.length < MIN_AFFECTED_VISIT_COUNT) {
    return null;
  }
  const farthestTurnM =
    zone.radiusM + Math.max(...visits.map(visit => visit.maxExcursionOffsetM));
  const radiusM = Math.ceil(farthestTurnM / RADIUS_STEP_M) * RADIUS_STEP_M;
  return radiusM > zone.radiusM && radiusM <= MAX_RADIUS_M
    ? {...zone, radiusM}
    : null;
}

/** Every stop inside `zone` is also inside `suggestion`. */
function keepsStops(stops: Visit[], zone: Zone, suggestion: Zone): boolean {
  return stops
    .filter(visit => isStopInside(visit, zone))
    .every(visit => isStopInside(visit, suggestion));
}

function isStopInside(visit: Visit, zone: Zone): boolean {
  const position = {lat: visit.standstillLat, lon: visit.standstillLon};
  const distanceM = getDistanceM(position, getZoneCenter(zone));
  return classifySide(distanceM, zone.radiusM) === 'inside';
}
