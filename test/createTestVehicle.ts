import {type FakeServices} from '../dev/fakes/createFakeServices';
import {MINUTE_MS, SECOND_MS} from './builders';
import {
  buildFixes,
  listDriveDistances,
  listStandstillDistances,
} from './fixBuilders';

/** Distance from the zone centre at which a trip turns around. */
const FIELD_DISTANCE_M = 400;
const DRIVE_SPEED_MS = 10;

/** A vehicle on a straight road through the zone centre, with fixes at 1 Hz. */
export function createTestVehicle(
  {clock, locationSource}: FakeServices,
  startDistanceM: number,
) {
  let distanceM = startDistanceM;

  function replayDistances(distancesM: number[], speedMs: number) {
    const fixes = buildFixes(distancesM, {startAt: clock.now() + SECOND_MS});
    return locationSource.replayFixes(fixes.map(fix => ({...fix, speedMs})));
  }

  async function driveTo(targetM: number) {
    const distancesM = listDriveDistances(distanceM, targetM, DRIVE_SPEED_MS);
    distanceM = targetM;
    await replayDistances(distancesM, DRIVE_SPEED_MS);
  }

  function standStill(durationMs: number) {
    return replayDistances(listStandstillDistances(distanceM, durationMs), 0);
  }

  /** Drives to the zone centre and stands there for a minute. */
  async function visitZone() {
    await driveTo(0);
    await standStill(MINUTE_MS);
  }

  /** Drives to the field and stands there for two minutes. */
  async function visitField() {
    await driveTo(FIELD_DISTANCE_M);
    await standStill(2 * MINUTE_MS);
  }

  /** Each cycle visits the zone, then the field. */
  async function driveCycles(cycleCount: number) {
    for (let index = 0; index < cycleCount; index += 1) {
      await visitZone();
      await visitField();
    }
  }

  return {
    driveCycles,
    driveTo,
    standStill,
    visitField,
    visitZone,
    getDistanceM: () => distanceM,
  };
}
