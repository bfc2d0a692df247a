import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { BluetoothStatus } from '../../Models/Bluetooth';

interface BluetoothSliceState {
  status: BluetoothStatus;
}

const initialState: BluetoothSliceState = { status: 'unknown' };

const slice = createSlice({
  name: 'bluetooth',
  initialState,
  reducers: {
    bluetoothStatusChanged(state, action: PayloadAction<BluetoothStatus>) {
      state.status = action.payload;
    },
  },
});

export const { bluetoothStatusChanged } = slice.actions;
export const bluetoothReducer = slice.reducer;
