import type { LiveFrame } from '../../Models/LiveFrame';
import { selectIsConnected } from '../Connection/selectors';
import type { RootState } from '../rootReducer';

export const selectLatestFrame = (state: RootState): LiveFrame | null => state.live.frame;

/** True when the latest frame must not be presented as current. */
export const selectIsStale = (state: RootState): boolean =>
  state.live.isOutdated || !selectIsConnected(state);
