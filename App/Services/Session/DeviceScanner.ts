import isEqual from 'lodash/isEqual';

import {
  SCAN_DURATION_MS,
  SCAN_THROTTLE_WINDOW_MS,
  type NearbyDevice,
} from '../../Models/Bluetooth';
import type { AppStore } from '../../Stores/createAppStore';
import { selectScannedDevices, selectScanProgress } from '../../Stores/Scan/selectors';
import {
  scanEnded,
  scanErrorCleared,
  scanResultsChanged,
  scanStarted,
  type ScanProgress,
} from '../../Stores/Scan/slice';
import type { MonitorTransport } from '../MonitorTransport';
import type { PlatformServices } from '../PlatformServices';
import type { BluetoothWatcher } from './BluetoothWatcher';
import { getErrorCode } from './failureReasons';
import { ScanResults } from './ScanResults';

const UPDATE_INTERVAL_MS = 500;
/** Rows are sorted every 2 s, so that a row does not move under a finger. */
const UPDATES_PER_SORT = 4;

/** Runs one scan at a time and keeps its progress and results in the store. */
export class DeviceScanner {
  private readonly transport: MonitorTransport;
  /** Identifies the current scan, from the permission request until its end. */
  private results: ScanResults | null = null;
  private updateTimer?: ReturnType<typeof setInterval>;
  private throttleTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly store: AppStore,
    services: Pick<PlatformServices, 'transport' | 'bluetoothAccess' | 'appLifecycle'>,
    private readonly bluetooth: BluetoothWatcher,
  ) {
    this.transport = services.transport;
    services.appLifecycle.addStateListener(state =>
      state === 'background' ? this.interruptRadioScan() : this.clearError(),
    );
    services.bluetoothAccess.addStatusListener(status => {
      if (status !== 'ready') {
        this.interruptRadioScan();
      }
    });
  }

  /** Does nothing during a scan. If Bluetooth is not accessible, its status gives the cause. */
  async scan(): Promise<void> {
    if (this.results) {
      return;
    }
    const results = new ScanResults();
    this.results = results;
    const hasAccess = await this.bluetooth.requireAccess({ mayPrompt: true }).then(
      () => true,
      () => false,
    );
    if (this.results !== results) {
      return;
    }
    if (hasAccess) {
      await this.runRadioScan(results);
    } else {
      this.results = null;
    }
  }

  /** Keeps the monitors found so far. The scan does not count as completed. */
  cancelScan(): void {
    this.interruptRadioScan();
    this.results = null;
  }

  private async runRadioScan(results: ScanResults): Promise<void> {
    clearTimeout(this.throttleTimer);
    this.store.dispatch(scanStarted());
    let updateCount = 0;
    this.updateTimer = setInterval(() => {
      updateCount += 1;
      const isSortDue = updateCount % UPDATES_PER_SORT === 0;
      this.publishDevices(isSortDue ? results.sortDevices() : results.updateDevices());
    }, UPDATE_INTERVAL_MS);

    const progress = await this.transport
      .scan(SCAN_DURATION_MS, advertisement => results.addAdvertisement(advertisement))
      .then(
        (): ScanProgress => ({ status: 'completed' }),
        (error): ScanProgress => ({ status: 'failed', errorCode: getErrorCode(error) }),
      );
    if (this.results === results) {
      this.publishDevices(results.sortDevices());
      this.finishScan(progress);
    }
  }

  /** Leaves a pending permission request alone: Android's prompt backgrounds the app. */
  private interruptRadioScan(): void {
    // Unconditional, because the transport also scans by itself while it connects.
    this.transport.cancelScan();
    if (selectScanProgress(this.store.getState()).status === 'scanning') {
      this.finishScan({ status: 'idle' });
    }
  }

  private finishScan(progress: ScanProgress): void {
    this.results = null;
    clearInterval(this.updateTimer);
    if (progress.status === 'failed' && progress.errorCode === 'scanThrottled') {
      this.throttleTimer = setTimeout(() => this.clearError(), SCAN_THROTTLE_WINDOW_MS);
    }
    this.store.dispatch(scanEnded(progress));
  }

  private clearError(): void {
    this.store.dispatch(scanErrorCleared());
  }

  private publishDevices(devices: NearbyDevice[]): void {
    if (!isEqual(devices, selectScannedDevices(this.store.getState()))) {
      this.store.dispatch(scanResultsChanged(devices));
    }
  }
}
