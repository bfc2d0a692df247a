import type { KnownDevice } from '../../Models/KnownDevice';
import type { RootState } from '../rootReducer';

/** Most recently connected first. */
export const selectKnownDevices = (state: RootState): KnownDevice[] => state.knownDevices.devices;

export const selectKnownDevice = (state: RootState, deviceId: string): KnownDevice | undefined =>
  state.knownDevices.devices.find(({ id }) => id === deviceId);
