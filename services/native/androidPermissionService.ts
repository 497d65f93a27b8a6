import {Linking} from 'react-native';
import BackgroundGeolocation from 'react-native-background-geolocation';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';
import type {PermissionKind, PermissionStatus} from '../../models/permissions';
import type {PermissionService, SettingsPage} from '../PermissionService';

type RuntimePermissionKind = Exclude<PermissionKind, 'batteryExemption'>;

const {
  ACCESS_BACKGROUND_LOCATION,
  ACCESS_COARSE_LOCATION,
  ACCESS_FINE_LOCATION,
} = PERMISSIONS.ANDROID;

async function readLocationAccess() {
  const statuses = await checkMultiple([
    ACCESS_COARSE_LOCATION,
    ACCESS_FINE_LOCATION,
    ACCESS_BACKGROUND_LOCATION,
  ]);
  const hasForegroundAccess = statuses[ACCESS_COARSE_LOCATION] === 'granted';
  return {
    hasForegroundAccess,
    // It is 'unavailable' before Android 10, where foreground access covers it.
    hasBackgroundAccess:
      hasForegroundAccess && statuses[ACCESS_BACKGROUND_LOCATION] !== 'denied',
    isApproximate:
      hasForegroundAccess && statuses[ACCESS_FINE_LOCATION] !== 'granted',
  };
}

async function requestRuntimePermission(kind: RuntimePermissionKind) {
  switch (kind) {
    case 'location': {
      // Android 12 ignores a request for fine location without coarse location.
      const statuses = await requestMultiple([
        ACCESS_COARSE_LOCATION,
        ACCESS_FINE_LOCATION,
      ]);
      return statuses[ACCESS_COARSE_LOCATION];
    }
    case 'backgroundLocation':
      return request(ACCESS_BACKGROUND_LOCATION);
    case 'notifications':
      return (await requestNotifications()).status;
  }
}

async function openBatterySettings() {
  const {deviceSettings} = BackgroundGeolocation;
  const settingsRequest = await deviceSettings.showIgnoreBatteryOptimizations();
  await deviceSettings.show(settingsRequest);
}

function openSettingsPage(page: SettingsPage): Promise<void> {
  switch (page) {
    case 'location':
    case 'backgroundLocation':
      return openSettings('application');
    case 'notifications':
      return openSettings('notifications');
    case 'locationServices':
      return Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
    case 'batteryExemption':
      return openBatterySettings();
  }
}

export function createAndroidPermissionService(): PermissionService {
  // Android reveals that a permission is blocked only in a request's result.
  const blockedKinds = new Set<PermissionKind>();

  function getStatus(
    kind: PermissionKind,
    isGranted: boolean,
  ): PermissionStatus {
    if (isGranted) {
      return 'granted';
    }
    return blockedKinds.has(kind) ? 'blocked' : 'denied';
  }

  return {
    async getState() {
      const [access, notifications, provider, isExempt] = await Promise.all([
        readLocationAccess(),
        checkNotifications(),
        BackgroundGeolocation.getProviderState(),
        BackgroundGeolocation.deviceSettings.isIgnoringBatteryOptimizations(),
      ]);
      return {
        location: getStatus('location', access.hasForegroundAccess),
        backgroundLocation: getStatus(
          'backgroundLocation',
          access.hasBackgroundAccess,
        ),
        notifications: getStatus(
          'notifications',
          notifications.status === 'granted',
        ),
        batteryExemption: getStatus('batteryExemption', isExempt),
        isLocationPrecise: !access.isApproximate,
        isLocationEnabled: provider.enabled,
      };
    },
    async request(kind) {
      if (kind === 'batteryExemption') {
        await openBatterySettings();
      } else if ((await requestRuntimePermission(kind)) === 'blocked') {
        blockedKinds.add(kind);
      }
    },
    openSettings: openSettingsPage,
  };
}
