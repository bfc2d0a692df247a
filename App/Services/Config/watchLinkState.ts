import { resolveUnconfirmedSave } from '../../Models/Config/SaveRecord';
import { selectDeviceConfig } from '../../Stores/Config/selectors';
import { selectIsConnected } from '../../Stores/Connection/selectors';
import type { AppStore } from '../../Stores/createAppStore';
import { selectConfirmation, selectUnconfirmedSave } from '../../Stores/Saves/selectors';
import { confirmationClosed, unconfirmedSaveResolved } from '../../Stores/Saves/slice';
import { toastRequested } from '../../Stores/Toast/slice';
import { createNotSentToast, createResolvedToast } from './saveToasts';

/**
 * Closes an open confirmation when the link drops, and reports an unconfirmed write when the link
 * is back. The action that sets `connected` also stores the config that the reconnect has read.
 */
export function watchLinkState(store: AppStore, getTime: () => number): void {
  store.subscribe(() => {
    const state = store.getState();
    const isConnected = selectIsConnected(state);
    const confirmation = selectConfirmation(state);
    const unconfirmed = selectUnconfirmedSave(state);
    if (confirmation && !isConnected) {
      store.dispatch(confirmationClosed());
      store.dispatch(toastRequested(createNotSentToast(confirmation.section, 'linkDown')));
    }
    if (unconfirmed && isConnected) {
      const actualValue = selectDeviceConfig(state)[unconfirmed.section];
      const record = resolveUnconfirmedSave(unconfirmed, actualValue, getTime());
      store.dispatch(unconfirmedSaveResolved(record));
      store.dispatch(toastRequested(createResolvedToast(record)));
    }
  });
}
