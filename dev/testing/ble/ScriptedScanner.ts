import { BleErrorCode } from 'react-native-ble-plx';

import type { Advertisement } from '../../../App/Models/Bluetooth';
import { SERVICE_UUID } from '../../../App/Protocol/uuids';
import { createNativeDevice, createNativeError, emitEvent } from './nativeModules';
import type { ScriptedPhone } from './ScriptedPhone';

const UNLIMITED_DURATION_MS = 2 ** 31 - 1;
const THROTTLE_WINDOW_MS = 30_000;
const THROTTLE_SCAN_COUNT = 5;
const RSSI_UNAVAILABLE = 127;

/** A device without the monitor's service, which only an unfiltered scan reports. */
const UNRELATED_DEVICE = createNativeDevice('headphones', { localName: 'Headphones', rssi: -40 });

export class ScriptedScanner {
  /** Devices seen since Bluetooth was last turned off, or null if it never was. */
  seenSinceToggle: Set<string> | null = null;
  throttledScanCount = 0;

  private startTimes: number[] = [];

  constructor(private readonly phone: ScriptedPhone) {}

  /** Errors arrive as events; the call itself succeeds. */
  startDeviceScan(uuids: string[] | null, options: { allowDuplicates?: boolean } | null): void {
    const errorCode = this.checkPreconditions();
    if (errorCode) {
      setTimeout(() => emitScanError(errorCode));
      return;
    }
    this.startTimes.push(Date.now());
    if (!uuids) {
      setTimeout(() => emitEvent('ScanEvent', [null, UNRELATED_DEVICE]));
    }
    const isMatch = !uuids || uuids.includes(SERVICE_UUID);
    const reportsDuplicates = this.phone.isAndroid || options?.allowDuplicates;
    const reportedIds = new Set<string>();
    this.phone.radio
      .scan(UNLIMITED_DURATION_MS, advertisement => {
        if (isMatch && (reportsDuplicates || !reportedIds.has(advertisement.deviceId))) {
          reportedIds.add(advertisement.deviceId);
          this.emitAdvertisement(advertisement);
        }
      })
      .catch(() => emitScanError(BleErrorCode.BluetoothPoweredOff));
  }

  private emitAdvertisement({ deviceId, localName, cachedName, rssi }: Advertisement): void {
    this.seenSinceToggle?.add(deviceId);
    const fields = { localName, name: cachedName, rssi: rssi ?? RSSI_UNAVAILABLE };
    emitEvent('ScanEvent', [null, createNativeDevice(deviceId, fields)]);
  }

  private checkPreconditions(): BleErrorCode | null {
    const { phone } = this;
    const adapterErrorCode = phone.getAdapterErrorCode();
    if (adapterErrorCode || !phone.isAndroid) {
      return adapterErrorCode;
    }
    if (!phone.permissions.canScan()) {
      return BleErrorCode.BluetoothUnauthorized;
    }
    if (phone.apiLevel <= 30 && !phone.isLocationOn) {
      return BleErrorCode.LocationServicesDisabled;
    }
    const recentStartTimes = this.startTimes.filter(time => Date.now() - time < THROTTLE_WINDOW_MS);
    if (recentStartTimes.length >= THROTTLE_SCAN_COUNT) {
      this.throttledScanCount += 1;
      return BleErrorCode.ScanStartFailed;
    }
    return null;
  }
}

function emitScanError(errorCode: BleErrorCode): void {
  emitEvent('ScanEvent', [createNativeError(errorCode).message, null]);
}
