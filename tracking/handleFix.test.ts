import {MINUTE_MS, SECOND_MS} from '../test/builders';
import {startTestOperation} from '../test/createTestTracker';
import {buildFix} from '../test/fixBuilders';

test('announces a count with the loud tone, a vibration and a notification', async () => {
  const app = await startTestOperation({farmId: 'farm-1', fieldId: 'field-1'});

  await app.vehicle.driveCycles(1);

  expect(app.feedbackPlayer.tones).toEqual(['loud']);
  expect(app.feedbackPlayer.vibrationCount).toBe(1);
  expect(app.notificationService.displayed.get('load')).toEqual({
    title: 'Load #1 – 09:46',
    body: 'Long Acre · Zunhammer SKE 18.5',
  });
});

test('gives an uncounted side change only the subtle tone', async () => {
  const app = await startTestOperation({mode: 'harvesting'});

  await app.vehicle.driveCycles(1);

  expect(app.feedbackPlayer.tones).toEqual(['subtle']);
  expect(app.feedbackPlayer.vibrationCount).toBe(0);
  expect(app.notificationService.listTitles('load')).toEqual([]);
});

test('commits a zone event in one transaction before its tone', async () => {
  const app = await startTestOperation();
  const steps: string[] = [];
  app.sqlDatabase.onExecute = sql => {
    steps.push(
      ...(sql.match(
        /^(?:BEGIN|COMMIT|INSERT INTO (?:operations|zone_events|tracker_state))/,
      ) ?? []),
    );
  };
  jest.spyOn(app.feedbackPlayer, 'playTone').mockImplementation(async () => {
    steps.push('tone');
  });

  await app.vehicle.driveTo(100);

  expect(steps).toEqual([
    'BEGIN',
    'INSERT INTO operations',
    'INSERT INTO zone_events',
    'INSERT INTO tracker_state',
    'COMMIT',
    'tone',
  ]);
});

test('counts once when fixes are delivered without being awaited', async () => {
  const app = await startTestOperation();
  const fixes = [0, 10, 40, 70, 80, 90, 100].map((distanceM, index) =>
    buildFix(distanceM, {at: app.clock.now() + index * SECOND_MS}),
  );

  await Promise.all(fixes.map(fix => app.locationSource.emitFix(fix)));

  const {events} = await app.readRecord(app.operationId);
  expect(events).toMatchObject([{countNo: 1, at: fixes[4]?.at}]);
});

test('requests the saver profile on the road', async () => {
  const app = await startTestOperation();

  await app.vehicle.visitField();

  expect(app.locationSource.request?.profile).toBe('saver');
});

test('returns to the precise profile near the zone without a restart', async () => {
  const app = await startTestOperation();
  await app.vehicle.visitField();

  await app.vehicle.driveTo(300);

  expect(app.locationSource.request?.profile).toBe('precise');
  expect(app.locationSource.startCount).toBe(1);
});

test('reports no operation change for ordinary fixes or a flush', async () => {
  const app = await startTestOperation();
  await app.vehicle.visitZone();
  app.listener.onOperationChange.mockClear();

  await app.vehicle.standStill(5 * MINUTE_MS);
  await app.vehicle.driveTo(30);

  expect(app.listener.onOperationChange).not.toHaveBeenCalled();
});

test('stores the totals of received and rejected fixes', async () => {
  const app = await startTestOperation();
  await app.vehicle.standStill(4 * SECOND_MS);
  await app.locationSource.emitFix(buildFix(0, {accuracyM: 80}));

  await app.clock.advanceBy(30 * SECOND_MS);

  const {operation} = await app.readRecord(app.operationId);
  expect(operation).toMatchObject({receivedFixCount: 5, rejectedFixCount: 1});
});

test('stores a visit per stop in the zone', async () => {
  const app = await startTestOperation();

  await app.vehicle.driveCycles(2);

  const {visits} = await app.readRecord(app.operationId);
  expect(visits).toMatchObject([{departure: 'travel'}, {departure: 'travel'}]);
});

test('stores a period without fixes as a tracking gap', async () => {
  const app = await startTestOperation();
  await app.vehicle.visitZone();
  const startedAt = app.clock.now();

  await app.clock.advanceBy(10 * MINUTE_MS);
  await app.vehicle.standStill(MINUTE_MS);

  const {gaps} = await app.readRecord(app.operationId);
  expect(gaps).toMatchObject([
    {startedAt, endedAt: startedAt + 10 * MINUTE_MS + SECOND_MS},
  ]);
});
