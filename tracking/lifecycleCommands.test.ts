import {deleteFarm} from '../database/farmRepository';
import {
  buildRecord,
  buildSetup,
  buildVehicle,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  START_AT,
} from '../test/builders';
import {
  createTestTracker,
  createUninitializedTracker,
  flushPromises,
  restartProcess,
  startTestOperation,
} from '../test/createTestTracker';

describe('initialize', () => {
  test('is the first to use the database and the location source', async () => {
    const app = await createUninitializedTracker();
    const execute = jest.spyOn(app.sqlDatabase, 'execute');
    const stop = jest.spyOn(app.locationSource, 'stop');

    app.tracker.watchPosition()();
    await flushPromises();

    expect(execute).not.toHaveBeenCalled();
    expect(stop).not.toHaveBeenCalled();
  });

  test('stops a location source that an earlier process left on', async () => {
    const app = await createUninitializedTracker();
    const stop = jest.spyOn(app.locationSource, 'stop');

    await app.tracker.initialize();

    expect(stop).toHaveBeenCalledTimes(1);
  });

  test('resumes the active operation with the side unknown', async () => {
    const app = await startTestOperation();
    await app.vehicle.visitZone();

    const nextApp = await restartProcess(app);

    expect(nextApp.getLive()).toMatchObject({
      side: 'unknown',
      record: {operation: {id: app.operationId}},
    });
    expect(nextApp.locationSource.request?.isPersistent).toBe(true);
  });

  test('keeps the minimum count interval across a restart', async () => {
    const app = await startTestOperation();
    await app.vehicle.driveTo(80);
    const nextApp = await restartProcess(app);

    await nextApp.vehicle.driveTo(0);
    await nextApp.vehicle.driveTo(80);

    const {events} = await nextApp.readRecord(app.operationId);
    expect(events.map(event => event.counted)).toEqual([true, false, false]);
  });
});

describe('startOperation', () => {
  test("stores the name snapshot, the vehicle's price and the local date", async () => {
    const price = {
      basis: 'load',
      amountMicros: 42_000_000,
      currency: 'EUR',
    } as const;

    const app = await startTestOperation(
      {farmId: 'farm-1', fieldId: 'field-1'},
      {vehicles: [buildVehicle({price})]},
    );

    expect((await app.readRecord(app.operationId)).operation).toMatchObject({
      price,
      localDate: '2027-03-17',
      utcOffsetMin: 60,
      snapshot: {
        vehicle: {plate: 'AB-123'},
        farmName: 'Oakridge Farm',
        fieldName: 'Long Acre',
        areaHa: 13.2,
      },
    });
  });

  test('rejects the second of two simultaneous calls', async () => {
    const {tracker} = await createTestTracker();

    const results = await Promise.allSettled([
      tracker.startOperation(buildSetup()),
      tracker.startOperation(buildSetup()),
    ]);

    expect(results.map(result => result.status)).toEqual([
      'fulfilled',
      'rejected',
    ]);
  });

  test('rejects without "always" permission', async () => {
    const app = await createTestTracker();
    app.permissionService.setState({backgroundLocation: 'denied'});

    await expect(app.tracker.startOperation(buildSetup())).rejects.toThrow(
      'no_background_location',
    );

    expect(app.getLive()).toBeNull();
    expect(app.locationSource.request).toBeNull();
  });

  test('keeps storing counts after its farm is deleted', async () => {
    const app = await startTestOperation({
      farmId: 'farm-1',
      fieldId: 'field-1',
    });

    await deleteFarm(app.database, 'farm-1');
    await app.vehicle.driveCycles(1);

    expect((await app.readRecord(app.operationId)).operation).toMatchObject({
      finalCount: 1,
      fieldId: null,
      snapshot: {fieldName: 'Long Acre'},
    });
  });
});

describe('endOperation', () => {
  test('stores the ended operation with its warnings', async () => {
    const app = await startTestOperation();
    await app.vehicle.visitZone();

    await app.tracker.endOperation();

    expect((await app.readRecord(app.operationId)).operation).toMatchObject({
      status: 'ended',
      endedAt: app.clock.now(),
      savedAt: null,
      warnings: [{code: 'zero_counts'}, {code: 'side_mismatch'}],
    });
  });

  test('turns off location and the notifications of a running operation', async () => {
    const app = await startTestOperation();

    await app.tracker.endOperation();
    await app.clock.advanceBy(5 * MINUTE_MS);
    await flushPromises();

    expect(app.getLive()).toBeNull();
    expect(app.locationSource.request).toBeNull();
    expect(app.notificationService.displayed.size).toBe(0);
    expect(app.notificationService.scheduled.size).toBe(0);
  });

  test('applies a certain finding', async () => {
    const app = await startTestOperation();
    await app.vehicle.driveCycles(5);
    await app.vehicle.driveTo(-400);

    await app.tracker.endOperation();

    expect(await app.readRecord(app.operationId)).toMatchObject({
      operation: {autoCount: 6, finalCount: 5},
      corrections: [{cause: 'drive_through', revokedAt: null}],
    });
  });

  test('succeeds after the clock was set to before the start', async () => {
    const app = await startTestOperation();
    await app.tracker.setPaused(true);
    app.clock.setTime(START_AT - HOUR_MS);

    await app.tracker.endOperation();

    expect((await app.readRecord(app.operationId)).operation.endedAt).toBe(
      START_AT,
    );
  });

  test('rejects a second call', async () => {
    const {tracker} = await startTestOperation();
    await tracker.endOperation();

    await expect(tracker.endOperation()).rejects.toThrow('must be active');
  });
});

describe('continueOperation', () => {
  test('counts on from the stored count', async () => {
    const app = await startTestOperation();
    await app.vehicle.driveCycles(1);
    await app.tracker.endOperation();

    await app.tracker.continueOperation(app.operationId);
    await app.vehicle.driveCycles(1);

    expect((await app.readRecord(app.operationId)).operation).toMatchObject({
      status: 'active',
      endedAt: null,
      finalCount: 2,
    });
  });

  test('does not count a crossing made while the operation was ended', async () => {
    const app = await startTestOperation();
    await app.vehicle.visitZone();
    await app.tracker.endOperation();
    await app.vehicle.driveTo(200);

    await app.tracker.continueOperation(app.operationId);
    await app.vehicle.standStill(10 * SECOND_MS);

    expect(app.getLive()).toMatchObject({
      side: 'outside',
      record: {events: []},
    });
  });

  test.each([
    [2 * HOUR_MS - 1, 0],
    [2 * HOUR_MS, 2 * HOUR_MS],
  ])('after %i ms stores a pause of %i ms', async (endedMs, expectedMs) => {
    const app = await startTestOperation();
    await app.tracker.endOperation();
    await app.clock.advanceBy(endedMs);

    await app.tracker.continueOperation(app.operationId);

    expect(app.getLive()?.record.operation.pausedDurationMs).toBe(expectedMs);
  });

  test('stores the time of another operation as a pause', async () => {
    const app = await startTestOperation();
    await app.clock.advanceBy(MINUTE_MS);
    await app.tracker.endOperation();
    await app.tracker.startOperation(buildSetup());
    await app.clock.advanceBy(30 * MINUTE_MS);
    await app.tracker.endOperation();

    await app.tracker.continueOperation(app.operationId);

    expect(app.getLive()?.record.operation.pausedDurationMs).toBe(
      30 * MINUTE_MS,
    );
  });

  test('rejects a saved operation', async () => {
    const {tracker} = await createTestTracker({
      records: [buildRecord(1, {id: 'saved'})],
    });

    await expect(tracker.continueOperation('saved')).rejects.toThrow('savedAt');
  });

  test('rejects while another operation is active', async () => {
    const {tracker} = await startTestOperation(
      {},
      {records: [buildRecord(1, {id: 'unsaved', savedAt: null})]},
    );

    await expect(tracker.continueOperation('unsaved')).rejects.toThrow(
      'activeOperationId',
    );
  });
});
