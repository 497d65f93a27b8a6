import './mockNativeLibraries';
import {AccuracyAuthorization} from 'react-native-background-geolocation';
import {GRANTED_PERMISSIONS} from '../../dev/fakes/FakePermissionService';
import {getLocationBlocker} from '../../models/permissions';
import {iosPermissionService} from '../../services/native/iosPermissionService';
import {geolocation, PROVIDER_STATE} from './mocks/geolocation';
import {permissions, permissionStatuses} from './mocks/permissions';

const {LOCATION_ALWAYS, LOCATION_WHEN_IN_USE} = permissions.PERMISSIONS.IOS;

test('reports full access, without a battery exemption', async () => {
  expect(await iosPermissionService.getState()).toEqual({
    ...GRANTED_PERMISSIONS,
    batteryExemption: 'unavailable',
  });
});

test('reports a downgrade to "While Using"', async () => {
  permissionStatuses.set(LOCATION_ALWAYS, 'blocked');

  expect(await iosPermissionService.getState()).toMatchObject({
    location: 'granted',
    backgroundLocation: 'blocked',
  });
});

test('reports approximate location', async () => {
  geolocation.getProviderState.mockResolvedValue({
    ...PROVIDER_STATE,
    accuracyAuthorization: AccuracyAuthorization.Reduced,
  });

  expect(await iosPermissionService.getState()).toMatchObject({
    isLocationPrecise: false,
  });
});

test.each([
  {enabled: false, expectedBlocker: 'services_off'},
  {enabled: true, expectedBlocker: 'no_location'},
])(
  'a blocked permission is $expectedBlocker if provider.enabled is $enabled',
  async ({enabled, expectedBlocker}) => {
    permissionStatuses.set(LOCATION_WHEN_IN_USE, 'blocked');
    geolocation.getProviderState.mockResolvedValue({
      ...PROVIDER_STATE,
      enabled,
    });

    expect(getLocationBlocker(await iosPermissionService.getState())).toBe(
      expectedBlocker,
    );
  },
);

test('a fresh install lacks the permission, not location services', async () => {
  permissionStatuses.set(LOCATION_WHEN_IN_USE, 'denied');
  geolocation.getProviderState.mockResolvedValue({
    ...PROVIDER_STATE,
    enabled: false,
  });

  expect(getLocationBlocker(await iosPermissionService.getState())).toBe(
    'no_location',
  );
});

test('requests "While Using" before "Always"', async () => {
  await iosPermissionService.request('backgroundLocation');

  expect(permissions.request.mock.calls).toEqual([
    [LOCATION_WHEN_IN_USE],
    [LOCATION_ALWAYS],
  ]);
});

test('requests alerts and sounds for notifications', async () => {
  await iosPermissionService.request('notifications');

  expect(permissions.requestNotifications).toHaveBeenCalledWith([
    'alert',
    'sound',
  ]);
});

test('opens the app settings for location services', async () => {
  await iosPermissionService.openSettings('locationServices');

  expect(permissions.openSettings).toHaveBeenCalledWith('application');
});

test('rejects if the settings do not open', async () => {
  permissions.openSettings.mockRejectedValue(new Error('Cannot open settings'));

  await expect(iosPermissionService.openSettings('location')).rejects.toThrow(
    'Cannot open settings',
  );
});
