import {
  appendLogEntries,
  MAX_LOG_ENTRY_COUNT,
} from '../database/gpsLogRepository';
import {MINUTE_MS} from '../test/builders';
import {
  restartProcess,
  startTestOperation,
  type TestTracker,
} from '../test/createTestTracker';
import {buildFix} from '../test/fixBuilders';

async function listLoggedDistances({tracker}: TestTracker, limit = 500) {
  const entries = await tracker.readLog(limit);
  return entries.map(entry => Math.round(entry.distanceM ?? NaN));
}

test('returns buffered entries before stored ones, up to the limit', async () => {
  const app = await startTestOperation();
  await app.vehicle.driveTo(20);
  await app.clock.advanceBy(MINUTE_MS);

  await app.vehicle.driveTo(30);

  expect(await listLoggedDistances(app, 3)).toEqual([30, 20, 10]);
});

test('logs a standstill once', async () => {
  const app = await startTestOperation();

  await app.vehicle.standStill(MINUTE_MS);

  expect(await listLoggedDistances(app)).toEqual([0]);
});

test('thins the log to 25 m under the saver profile', async () => {
  const app = await startTestOperation();

  await app.vehicle.driveTo(600);

  const [latestM = 0, previousM = 0] = await listLoggedDistances(app);
  expect(latestM - previousM).toBe(30);
});

test('stores an invalid fix with its reason', async () => {
  const app = await startTestOperation();

  await app.locationSource.emitFix(buildFix(0, {lat: NaN, at: NaN}));
  await app.tracker.endOperation();

  expect(await app.tracker.readLog(500)).toMatchObject([
    {lat: null, rejected: 'invalid'},
  ]);
});

test('appends to the stored log after a restart', async () => {
  const app = await startTestOperation();
  await app.vehicle.driveTo(10);
  await app.clock.advanceBy(MINUTE_MS);
  const nextApp = await restartProcess(app);

  await nextApp.vehicle.driveTo(20);
  await nextApp.clock.advanceBy(MINUTE_MS);

  expect(await listLoggedDistances(nextApp)).toEqual([20, 10, 10, 0]);
});

test('clearLog deletes stored and buffered entries and leaves the record', async () => {
  const app = await startTestOperation();
  await app.vehicle.driveTo(200);
  const record = await app.readRecord(app.operationId);

  await app.tracker.clearLog();

  expect(await app.tracker.readLog(500)).toEqual([]);
  expect(await app.readRecord(app.operationId)).toEqual(record);
});

test('deletes the entries that exceed MAX_LOG_ENTRY_COUNT', async () => {
  const app = await startTestOperation();
  await app.vehicle.driveTo(10);
  await app.tracker.endOperation();
  const [entry] = await app.tracker.readLog(1);

  await appendLogEntries(app.database, [
    {...entry!, id: MAX_LOG_ENTRY_COUNT + 1},
  ]);

  const entries = await app.tracker.readLog(500);
  expect(entries.map(({id}) => id)).toEqual([MAX_LOG_ENTRY_COUNT + 1, 2]);
});
