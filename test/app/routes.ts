import {MINUTE_MS} from '../builders';
import type {TestApp} from './renderApp';

/** Drives six loads and crosses the zone once without stopping: seven counts. */
export async function driveWithDriveThrough(app: TestApp) {
  await app.driveCycles(5);
  await app.driveTo(-400);
  await app.standStill(MINUTE_MS);
  await app.driveCycles(1);
}
