import {del, get, set} from 'idb-keyval';
import type {PermissionState} from '../../models/permissions';
import {FRESH_INSTALL_PERMISSIONS} from '../fakes/FakePermissionService';

const STORAGE_KEY = 'device';

/** What the simulated phone keeps across a page reload. */
interface DeviceState {
  databaseBytes: Uint8Array | null;
  files: Map<string, Uint8Array>;
  nowMs: number;
  permissions: PermissionState;
}

export async function readDeviceState(): Promise<DeviceState> {
  const storedState = await get<DeviceState>(STORAGE_KEY);
  return (
    storedState ?? {
      databaseBytes: null,
      files: new Map(),
      nowMs: 0,
      permissions: FRESH_INSTALL_PERMISSIONS,
    }
  );
}

export function writeDeviceState(state: DeviceState): Promise<void> {
  return set(STORAGE_KEY, state);
}

export function deleteDeviceState(): Promise<void> {
  localStorage.clear();
  return del(STORAGE_KEY);
}
