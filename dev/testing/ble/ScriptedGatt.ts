import { BleErrorCode } from 'react-native-ble-plx';

import { CONFIG_SECTIONS } from '../../../App/Models/DeviceConfig';
import { encodeResetPeaks } from '../../../App/Protocol/resetPeaksCodec';
import {
  DEVICE_INFO_UUID,
  LIVE_FRAME_UUID,
  REQUIRED_CHARACTERISTIC_UUIDS,
  RESET_PEAKS_UUID,
  SECTION_UUIDS,
  SERVICE_UUID,
} from '../../../App/Protocol/uuids';
import { TransportError } from '../../../App/Services/MonitorTransport';
import { createNativeDevice, createNativeError, emitEvent } from './nativeModules';
import type { ScriptedPhone } from './ScriptedPhone';

const DEFAULT_MTU = 23;
const IOS_MTU = 185;
const ATT_HEADER_BYTE_COUNT = 3;
const ATT_ERROR_CODES = { authenticationRequired: 5, writeRejected: 13 };

/** Android reports this link-layer reason in the field for ATT errors. */
const SUPERVISION_TIMEOUT = { attErrorCode: 8 };

/** Values can still arrive for this long after a subscription is cancelled. */
const CANCEL_LATENCY_MS = 10;

interface NativeSubscription {
  isCancelled: boolean;
  end(error: Error): void;
}

/** The native calls on an established link. */
export class ScriptedGatt {
  refusesMtuRequest = false;
  /** Android's cached service table lacks the service until a connection refreshes it. */
  hasStaleServiceCache = false;
  characteristicUuids = [...REQUIRED_CHARACTERISTIC_UUIDS, RESET_PEAKS_UUID];
  maxConcurrentOperationCount = 0;
  /** Reads of the live frame during a subscription, which iOS confuses with notifications. */
  readsWhileSubscribedCount = 0;

  private readonly subscriptions = new Map<string, NativeSubscription>();
  private concurrentOperationCount = 0;
  private mtu = DEFAULT_MTU;
  private discovery: { supportsNotifications: boolean } | null = null;

  constructor(private readonly phone: ScriptedPhone) {}

  beginLink({ refreshesServices }: { refreshesServices: boolean }): void {
    this.mtu = this.phone.isAndroid ? DEFAULT_MTU : IOS_MTU;
    this.discovery = null;
    this.hasStaleServiceCache &&= !refreshesServices;
  }

  async requestMtu(deviceId: string, mtu: number) {
    if (this.phone.isAndroid) {
      if (this.refusesMtuRequest) {
        throw createNativeError(BleErrorCode.DeviceMTUChangeFailed);
      }
      this.mtu = mtu;
    }
    return createNativeDevice(deviceId, { mtu: this.mtu });
  }

  async discoverServices(deviceId: string) {
    const { radio } = this.phone;
    this.discovery = await this.runOperation(
      BleErrorCode.ServicesDiscoveryFailed,
      radio.discover(),
    );
    return createNativeDevice(deviceId);
  }

  async listCharacteristics(serviceUuid: string) {
    if (!this.discovery || this.hasStaleServiceCache || serviceUuid !== SERVICE_UUID) {
      throw createNativeError(BleErrorCode.ServiceNotFound);
    }
    return this.characteristicUuids.map(uuid => this.createCharacteristic(uuid, null));
  }

  async readRssi(deviceId: string) {
    const { radio } = this.phone;
    const rssi = await this.runOperation(BleErrorCode.DeviceRSSIReadFailed, radio.readRssi());
    return createNativeDevice(deviceId, { rssi: rssi ?? 127 });
  }

  async readCharacteristic(uuid: string) {
    this.assertDiscovered(uuid);
    const bytes = await this.runOperation(
      BleErrorCode.CharacteristicReadFailed,
      this.readBytes(uuid),
    );
    return this.createCharacteristic(uuid, bytes);
  }

  /** The result echoes the bytes sent, whatever the monitor stored. */
  async writeCharacteristic(uuid: string, base64: string) {
    this.assertDiscovered(uuid);
    const bytes = Buffer.from(base64, 'base64');
    await this.runOperation(BleErrorCode.CharacteristicWriteFailed, this.writeBytes(uuid, bytes));
    return this.createCharacteristic(uuid, bytes);
  }

  /** Never resolves. */
  monitorCharacteristic(uuid: string, transactionId: string): Promise<never> {
    return new Promise((_resolve, reject) => {
      this.assertDiscovered(uuid);
      const end = (error: Error) => {
        unsubscribe();
        this.subscriptions.delete(transactionId);
        if (this.phone.isAndroid) {
          reject(error);
        } else {
          emitEvent('ReadEvent', [error.message, null, transactionId]);
          reject(createNativeError(BleErrorCode.OperationCancelled));
        }
      };
      const unsubscribe = this.phone.radio.subscribe(
        bytes => {
          const value = bytes.slice(0, this.mtu - ATT_HEADER_BYTE_COUNT);
          emitEvent('ReadEvent', [null, this.createCharacteristic(uuid, value), transactionId]);
        },
        () => end(createNativeError(BleErrorCode.CharacteristicNotifyChangeFailed)),
      );
      this.subscriptions.set(transactionId, { isCancelled: false, end });
    });
  }

  cancelTransaction(transactionId: string): void {
    const subscription = this.subscriptions.get(transactionId);
    if (subscription) {
      subscription.isCancelled = true;
      const error = createNativeError(BleErrorCode.OperationCancelled);
      setTimeout(() => subscription.end(error), CANCEL_LATENCY_MS);
    }
  }

  endSubscriptions(): void {
    this.subscriptions.forEach(({ end }) => end(this.createDropError()));
  }

  private readBytes(uuid: string): Promise<Uint8Array> {
    const { radio } = this.phone;
    if (uuid === LIVE_FRAME_UUID) {
      const isSubscribed = [...this.subscriptions.values()].some(entry => !entry.isCancelled);
      this.readsWhileSubscribedCount += Number(isSubscribed);
      return radio.poll();
    }
    return uuid === DEVICE_INFO_UUID ? radio.readDeviceInfo() : radio.readConfig(findSection(uuid));
  }

  private async writeBytes(uuid: string, bytes: Buffer): Promise<void> {
    if (uuid !== RESET_PEAKS_UUID) {
      return this.phone.radio.writeBlock(findSection(uuid), bytes);
    }
    if (!bytes.equals(encodeResetPeaks())) {
      throw new TransportError('writeRejected', 'Malformed reset peaks command.');
    }
    return this.phone.radio.resetPeaks();
  }

  private async runOperation<Result>(failureCode: BleErrorCode, request: Promise<Result>) {
    this.concurrentOperationCount += 1;
    this.maxConcurrentOperationCount = Math.max(
      this.maxConcurrentOperationCount,
      this.concurrentOperationCount,
    );
    try {
      return await request.finally(() => (this.concurrentOperationCount -= 1));
    } catch ({ code }) {
      if (code === 'timeout') {
        // The native module gives no result for a request that the monitor does not answer.
        return new Promise<Result>(() => {});
      }
      throw code === 'disconnected'
        ? this.createDropError()
        : createNativeError(failureCode, { attErrorCode: ATT_ERROR_CODES[code] ?? null });
    }
  }

  private assertDiscovered(uuid: string): void {
    if (!this.phone.connector.connectedDeviceId) {
      throw createNativeError(BleErrorCode.DeviceNotConnected);
    }
    if (!this.discovery && this.phone.isAndroid) {
      throw createNativeError(BleErrorCode.ServiceNotFound);
    }
    if (!this.discovery || !this.characteristicUuids.includes(uuid)) {
      throw createNativeError(BleErrorCode.CharacteristicNotFound);
    }
  }

  private createDropError(): Error {
    const details = this.phone.isAndroid ? SUPERVISION_TIMEOUT : { iosErrorCode: 6 };
    return createNativeError(BleErrorCode.DeviceDisconnected, details);
  }

  private createCharacteristic(uuid: string, bytes: Uint8Array | null) {
    return {
      uuid,
      serviceUUID: SERVICE_UUID,
      deviceID: this.phone.connector.connectedDeviceId,
      isNotifiable: uuid === LIVE_FRAME_UUID && Boolean(this.discovery?.supportsNotifications),
      isIndicatable: false,
      value: bytes && Buffer.from(bytes).toString('base64'),
    };
  }
}

function findSection(uuid: string) {
  return CONFIG_SECTIONS.find(section => SECTION_UUIDS[section] === uuid)!;
}
