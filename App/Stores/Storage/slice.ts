import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The names of the persisted slices. */
export type StoredDataKey = 'knownDevices' | 'appSettings';

export interface StorageProblem {
  key: StoredDataKey;
  cause: 'slowRead' | 'readFailed' | 'corrupt' | 'newerVersion' | 'writeFailed';
}

interface StorageState {
  /** Keys whose first read has not finished. */
  loadingKeys: StoredDataKey[];
  problems: StorageProblem[];
}

const initialState: StorageState = { loadingKeys: ['knownDevices', 'appSettings'], problems: [] };

const slice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    storageLoadEnded(state, { payload }: PayloadAction<StoredDataKey>) {
      state.loadingKeys = state.loadingKeys.filter(key => key !== payload);
    },
    storageProblemFound(state, { payload }: PayloadAction<StorageProblem>) {
      state.problems = [...state.problems.filter(({ key }) => key !== payload.key), payload];
    },
    storageProblemCleared(state, { payload }: PayloadAction<StoredDataKey>) {
      state.problems = state.problems.filter(({ key }) => key !== payload);
    },
  },
});

export const { storageLoadEnded, storageProblemFound, storageProblemCleared } = slice.actions;
export const storageReducer = slice.reducer;
