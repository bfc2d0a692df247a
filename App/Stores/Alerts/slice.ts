import { createSlice, isAnyOf, original } from '@reduxjs/toolkit';

import { EMPTY_ALERT_LOG, updateAlertLog, type AlertLog } from '../../Models/AlertLog';
import { STALE_TIMEOUT_MS } from '../../Models/LiveFrame';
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
  lastFrameTs: number;
}

const initialState: AlertsState = { log: EMPTY_ALERT_LOG, channelsEnabled: [], lastFrameTs: 0 };

const slice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(frameReceived, (state, { payload: frame }) => {
        const { log, channelsEnabled, lastFrameTs } = original(state)!;
        const isAfterOutage = frame.ts - lastFrameTs > STALE_TIMEOUT_MS;
        state.log = updateAlertLog(log, frame, channelsEnabled, isAfterOutage);
        state.lastFrameTs = frame.ts;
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
