import type { BluetoothStatus, SystemSettingsPage } from '../Models/Bluetooth';
import type { Unsubscribe } from './MonitorTransport';

/** The state of the phone's Bluetooth adapter and of the app's permission to use it. */
export interface BluetoothAccess {
  /** Checks without showing a prompt. */
  checkStatus(): Promise<BluetoothStatus>;
  /** Shows the system prompt if it is available, and returns the resulting status. */
  requestPermission(): Promise<BluetoothStatus>;
  /** Called when the adapter's state changes. */
  addStatusListener(listener: (status: BluetoothStatus) => void): Unsubscribe;
  openSystemSettings(page: SystemSettingsPage): Promise<void>;
}
