import {
  getDefaultSettings,
  settingsSchema,
  type Settings,
} from '../../models/settings';
import {setDeviceLocale, setSettings} from '../slices/settingsSlice';
import {createCommand} from './createCommand';

/** The region's defaults stay in effect if the stored settings are unreadable. */
export const loadSettings = createCommand(async ({services, dispatch}) => {
  const deviceLocale = services.getDeviceLocale();
  const defaults = getDefaultSettings(deviceLocale);
  dispatch(setDeviceLocale(deviceLocale));
  dispatch(setSettings(defaults));

  const json = (await services.settingsStore.read()) ?? '{}';
  const storedSettings = settingsSchema.partial().parse(JSON.parse(json));
  dispatch(setSettings({...defaults, ...storedSettings}));
});

/** Applies `changes` at once, and reverts them if they cannot be stored. */
export const updateSettings = createCommand(
  async ({services, dispatch, settings}, changes: Partial<Settings>) => {
    const updatedSettings = {...settings, ...changes};
    dispatch(setSettings(updatedSettings));
    try {
      await services.settingsStore.write(JSON.stringify(updatedSettings));
    } catch (error) {
      dispatch(setSettings(settings));
      throw error;
    }
  },
);
