import type {Fix} from '../../models/fix';
import type {Zone} from '../../models/zone';
import {toCoordinates, type Point} from './plane';

interface Period {
  startAt: number;
  durationMs: number;
}

function isWithinPeriod({at}: Fix, {startAt, durationMs}: Period): boolean {
  return at >= startAt && at < startAt + durationMs;
}

/** Reports `point` instead of the true position during each of `periods`. */
export function displaceFixes(
  fixes: Fix[],
  periods: Period[],
  point: Point,
  zone: Zone,
): Fix[] {
  const coordinates = toCoordinates(point, zone);
  return fixes.map(fix =>
    periods.some(period => isWithinPeriod(fix, period))
      ? {...fix, ...coordinates}
      : fix,
  );
}
