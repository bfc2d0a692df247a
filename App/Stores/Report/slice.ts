import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  EMPTY_REPORT_FORM,
  type CheckId,
  type CheckResult,
  type ReportForm,
  type ReportTextField,
} from '../../Models/Report/ReportForm';
import { isSessionBoundary } from '../sessionActions';

interface ReportState {
  form: ReportForm;
  /** The form of the latest report that reached the share sheet. */
  sharedForm: ReportForm;
}

const initialState: ReportState = { form: EMPTY_REPORT_FORM, sharedForm: EMPTY_REPORT_FORM };

const slice = createSlice({
  name: 'report',
  initialState,
  reducers: {
    reportTextChanged(state, { payload }: PayloadAction<{ field: ReportTextField; text: string }>) {
      state.form.texts[payload.field] = payload.text;
    },
    checkMarked(state, { payload }: PayloadAction<{ checkId: CheckId; result: CheckResult }>) {
      state.form.checks[payload.checkId] = payload.result;
    },
    reportShared(state, { payload }: PayloadAction<ReportForm>) {
      state.sharedForm = payload;
    },
  },
  extraReducers: builder => builder.addMatcher(isSessionBoundary, () => initialState),
});

export const { reportTextChanged, checkMarked, reportShared } = slice.actions;
export const reportReducer = slice.reducer;
