import { selectConnectionTarget, selectIsConnected } from '../../Stores/Connection/selectors';
import type { AppStore } from '../../Stores/createAppStore';
import { deviceLinkEnded } from '../../Stores/KnownDevices/slice';

/** Moves a remembered monitor's last-connected time to the end of each link. */
export function watchLinkEnd(store: AppStore, getTime: () => number): void {
  let connectedId: string | null = null;
  store.subscribe(() => {
    const state = store.getState();
    const target = selectConnectionTarget(state);
    const previousId = connectedId;
    connectedId = target && !target.isDemo && selectIsConnected(state) ? target.id : null;
    if (previousId !== null && previousId !== connectedId) {
      const lastConnectedAt = new Date(getTime()).toISOString();
      store.dispatch(deviceLinkEnded({ id: previousId, lastConnectedAt }));
    }
  });
}
