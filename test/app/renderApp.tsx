import {act, render} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {App} from '../../App';
import {listRecentOperations} from '../../database/operationRepository';
import {
  createFakeServices,
  type FakeServices,
} from '../../dev/fakes/createFakeServices';
import {createMemoryDatabase} from '../../dev/fakes/createMemoryDatabase';
import type {OperationSetup} from '../../models/operation';
import type {Settings} from '../../models/settings';
import {createAppRuntime} from '../../runtime';
import {buildSetup} from '../builders';
import {createTestVehicle} from '../createTestVehicle';
import {seedDatabase, type SeedData} from '../seedDatabase';
import {flushUpdates} from './userActions';

const PHONE_METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, bottom: 34, left: 0, right: 0},
};

export const NO_RECORDS: SeedData = {vehicles: [], farms: []};

interface AppOptions extends SeedData {
  settings?: Partial<Settings>;
  /** Changes the fakes before the app starts. */
  prepareDevice?: (services: FakeServices) => unknown;
}

export type TestApp = Awaited<ReturnType<typeof renderApp>>;

beforeEach(() => {
  jest.useFakeTimers();
  Dimensions.set({window: {...PHONE_METRICS.frame, scale: 3, fontScale: 1}});
});
afterEach(() => jest.clearAllTimers());

/** Mounts the real app, past onboarding, on fakes and a fresh in-memory database. */
export async function renderApp({
  settings,
  prepareDevice,
  ...seedData
}: AppOptions = {}) {
  const {database, sqlDatabase} = await createMemoryDatabase();
  await seedDatabase(database, seedData);
  const services = createFakeServices(sqlDatabase);
  services.settingsStore.json = JSON.stringify({
    hasCompletedOnboarding: true,
    ...settings,
  });
  await prepareDevice?.(services);

  const runtime = createAppRuntime(services);
  render(<App runtime={runtime} initialMetrics={PHONE_METRICS} />);
  await flushUpdates();

  const vehicle = createTestVehicle(services, 0);
  return {
    ...services,
    runtime,
    driveCycles: wrapInAct(vehicle.driveCycles),
    driveTo: wrapInAct(vehicle.driveTo),
    standStill: wrapInAct(vehicle.standStill),
    replayFixes: wrapInAct(
      services.locationSource.replayFixes.bind(services.locationSource),
    ),
    advanceClock: wrapInAct(services.clock.advanceBy.bind(services.clock)),
    /** Returns the ended operations, newest first. */
    readOperations: () => listRecentOperations(runtime.database, 100),
    readLastSharedText: async () => {
      const path = services.shareService.sharedFiles.at(-1)?.path ?? '';
      return Buffer.from(await services.fileStore.readBytes(path)).toString();
    },
  };
}

/** Mounts the app on Live Operation, with the vehicle at the zone centre. */
export async function renderLiveOperation(
  setup: Partial<OperationSetup> = {},
  options?: AppOptions,
) {
  const app = await renderApp(options);
  await act(() => app.runtime.tracker.startOperation(buildSetup(setup)));
  await app.standStill(5_000);
  return app;
}

function wrapInAct<Argument>(action: (argument: Argument) => Promise<void>) {
  return async (argument: Argument) => {
    await act(() => action(argument));
    await flushUpdates();
  };
}
