import { createSelector } from '@reduxjs/toolkit';

import type { IconName } from '../Components/Icon';
import { MAX_RECONNECT_ATTEMPTS } from '../Models/Connection';
import {
  BLUETOOTH_STATUS_MESSAGES,
  getFailureMessage,
  type FailureMessage,
} from '../Models/failureMessages';
import { selectBluetoothStatus } from '../Stores/Bluetooth/selectors';
import { selectConnectionState, selectIsDemo } from '../Stores/Connection/selectors';
import { selectHasDataTimedOut } from '../Stores/Live/selectors';
import type { ColorName } from '../Theme';

/** What the status bar shows for the link. */
export interface LinkStatus {
  label: string;
  icon: IconName;
  color: ColorName;
  background: ColorName;
  announcement: string;
  /** Why there is no current data. */
  failure?: FailureMessage;
  canReconnect?: boolean;
}

const CONNECTED: LinkStatus = {
  label: 'Connected',
  icon: 'bluetooth-connect',
  color: 'success',
  background: 'surface',
  announcement: 'Connected',
};

const DEMO: LinkStatus = {
  label: 'Demo',
  icon: 'play-circle-outline',
  color: 'text',
  background: 'surface',
  announcement: 'Demo started',
};

const WARNING_COLORS = { color: 'warning', background: 'warningBackground' } as const;

const TIMED_OUT: Omit<LinkStatus, 'label'> = {
  ...WARNING_COLORS,
  icon: 'clock-alert-outline',
  announcement: 'Readings are out of date',
  failure: { title: 'Readings are out of date', message: 'The monitor has stopped sending data.' },
  canReconnect: true,
};

/** Null outside a session. */
export const selectLinkStatus = createSelector(
  [selectConnectionState, selectIsDemo, selectHasDataTimedOut, selectBluetoothStatus],
  (connection, isDemo, hasDataTimedOut, phoneStatus): LinkStatus | null => {
    // Demo does not use the phone's Bluetooth.
    const bluetoothStatus = isDemo ? 'ready' : phoneStatus;
    switch (connection.status) {
      case 'connected': {
        const status = isDemo ? DEMO : CONNECTED;
        return hasDataTimedOut ? { ...TIMED_OUT, label: status.label } : status;
      }
      case 'reconnecting': {
        const label = `Reconnecting ${connection.attempt} of ${MAX_RECONNECT_ATTEMPTS}`;
        return {
          ...WARNING_COLORS,
          label,
          icon: 'bluetooth-audio',
          announcement: label,
          failure: BLUETOOTH_STATUS_MESSAGES[bluetoothStatus],
        };
      }
      case 'disconnected': {
        const failure = getFailureMessage(connection.reason, bluetoothStatus);
        return {
          label: 'Disconnected',
          icon: 'bluetooth-off',
          color: 'critical',
          background: 'criticalBackground',
          announcement: `Disconnected. ${failure.title}`,
          failure,
          canReconnect: true,
        };
      }
      default:
        return null;
    }
  },
);
