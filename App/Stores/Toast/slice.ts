import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Toast } from '../../Models/Toast';

interface ToastState {
  /** The toast that is waiting to be shown. */
  pending: Toast | null;
}

const initialState: ToastState = { pending: null };

const slice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    toastRequested: (_state, action: PayloadAction<Toast>) => ({ pending: action.payload }),
    toastShown: () => initialState,
  },
});

export const { toastRequested, toastShown } = slice.actions;
export const toastReducer = slice.reducer;
