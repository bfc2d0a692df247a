import type { Advertisement } from '../Models/Bluetooth';
import type { TransportErrorCode } from '../Models/Connection';
import type { ConfigSection } from '../Models/DeviceConfig';

export type Unsubscribe = () => void;

export class TransportError extends Error {
  constructor(
    readonly code: TransportErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'TransportError';
  }
}

export interface DiscoveryResult {
  supportsNotifications: boolean;
}

/**
 * The link to one monitor at a time. It carries bytes; `App/Protocol` gives them meaning.
 * Every promise rejects with a `TransportError`.
 */
export interface MonitorTransport {
  /** Reports compatible monitors. Resolves after `durationMs`, `cancelScan` or a newer scan. */
  scan(durationMs: number, onAdvertisement: (advertisement: Advertisement) => void): Promise<void>;
  cancelScan(): void;

  /** Replaces any link or pending attempt. May stay pending for as long as the monitor is off. */
  connect(deviceId: string): Promise<void>;
  /** Required after every `connect`, before the calls below. */
  discover(): Promise<DiscoveryResult>;

  readDeviceInfo(): Promise<Uint8Array>;
  readConfig(section: ConfigSection): Promise<Uint8Array>;
  /** Resolves when the monitor acknowledges the write, which does not prove it applied it. */
  writeBlock(section: ConfigSection, bytes: Uint8Array): Promise<void>;
  /** Reads one live frame. Must not be called while subscribed. */
  poll(): Promise<Uint8Array>;
  /** Returns the signal strength in dBm, or null when unavailable. */
  readRssi(): Promise<number | null>;
  resetPeaks(): Promise<void>;

  /**
   * Delivers live frames. `onError` is called at most once, if notifications fail while the link
   * is up. Neither is called after unsubscribing or after the link ends.
   */
  subscribe(
    onFrame: (bytes: Uint8Array) => void,
    onError: (error: TransportError) => void,
  ): Unsubscribe;

  /** Ends the link or the pending attempt; their pending calls reject. Never rejects itself. */
  disconnect(): Promise<void>;
  /** Called once when an established link drops. Not called for `disconnect` or a failed attempt. */
  addDisconnectListener(listener: () => void): Unsubscribe;
}
