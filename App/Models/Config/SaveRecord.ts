import isEqual from 'lodash/isEqual';

import type { TransportErrorCode } from '../Connection';
import type { ConfigSection } from '../DeviceConfig';
import type { SectionConfig } from './Setting';

export type SaveOutcome =
  /** The monitor has the requested value. */
  | { result: 'verified'; actualValue: SectionConfig }
  /** The read-back differs from the requested value. */
  | { result: 'mismatch'; actualValue: SectionConfig }
  /** The monitor answered the write with an error. */
  | { result: 'rejected'; actualValue: null; errorCode: TransportErrorCode }
  /** The link ended or timed out after the write began. */
  | { result: 'unconfirmed'; actualValue: null }
  /** After an unconfirmed write and a reconnect, the monitor still has the old value. */
  | { result: 'notApplied'; actualValue: SectionConfig };

/** A save that reached the write. */
export type SaveRecord = SaveOutcome & {
  /** Unique per save. An unconfirmed save keeps it when it is resolved. */
  id: number;
  section: ConfigSection;
  oldValue: SectionConfig;
  requestedValue: SectionConfig;
  /** Session time at which the outcome became known. */
  ts: number;
};

/** Determines the outcome of an unconfirmed save from the value read after the reconnect. */
export function resolveUnconfirmedSave(
  record: SaveRecord,
  actualValue: SectionConfig,
  ts: number,
): SaveRecord {
  if (isEqual(actualValue, record.requestedValue)) {
    return { ...record, result: 'verified', actualValue, ts };
  }
  const result = isEqual(actualValue, record.oldValue) ? 'notApplied' : 'mismatch';
  return { ...record, result, actualValue, ts };
}
