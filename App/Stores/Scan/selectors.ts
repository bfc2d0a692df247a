import type { NearbyDevice } from '../../Models/Bluetooth';
import type { RootState } from '../rootReducer';
import type { ScanProgress } from './slice';

export const selectScanProgress = (state: RootState): ScanProgress => state.scan.progress;

export const selectScannedDevices = (state: RootState): NearbyDevice[] => state.scan.devices;
