import {millisecondsInMinute} from 'date-fns/constants';
import type {OperationMode} from '../../models/operation';
import type {Zone} from '../../models/zone';

export const DEFAULT_SITE = {
  /** Distance from the edge of the yard to the field. */
  haulDistanceM: 2_000,
  /** Mean standstill at the zone; 0 unloads at walking pace without a stop. */
  stopDurationMs: 5 * millisecondsInMinute,
  /** Mean time of spreading or loading on the field. */
  fieldDurationMs: 4 * millisecondsInMinute,
  /** Distance from the zone centre to the lane on which the vehicle stops. */
  stopOffsetM: 0,
  /** The way back passes through the zone before the vehicle turns in. */
  hasDriveThrough: false,
  /** After its stop, the vehicle turns outside the circle and crosses it again. */
  hasTurnOutside: false,
  /** Spreading also ends in the zone, so that another route can follow. */
  endsInZone: false,
  roadSpeedMs: 11,
  /** Standard deviation of the position error, per axis. */
  noiseM: 2,
};

type SiteOptions = typeof DEFAULT_SITE;

export interface RouteOptions extends Partial<SiteOptions> {
  seed: number;
  zone: Zone;
  mode: OperationMode;
  startAt: number;
  loadCount: number;
}
