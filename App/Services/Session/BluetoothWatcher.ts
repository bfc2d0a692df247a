import type { BluetoothStatus, SystemSettingsPage } from '../../Models/Bluetooth';
import type { TransportErrorCode } from '../../Models/Connection';
import { selectBluetoothStatus } from '../../Stores/Bluetooth/selectors';
import { bluetoothStatusChanged } from '../../Stores/Bluetooth/slice';
import type { AppStore } from '../../Stores/createAppStore';
import { toastRequested } from '../../Stores/Toast/slice';
import type { BluetoothAccess } from '../BluetoothAccess';
import { TransportError } from '../MonitorTransport';
import type { PlatformServices } from '../PlatformServices';

const ERROR_CODE_BY_STATUS: Record<BluetoothStatus, TransportErrorCode | null> = {
  unknown: null,
  ready: null,
  off: 'bluetoothOff',
  unsupported: 'bluetoothUnsupported',
  permissionRequired: 'permissionDenied',
  permissionDenied: 'permissionDenied',
  permissionBlocked: 'permissionDenied',
};

const PROMPTABLE_STATUSES: readonly BluetoothStatus[] = ['permissionRequired', 'permissionDenied'];

/** Keeps the Bluetooth status in the store, and obtains access for scans and connections. */
export class BluetoothWatcher {
  private readonly access: BluetoothAccess;
  /** Increases with each check and each result, so that a superseded check can be discarded. */
  private revision = 0;
  private pendingRequest: Promise<void> | null = null;

  constructor(
    private readonly store: AppStore,
    services: Pick<PlatformServices, 'bluetoothAccess' | 'appLifecycle'>,
  ) {
    this.access = services.bluetoothAccess;
    this.access.addStatusListener(status => this.publishStatus(status));
    services.appLifecycle.addStateListener(state => {
      // Never a request: on Android, the prompt itself sends the app to the background and back.
      if (state === 'foreground') {
        this.checkStatus();
      }
    });
    this.checkStatus();
  }

  /** Shows the system prompt. A call made while the prompt is open joins the first. */
  requestPermission(): Promise<void> {
    this.pendingRequest ??= this.showPrompt().finally(() => {
      this.pendingRequest = null;
    });
    return this.pendingRequest;
  }

  /**
   * Rejects with a `TransportError` if the status prevents a scan or connection. With `mayPrompt`,
   * it first requests a missing permission.
   */
  async requireAccess({ mayPrompt }: { mayPrompt: boolean }): Promise<void> {
    if (mayPrompt && PROMPTABLE_STATUSES.includes(this.getStatus())) {
      await this.requestPermission();
    }
    const errorCode = ERROR_CODE_BY_STATUS[this.getStatus()];
    if (errorCode) {
      throw new TransportError(errorCode, `The Bluetooth status is "${this.getStatus()}".`);
    }
  }

  async openSystemSettings(page: SystemSettingsPage): Promise<void> {
    try {
      await this.access.openSystemSettings(page);
    } catch {
      this.store.dispatch(
        toastRequested({
          tone: 'warning',
          title: 'Could not open settings',
          message: 'Open the Settings app from the home screen.',
        }),
      );
    }
  }

  private async showPrompt(): Promise<void> {
    const status = await this.access.requestPermission().catch(() => null);
    if (status) {
      this.publishStatus(status);
    }
    // The adapter's state can change while the prompt is open.
    this.checkStatus();
  }

  /** A failed check leaves the last known status. */
  private async checkStatus(): Promise<void> {
    const revision = ++this.revision;
    const status = await this.access.checkStatus().catch(() => null);
    if (status && revision === this.revision) {
      this.publishStatus(status);
    }
  }

  private getStatus(): BluetoothStatus {
    return selectBluetoothStatus(this.store.getState());
  }

  private publishStatus(status: BluetoothStatus): void {
    this.revision += 1;
    if (status !== this.getStatus()) {
      this.store.dispatch(bluetoothStatusChanged(status));
    }
  }
}
