import noop from 'lodash/noop';
import { Linking, Platform } from 'react-native';
import { State, type BleManager, type Subscription } from 'react-native-ble-plx';
import { openSettings } from 'react-native-permissions';

import type { BluetoothStatus, SystemSettingsPage } from '../../Models/Bluetooth';
import type { BluetoothAccess } from '../BluetoothAccess';
import type { Unsubscribe } from '../MonitorTransport';
import { createBluetoothPermission, type PermissionState } from './BluetoothPermission';

const ADAPTER_STATUSES: Record<State, BluetoothStatus> = {
  [State.Unknown]: 'unknown',
  // Android reports this during every transition between on and off.
  [State.Resetting]: 'unknown',
  [State.Unsupported]: 'unsupported',
  [State.Unauthorized]: 'permissionBlocked',
  [State.PoweredOff]: 'off',
  [State.PoweredOn]: 'ready',
};

const ANDROID_SETTINGS_ACTIONS = {
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

/** Combines the adapter state of react-native-ble-plx with react-native-permissions. */
export class BluetoothAccessAdapter implements BluetoothAccess {
  private readonly permission = createBluetoothPermission();
  private readonly listeners = new Set<(status: BluetoothStatus) => void>();
  private stateSubscription: Subscription | null = null;
  private lastEventState: State | null = null;

  constructor(private readonly getManager: () => BleManager) {}

  async checkStatus(): Promise<BluetoothStatus> {
    this.subscribeToAdapter();
    const [snapshotState, permissionState] = await Promise.all([
      this.getManager().state(),
      this.permission.checkState(),
    ]);
    // A snapshot can be older than an event that arrived while it was being read.
    return combineStates(this.lastEventState ?? snapshotState, permissionState);
  }

  async requestPermission(): Promise<BluetoothStatus> {
    await this.permission.showPrompt();
    return this.checkStatus();
  }

  addStatusListener(listener: (status: BluetoothStatus) => void): Unsubscribe {
    this.subscribeToAdapter();
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** iOS allows a link to the app's own page only. */
  async openSystemSettings(page: SystemSettingsPage): Promise<void> {
    if (Platform.OS === 'android' && page !== 'app') {
      await Linking.sendIntent(ANDROID_SETTINGS_ACTIONS[page]).catch(() => openSettings());
    } else {
      await openSettings();
    }
  }

  /** Lasts as long as the process, like the manager. */
  private subscribeToAdapter(): void {
    this.stateSubscription ??= this.getManager().onStateChange(state => {
      this.lastEventState = state;
      this.checkStatus().then(status => this.listeners.forEach(listener => listener(status)), noop);
    });
  }
}

function combineStates(adapterState: State, permissionState: PermissionState): BluetoothStatus {
  const adapterStatus = ADAPTER_STATUSES[adapterState];
  // "Bluetooth is off" shows at launch, before the user has been asked for the permission.
  const isAdapterDecisive =
    permissionState === 'granted' ||
    adapterStatus === 'unsupported' ||
    (adapterStatus === 'off' && permissionState === 'permissionRequired');
  return isAdapterDecisive ? adapterStatus : permissionState;
}
