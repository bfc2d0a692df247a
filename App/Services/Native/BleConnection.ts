import noop from 'lodash/noop';
import type { BleManager, ConnectionOptions } from 'react-native-ble-plx';

import { CONNECT_TIMEOUT_MS } from '../../Models/Connection';
import { TransportError } from '../MonitorTransport';
import { isTransientConnectError, toConnectError } from './BleErrorMapping';

const RETRY_DELAY_MS = 500;

/** A native cancel that never settles must not block every later connection. */
const CLOSE_TIMEOUT_MS = 2_000;

interface OpenOptions {
  /** Clears Android's cached service table. */
  refreshesServices: boolean;
  /** Awaited before each native connect. */
  prepareAttempt(isRetry: boolean): Promise<void>;
}

/**
 * One native connection, from the first attempt until it is closed. An instance is its own attempt
 * token: after `close`, no result of its native calls has any effect.
 */
export class BleConnection {
  private isClosed = false;
  private rejectOpen: (error: TransportError) => void = noop;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  /** The pending or successful native connect. Resolves to whether it succeeded. */
  private nativeConnect: Promise<boolean> | null = null;
  private isConnected = false;

  constructor(
    private readonly manager: BleManager,
    readonly deviceId: string,
  ) {}

  /** Repeats the attempt after each transient error. Rejects on any other error, or on `close`. */
  open(options: OpenOptions): Promise<void> {
    return new Promise((resolve, reject) => {
      this.rejectOpen = reject;
      const runAttempt = async (isRetry: boolean): Promise<void> => {
        try {
          await options.prepareAttempt(isRetry);
          if (!this.isClosed) {
            await this.connectNatively(options.refreshesServices);
            resolve();
          }
        } catch (error) {
          if (!this.isClosed && isTransientConnectError(error)) {
            this.retryTimer = setTimeout(() => runAttempt(true), RETRY_DELAY_MS);
          } else {
            reject(toConnectError(error));
          }
        }
      };
      runAttempt(false);
    });
  }

  /** Resolves when the native connection has ended. Never rejects. */
  close(): Promise<void> {
    this.isClosed = true;
    clearTimeout(this.retryTimer);
    this.rejectOpen(
      new TransportError('disconnected', `Connect to ${this.deviceId} was cancelled.`),
    );
    return new Promise(resolve => {
      const timer = setTimeout(resolve, CLOSE_TIMEOUT_MS);
      this.disconnectNatively().then(() => {
        clearTimeout(timer);
        resolve();
      });
    });
  }

  private async connectNatively(refreshesServices: boolean): Promise<void> {
    const options: ConnectionOptions = {
      // The native timer also runs while JavaScript timers are paused in the background.
      timeout: CONNECT_TIMEOUT_MS,
      ...(refreshesServices && { refreshGatt: 'OnConnected' }),
    };
    const request = this.manager.connectToDevice(this.deviceId, options);
    this.nativeConnect = request.then(
      () => true,
      () => false,
    );
    await request;
    this.isConnected = true;
  }

  private async disconnectNatively(): Promise<void> {
    if (!this.nativeConnect) {
      return;
    }
    const wasConnected = this.isConnected;
    await this.cancelNativeConnection();
    if (wasConnected) {
      return;
    }
    // On Android the library awaits another call before it connects, so the first cancel can reach
    // the native module too early, and the attempt can still succeed.
    await this.cancelNativeConnection();
    if (await this.nativeConnect) {
      await this.cancelNativeConnection();
    }
  }

  /** The library rejects when there is nothing to cancel, and on iOS also for a pending attempt. */
  private async cancelNativeConnection(): Promise<void> {
    await this.manager.cancelDeviceConnection(this.deviceId).catch(noop);
  }
}
