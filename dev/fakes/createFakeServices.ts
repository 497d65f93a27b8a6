import type {DeviceLocale} from '../../models/settings';
import type {Services} from '../../services/Services';
import {FakeClock} from './FakeClock';
import {FakeFeedbackPlayer} from './FakeFeedbackPlayer';
import {FakeFileStore} from './FakeFileStore';
import {FakeLocationSource} from './FakeLocationSource';
import {FakeNotificationService} from './FakeNotificationService';
import {FakePdfRenderer} from './FakePdfRenderer';
import {FakePermissionService} from './FakePermissionService';
import {FakePicker} from './FakePicker';
import {FakeSettingsStore} from './FakeSettingsStore';
import {FakeShareService} from './FakeShareService';
import type {FakeSqlDatabase} from './FakeSqlDatabase';

export const BRITISH_LOCALE: DeviceLocale = {
  languageCode: 'en',
  countryCode: 'GB',
  currencyCode: 'GBP',
  uses24HourClock: true,
};

export type FakeServices = ReturnType<typeof createFakeServices>;

/** Imports no React Native module, so that Node scripts can use it too. */
export function createFakeServices(
  sqlDatabase: FakeSqlDatabase,
  clock = new FakeClock(),
) {
  const fileStore = new FakeFileStore();
  // These components draw nothing. A test finds them by type and reads their props.
  const components: Pick<
    Services,
    'DateTimePicker' | 'KeepAwake' | 'SatelliteMap'
  > = {
    DateTimePicker: () => null,
    KeepAwake: () => null,
    SatelliteMap: null,
  };

  return {
    ...components,
    backgroundTimer: clock,
    clock,
    documentPicker: new FakePicker(),
    feedbackPlayer: new FakeFeedbackPlayer(),
    fileStore,
    locationSource: new FakeLocationSource(clock),
    notificationService: new FakeNotificationService(),
    pdfRenderer: new FakePdfRenderer(fileStore),
    permissionService: new FakePermissionService(),
    photoPicker: new FakePicker(),
    settingsStore: new FakeSettingsStore(),
    shareService: new FakeShareService(),
    sqlDatabase,
    getDeviceLocale: () => BRITISH_LOCALE,
  } satisfies Services;
}
