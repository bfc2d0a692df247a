import type { BluetoothStatus, SystemSettingsPage } from './Bluetooth';
import type { FailureReason } from './Connection';

export interface FailureMessage {
  title: string;
  message: string;
  /** The page of the phone's settings on which the user can remove the cause. */
  settingsPage?: SystemSettingsPage;
}

const NO_RESPONSE: FailureMessage = {
  title: 'The monitor did not respond',
  message: 'Make sure it is powered and within range, and that no other phone is connected to it.',
};

const BLUETOOTH_ERROR: FailureMessage = {
  title: 'Bluetooth reported an error',
  message: 'Try again. If it keeps happening, turn Bluetooth off and on.',
};

export const FAILURE_MESSAGES: Record<FailureReason, FailureMessage> = {
  bluetoothOff: {
    title: 'Bluetooth is off',
    // iOS has no link to its Bluetooth page, so the message states the path.
    message: 'Turn it on in Settings › Bluetooth to reach monitors.',
    settingsPage: 'bluetooth',
  },
  bluetoothUnsupported: {
    title: 'Bluetooth is not supported',
    message: 'This phone has no Bluetooth Low Energy, so it cannot reach monitors.',
  },
  permissionDenied: {
    title: 'Bluetooth permission is denied',
    message: 'Coilwatch needs this permission to find monitors and connect to them.',
    settingsPage: 'app',
  },
  locationOff: {
    title: 'Location is off',
    message:
      'This version of Android scans for Bluetooth devices only while Location is on. Coilwatch does not use your location.',
    settingsPage: 'location',
  },
  scanThrottled: {
    title: 'Too many scans',
    message: 'Android allows five scans in 30 seconds. Try again shortly.',
  },
  unreachable: NO_RESPONSE,
  timeout: NO_RESPONSE,
  disconnected: {
    title: 'The connection was lost',
    message: NO_RESPONSE.message,
  },
  authenticationRequired: {
    title: 'Pairing is required',
    message: 'Try again and accept the pairing request when your phone shows it.',
    settingsPage: 'bluetooth',
  },
  bondLost: {
    title: 'The pairing is no longer valid',
    message: 'Forget this monitor in Settings › Bluetooth, then connect again.',
    settingsPage: 'bluetooth',
  },
  incompatibleDevice: {
    title: 'This is not a compatible monitor',
    message: 'It does not offer the Bluetooth service that Coilwatch needs.',
  },
  unsupportedProtocol: {
    title: 'This firmware is not supported',
    message:
      'The monitor uses a protocol version that this app does not know. Nothing was changed. Update Coilwatch and try again.',
  },
  invalidData: {
    title: 'The monitor sent unreadable data',
    message: 'Move closer and try again. If it keeps happening, check the monitor’s firmware.',
  },
  backgroundTimeout: {
    title: 'Disconnected in the background',
    message: 'Coilwatch ends the connection after 5 minutes in the background.',
  },
  notificationsFailed: BLUETOOTH_ERROR,
  writeRejected: BLUETOOTH_ERROR,
  unknown: BLUETOOTH_ERROR,
};

/** The statuses in which the phone can neither scan nor connect. */
export const BLUETOOTH_STATUS_MESSAGES: Partial<Record<BluetoothStatus, FailureMessage>> = {
  off: FAILURE_MESSAGES.bluetoothOff,
  unsupported: FAILURE_MESSAGES.bluetoothUnsupported,
  permissionDenied: FAILURE_MESSAGES.permissionDenied,
  permissionBlocked: {
    title: 'Bluetooth permission is blocked',
    message: 'Allow it on Coilwatch’s page in Settings to find monitors and connect to them.',
    settingsPage: 'app',
  },
};

const ACCESS_RESTORED: FailureMessage = {
  title: 'Bluetooth is available again',
  message: 'You can connect to the monitor now.',
};

/** Explains a stopped connection. The phone's current Bluetooth status outranks `reason`. */
export function getFailureMessage(reason: FailureReason, status: BluetoothStatus): FailureMessage {
  if (status === 'ready' && (reason === 'bluetoothOff' || reason === 'permissionDenied')) {
    return ACCESS_RESTORED;
  }
  return BLUETOOTH_STATUS_MESSAGES[status] ?? FAILURE_MESSAGES[reason];
}
