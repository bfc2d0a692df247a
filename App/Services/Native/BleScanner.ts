import noop from 'lodash/noop';
import { ScanMode, type BleManager, type Device, type ScanOptions } from 'react-native-ble-plx';

import { SCAN_THROTTLE_WINDOW_MS, type Advertisement } from '../../Models/Bluetooth';
import { SERVICE_UUID } from '../../Protocol/uuids';
import { toTransportError } from './BleErrorMapping';
import { readSignalStrength } from './BleValues';

const SCAN_OPTIONS: ScanOptions = { allowDuplicates: true, scanMode: ScanMode.LowLatency };

/** Android fails the sixth scan that starts within `SCAN_THROTTLE_WINDOW_MS`. */
const THROTTLE_SCAN_COUNT = 5;

const RECOVERY_SCAN_DURATION_MS = 2_000;
const RECOVERY_SCAN_INTERVAL_MS = 10_000;

interface ActiveScan {
  isRecovery: boolean;
  /** Stops the native scan, and rejects its promise with `error` or resolves it. */
  finish(error?: unknown): void;
}

/** Runs one scan at a time, filtered by the monitor's service. */
export class BleScanner {
  private activeScan: ActiveScan | null = null;
  private startTimes: number[] = [];
  private lastRecoveryTime = -Infinity;

  constructor(private readonly getManager: () => BleManager) {}

  scan(durationMs: number, onAdvertisement: (advertisement: Advertisement) => void): Promise<void> {
    return this.runScan({ durationMs, isRecovery: false }, onAdvertisement);
  }

  cancelScan(): void {
    this.activeScan?.finish();
  }

  /**
   * Scans briefly for `deviceId`. After Bluetooth is turned off and on, Android cannot connect to
   * an address until a scan has seen it. Does nothing if that would interrupt the user's scan or
   * use the last start that Android allows. Never rejects.
   */
  async runRecoveryScan(deviceId: string): Promise<void> {
    const isDue = !isRecent(this.lastRecoveryTime, RECOVERY_SCAN_INTERVAL_MS);
    const hasSpareStart = this.getRecentStartTimes().length < THROTTLE_SCAN_COUNT - 1;
    if (this.activeScan || !isDue || !hasSpareStart) {
      return;
    }
    this.lastRecoveryTime = Date.now();
    await this.runScan({ durationMs: RECOVERY_SCAN_DURATION_MS, isRecovery: true }, packet => {
      if (packet.deviceId === deviceId) {
        this.cancelScan();
      }
    }).catch(noop);
  }

  cancelRecoveryScan(): void {
    if (this.activeScan?.isRecovery) {
      this.cancelScan();
    }
  }

  private runScan(
    { durationMs, isRecovery }: { durationMs: number; isRecovery: boolean },
    onAdvertisement: (advertisement: Advertisement) => void,
  ): Promise<void> {
    this.cancelScan();
    this.startTimes = [...this.getRecentStartTimes(), Date.now()];
    const manager = this.getManager();
    return new Promise((resolve, reject) => {
      const finish = (error?: unknown): void => {
        if (this.activeScan?.finish !== finish) {
          return;
        }
        this.activeScan = null;
        clearTimeout(timer);
        manager.stopDeviceScan().catch(noop);
        return error ? reject(toTransportError(error)) : resolve();
      };
      const timer = setTimeout(() => finish(), durationMs);
      this.activeScan = { isRecovery, finish };
      manager
        .startDeviceScan([SERVICE_UUID], SCAN_OPTIONS, (error, device) =>
          device ? onAdvertisement(toAdvertisement(device)) : finish(error),
        )
        .catch(finish);
    });
  }

  private getRecentStartTimes(): number[] {
    return this.startTimes.filter(time => isRecent(time, SCAN_THROTTLE_WINDOW_MS));
  }
}

/** A time in the future, which results from setting the clock back, is not recent. */
function isRecent(time: number, windowMs: number): boolean {
  const ageMs = Date.now() - time;
  return ageMs >= 0 && ageMs < windowMs;
}

function toAdvertisement(device: Device): Advertisement {
  return {
    deviceId: device.id,
    localName: device.localName,
    cachedName: device.name,
    rssi: readSignalStrength(device),
  };
}
