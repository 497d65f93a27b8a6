import type * as Library from 'react-native-permissions';
import type {Permission, PermissionStatus} from 'react-native-permissions';
import {PERMISSIONS} from 'react-native-permissions/mock';
import {mockFunction} from './mockFunction';

type Api = typeof Library;

/** A permission without an entry is granted. */
export const permissionStatuses = new Map<
  Permission | 'notifications',
  PermissionStatus
>();

function getStatus(permission: Permission | 'notifications') {
  return permissionStatuses.get(permission) ?? 'granted';
}

async function getStatuses(names: Permission[]) {
  const entries = names.map(name => [name, getStatus(name)]);
  return Object.fromEntries(entries) as Record<Permission, PermissionStatus>;
}

async function getNotificationStatus() {
  return {status: getStatus('notifications'), settings: {}};
}

export const permissions = {
  PERMISSIONS,
  check: mockFunction<Api['check']>(async name => getStatus(name)),
  request: mockFunction<Api['request']>(async name => getStatus(name)),
  checkMultiple: mockFunction<Api['checkMultiple']>(getStatuses),
  requestMultiple: mockFunction<Api['requestMultiple']>(getStatuses),
  checkNotifications: mockFunction<Api['checkNotifications']>(
    getNotificationStatus,
  ),
  requestNotifications: mockFunction<Api['requestNotifications']>(
    getNotificationStatus,
  ),
  openSettings: mockFunction<Api['openSettings']>(async () => {}),
};

beforeEach(() => {
  permissionStatuses.clear();
});
