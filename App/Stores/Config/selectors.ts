import type { DeviceConfig } from '../../Models/DeviceConfig';
import { requireSessionValue } from '../requireSessionValue';
import type { RootState } from '../rootReducer';

export const selectDeviceConfig = (state: RootState): DeviceConfig =>
  requireSessionValue(state.config.current, 'config.current');

export const selectAsFoundConfig = (state: RootState): DeviceConfig =>
  requireSessionValue(state.config.asFound, 'config.asFound');
