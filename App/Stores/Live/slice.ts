import { createSlice } from '@reduxjs/toolkit';

import type { LiveFrame } from '../../Models/LiveFrame';
import { frameReceived, isSessionBoundary, sessionResumed } from '../sessionActions';

interface LiveState {
  /** Null until the session's first frame. */
  frame: LiveFrame | null;
  /** True when no frame has arrived for `STALE_TIMEOUT_MS`, or `frame` is from an earlier link. */
  isOutdated: boolean;
}

const initialState: LiveState = { frame: null, isOutdated: false };

const slice = createSlice({
  name: 'live',
  initialState,
  reducers: {
    framesTimedOut(state) {
      state.isOutdated = true;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(frameReceived, (_state, action) => ({ frame: action.payload, isOutdated: false }))
      .addCase(sessionResumed, state => {
        state.isOutdated = true;
      })
      .addMatcher(isSessionBoundary, () => initialState),
});

export const { framesTimedOut } = slice.actions;
export const liveReducer = slice.reducer;
