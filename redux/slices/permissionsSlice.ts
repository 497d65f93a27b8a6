import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {
  getLocationBlocker,
  type PermissionState,
} from '../../models/permissions';

const initialState: PermissionState = {
  location: 'denied',
  backgroundLocation: 'denied',
  notifications: 'denied',
  batteryExemption: 'unavailable',
  isLocationPrecise: true,
  isLocationEnabled: true,
};

export const permissionsSlice = createSlice({
  name: 'permissions',
  initialState,
  reducers: {
    setPermissions: (_state, action: PayloadAction<PermissionState>) =>
      action.payload,
  },
  selectors: {
    selectPermissions: state => state,
    selectLocationBlocker: getLocationBlocker,
  },
});

export const {setPermissions} = permissionsSlice.actions;
export const {selectLocationBlocker, selectPermissions} =
  permissionsSlice.selectors;
