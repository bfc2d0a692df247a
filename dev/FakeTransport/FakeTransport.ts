import type { Advertisement } from '../../App/Models/Bluetooth';
import type { TransportErrorCode } from '../../App/Models/Connection';
import type { ConfigSection } from '../../App/Models/DeviceConfig';
import {
  TransportError,
  type DiscoveryResult,
  type MonitorTransport,
  type Unsubscribe,
} from '../../App/Services/MonitorTransport';
import { ADVERTISING_INTERVAL_MS, CONNECT_LATENCY_MS } from './latencies';
import { SimulatedLink } from './SimulatedLink';
import type { SimulatedMonitor } from './SimulatedMonitor';

/** Stops the timers of a scan or connection attempt, and rejects it with `error` or resolves it. */
type Settle = (error?: TransportError) => void;

/** A phone's radio and the simulated monitors in its range. */
export class FakeTransport implements MonitorTransport {
  /** While set, every scan fails with this code. */
  scanErrorCode: TransportErrorCode | null = null;
  readonly counters = { scanCount: 0, connectAttemptCount: 0 };

  private readonly disconnectListeners = new Set<() => void>();
  private isAdapterOn = true;
  private activeScan: { report(advertisement: Advertisement): void; settle: Settle } | null = null;
  private settleAttempt: Settle | null = null;
  private link: SimulatedLink | null = null;

  constructor(private monitorsInRange: readonly SimulatedMonitor[] = []) {}

  get monitors(): readonly SimulatedMonitor[] {
    return this.monitorsInRange;
  }

  get isBluetoothOn(): boolean {
    return this.isAdapterOn;
  }

  get isScanning(): boolean {
    return this.activeScan !== null;
  }

  /** The link drops if its monitor is not in `monitors`. */
  setMonitorsInRange(monitors: readonly SimulatedMonitor[]): void {
    this.monitorsInRange = monitors;
    if (this.link && !monitors.includes(this.link.monitor)) {
      this.dropLink();
    }
  }

  /** Turning Bluetooth off fails a scan or connection attempt and drops the link. */
  setBluetoothOn(isOn: boolean): void {
    this.isAdapterOn = isOn;
    if (!isOn) {
      this.activeScan?.settle(createBluetoothOffError());
      this.settleAttempt?.(createBluetoothOffError());
      this.dropLink();
    }
  }

  /** Delivers one arbitrary packet to the running scan. */
  emitAdvertisement(advertisement: Advertisement): void {
    this.activeScan?.report(advertisement);
  }

  async scan(durationMs: number, report: (advertisement: Advertisement) => void): Promise<void> {
    this.cancelScan();
    this.counters.scanCount += 1;
    this.assertBluetoothOn();
    if (this.scanErrorCode) {
      throw new TransportError(this.scanErrorCode, `The scan failed: ${this.scanErrorCode}.`);
    }
    return new Promise((resolve, reject) => {
      const settle: Settle = error => {
        clearInterval(advertisingTimer);
        clearTimeout(durationTimer);
        this.activeScan = null;
        return error ? reject(error) : resolve();
      };
      const advertisingTimer = setInterval(() => this.advertiseMonitors(), ADVERTISING_INTERVAL_MS);
      const durationTimer = setTimeout(() => settle(), durationMs);
      this.activeScan = { report, settle };
    });
  }

  cancelScan(): void {
    this.activeScan?.settle();
  }

  /** Stays pending until the monitor advertises, as a connection attempt on iOS does. */
  async connect(deviceId: string): Promise<void> {
    this.disconnect();
    this.counters.connectAttemptCount += 1;
    this.assertBluetoothOn();
    return new Promise((resolve, reject) => {
      const timer = setInterval(() => {
        const monitor = this.monitorsInRange.find(({ id }) => id === deviceId);
        if (monitor?.isAdvertising) {
          clearInterval(timer);
          this.answerAttempt(monitor);
        }
      }, CONNECT_LATENCY_MS);
      this.settleAttempt = error => {
        clearInterval(timer);
        this.settleAttempt = null;
        return error ? reject(error) : resolve();
      };
    });
  }

  async discover(): Promise<DiscoveryResult> {
    return this.requireLink().discover();
  }

  async readDeviceInfo(): Promise<Uint8Array> {
    return this.requireLink().readDeviceInfo();
  }

  async readConfig(section: ConfigSection): Promise<Uint8Array> {
    return this.requireLink().readConfig(section);
  }

  async writeBlock(section: ConfigSection, bytes: Uint8Array): Promise<void> {
    return this.requireLink().writeBlock(section, bytes);
  }

  async poll(): Promise<Uint8Array> {
    return this.requireLink().poll();
  }

  async readRssi(): Promise<number | null> {
    return this.requireLink().readRssi();
  }

  async resetPeaks(): Promise<void> {
    return this.requireLink().resetPeaks();
  }

  subscribe(
    onFrame: (bytes: Uint8Array) => void,
    onError: (error: TransportError) => void,
  ): Unsubscribe {
    return this.link?.subscribe(onFrame, onError) ?? (() => {});
  }

  async disconnect(): Promise<void> {
    this.settleAttempt?.(
      new TransportError('disconnected', 'The connection attempt was cancelled.'),
    );
    this.link?.close();
    this.link = null;
  }

  addDisconnectListener(listener: () => void): Unsubscribe {
    this.disconnectListeners.add(listener);
    return () => this.disconnectListeners.delete(listener);
  }

  private advertiseMonitors(): void {
    for (const { id, name, rssi, isAdvertising } of this.monitorsInRange) {
      if (isAdvertising) {
        this.emitAdvertisement({ deviceId: id, localName: name, cachedName: null, rssi });
      }
    }
  }

  private answerAttempt(monitor: SimulatedMonitor): void {
    const errorCode =
      monitor.flags.pairingError === 'bondLost'
        ? 'bondLost'
        : monitor.failures.takeFailure('connect')?.errorCode;
    if (!errorCode) {
      this.link = new SimulatedLink(monitor, () => this.dropLink());
      this.settleAttempt?.();
    } else if (errorCode !== 'timeout') {
      this.settleAttempt?.(new TransportError(errorCode, `${monitor.id} refused the connection.`));
    }
  }

  private dropLink(): void {
    if (this.link) {
      this.disconnect();
      [...this.disconnectListeners].forEach(listener => listener());
    }
  }

  private requireLink(): SimulatedLink {
    if (!this.link) {
      throw new TransportError('disconnected', 'No monitor is connected.');
    }
    return this.link;
  }

  private assertBluetoothOn(): void {
    if (!this.isAdapterOn) {
      throw createBluetoothOffError();
    }
  }
}

function createBluetoothOffError(): TransportError {
  return new TransportError('bluetoothOff', 'The Bluetooth adapter is off.');
}
