import type { LiveFrame } from '../../Models/LiveFrame';
import { selectIsConnected } from '../Connection/selectors';
import type { RootState } from '../rootReducer';

export const selectLatestFrame = (state: RootState): LiveFrame | null => state.live.frame;

/** True when the latest frame must not be presented as current. */
export const selectIsStale = (state: RootState): boolean =>
  state.live.freshness !== 'current' || !selectIsConnected(state);

/** True when the link is up but its frames have stopped. */
export const selectHasDataTimedOut = (state: RootState): boolean =>
  state.live.freshness === 'timedOut' && selectIsConnected(state);

export const selectHasFrame = (state: RootState): boolean => selectLatestFrame(state) !== null;

/** The time of the latest frame while it is stale; otherwise null. */
export const selectStaleFrameTime = (state: RootState): number | null =>
  selectIsStale(state) ? (selectLatestFrame(state)?.ts ?? null) : null;
