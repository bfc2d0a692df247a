import type { RootState } from '../rootReducer';
import type { StorageProblem } from './slice';

export const selectStorageProblems = (state: RootState): StorageProblem[] => state.storage.problems;

/** True until the first read of the remembered monitors has succeeded or failed. */
export const selectAreKnownDevicesLoading = (state: RootState): boolean =>
  state.storage.loadingKeys.includes('knownDevices');
