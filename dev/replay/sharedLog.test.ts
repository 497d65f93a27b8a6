import {strFromU8} from 'fflate';
import {MAX_LOG_ENTRY_COUNT} from '../../database/gpsLogRepository';
import {exportGpsLogCsv} from '../../reports/csv/exportCsv';
import {wrapTestPhone} from '../../test/backup/createTestPhone';
import {
  buildSetup,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  ZONE,
} from '../../test/builders';
import {
  flushPromises,
  startTestOperation,
  type TestTracker,
} from '../../test/createTestTracker';
import {buildFix, buildFixes} from '../../test/fixBuilders';
import {parseTrace} from './parseTrace';
import {replayTrace} from './replayTrace';

/** Returns the `autoCount` that the file of "Share log" gives in a replay. */
async function replaySharedLog(app: TestTracker) {
  const {path} = await exportGpsLogCsv(
    wrapTestPhone(app, app.database),
    await app.tracker.readLog(MAX_LOG_ENTRY_COUNT),
  );
  const fixes = parseTrace(strFromU8(await app.fileStore.readBytes(path)));
  const {operation} = await replayTrace({fixes, zone: ZONE, mode: 'spreading'});
  return operation.autoCount;
}

function replayDistances(
  {locationSource, clock}: TestTracker,
  distancesM: number[],
) {
  return locationSource.replayFixes(
    buildFixes(distancesM, {startAt: clock.now() + SECOND_MS}),
  );
}

test('replays operations that are weeks apart', async () => {
  const app = await startTestOperation();
  await app.vehicle.driveCycles(1);
  await app.tracker.endOperation();
  await app.clock.advanceBy(30 * 24 * HOUR_MS);
  await app.tracker.startOperation(buildSetup());
  await flushPromises();
  await app.vehicle.driveCycles(1);

  expect(await replaySharedLog(app)).toBe(2);
});

test('replays a log whose first fix is dated 1970', async () => {
  const app = await startTestOperation();
  await app.locationSource.emitFix(buildFix(0, {at: 0}));
  await app.vehicle.driveCycles(1);

  expect(await replaySharedLog(app)).toBe(1);
});

test('rejects a jump that the phone rejected after a standstill', async () => {
  const app = await startTestOperation();
  await app.vehicle.driveTo(10);
  await app.vehicle.standStill(5 * MINUTE_MS);
  await replayDistances(app, [500, 500, 0, 0]);

  expect(await replaySharedLog(app)).toBe(0);
});

test('counts a side change whose two fixes are within the distance filter', async () => {
  const app = await startTestOperation();
  await replayDistances(app, [0, 20, 40, 59, 60.5, 60.5]);

  expect(await replaySharedLog(app)).toBe(1);
});
