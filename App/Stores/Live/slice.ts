import { createSlice } from '@reduxjs/toolkit';

import type { LiveFrame } from '../../Models/LiveFrame';
import { frameReceived, isSessionBoundary } from '../sessionActions';

interface LiveState {
  /** Null until the session's first frame. */
  frame: LiveFrame | null;
  /** True when no frame has arrived for `STALE_TIMEOUT_MS`. */
  hasTimedOut: boolean;
}

const initialState: LiveState = { frame: null, hasTimedOut: false };

const slice = createSlice({
  name: 'live',
  initialState,
  reducers: {
    framesTimedOut(state) {
      state.hasTimedOut = true;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(frameReceived, (_state, action) => ({ frame: action.payload, hasTimedOut: false }))
      .addMatcher(isSessionBoundary, () => initialState),
});

export const { framesTimedOut } = slice.actions;
export const liveReducer = slice.reducer;
