import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { KnownDevice } from '../../Models/KnownDevice';

export interface KnownDevicesState {
  devices: KnownDevice[];
}

const initialState: KnownDevicesState = { devices: [] };

const slice = createSlice({
  name: 'knownDevices',
  initialState,
  reducers: {
    /** A blank `displayName` restores the advertised name. */
    deviceRenamed(state, { payload }: PayloadAction<{ id: string; displayName: string }>) {
      const device = state.devices.find(({ id }) => id === payload.id);
      if (device) {
        device.displayName = payload.displayName.trim() || device.advertisedName;
      }
    },
    deviceForgotten(state, { payload: deviceId }: PayloadAction<string>) {
      state.devices = state.devices.filter(({ id }) => id !== deviceId);
    },
  },
});

export const { deviceRenamed, deviceForgotten } = slice.actions;
export const knownDevicesReducer = slice.reducer;
