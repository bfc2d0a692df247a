import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type StoredDataKey = 'knownDevices' | 'appSettings';

export interface StorageProblem {
  key: StoredDataKey;
  cause: 'slowRead' | 'readFailed' | 'corrupt' | 'newerVersion' | 'writeFailed';
}

interface StorageState {
  problems: StorageProblem[];
}

const initialState: StorageState = { problems: [] };

const slice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    storageProblemFound(state, { payload }: PayloadAction<StorageProblem>) {
      state.problems = [...state.problems.filter(({ key }) => key !== payload.key), payload];
    },
    storageProblemCleared(state, { payload }: PayloadAction<StoredDataKey>) {
      state.problems = state.problems.filter(({ key }) => key !== payload);
    },
  },
});

export const { storageProblemFound, storageProblemCleared } = slice.actions;
export const storageReducer = slice.reducer;
