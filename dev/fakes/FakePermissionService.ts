import type {
  PermissionKind,
  PermissionState,
  PermissionStatus,
} from '../../models/permissions';
import type {
  PermissionService,
  SettingsPage,
} from '../../services/PermissionService';

export const GRANTED_PERMISSIONS: PermissionState = {
  location: 'granted',
  backgroundLocation: 'granted',
  notifications: 'granted',
  batteryExemption: 'granted',
  isLocationPrecise: true,
  isLocationEnabled: true,
};

export const FRESH_INSTALL_PERMISSIONS: PermissionState = {
  ...GRANTED_PERMISSIONS,
  location: 'denied',
  backgroundLocation: 'denied',
  notifications: 'denied',
  batteryExemption: 'denied',
};

export class FakePermissionService implements PermissionService {
  state = GRANTED_PERMISSIONS;
  /** The user's answer to the next system dialog. */
  requestResult: PermissionStatus = 'granted';
  readonly openedPages: SettingsPage[] = [];

  async getState() {
    return this.state;
  }

  async request(kind: PermissionKind) {
    this.setState({[kind]: this.requestResult});
  }

  async openSettings(page: SettingsPage) {
    this.openedPages.push(page);
  }

  setState(changes: Partial<PermissionState>) {
    this.state = {...this.state, ...changes};
  }
}
