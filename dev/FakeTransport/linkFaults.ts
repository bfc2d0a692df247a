import type { TransportErrorCode } from '../../App/Models/Connection';
import type { ConfigSection } from '../../App/Models/DeviceConfig';
import { FRAME_INTERVAL_MS } from '../../App/Models/LiveFrame';

/** How a monitor behaves on the link. A change takes effect with the next operation or frame. */
export interface MonitorFlags {
  /** The live characteristic does not offer notifications. Read at discovery. */
  isPollOnly: boolean;
  /** Notifications stop and polls fail, while the link stays up. The app's data becomes stale. */
  hasStalledFrames: boolean;
  /** Notifications stop; polls still work. */
  hasSilentNotifications: boolean;
  /** Notifications carry only the 20 bytes that the default MTU allows. */
  hasTruncatedNotifications: boolean;
  /** Notifications are offered, but enabling them fails. */
  hasFailingSubscription: boolean;
  notificationIntervalMs: number;
  /** Config writes are acknowledged and not applied. */
  hasReadBackMismatch: boolean;
  /** The monitor neither advertises nor accepts a connection. */
  isHeldByAnotherPhone: boolean;
  /** `authenticationRequired` fails writes; `bondLost` fails connections. */
  pairingError: 'authenticationRequired' | 'bondLost' | null;
}

export const DEFAULT_FLAGS: MonitorFlags = {
  isPollOnly: false,
  hasStalledFrames: false,
  hasSilentNotifications: false,
  hasTruncatedNotifications: false,
  hasFailingSubscription: false,
  notificationIntervalMs: FRAME_INTERVAL_MS,
  hasReadBackMismatch: false,
  isHeldByAnotherPhone: false,
  pairingError: null,
};

export type GattOperation =
  'discover' | 'readDeviceInfo' | 'readConfig' | 'writeBlock' | 'poll' | 'readRssi' | 'resetPeaks';

/** A failure that happens once, at a chosen operation. */
export interface OperationFailure {
  operation: GattOperation | 'connect';
  /** Restricts a `readConfig` or `writeBlock` failure to one section. */
  section?: ConfigSection;
  /** The number of matching operations that succeed first. */
  skipCount?: number;
  /** `disconnected` drops the link, `timeout` sends no response, any other code is the response. */
  errorCode: TransportErrorCode;
  /** Whether the monitor carries out the operation before it fails. */
  isApplied?: boolean;
}

export class FailureSchedule {
  private entries: { failure: OperationFailure; remainingSkipCount: number }[] = [];

  add(failure: OperationFailure): void {
    this.entries.push({ failure, remainingSkipCount: failure.skipCount ?? 0 });
  }

  /** Records one operation and returns the failure that is due for it, if any. */
  takeFailure(
    operation: OperationFailure['operation'],
    section?: ConfigSection,
  ): OperationFailure | null {
    const entry = this.entries.find(
      ({ failure }) => failure.operation === operation && (failure.section ?? section) === section,
    );
    if (!entry) {
      return null;
    }
    if (entry.remainingSkipCount > 0) {
      entry.remainingSkipCount -= 1;
      return null;
    }
    this.entries.splice(this.entries.indexOf(entry), 1);
    return entry.failure;
  }
}
