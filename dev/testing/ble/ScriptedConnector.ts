import { BleErrorCode } from 'react-native-ble-plx';

import type { TransportError } from '../../../App/Services/MonitorTransport';
import { createNativeDevice, createNativeError, emitEvent } from './nativeModules';
import type { ScriptedPhone } from './ScriptedPhone';

/** How long Android keeps closing a link after its cancel has resolved. */
const ANDROID_TEARDOWN_MS = 50;

const UNSEEN_DEVICE_FAILURE_MS = 300;
const GATT_ERROR_133 = { androidErrorCode: 133 };

interface Attempt {
  deviceId: string;
  /** Ends the attempt with `error`, and by default emits the disconnection event. */
  fail(error: Error, options?: { emitsEvent: boolean }): void;
}

/** The native connect and cancel calls, with each platform's results and events. */
export class ScriptedConnector {
  connectedDeviceId: string | null = null;
  /** Native connects that began while another was pending. */
  overlappingAttemptCount = 0;
  /** On a drop, whether the disconnection event precedes the subscription's error. */
  emitsEventFirst = false;

  private attempt: Attempt | null = null;
  private teardownEndTime = 0;

  constructor(private readonly phone: ScriptedPhone) {
    phone.radio.addDisconnectListener(() => this.handleDrop());
  }

  get hasPendingAttempt(): boolean {
    return this.attempt !== null;
  }

  async connectToDevice(deviceId: string, options: { timeout?: number; refreshGatt?: string }) {
    const { phone } = this;
    const adapterErrorCode = phone.getAdapterErrorCode();
    if (adapterErrorCode) {
      throw createNativeError(adapterErrorCode);
    }
    const overlappedAttempt = this.attempt;
    if (overlappedAttempt) {
      this.overlappingAttemptCount += 1;
      overlappedAttempt.fail(createNativeError(BleErrorCode.OperationCancelled));
    }
    if (phone.isAndroid && (overlappedAttempt || Date.now() < this.teardownEndTime)) {
      throw createNativeError(BleErrorCode.DeviceAlreadyConnected);
    }
    await this.runAttempt(deviceId, options.timeout);
    phone.gatt.beginLink({ refreshesServices: options.refreshGatt === 'OnConnected' });
    return createNativeDevice(deviceId);
  }

  async cancelDeviceConnection(deviceId: string) {
    const { isAndroid, radio, gatt } = this.phone;
    const cancelledError = createNativeError(BleErrorCode.OperationCancelled);
    if (this.attempt?.deviceId === deviceId) {
      this.attempt.fail(cancelledError, { emitsEvent: isAndroid });
      if (!isAndroid) {
        throw cancelledError;
      }
    } else if (this.connectedDeviceId === deviceId) {
      this.connectedDeviceId = null;
      radio.disconnect();
      gatt.endSubscriptions();
      if (isAndroid) {
        this.teardownEndTime = Date.now() + ANDROID_TEARDOWN_MS;
        setTimeout(() => emitDisconnection(deviceId), ANDROID_TEARDOWN_MS);
      } else {
        emitDisconnection(deviceId);
      }
    } else {
      throw isAndroid ? createNativeError(BleErrorCode.DeviceNotConnected) : cancelledError;
    }
    return createNativeDevice(deviceId);
  }

  private runAttempt(deviceId: string, timeoutMs: number | undefined): Promise<void> {
    const { isAndroid, radio, scanner } = this.phone;
    return new Promise((resolve, reject) => {
      const timers: ReturnType<typeof setTimeout>[] = [];
      const endAttempt = () => {
        this.attempt = null;
        timers.forEach(clearTimeout);
      };
      const fail: Attempt['fail'] = (error, { emitsEvent } = { emitsEvent: true }) => {
        if (this.attempt?.fail === fail) {
          endAttempt();
          radio.disconnect();
          reject(error);
          if (emitsEvent) {
            emitDisconnection(deviceId);
          }
        }
      };
      this.attempt = { deviceId, fail };

      if (timeoutMs) {
        const code = isAndroid ? BleErrorCode.OperationCancelled : BleErrorCode.OperationTimedOut;
        timers.push(setTimeout(() => fail(createNativeError(code)), timeoutMs));
      }
      if (isAndroid && scanner.seenSinceToggle && !scanner.seenSinceToggle.has(deviceId)) {
        const error = createNativeError(BleErrorCode.DeviceDisconnected, GATT_ERROR_133);
        timers.push(setTimeout(() => fail(error), UNSEEN_DEVICE_FAILURE_MS));
        return;
      }
      radio.connect(deviceId).then(
        () => {
          endAttempt();
          this.connectedDeviceId = deviceId;
          resolve();
        },
        error => fail(this.createConnectError(error)),
      );
    });
  }

  private createConnectError({ code }: TransportError): Error {
    if (code === 'bluetoothOff') {
      return createNativeError(BleErrorCode.BluetoothPoweredOff);
    }
    if (this.phone.isAndroid) {
      return createNativeError(BleErrorCode.DeviceDisconnected, GATT_ERROR_133);
    }
    const iosErrorCode = code === 'bondLost' ? 14 : 10;
    return createNativeError(BleErrorCode.DeviceConnectionFailed, { iosErrorCode });
  }

  private handleDrop(): void {
    const deviceId = this.connectedDeviceId!;
    this.connectedDeviceId = null;
    const steps = [() => this.phone.gatt.endSubscriptions(), () => emitDisconnection(deviceId)];
    (this.emitsEventFirst ? steps.reverse() : steps).forEach(step => setTimeout(step));
  }
}

/** The event's error is always null, whoever ended the link. */
function emitDisconnection(deviceId: string): void {
  emitEvent('DisconnectionEvent', [null, createNativeDevice(deviceId)]);
}
