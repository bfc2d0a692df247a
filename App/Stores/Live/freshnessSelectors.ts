import type { RootState } from '../rootReducer';
import { selectIsStale, selectLatestFrame } from './selectors';

export const selectHasFrame = (state: RootState): boolean => selectLatestFrame(state) !== null;

/** The time of the latest frame while it is stale; otherwise null. */
export const selectStaleFrameTime = (state: RootState): number | null =>
  selectIsStale(state) ? (selectLatestFrame(state)?.ts ?? null) : null;
