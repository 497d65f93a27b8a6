// Import this before any adapter.
import {NativeModules} from 'react-native';
import * as device from './mocks/device';
import * as dialogs from './mocks/dialogs';
import {fileSystem} from './mocks/fileSystem';
import {geolocation} from './mocks/geolocation';
import {timerModule, vibratorModule} from './mocks/kotlinModules';
import {mapbox} from './mocks/mapbox';
import {notifee} from './mocks/notifee';
import {permissions} from './mocks/permissions';
import {MockSound} from './mocks/sound';
import {sqlite} from './mocks/sqlite';

function mockLibrary(name: string, moduleExports: object) {
  jest.doMock(name, () => ({__esModule: true, ...moduleExports}));
}

NativeModules.AlarmVibratorAndroid = vibratorModule;
NativeModules.BackgroundTimerAndroid = timerModule;
// These let the libraries load, so that their real constants and helpers are used.
NativeModules.RNBackgroundGeolocation = {
  addListener() {},
  removeListeners() {},
};
NativeModules.RNDocumentPicker = {};

mockLibrary('@dr.pogodin/react-native-fs', fileSystem);
mockLibrary('@notifee/react-native', {
  ...jest.requireActual<object>('@notifee/react-native/jest-mock'),
  default: notifee,
});
mockLibrary('@op-engineering/op-sqlite', sqlite);
mockLibrary('@react-native-async-storage/async-storage', {
  createAsyncStorage: () => device.asyncStorage,
});
mockLibrary('@react-native-community/datetimepicker', {
  default: dialogs.IosPickerView,
  DateTimePickerAndroid: dialogs.androidPickerDialog,
});
mockLibrary('@react-native-documents/picker', {
  ...jest.requireActual<object>('@react-native-documents/picker'),
  ...dialogs.documentDialogs,
});
mockLibrary('@rnmapbox/maps', mapbox);
mockLibrary('@sayem314/react-native-keep-awake', {default: () => null});
mockLibrary('react-native-background-geolocation', {
  ...jest.requireActual<object>('react-native-background-geolocation'),
  default: geolocation,
});
mockLibrary('react-native-config', {Config: device.buildConfig});
mockLibrary('react-native-html-to-pdf', device.htmlToPdf);
mockLibrary('react-native-image-picker', dialogs.imagePicker);
mockLibrary('react-native-localize', device.localize);
mockLibrary('react-native-permissions', permissions);
mockLibrary('react-native-share', {default: dialogs.shareSheet});
mockLibrary('react-native-sound', {default: MockSound});
