import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {SettingsStore} from '../SettingsStore';

const SETTINGS_KEY = 'settings';

export function createSettingsStore(): SettingsStore {
  const storage = createAsyncStorage('tallygate');

  return {
    read: () => storage.getItem(SETTINGS_KEY),
    write: json => storage.setItem(SETTINGS_KEY, json),
  };
}
