import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {
  getDefaultSettings,
  type DeviceLocale,
  type Settings,
} from '../../models/settings';
import {createLocalization} from '../../utils/localization';

interface SettingsState {
  settings: Settings;
  deviceLocale: DeviceLocale;
}

/** In effect only until `loadSettings` has read the device's locale. */
const INITIAL_LOCALE: DeviceLocale = {
  languageCode: 'en',
  countryCode: 'GB',
  currencyCode: null,
  uses24HourClock: true,
};

const initialState: SettingsState = {
  settings: getDefaultSettings(INITIAL_LOCALE),
  deviceLocale: INITIAL_LOCALE,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    setSettings(state, action: PayloadAction<Settings>) {
      state.settings = action.payload;
    },
    setDeviceLocale(state, action: PayloadAction<DeviceLocale>) {
      // Assigning by property keeps the reference when nothing has changed.
      Object.assign(state.deviceLocale, action.payload);
    },
  },
  selectors: {
    selectSettings: state => state.settings,
    selectLocalization: createSelector(
      (state: SettingsState) => state.deviceLocale,
      (state: SettingsState) => state.settings.language,
      (state: SettingsState) => state.settings.areaUnit,
      (deviceLocale, language, areaUnit) =>
        createLocalization(deviceLocale, {language, areaUnit}),
    ),
  },
});

export const {setDeviceLocale, setSettings} = settingsSlice.actions;
export const {selectLocalization, selectSettings} = settingsSlice.selectors;
