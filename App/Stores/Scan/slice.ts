import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { NearbyDevice } from '../../Models/Bluetooth';
import type { TransportErrorCode } from '../../Models/Connection';
import { bluetoothStatusChanged } from '../Bluetooth/slice';

export type ScanProgress =
  /** No scan has run, or the last one was interrupted. */
  | { status: 'idle' }
  | { status: 'scanning' }
  | { status: 'completed' }
  | { status: 'failed'; errorCode: TransportErrorCode };

interface ScanState {
  progress: ScanProgress;
  /** Every monitor seen by the latest scan, remembered or not, in display order. */
  devices: NearbyDevice[];
}

const initialState: ScanState = { progress: { status: 'idle' }, devices: [] };

function clearScanError(state: ScanState): void {
  if (state.progress.status === 'failed') {
    state.progress = { status: 'idle' };
  }
}

const slice = createSlice({
  name: 'scan',
  initialState,
  reducers: {
    scanStarted: (): ScanState => ({ progress: { status: 'scanning' }, devices: [] }),
    scanResultsChanged(state, action: PayloadAction<NearbyDevice[]>) {
      state.devices = action.payload;
    },
    scanEnded(state, action: PayloadAction<ScanProgress>) {
      state.progress = action.payload;
    },
    scanSignalsExpired(state) {
      state.devices.forEach(device => (device.rssi = null));
    },
    scanErrorCleared: clearScanError,
  },
  extraReducers: builder => builder.addCase(bluetoothStatusChanged, clearScanError),
});

export const { scanStarted, scanResultsChanged, scanEnded, scanSignalsExpired, scanErrorCleared } =
  slice.actions;
export const scanReducer = slice.reducer;
