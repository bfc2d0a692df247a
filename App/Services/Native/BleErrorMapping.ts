import { BleAndroidErrorCode, BleATTErrorCode, BleError, BleErrorCode } from 'react-native-ble-plx';

import type { TransportErrorCode } from '../../Models/Connection';
import { TransportError } from '../MonitorTransport';

/** Core Bluetooth's `peerRemovedPairingInformation`, which the library's enum lacks. */
const IOS_BOND_LOST: number = 14;

const TRANSPORT_ERROR_CODES: Partial<Record<BleErrorCode, TransportErrorCode>> = {
  [BleErrorCode.BluetoothUnsupported]: 'bluetoothUnsupported',
  [BleErrorCode.BluetoothUnauthorized]: 'permissionDenied',
  [BleErrorCode.BluetoothPoweredOff]: 'bluetoothOff',
  [BleErrorCode.LocationServicesDisabled]: 'locationOff',
  [BleErrorCode.ScanStartFailed]: 'scanThrottled',
  [BleErrorCode.OperationTimedOut]: 'timeout',
  // The library cancels the operations of a link when that link ends.
  [BleErrorCode.OperationCancelled]: 'disconnected',
  [BleErrorCode.DeviceDisconnected]: 'disconnected',
  [BleErrorCode.DeviceNotConnected]: 'disconnected',
  [BleErrorCode.ServiceNotFound]: 'incompatibleDevice',
  [BleErrorCode.CharacteristicNotFound]: 'incompatibleDevice',
  [BleErrorCode.CharacteristicNotifyChangeFailed]: 'notificationsFailed',
};

/** Only with these is `attErrorCode` an ATT error. Android also puts disconnect reasons there. */
const ATTRIBUTE_ERROR_CODES: readonly BleErrorCode[] = [
  BleErrorCode.CharacteristicWriteFailed,
  BleErrorCode.CharacteristicReadFailed,
  BleErrorCode.CharacteristicNotifyChangeFailed,
  BleErrorCode.DescriptorWriteFailed,
];

const TRANSIENT_CONNECT_ERROR_CODES: readonly BleErrorCode[] = [
  BleErrorCode.DeviceConnectionFailed,
  // Includes Android's generic GATT status 133.
  BleErrorCode.DeviceDisconnected,
  // Android has not finished closing the previous link.
  BleErrorCode.DeviceAlreadyConnected,
  BleErrorCode.BluetoothInUnknownState,
  BleErrorCode.BluetoothResetting,
];

const UNREACHABLE_ERROR_CODES: readonly BleErrorCode[] = [
  // Android reports the expiry of the native connect timeout as a cancellation.
  BleErrorCode.OperationCancelled,
  BleErrorCode.OperationTimedOut,
  BleErrorCode.DeviceNotFound,
];

/** Maps the error of a scan, or of an operation on an established link. */
export function toTransportError(error: unknown): TransportError {
  if (error instanceof TransportError) {
    return error;
  }
  return error instanceof BleError
    ? new TransportError(selectErrorCode(error), describeError(error))
    : new TransportError('unknown', String(error));
}

/** Maps the error of a connection attempt. */
export function toConnectError(error: unknown): TransportError {
  return error instanceof BleError && UNREACHABLE_ERROR_CODES.includes(error.errorCode)
    ? new TransportError('unreachable', describeError(error))
    : toTransportError(error);
}

/** True if the same connection attempt can succeed a moment later. */
export function isTransientConnectError(error: unknown): boolean {
  return (
    error instanceof BleError &&
    error.iosErrorCode !== IOS_BOND_LOST &&
    TRANSIENT_CONNECT_ERROR_CODES.includes(error.errorCode)
  );
}

function selectErrorCode(error: BleError): TransportErrorCode {
  if (error.iosErrorCode === IOS_BOND_LOST) {
    return 'bondLost';
  }
  if (isAuthenticationError(error)) {
    return 'authenticationRequired';
  }
  // Without an ATT error from the monitor, a failed write may still have been applied.
  if (error.errorCode === BleErrorCode.CharacteristicWriteFailed && error.attErrorCode) {
    return 'writeRejected';
  }
  return TRANSPORT_ERROR_CODES[error.errorCode] ?? 'unknown';
}

function isAuthenticationError({ errorCode, attErrorCode, androidErrorCode }: BleError): boolean {
  return (
    ATTRIBUTE_ERROR_CODES.includes(errorCode) &&
    (attErrorCode === BleATTErrorCode.InsufficientAuthentication ||
      attErrorCode === BleATTErrorCode.InsufficientEncryption ||
      androidErrorCode === BleAndroidErrorCode.AuthFail)
  );
}

function describeError({ errorCode, message, reason }: BleError): string {
  return `BLE error ${errorCode}: ${reason ?? message}`;
}
