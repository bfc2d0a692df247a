import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { SaveConfirmation } from '../../Models/Config/SaveConfirmation';
import type { SaveRecord } from '../../Models/Config/SaveRecord';
import type { SaveConflict, SaveReport } from '../../Models/Config/SaveReport';
import type { ConfigSection } from '../../Models/DeviceConfig';
import { draftLoaded, draftsDiscarded, settingEdited } from '../Drafts/actions';
import { isSessionBoundary } from '../sessionActions';

interface SavesState {
  /** The save that is being checked or written. There is at most one. */
  active: { id: number; section: ConfigSection } | null;
  confirmation: SaveConfirmation | null;
  /** The write whose outcome the next reconnect determines. */
  unconfirmed: SaveRecord | null;
  /** What each section shows about its last save. */
  reports: Partial<Record<ConfigSection, SaveReport>>;
}

const initialState: SavesState = {
  active: null,
  confirmation: null,
  unconfirmed: null,
  reports: {},
};

const slice = createSlice({
  name: 'saves',
  initialState,
  reducers: {
    saveStarted(state, { payload }: PayloadAction<{ id: number; section: ConfigSection }>) {
      state.active = payload;
      delete state.reports[payload.section];
    },
    /** The save ended before its write. */
    saveAborted(state) {
      state.active = null;
    },
    saveConflictFound(state, { payload }: PayloadAction<SaveConflict>) {
      state.active = null;
      state.reports[payload.section] = payload;
    },
    confirmationRequested(state, { payload }: PayloadAction<SaveConfirmation>) {
      state.active = null;
      state.confirmation = payload;
    },
    confirmationClosed(state) {
      state.confirmation = null;
    },
    /** A save that reached the write has ended. */
    saveFinished(state, { payload }: PayloadAction<SaveRecord>) {
      state.active = null;
      state.unconfirmed = payload.result === 'unconfirmed' ? payload : null;
      state.reports[payload.section] = payload;
    },
    /** The read after a reconnect has determined the outcome of the save with the same `id`. */
    unconfirmedSaveResolved(state, { payload }: PayloadAction<SaveRecord>) {
      state.unconfirmed = null;
      state.reports[payload.section] = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(draftsDiscarded, (state, { payload: sections }) => {
        if (state.confirmation && sections.includes(state.confirmation.section)) {
          state.confirmation = null;
        }
        // Discarding a draft does not undo a write that may have been applied.
        for (const section of sections.filter(item => item !== state.unconfirmed?.section)) {
          delete state.reports[section];
        }
      })
      .addMatcher(isAnyOf(settingEdited, draftLoaded), (state, { payload: { section } }) => {
        // Any other report helps the user to correct the form, so it stays until the next save.
        if (state.reports[section]?.result === 'verified') {
          delete state.reports[section];
        }
      })
      .addMatcher(isSessionBoundary, () => initialState),
});

export const {
  saveStarted,
  saveAborted,
  saveConflictFound,
  confirmationRequested,
  confirmationClosed,
  saveFinished,
  unconfirmedSaveResolved,
} = slice.actions;
export const savesReducer = slice.reducer;
