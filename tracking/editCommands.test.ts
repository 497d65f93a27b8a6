import {reviewLoads} from '../counting/reviewLoads';
import {MINUTE_MS, ZONE} from '../test/builders';
import {restartProcess, startTestOperation} from '../test/createTestTracker';

describe('count corrections', () => {
  test('undo removes the last load and keeps the evidence', async () => {
    const app = await startTestOperation();
    await app.vehicle.driveCycles(2);

    await app.tracker.undoLastLoad();

    const record = await app.readRecord(app.operationId);
    expect(record.operation).toMatchObject({autoCount: 2, finalCount: 1});
    expect(record.corrections).toMatchObject([
      {cause: 'undo', zoneEventId: record.events.at(-1)?.id},
    ]);
  });

  test('undo revokes an added load', async () => {
    const app = await startTestOperation();
    await app.tracker.addLoad();

    await app.tracker.undoLastLoad();

    expect(await app.readRecord(app.operationId)).toMatchObject({
      operation: {finalCount: 0, correctionReason: null},
      corrections: [{cause: 'added_load', revokedAt: app.clock.now()}],
    });
  });

  test('undo rejects without a load', async () => {
    const {tracker} = await startTestOperation();

    await expect(tracker.undoLastLoad()).rejects.toThrow('finalCount');
  });

  test('the next notification includes an added load in its number', async () => {
    const app = await startTestOperation();

    await app.tracker.addLoad();
    await app.vehicle.driveCycles(1);

    expect(app.notificationService.listTitles('load')).toEqual([
      'Load #2 – 09:46',
    ]);
  });

  test.each([
    [true, 5],
    [false, 6],
  ])(
    'a finding resolved with isApplied %s ends at %i loads',
    async (isApplied, finalCount) => {
      const app = await startTestOperation();
      await app.vehicle.driveCycles(5);
      await app.vehicle.driveTo(-400);
      const [finding] = reviewLoads(app.getLive()!.record);

      await app.tracker.resolveFinding(finding!.findingKey, isApplied);
      await app.tracker.endOperation();

      const record = await app.readRecord(app.operationId);
      expect(record.operation.finalCount).toBe(finalCount);
      expect(record.corrections).toHaveLength(1);
    },
  );
});

describe('pause', () => {
  test('records crossings without counting them', async () => {
    const app = await startTestOperation();

    await app.tracker.setPaused(true);
    await app.vehicle.driveCycles(1);

    expect((await app.readRecord(app.operationId)).events).toMatchObject([
      {type: 'exit', counted: false},
    ]);
  });

  test('stores its duration once, however often it is set', async () => {
    const app = await startTestOperation();
    await app.tracker.setPaused(true);
    await app.tracker.setPaused(true);
    await app.vehicle.standStill(2 * MINUTE_MS);

    await app.tracker.setPaused(false);

    expect(
      (await app.readRecord(app.operationId)).operation.pausedDurationMs,
    ).toBe(2 * MINUTE_MS);
  });

  test('ends with the operation', async () => {
    const app = await startTestOperation();
    await app.tracker.setPaused(true);
    await app.vehicle.standStill(MINUTE_MS);

    await app.tracker.endOperation();

    expect((await app.readRecord(app.operationId)).pauses).toMatchObject([
      {endedAt: app.clock.now()},
    ]);
  });

  test('survives a restart', async () => {
    const app = await startTestOperation();
    await app.tracker.setPaused(true);

    const {notificationService} = await restartProcess(app);

    expect(notificationService.listTitles('status')).toEqual([
      'Paused · 0 loads',
    ]);
  });
});

describe('changeZone', () => {
  test('records the change', async () => {
    const app = await startTestOperation();
    const zone = {...ZONE, radiusM: 100};

    await app.tracker.changeZone(zone);

    expect(await app.readRecord(app.operationId)).toMatchObject({
      operation: {zone},
      zoneChanges: [{previousZone: ZONE, zone}],
    });
  });

  test('does not count when the vehicle ends up outside', async () => {
    const app = await startTestOperation();
    await app.vehicle.visitZone();

    await app.tracker.changeZone({...ZONE, centerLat: ZONE.centerLat + 0.002});
    await app.vehicle.standStill(MINUTE_MS);

    expect(app.getLive()).toMatchObject({
      side: 'outside',
      record: {events: []},
    });
  });

  test('saves a load once if the larger zone takes the departing vehicle in', async () => {
    const app = await startTestOperation();
    await app.vehicle.driveCycles(4);
    await app.vehicle.visitZone();
    await app.vehicle.driveTo(115);
    await app.vehicle.standStill(MINUTE_MS);

    await app.tracker.changeZone({...ZONE, radiusM: 150});
    await app.vehicle.visitField();
    await app.tracker.endOperation();

    expect((await app.readRecord(app.operationId)).operation).toMatchObject({
      autoCount: 6,
      finalCount: 5,
    });
  });

  test('rejects a radius out of range', async () => {
    const {tracker} = await startTestOperation();

    await expect(tracker.changeZone({...ZONE, radiusM: 10})).rejects.toThrow(
      'radiusM',
    );
  });
});
