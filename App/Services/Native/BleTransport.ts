import noop from 'lodash/noop';
import { Platform } from 'react-native';
import type { BleManager } from 'react-native-ble-plx';

import type { Advertisement } from '../../Models/Bluetooth';
import type { ConfigSection } from '../../Models/DeviceConfig';
import { encodeResetPeaks } from '../../Protocol/resetPeaksCodec';
import {
  DEVICE_INFO_UUID,
  LIVE_FRAME_UUID,
  RESET_PEAKS_UUID,
  SECTION_UUIDS,
} from '../../Protocol/uuids';
import {
  TransportError,
  type DiscoveryResult,
  type MonitorTransport,
  type Unsubscribe,
} from '../MonitorTransport';
import { BleConnection } from './BleConnection';
import { BleLink } from './BleLink';
import { BleScanner } from './BleScanner';

/** `MonitorTransport` on react-native-ble-plx. */
export class BleTransport implements MonitorTransport {
  private readonly scanner: BleScanner;
  private readonly disconnectListeners = new Set<() => void>();
  /** Monitors for which Android's cached service table may be outdated. */
  private readonly staleServiceDeviceIds = new Set<string>();
  /** The pending attempt or the established connection. */
  private connection: BleConnection | null = null;
  /** Null until `connection` is established. */
  private link: BleLink | null = null;
  /** Resolves when every earlier native connection has ended. */
  private teardown: Promise<void> = Promise.resolve();
  /** The target of the latest `connect`, unless that call succeeded. */
  private unreachedDeviceId: string | null = null;

  constructor(private readonly getManager: () => BleManager) {
    this.scanner = new BleScanner(getManager);
  }

  scan(durationMs: number, onAdvertisement: (advertisement: Advertisement) => void): Promise<void> {
    return this.scanner.scan(durationMs, onAdvertisement);
  }

  cancelScan(): void {
    this.scanner.cancelScan();
  }

  async connect(deviceId: string): Promise<void> {
    const teardown = this.disconnect();
    const didLastConnectFail = this.unreachedDeviceId === deviceId;
    const connection = new BleConnection(this.getManager(), deviceId);
    this.connection = connection;
    this.unreachedDeviceId = deviceId;

    await connection.open({
      refreshesServices: this.staleServiceDeviceIds.has(deviceId),
      prepareAttempt: async isRetry => {
        await teardown;
        const needsScan = Platform.OS === 'android' && (isRetry || didLastConnectFail);
        if (needsScan && this.connection === connection) {
          await this.scanner.runRecoveryScan(deviceId);
        }
      },
    });
    if (this.connection !== connection) {
      throw new TransportError('disconnected', `Connect to ${deviceId} was cancelled.`);
    }

    this.unreachedDeviceId = null;
    this.staleServiceDeviceIds.delete(deviceId);
    this.link = new BleLink(this.getManager(), deviceId, {
      onDrop: () => this.handleDrop(),
      onServiceMissing: () => this.staleServiceDeviceIds.add(deviceId),
    });
  }

  async discover(): Promise<DiscoveryResult> {
    return this.requireLink().discover();
  }

  async readDeviceInfo(): Promise<Uint8Array> {
    return this.requireLink().readCharacteristic(DEVICE_INFO_UUID);
  }

  async readConfig(section: ConfigSection): Promise<Uint8Array> {
    return this.requireLink().readCharacteristic(SECTION_UUIDS[section]);
  }

  async writeBlock(section: ConfigSection, bytes: Uint8Array): Promise<void> {
    return this.requireLink().writeCharacteristic(SECTION_UUIDS[section], bytes);
  }

  async poll(): Promise<Uint8Array> {
    return this.requireLink().readCharacteristic(LIVE_FRAME_UUID);
  }

  async readRssi(): Promise<number | null> {
    return this.requireLink().readRssi();
  }

  async resetPeaks(): Promise<void> {
    return this.requireLink().writeCharacteristic(RESET_PEAKS_UUID, encodeResetPeaks());
  }

  subscribe(
    onFrame: (bytes: Uint8Array) => void,
    onError: (error: TransportError) => void,
  ): Unsubscribe {
    return this.link?.subscribe(onFrame, onError) ?? noop;
  }

  disconnect(): Promise<void> {
    this.link?.close();
    this.link = null;
    if (this.connection) {
      this.teardown = Promise.all([this.teardown, this.connection.close()]).then(noop);
      this.connection = null;
      this.scanner.cancelRecoveryScan();
    }
    return this.teardown;
  }

  addDisconnectListener(listener: () => void): Unsubscribe {
    this.disconnectListeners.add(listener);
    return () => this.disconnectListeners.delete(listener);
  }

  private handleDrop(): void {
    this.disconnect();
    [...this.disconnectListeners].forEach(listener => listener());
  }

  private requireLink(): BleLink {
    if (!this.link) {
      throw new TransportError('disconnected', 'No monitor is connected.');
    }
    return this.link;
  }
}
