import {noop} from 'es-toolkit/function/noop';
import {createDatabase} from './database/connection';
import {migrateDatabase} from './database/migrate';
import {loadSettings} from './redux/actions/settingsActions';
import {recordsApi} from './redux/api/recordsApi';
import {setLiveOperation, setLivePosition} from './redux/slices/liveSlice';
import {setPermissions} from './redux/slices/permissionsSlice';
import {selectLocalization} from './redux/slices/settingsSlice';
import {
  createStore,
  type AppDependencies,
  type AppStore,
} from './redux/store/store';
import {TEMPORARY_DIRECTORY} from './services/FileStore';
import type {Services} from './services/Services';
import {createTracker} from './tracking/createTracker';

/** Everything that lives as long as the process, with or without a UI. */
export interface AppRuntime extends AppDependencies {
  store: AppStore;
  /** Runs once, however many callers await it. It runs again after a failure. */
  initializeApp: () => Promise<void>;
}

export function createAppRuntime(services: Services): AppRuntime {
  const database = createDatabase(services.sqlDatabase);
  const tracker = createTracker(
    {
      services,
      database,
      getLocalization: () => selectLocalization(store.getState()),
    },
    {
      onOperationChange: operation =>
        store.dispatch(setLiveOperation(operation)),
      onPositionChange: position => store.dispatch(setLivePosition(position)),
      onPermissionsChange: state => store.dispatch(setPermissions(state)),
      onRecordsChange: () =>
        store.dispatch(recordsApi.util.invalidateTags(['Operation'])),
    },
  );
  const store: AppStore = createStore({services, database, tracker});
  let initialization: Promise<void> | null = null;

  async function runInitialization() {
    // Neither unreadable settings nor a leftover file may prevent counting.
    await store.dispatch(loadSettings()).catch(noop);
    await services.fileStore.delete(TEMPORARY_DIRECTORY).catch(noop);
    await services.sqlDatabase.open();
    await migrateDatabase(database);
    await tracker.initialize();
  }

  function initializeApp() {
    initialization ??= runInitialization().catch((error: unknown) => {
      initialization = null;
      throw error;
    });
    return initialization;
  }

  return {services, database, tracker, store, initializeApp};
}
