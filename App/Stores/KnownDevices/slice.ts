import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { KnownDevice } from '../../Models/KnownDevice';

export interface KnownDevicesState {
  /**
   * Most recently connected first. A record belongs to one id and serial number, so an id that has
   * been used by several monitors has a record for each. Only the first of them is listed.
   */
  devices: KnownDevice[];
}

interface ConnectedDevice extends Omit<
  KnownDevice,
  'advertisedName' | 'displayName' | 'createdAt'
> {
  /** With null, the stored name remains, or a new record is named after its serial number. */
  advertisedName: string | null;
}

const initialState: KnownDevicesState = { devices: [] };

const slice = createSlice({
  name: 'knownDevices',
  initialState,
  reducers: {
    deviceRemembered(state, { payload }: PayloadAction<ConnectedDevice>) {
      const sameIdDevices = state.devices.filter(({ id }) => id === payload.id);
      const previous = sameIdDevices.find(({ serial }) => serial === payload.serial);
      // If another monitor had this id last, `payload.advertisedName` may be that monitor's name.
      const currentName = sameIdDevices[0] === previous ? payload.advertisedName : null;
      const advertisedName = currentName ?? previous?.advertisedName ?? payload.serial;
      const hasCustomName = previous && previous.displayName !== previous.advertisedName;
      state.devices = [
        {
          ...payload,
          advertisedName,
          displayName: hasCustomName ? previous.displayName : advertisedName,
          createdAt: previous?.createdAt ?? payload.lastConnectedAt,
        },
        ...state.devices.filter(device => device !== previous),
      ];
    },
    deviceLinkEnded(
      state,
      { payload }: PayloadAction<Pick<KnownDevice, 'id' | 'lastConnectedAt'>>,
    ) {
      const device = state.devices.find(({ id }) => id === payload.id);
      if (device) {
        device.lastConnectedAt = payload.lastConnectedAt;
      }
    },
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

export const { deviceRemembered, deviceLinkEnded, deviceRenamed, deviceForgotten } = slice.actions;
export const knownDevicesReducer = slice.reducer;
