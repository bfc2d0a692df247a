export const CONNECT_TIMEOUT_MS = 15_000;
export const RECONNECT_DELAYS_MS: readonly number[] = [1_000, 2_000, 4_000, 8_000, 16_000];
export const MAX_RECONNECT_ATTEMPTS = RECONNECT_DELAYS_MS.length;
export const BACKGROUND_TIMEOUT_MS = 5 * 60_000;

export type TransportErrorCode =
  | 'bluetoothOff'
  | 'bluetoothUnsupported'
  | 'permissionDenied'
  | 'locationOff'
  | 'scanThrottled'
  /** The monitor did not accept a connection. Retryable. */
  | 'unreachable'
  /** There is no link, or it ended during the operation. */
  | 'disconnected'
  | 'timeout'
  /** The attribute needs a paired link. */
  | 'authenticationRequired'
  /** The monitor no longer has the pairing keys that the phone holds. */
  | 'bondLost'
  /** The monitor's service or one of its characteristics is missing. */
  | 'incompatibleDevice'
  | 'notificationsFailed'
  /** The monitor answered a write with an error. */
  | 'writeRejected'
  | 'unknown';

/** Why a connection attempt failed or a link ended. */
export type FailureReason =
  TransportErrorCode | 'unsupportedProtocol' | 'invalidData' | 'backgroundTimeout';

export const CONNECT_STEPS = ['connecting', 'discovering', 'readingConfig'] as const;
export type ConnectStep = (typeof CONNECT_STEPS)[number];

export interface ConnectionTarget {
  id: string;
  advertisedName: string;
  isDemo: boolean;
}

/** `connecting` and `failed` precede a session. The last three states occur within one. */
export type ConnectionState =
  | { status: 'idle' }
  | { status: 'connecting'; step: ConnectStep }
  | { status: 'failed'; reason: FailureReason }
  | { status: 'connected' }
  | { status: 'reconnecting'; attempt: number }
  | { status: 'disconnected'; reason: FailureReason };
