import type {PermissionKind, PermissionState} from '../models/permissions';

export type SettingsPage = PermissionKind | 'locationServices';

export interface PermissionService {
  /** Shows no dialog, and works without a UI. */
  getState(): Promise<PermissionState>;
  /** Shows the system's dialog. `getState` reports the result. */
  request(kind: PermissionKind): Promise<void>;
  openSettings(page: SettingsPage): Promise<void>;
}
