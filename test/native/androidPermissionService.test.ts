import './mockNativeLibraries';
import {Linking} from 'react-native';
import {GRANTED_PERMISSIONS} from '../../dev/fakes/FakePermissionService';
import {createAndroidPermissionService} from '../../services/native/androidPermissionService';
import {geolocation, PROVIDER_STATE} from './mocks/geolocation';
import {permissions, permissionStatuses} from './mocks/permissions';

const {
  ACCESS_BACKGROUND_LOCATION,
  ACCESS_COARSE_LOCATION,
  ACCESS_FINE_LOCATION,
} = permissions.PERMISSIONS.ANDROID;

function readState() {
  return createAndroidPermissionService().getState();
}

test('reports full access', async () => {
  expect(await readState()).toEqual(GRANTED_PERMISSIONS);
});

test('reports approximate location', async () => {
  permissionStatuses.set(ACCESS_FINE_LOCATION, 'denied');

  expect(await readState()).toEqual({
    ...GRANTED_PERMISSIONS,
    isLocationPrecise: false,
  });
});

test('reports that location services are off', async () => {
  geolocation.getProviderState.mockResolvedValue({
    ...PROVIDER_STATE,
    enabled: false,
  });

  expect(await readState()).toEqual({
    ...GRANTED_PERMISSIONS,
    isLocationEnabled: false,
  });
});

test('reports a missing battery exemption', async () => {
  geolocation.deviceSettings.isIgnoringBatteryOptimizations.mockResolvedValue(
    false,
  );

  expect(await readState()).toEqual({
    ...GRANTED_PERMISSIONS,
    batteryExemption: 'denied',
  });
});

test.each(['granted', 'denied'] as const)(
  'before Android 10, background access is %s with foreground access',
  async status => {
    permissionStatuses.set(ACCESS_BACKGROUND_LOCATION, 'unavailable');
    permissionStatuses.set(ACCESS_COARSE_LOCATION, status);

    expect(await readState()).toMatchObject({
      location: status,
      backgroundLocation: status,
    });
  },
);

test('requests coarse and fine location together', async () => {
  await createAndroidPermissionService().request('location');

  expect(permissions.requestMultiple).toHaveBeenCalledWith([
    ACCESS_COARSE_LOCATION,
    ACCESS_FINE_LOCATION,
  ]);
});

test('remembers that a request was blocked', async () => {
  const service = createAndroidPermissionService();
  permissionStatuses.set(ACCESS_BACKGROUND_LOCATION, 'denied');
  permissions.request.mockResolvedValue('blocked');

  await service.request('backgroundLocation');

  expect(await service.getState()).toMatchObject({
    backgroundLocation: 'blocked',
  });
});

test('a grant in the system settings overrides a blocked request', async () => {
  const service = createAndroidPermissionService();
  permissionStatuses.set('notifications', 'blocked');
  await service.request('notifications');

  permissionStatuses.set('notifications', 'granted');

  expect(await service.getState()).toMatchObject({notifications: 'granted'});
});

test('requests the battery exemption in the system settings', async () => {
  await createAndroidPermissionService().request('batteryExemption');

  expect(geolocation.deviceSettings.show).toHaveBeenCalledWith(
    expect.objectContaining({action: 'IGNORE_BATTERY_OPTIMIZATIONS'}),
  );
});

test('rejects if the phone has no battery settings page', async () => {
  geolocation.deviceSettings.showIgnoreBatteryOptimizations.mockRejectedValue(
    new Error('No such screen'),
  );

  await expect(
    createAndroidPermissionService().openSettings('batteryExemption'),
  ).rejects.toThrow('No such screen');
});

test.each([
  ['backgroundLocation', 'application'],
  ['notifications', 'notifications'],
] as const)(
  'opens the settings of %s on the %s page',
  async (page, expectedType) => {
    await createAndroidPermissionService().openSettings(page);

    expect(permissions.openSettings).toHaveBeenCalledWith(expectedType);
  },
);

test('opens the system location switch', async () => {
  const sendIntent = jest.spyOn(Linking, 'sendIntent');

  await createAndroidPermissionService().openSettings('locationServices');

  expect(sendIntent).toHaveBeenCalledWith(
    'android.settings.LOCATION_SOURCE_SETTINGS',
  );
});
