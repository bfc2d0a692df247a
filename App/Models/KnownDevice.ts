export const MAX_DISPLAY_NAME_LENGTH = 40;

/** A monitor that this phone has connected to. */
export interface KnownDevice {
  /** BLE identifier: a MAC address on Android, a per-phone UUID on iOS. */
  id: string;
  /** The user's name for the monitor, or `advertisedName` if the user gave none. */
  displayName: string;
  advertisedName: string;
  serial: string;
  firmware: string;
  /** ISO 8601. */
  lastConnectedAt: string;
  /** ISO 8601. */
  createdAt: string;
}
