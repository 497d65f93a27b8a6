import type {Settings} from '../../models/settings';
import type {Clock} from '../../services/Clock';
import type {Localization} from '../../utils/localization';
import {recordsApi, type RecordTag} from '../api/recordsApi';
import {selectLocalization, selectSettings} from '../slices/settingsSlice';
import type {AppDependencies, AppDispatch, RootState} from '../store/store';

interface CommandContext extends AppDependencies {
  clock: Clock;
  dispatch: AppDispatch;
  localization: Localization;
  settings: Settings;
}

/**
 * Returns a thunk creator for `execute`. The thunk rejects if `execute` does,
 * and otherwise refetches the queries that provide `invalidatedTags`.
 */
export function createCommand<Parameters extends unknown[], Result>(
  execute: (
    context: CommandContext,
    ...parameters: Parameters
  ) => Promise<Result>,
  invalidatedTags: RecordTag[] = [],
) {
  return (...parameters: Parameters) =>
    async (
      dispatch: AppDispatch,
      getState: () => RootState,
      dependencies: AppDependencies,
    ) => {
      const context = {
        ...dependencies,
        clock: dependencies.services.clock,
        dispatch,
        localization: selectLocalization(getState()),
        settings: selectSettings(getState()),
      };
      const result = await execute(context, ...parameters);
      dispatch(recordsApi.util.invalidateTags(invalidatedTags));
      return result;
    };
}
