import BackgroundGeolocation, {
  AccuracyAuthorization,
} from 'react-native-background-geolocation';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  type PermissionStatus as LibraryStatus,
} from 'react-native-permissions';
import type {PermissionStatus} from '../../models/permissions';
import type {PermissionService} from '../PermissionService';

const {LOCATION_ALWAYS, LOCATION_WHEN_IN_USE} = PERMISSIONS.IOS;

function toPermissionStatus(status: LibraryStatus): PermissionStatus {
  return status === 'limited' ? 'granted' : status;
}

export const iosPermissionService: PermissionService = {
  async getState() {
    const [location, backgroundLocation, notifications, provider] =
      await Promise.all([
        check(LOCATION_WHEN_IN_USE),
        check(LOCATION_ALWAYS),
        checkNotifications(),
        BackgroundGeolocation.getProviderState(),
      ]);
    const isApproximate =
      location === 'granted' &&
      provider.accuracyAuthorization === AccuracyAuthorization.Reduced;
    return {
      location: toPermissionStatus(location),
      backgroundLocation: toPermissionStatus(backgroundLocation),
      notifications: toPermissionStatus(notifications.status),
      batteryExemption: 'unavailable',
      isLocationPrecise: !isApproximate,
      // With location services off, iOS always reports a blocked permission.
      // `provider.enabled` alone can also be false before the first request.
      isLocationEnabled: provider.enabled || location !== 'blocked',
    };
  },

  async request(kind) {
    switch (kind) {
      case 'location':
        await request(LOCATION_WHEN_IN_USE);
        break;
      case 'backgroundLocation':
        // Requested first, 'always' would report a provisional grant as granted.
        await request(LOCATION_WHEN_IN_USE);
        await request(LOCATION_ALWAYS);
        break;
      case 'notifications':
        await requestNotifications(['alert', 'sound']);
        break;
      case 'batteryExemption':
        break;
    }
  },

  openSettings: page =>
    openSettings(page === 'notifications' ? 'notifications' : 'application'),
};
