import type {Settings} from '../../models/settings';
import {updateSettings} from '../../redux/actions/settingsActions';
import {useAppDispatch} from '../../redux/hooks/hooks';
import {useTask} from './useTask';

export function useUpdateSettings() {
  const dispatch = useAppDispatch();
  const {runTask} = useTask();
  return (changes: Partial<Settings>) =>
    runTask(() => dispatch(updateSettings(changes)));
}
