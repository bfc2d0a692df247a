import { createSlice } from '@reduxjs/toolkit';

import type { LiveFrame } from '../../Models/LiveFrame';
import { frameReceived, isSessionBoundary, sessionResumed } from '../sessionActions';

interface LiveState {
  /** Null until the session's first frame. */
  frame: LiveFrame | null;
  /**
   * `resumed`: a reconnect has delivered no frame yet, so `frame` is from an earlier link.
   * `timedOut`: the current link has delivered no frame for `STALE_TIMEOUT_MS`.
   */
  freshness: 'current' | 'resumed' | 'timedOut';
}

const initialState: LiveState = { frame: null, freshness: 'current' };

const slice = createSlice({
  name: 'live',
  initialState,
  reducers: {
    framesTimedOut(state) {
      state.freshness = 'timedOut';
    },
  },
  extraReducers: builder =>
    builder
      .addCase(frameReceived, (_state, action): LiveState => ({
        frame: action.payload,
        freshness: 'current',
      }))
      .addCase(sessionResumed, state => {
        state.freshness = 'resumed';
      })
      .addMatcher(isSessionBoundary, () => initialState),
});

export const { framesTimedOut } = slice.actions;
export const liveReducer = slice.reducer;
