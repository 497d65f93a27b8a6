import {createDatabase} from '../database/connection';
import {findOperationRecord} from '../database/operationRecords';
import {createFakeServices} from '../dev/fakes/createFakeServices';
import {createMemoryDatabase} from '../dev/fakes/createMemoryDatabase';
import {FakeClock} from '../dev/fakes/FakeClock';
import type {FakeSqlDatabase} from '../dev/fakes/FakeSqlDatabase';
import type {OperationSetup} from '../models/operation';
import type {PermissionState} from '../models/permissions';
import {createTracker} from '../tracking/createTracker';
import type {LiveOperation, LivePosition} from '../tracking/trackerTypes';
import {buildLocalization, buildSetup} from './builders';
import {createTestVehicle} from './createTestVehicle';
import {seedDatabase, type SeedData} from './seedDatabase';

export type TestTracker = ReturnType<typeof createProcess>;

/** One process of the app, before `tracker.initialize()`. */
function createProcess(
  sqlDatabase: FakeSqlDatabase,
  clock: FakeClock,
  distanceM: number,
) {
  const services = createFakeServices(sqlDatabase, clock);
  const database = createDatabase(sqlDatabase);
  const localization = buildLocalization();
  const getLocalization = jest.fn(() => localization);
  const listener = {
    onOperationChange: jest.fn<void, [LiveOperation | null]>(),
    onPositionChange: jest.fn<void, [LivePosition]>(),
    onPermissionsChange: jest.fn<void, [PermissionState]>(),
    onRecordsChange: jest.fn<void, []>(),
  };

  return {
    ...services,
    database,
    getLocalization,
    listener,
    localization,
    tracker: createTracker({services, database, getLocalization}, listener),
    vehicle: createTestVehicle(services, distanceM),
    /** The state that the screens last received. */
    getLive: () => listener.onOperationChange.mock.lastCall?.[0] ?? null,
    readRecord: async (operationId: string) => {
      const record = await findOperationRecord(database, operationId);
      if (!record) {
        throw new Error(`operationId must be stored, received ${operationId}`);
      }
      return record;
    },
    changePermissions: (changes: Partial<PermissionState>) => {
      services.permissionService.setState(changes);
      return services.locationSource.emitProviderChange();
    },
  };
}

/** Lets the device calls finish that the tracker does not await. */
export function flushPromises(): Promise<void> {
  return new Promise(resolve => setImmediate(resolve));
}

/** A tracker on a seeded database, not yet initialized. The vehicle is in the zone. */
export async function createUninitializedTracker(seedData?: SeedData) {
  const {database, sqlDatabase} = await createMemoryDatabase();
  await seedDatabase(database, seedData);
  return createProcess(sqlDatabase, new FakeClock(), 0);
}

export async function createTestTracker(seedData?: SeedData) {
  const app = await createUninitializedTracker(seedData);
  await app.tracker.initialize();
  await flushPromises();
  return app;
}

/** A test tracker with an active operation that has received no fix. */
export async function startTestOperation(
  setup: Partial<OperationSetup> = {},
  seedData?: SeedData,
) {
  const app = await createTestTracker(seedData);
  const operationId = await app.tracker.startOperation(buildSetup(setup));
  await flushPromises();
  return {...app, operationId};
}

/** Kills the process of `app`, and starts another on what it had committed. */
export async function restartProcess(app: TestTracker): Promise<TestTracker> {
  const {connection} = app.sqlDatabase;
  // The savepoint makes ROLLBACK valid whether or not a transaction is open.
  connection.run('SAVEPOINT process_kill; ROLLBACK');
  const {sqlDatabase} = await createMemoryDatabase(connection.export());
  connection.close();
  const nextApp = createProcess(
    sqlDatabase,
    new FakeClock(app.clock.now()),
    app.vehicle.getDistanceM(),
  );
  nextApp.permissionService.state = app.permissionService.state;
  await nextApp.tracker.initialize();
  await flushPromises();
  return nextApp;
}
