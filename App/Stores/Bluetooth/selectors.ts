import type { BluetoothStatus } from '../../Models/Bluetooth';
import type { RootState } from '../rootReducer';

export const selectBluetoothStatus = (state: RootState): BluetoothStatus => state.bluetooth.status;
