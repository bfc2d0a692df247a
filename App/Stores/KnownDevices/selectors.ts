import { createSelector } from '@reduxjs/toolkit';
import uniqBy from 'lodash/uniqBy';

import type { KnownDevice } from '../../Models/KnownDevice';
import type { RootState } from '../rootReducer';

/** Most recently connected first, one for each id. */
export const selectKnownDevices = createSelector(
  [(state: RootState) => state.knownDevices.devices],
  (devices): KnownDevice[] => uniqBy(devices, 'id'),
);

export const selectKnownDevice = (state: RootState, deviceId: string): KnownDevice | undefined =>
  state.knownDevices.devices.find(({ id }) => id === deviceId);
