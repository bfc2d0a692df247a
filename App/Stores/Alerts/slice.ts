import { createSlice, isAnyOf, original } from '@reduxjs/toolkit';

import { EMPTY_ALERT_LOG, updateAlertLog, type AlertLog } from '../../Models/AlertLog';
import {
  frameReceived,
  isSessionBoundary,
  sectionRead,
  sessionResumed,
  sessionStarted,
} from '../sessionActions';

interface AlertsState {
  log: AlertLog;
  /** The monitor's setting, tracked here because a reducer cannot read another slice. */
  channelsEnabled: boolean[];
}

const initialState: AlertsState = { log: EMPTY_ALERT_LOG, channelsEnabled: [] };

const slice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(frameReceived, (state, { payload: frame }) => {
        const { log, channelsEnabled } = original(state)!;
        state.log = updateAlertLog(log, frame, channelsEnabled);
      })
      .addCase(sectionRead, (state, { payload }) => {
        if (payload.section === 'thermocouples') {
          state.channelsEnabled = payload.value.channelsEnabled;
        }
      })
      .addMatcher(isSessionBoundary, () => initialState)
      .addMatcher(isAnyOf(sessionStarted, sessionResumed), (state, { payload }) => {
        state.channelsEnabled = payload.config.thermocouples.channelsEnabled;
      }),
});

export const alertsReducer = slice.reducer;
