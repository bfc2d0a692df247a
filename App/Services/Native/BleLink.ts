import noop from 'lodash/noop';
import uniqueId from 'lodash/uniqueId';
import type { BleManager, Subscription } from 'react-native-ble-plx';

import { LIVE_FRAME_UUID, REQUIRED_CHARACTERISTIC_UUIDS, SERVICE_UUID } from '../../Protocol/uuids';
import { TransportError, type DiscoveryResult, type Unsubscribe } from '../MonitorTransport';
import { toTransportError } from './BleErrorMapping';
import { BleOperationQueue, READ_TIMEOUT_MS, WRITE_TIMEOUT_MS } from './BleOperationQueue';
import { decodeValue, encodeValue, readSignalStrength } from './BleValues';

/** Fits the largest block, the names, in one packet. Android stays at 23 unless asked. */
const REQUESTED_MTU = 247;

interface LinkEvents {
  /** The link ended without `close`. Must call `close`. */
  onDrop(): void;
  onServiceMissing(): void;
}

/** The GATT operations and notifications of one established link. */
export class BleLink {
  private readonly queue = new BleOperationQueue();
  private readonly subscriptions = new Set<Unsubscribe>();
  private readonly disconnectionListener: Subscription;
  private isClosed = false;

  constructor(
    private readonly manager: BleManager,
    private readonly deviceId: string,
    private readonly events: LinkEvents,
  ) {
    this.disconnectionListener = manager.onDeviceDisconnected(deviceId, () => this.reportDrop());
  }

  close(): void {
    this.isClosed = true;
    this.disconnectionListener.remove();
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.queue.close(new TransportError('disconnected', `The link to ${this.deviceId} ended.`));
  }

  async discover(): Promise<DiscoveryResult> {
    const { manager, deviceId } = this;
    // With a refused request, reads and writes still work; only notifications are truncated.
    await this.runOperation('MTU request', READ_TIMEOUT_MS, () =>
      manager.requestMTUForDevice(deviceId, REQUESTED_MTU).catch(noop),
    );
    return this.runOperation('Discovery', READ_TIMEOUT_MS, async () => {
      await manager.discoverAllServicesAndCharacteristicsForDevice(deviceId);
      const characteristics = await manager.characteristicsForDevice(deviceId, SERVICE_UUID);
      const uuids = characteristics.map(({ uuid }) => uuid);
      const missingUuid = REQUIRED_CHARACTERISTIC_UUIDS.find(uuid => !uuids.includes(uuid));
      if (missingUuid) {
        throw new TransportError('incompatibleDevice', `Characteristic ${missingUuid} is missing.`);
      }
      const { isNotifiable, isIndicatable } = characteristics[uuids.indexOf(LIVE_FRAME_UUID)];
      return { supportsNotifications: isNotifiable || isIndicatable };
    });
  }

  async readCharacteristic(uuid: string): Promise<Uint8Array> {
    const characteristic = await this.runOperation(`Read of ${uuid}`, READ_TIMEOUT_MS, () =>
      this.manager.readCharacteristicForDevice(this.deviceId, SERVICE_UUID, uuid),
    );
    return decodeValue(characteristic);
  }

  async writeCharacteristic(uuid: string, bytes: Uint8Array): Promise<void> {
    await this.runOperation(`Write of ${uuid}`, WRITE_TIMEOUT_MS, () =>
      this.manager.writeCharacteristicWithResponseForDevice(
        this.deviceId,
        SERVICE_UUID,
        uuid,
        encodeValue(bytes),
      ),
    );
  }

  async readRssi(): Promise<number | null> {
    const device = await this.runOperation('RSSI read', READ_TIMEOUT_MS, () =>
      this.manager.readRSSIForDevice(this.deviceId),
    );
    return readSignalStrength(device);
  }

  subscribe(
    onFrame: (bytes: Uint8Array) => void,
    onError: (error: TransportError) => void,
  ): Unsubscribe {
    const unsubscribe = (): void => {
      if (this.subscriptions.delete(unsubscribe)) {
        subscription.remove();
      }
    };
    this.subscriptions.add(unsubscribe);
    const subscription = this.manager.monitorCharacteristicForDevice(
      this.deviceId,
      SERVICE_UUID,
      LIVE_FRAME_UUID,
      (bleError, characteristic) => {
        // After `remove`, the library can still deliver values, and then delivers an error.
        if (!this.subscriptions.has(unsubscribe)) {
          return;
        }
        if (characteristic) {
          onFrame(decodeValue(characteristic));
          return;
        }
        unsubscribe();
        const error = this.handleError(bleError);
        if (!this.isClosed) {
          onError(error);
        }
      },
      // A numeric transaction id would collide with the library's own.
      uniqueId('live-frame-'),
    );
    return unsubscribe;
  }

  private runOperation<Result>(
    operationName: string,
    timeoutMs: number,
    sendRequest: () => Promise<Result>,
  ): Promise<Result> {
    return this.queue.enqueue(operationName, timeoutMs, () =>
      sendRequest().catch(error => {
        throw this.handleError(error);
      }),
    );
  }

  /** An error can be the first sign of a drop: its order with the event is not defined. */
  private handleError(bleError: unknown): TransportError {
    const error = toTransportError(bleError);
    if (error.code === 'disconnected' || error.code === 'bluetoothOff') {
      this.reportDrop();
    } else if (error.code === 'incompatibleDevice') {
      this.events.onServiceMissing();
    }
    return error;
  }

  private reportDrop(): void {
    if (!this.isClosed) {
      this.events.onDrop();
    }
  }
}
