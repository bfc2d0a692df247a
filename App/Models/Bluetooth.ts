export const SCAN_DURATION_MS = 10_000;

/** Android allows five scan starts in this time. */
export const SCAN_THROTTLE_WINDOW_MS = 30_000;

export type BluetoothStatus =
  /** Not reported yet, or in a transition. Never shown as "off". */
  | 'unknown'
  | 'ready'
  | 'off'
  | 'unsupported'
  /** Not granted and not refused since launch. A scan or connection requests it. */
  | 'permissionRequired'
  /** Refused; the system prompt can be shown again. */
  | 'permissionDenied'
  /** Refused; only the system settings can grant it. */
  | 'permissionBlocked';

/** A page of the phone's settings. */
export type SystemSettingsPage = 'app' | 'bluetooth' | 'location';

export interface Advertisement {
  deviceId: string;
  /** Name in this packet. */
  localName: string | null;
  /** Name that the operating system has cached, possibly outdated. */
  cachedName: string | null;
  /** Signal strength in dBm, or null when unavailable. */
  rssi: number | null;
}

export interface NearbyDevice {
  id: string;
  name: string;
  rssi: number | null;
}
