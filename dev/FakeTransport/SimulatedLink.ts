import type { ConfigSection } from '../../App/Models/DeviceConfig';
import { decodeSection, encodeSection } from '../../App/Protocol/configCodec';
import { encodeDeviceInfo, supportsResetPeaks } from '../../App/Protocol/deviceInfoCodec';
import { encodeLiveFrame } from '../../App/Protocol/liveFrameCodec';
import { ProtocolError } from '../../App/Protocol/ProtocolError';
import {
  TransportError,
  type DiscoveryResult,
  type Unsubscribe,
} from '../../App/Services/MonitorTransport';
import {
  BleOperationQueue,
  READ_TIMEOUT_MS,
  WRITE_TIMEOUT_MS,
} from '../../App/Services/Native/BleOperationQueue';
import { OPERATION_LATENCY_MS } from './latencies';
import type { GattOperation } from './linkFaults';
import { countOperation } from './MonitorCounters';
import { startNotifications } from './notifications';
import type { SimulatedMonitor } from './SimulatedMonitor';

/** One established link: the monitor's answers to GATT operations, with latency and failures. */
export class SimulatedLink {
  private readonly queue = new BleOperationQueue();
  private readonly subscriptions = new Set<Unsubscribe>();
  private readonly removeDropListener: Unsubscribe;
  private latencyTimer: ReturnType<typeof setTimeout> | undefined;
  private isDiscovered = false;

  /** `onDrop` is called when the monitor ends the link, and must call `close`. */
  constructor(
    readonly monitor: SimulatedMonitor,
    onDrop: () => void,
  ) {
    this.removeDropListener = monitor.addDropListener(onDrop);
    monitor.counters.linkCount += 1;
    monitor.counters.activeLinkCount += 1;
  }

  close(): void {
    this.monitor.counters.activeLinkCount -= 1;
    this.removeDropListener();
    clearTimeout(this.latencyTimer);
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.queue.close(new TransportError('disconnected', `The link to ${this.monitor.id} ended.`));
  }

  discover(): Promise<DiscoveryResult> {
    return this.sendRequest('discover', () => {
      this.isDiscovered = true;
      return { supportsNotifications: !this.monitor.flags.isPollOnly };
    });
  }

  readDeviceInfo(): Promise<Uint8Array> {
    const { identity, protocolVersion } = this.monitor;
    return this.sendRequest('readDeviceInfo', () => encodeDeviceInfo(identity, protocolVersion));
  }

  readConfig(section: ConfigSection): Promise<Uint8Array> {
    const readBlock = (): Uint8Array => encodeSection(section, this.monitor.config[section]);
    return this.sendRequest('readConfig', readBlock, section);
  }

  writeBlock(section: ConfigSection, bytes: Uint8Array): Promise<void> {
    return this.sendRequest('writeBlock', () => this.storeBlock(section, bytes), section);
  }

  poll(): Promise<Uint8Array> {
    return this.sendRequest('poll', () => {
      if (this.monitor.flags.hasStalledFrames) {
        throw new TransportError('unknown', `${this.monitor.id} has no live frame to read.`);
      }
      return encodeLiveFrame(this.monitor.readValues());
    });
  }

  readRssi(): Promise<number | null> {
    return this.sendRequest('readRssi', () => this.monitor.rssi);
  }

  resetPeaks(): Promise<void> {
    return this.sendRequest('resetPeaks', () => {
      const { firmware } = this.monitor.identity;
      if (!supportsResetPeaks(firmware)) {
        throw new TransportError('incompatibleDevice', `Firmware ${firmware} cannot reset peaks.`);
      }
      this.assertPaired();
      this.monitor.resetPeaks();
    });
  }

  subscribe(
    onFrame: (bytes: Uint8Array) => void,
    onError: (error: TransportError) => void,
  ): Unsubscribe {
    const unsubscribe = (): void => {
      if (this.subscriptions.delete(unsubscribe)) {
        stopNotifications();
      }
    };
    const stopNotifications = startNotifications(this.monitor, onFrame, error => {
      unsubscribe();
      onError(error);
    });
    this.subscriptions.add(unsubscribe);
    return unsubscribe;
  }

  private storeBlock(section: ConfigSection, bytes: Uint8Array): void {
    this.assertPaired();
    try {
      const value = decodeSection(section, bytes);
      if (!this.monitor.flags.hasReadBackMismatch) {
        this.monitor.setSection(section, value);
      }
    } catch (error) {
      throw error instanceof ProtocolError
        ? new TransportError('writeRejected', error.message)
        : error;
    }
  }

  private assertPaired(): void {
    if (this.monitor.flags.pairingError === 'authenticationRequired') {
      throw new TransportError('authenticationRequired', `${this.monitor.id} is not paired.`);
    }
  }

  private sendRequest<Result>(
    operation: GattOperation,
    respond: () => Result,
    section?: ConfigSection,
  ): Promise<Result> {
    const isWrite = operation === 'writeBlock' || operation === 'resetPeaks';
    return this.queue.enqueue(operation, isWrite ? WRITE_TIMEOUT_MS : READ_TIMEOUT_MS, async () => {
      if (!this.isDiscovered && operation !== 'discover') {
        throw new TransportError('incompatibleDevice', `${operation} was called before discover.`);
      }
      return new Promise<Result>((resolve, reject) => {
        this.latencyTimer = setTimeout(() => {
          this.handleRequest(operation, respond, section).then(resolve, reject);
        }, OPERATION_LATENCY_MS);
      });
    });
  }

  private async handleRequest<Result>(
    operation: GattOperation,
    respond: () => Result,
    section?: ConfigSection,
  ): Promise<Result> {
    countOperation(this.monitor.counters, operation);
    const failure = this.monitor.failures.takeFailure(operation, section);
    if (!failure) {
      return respond();
    }
    if (failure.isApplied) {
      respond();
    }
    if (failure.errorCode === 'timeout') {
      // Never settles, so the queue's timeout rejects the operation.
      return new Promise(() => {});
    }
    if (failure.errorCode === 'disconnected') {
      this.monitor.dropLink();
    }
    throw new TransportError(failure.errorCode, `Scheduled failure of ${operation}.`);
  }
}
