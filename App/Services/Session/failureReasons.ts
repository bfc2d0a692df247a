import type { FailureReason, TransportErrorCode } from '../../Models/Connection';
import { ProtocolError } from '../../Protocol/ProtocolError';
import { TransportError } from '../MonitorTransport';

const PERMANENT_FAILURES: readonly FailureReason[] = [
  'authenticationRequired',
  'bluetoothUnsupported',
  'bondLost',
  'permissionDenied',
  'unsupportedProtocol',
];

export function getErrorCode(error: unknown): TransportErrorCode {
  return error instanceof TransportError ? error.code : 'unknown';
}

export function getFailureReason(error: unknown): FailureReason {
  if (error instanceof ProtocolError) {
    return error.code === 'unsupportedVersion' ? 'unsupportedProtocol' : 'invalidData';
  }
  return getErrorCode(error);
}

/** True if another attempt cannot succeed until the user acts. */
export function isPermanentFailure(reason: FailureReason): boolean {
  return PERMANENT_FAILURES.includes(reason);
}
