import { createSlice } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';

import type { DeviceConfig } from '../../Models/DeviceConfig';
import { sectionRead, sessionEnded, sessionResumed, sessionStarted } from '../sessionActions';

/** Values read from the monitor, never drafts. Both are null outside a session. */
interface ConfigState {
  current: DeviceConfig | null;
  /** The settings at the start of the session. */
  asFound: DeviceConfig | null;
}

const initialState: ConfigState = { current: null, asFound: null };

const slice = createSlice({
  name: 'config',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(sessionStarted, (_state, { payload }) => ({
        current: payload.config,
        asFound: payload.config,
      }))
      .addCase(sessionResumed, (state, { payload }) => {
        state.current = payload.config;
      })
      .addCase(sectionRead, (state, { payload: { section, value } }) => {
        if (state.current && !isEqual(state.current[section], value)) {
          state.current = { ...state.current, [section]: value };
        }
      })
      .addCase(sessionEnded, () => initialState),
});

export const configReducer = slice.reducer;
