import { createSlice } from '@reduxjs/toolkit';

import type { ChangeLogEntry } from '../../Models/Records/ChangeLogEntry';
import { saveFinished, unconfirmedSaveResolved } from '../Saves/slice';
import { peakResetFinished, sessionEnded, sessionStarted } from '../sessionActions';

interface ChangeLogState {
  /** When the settings as found were read. Null outside a session. */
  startedAt: number | null;
  /** Oldest first. */
  entries: ChangeLogEntry[];
}

const initialState: ChangeLogState = { startedAt: null, entries: [] };

const slice = createSlice({
  name: 'changeLog',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(sessionStarted, (_state, { payload }) => ({ startedAt: payload.ts, entries: [] }))
      .addCase(saveFinished, (state, { payload: save }) => {
        state.entries.push({ ...save, kind: 'save', resolvedAt: null });
      })
      .addCase(unconfirmedSaveResolved, (state, { payload: save }) => {
        state.entries = state.entries.map(entry =>
          entry.kind === 'save' && entry.id === save.id
            ? { ...save, kind: 'save', ts: entry.ts, resolvedAt: save.ts }
            : entry,
        );
      })
      .addCase(peakResetFinished, (state, { payload: peakReset }) => {
        state.entries.push({ ...peakReset, kind: 'peakReset' });
      })
      .addCase(sessionEnded, () => initialState),
});

export const changeLogReducer = slice.reducer;
