import {millisecondsInSecond} from 'date-fns/constants';
import {sumBy} from 'es-toolkit/math';
import {listAdjacentPairs} from '../../counting/adjacentPairs';
import {getLengthM, interpolatePoint, type Point} from './plane';

/** A loaded tractor reaches 40 km/h in about 16 s. */
const ACCELERATION_M_PER_S2 = 0.7;

export interface Sample {
  position: Point;
  speedMs: number;
}

/** Records the true position once per second. */
export class SimulatedVehicle {
  readonly samples: Sample[] = [];
  private speedMs = 0;

  constructor(public position: Point) {}

  standStill(durationMs: number) {
    this.speedMs = 0;
    for (let ms = 0; ms < durationMs; ms += millisecondsInSecond) {
      this.recordSample();
    }
  }

  /** Drives through `waypoints`, braking to `endSpeedMs` at the last one. */
  drivePath(waypoints: Point[], cruiseSpeedMs: number, endSpeedMs: number) {
    const pendingWaypoints = [...waypoints];
    let remainingM = sumBy(
      listAdjacentPairs([this.position, ...waypoints]),
      ([from, to]) => getLengthM(from, to),
    );
    while (remainingM > 0) {
      this.speedMs = Math.min(
        cruiseSpeedMs,
        this.speedMs + ACCELERATION_M_PER_S2,
        Math.sqrt(endSpeedMs ** 2 + 2 * ACCELERATION_M_PER_S2 * remainingM),
      );
      this.advancePosition(pendingWaypoints, this.speedMs);
      remainingM -= this.speedMs;
      this.recordSample();
    }
  }

  /** Removes each waypoint that it passes from `waypoints`. */
  private advancePosition(waypoints: Point[], distanceM: number) {
    const [waypoint] = waypoints;
    if (!waypoint) {
      return;
    }
    const lengthM = getLengthM(this.position, waypoint);
    if (lengthM > distanceM) {
      const ratio = distanceM / lengthM;
      this.position = interpolatePoint(this.position, waypoint, ratio);
      return;
    }
    this.position = waypoint;
    waypoints.shift();
    this.advancePosition(waypoints, distanceM - lengthM);
  }

  private recordSample() {
    this.samples.push({position: this.position, speedMs: this.speedMs});
  }
}
