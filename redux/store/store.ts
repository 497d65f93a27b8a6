import {combineSlices, configureStore} from '@reduxjs/toolkit';
import type {Database} from '../../database/connection';
import type {Services} from '../../services/Services';
import type {Tracker} from '../../tracking/trackerTypes';
import {recordsApi} from '../api/recordsApi';
import {liveSlice} from '../slices/liveSlice';
import {permissionsSlice} from '../slices/permissionsSlice';
import {settingsSlice} from '../slices/settingsSlice';

/** The extra argument of every thunk and query. */
export interface AppDependencies {
  services: Services;
  database: Database;
  tracker: Tracker;
}

const rootReducer = combineSlices(
  liveSlice,
  permissionsSlice,
  settingsSlice,
  recordsApi,
);

export function createStore(dependencies: AppDependencies) {
  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: dependencies},
        // Both checks would traverse every cached record on each fix.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(recordsApi.middleware),
  });
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore['dispatch'];
