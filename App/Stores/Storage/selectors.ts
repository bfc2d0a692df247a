import type { RootState } from '../rootReducer';
import type { StorageProblem } from './slice';

export const selectStorageProblems = (state: RootState): StorageProblem[] => state.storage.problems;
