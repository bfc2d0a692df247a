import type { ConnectionState, ConnectionTarget } from '../../Models/Connection';
import type { DeviceInfo } from '../../Models/DeviceInfo';
import { selectKnownDevice } from '../KnownDevices/selectors';
import { requireSessionValue } from '../requireSessionValue';
import type { RootState } from '../rootReducer';

export const selectConnectionState = (state: RootState): ConnectionState => state.connection.state;

export const selectConnectionTarget = (state: RootState): ConnectionTarget | null =>
  state.connection.target;

/** True from the first successful read until the session ends, also while the link is down. */
export const selectHasSession = (state: RootState): boolean => state.connection.info !== null;

export const selectIsConnected = (state: RootState): boolean =>
  state.connection.state.status === 'connected';

export const selectIsDemo = (state: RootState): boolean => state.connection.target?.isDemo ?? false;

export const selectDeviceInfo = (state: RootState): DeviceInfo =>
  requireSessionValue(state.connection.info, 'connection.info');

export const selectRssi = (state: RootState): number | null => state.connection.rssi;

/** The name of the targeted monitor, or an empty string while idle. */
export function selectDisplayName(state: RootState): string {
  const { target } = state.connection;
  if (!target) {
    return '';
  }
  return selectKnownDevice(state, target.id)?.displayName ?? target.advertisedName;
}
