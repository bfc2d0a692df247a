import type { LiveFrame } from '../../../Models/LiveFrame';
import { useFocusedSelector } from '../../../Stores/hooks';
import { selectIsStale, selectLatestFrame } from '../../../Stores/Live/selectors';

/** Returns the latest frame, or null if it is stale. Only a component without inputs may call it. */
export function useCurrentFrame(): LiveFrame | null {
  return useFocusedSelector(state => (selectIsStale(state) ? null : selectLatestFrame(state)));
}
