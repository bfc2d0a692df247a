import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Toast } from '../../Models/Toast';

export interface ToastState {
  /** A new toast replaces the current one. */
  current: Toast | null;
  /** Identifies `current`. */
  toastId: number;
}

const initialState: ToastState = { current: null, toastId: 0 };

const slice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    toastRequested: (state, action: PayloadAction<Toast>) => ({
      current: action.payload,
      toastId: state.toastId + 1,
    }),
    toastDismissed(state, { payload: toastId }: PayloadAction<number>) {
      if (toastId === state.toastId) {
        state.current = null;
      }
    },
  },
});

export const { toastRequested, toastDismissed } = slice.actions;
export const toastReducer = slice.reducer;
