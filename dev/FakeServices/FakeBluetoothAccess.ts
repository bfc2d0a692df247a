import type { BluetoothStatus, SystemSettingsPage } from '../../App/Models/Bluetooth';
import type { BluetoothAccess } from '../../App/Services/BluetoothAccess';
import type { Unsubscribe } from '../../App/Services/MonitorTransport';
import type { RestrictedTransport } from './RestrictedTransport';

export type AdapterState = 'unknown' | 'on' | 'off' | 'unsupported';
export type PermissionState = 'granted' | 'required' | 'denied' | 'blocked';
export type PromptAnswer = Exclude<PermissionState, 'required'>;

const STATUS_BY_ADAPTER_STATE: Record<AdapterState, BluetoothStatus> = {
  unknown: 'unknown',
  on: 'ready',
  off: 'off',
  unsupported: 'unsupported',
};

const STATUS_BY_MISSING_PERMISSION: Record<Exclude<PermissionState, 'granted'>, BluetoothStatus> = {
  required: 'permissionRequired',
  denied: 'permissionDenied',
  blocked: 'permissionBlocked',
};

export interface BluetoothOptions {
  adapterState?: AdapterState;
  permission?: PermissionState;
  /** The user's answer to the system prompt. */
  promptAnswer?: PromptAnswer;
}

/** The adapter's state and the app's permission. Both also apply to `transport`. */
export class FakeBluetoothAccess implements BluetoothAccess {
  promptAnswer: PromptAnswer;
  promptCount = 0;
  readonly openedSettingsPages: SystemSettingsPage[] = [];

  private adapterState: AdapterState;
  private permission: PermissionState;
  private readonly listeners = new Set<(status: BluetoothStatus) => void>();

  constructor(
    private readonly transport: RestrictedTransport,
    { adapterState = 'on', permission = 'granted', promptAnswer = 'granted' }: BluetoothOptions,
  ) {
    this.adapterState = adapterState;
    this.permission = permission;
    this.promptAnswer = promptAnswer;
    this.updateTransport();
  }

  getAdapterState(): AdapterState {
    return this.adapterState;
  }

  setAdapterState(adapterState: AdapterState): void {
    this.adapterState = adapterState;
    this.updateTransport();
    this.listeners.forEach(listener => listener(this.getStatus()));
  }

  getPermission(): PermissionState {
    return this.permission;
  }

  /** As on a phone, no listener is called: the app sees the change at its next check. */
  setPermission(permission: PermissionState): void {
    this.permission = permission;
    this.updateTransport();
  }

  async checkStatus(): Promise<BluetoothStatus> {
    return this.getStatus();
  }

  async requestPermission(): Promise<BluetoothStatus> {
    if (this.permission === 'required' || this.permission === 'denied') {
      this.promptCount += 1;
      this.setPermission(this.promptAnswer);
    }
    return this.getStatus();
  }

  addStatusListener(listener: (status: BluetoothStatus) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async openSystemSettings(page: SystemSettingsPage): Promise<void> {
    this.openedSettingsPages.push(page);
  }

  private updateTransport(): void {
    this.transport.isPermitted = this.permission === 'granted';
    this.transport.setBluetoothOn(this.getStatus() === 'ready');
  }

  private getStatus(): BluetoothStatus {
    return this.permission === 'granted'
      ? STATUS_BY_ADAPTER_STATE[this.adapterState]
      : STATUS_BY_MISSING_PERMISSION[this.permission];
  }
}
