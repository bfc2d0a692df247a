import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ConnectionState, ConnectionTarget } from '../../Models/Connection';
import type { DeviceInfo } from '../../Models/DeviceInfo';
import { sessionEnded, sessionResumed, sessionStarted } from '../sessionActions';

interface ConnectionSliceState {
  state: ConnectionState;
  /** Null while `state` is idle. */
  target: ConnectionTarget | null;
  /** Null outside a session. */
  info: DeviceInfo | null;
  rssi: number | null;
}

const initialState: ConnectionSliceState = {
  state: { status: 'idle' },
  target: null,
  info: null,
  rssi: null,
};

const slice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    connectionRequested: (_connection, action: PayloadAction<ConnectionTarget>) => ({
      ...initialState,
      state: { status: 'connecting', step: 'connecting' },
      target: action.payload,
    }),
    connectionStateChanged(connection, action: PayloadAction<ConnectionState>) {
      connection.state = action.payload;
      if (action.payload.status !== 'connected') {
        connection.rssi = null;
      }
    },
    rssiRead(connection, action: PayloadAction<number | null>) {
      connection.rssi = action.payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionStarted, (_connection, { payload: { target, info } }) => ({
        state: { status: 'connected' },
        target,
        info,
        rssi: null,
      }))
      .addCase(sessionResumed, (connection, { payload }) => {
        connection.state = { status: 'connected' };
        connection.info = payload.info;
      })
      .addCase(sessionEnded, () => initialState),
});

export const { connectionRequested, connectionStateChanged, rssiRead } = slice.actions;
export const connectionReducer = slice.reducer;
