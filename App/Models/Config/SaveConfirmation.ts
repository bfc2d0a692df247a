import type { ConfigSection, DeviceConfig } from '../DeviceConfig';
import type { LiveFrame } from '../LiveFrame';
import type { SaveRisk } from './SaveRisk';

/** A save that the user must confirm, with the inputs of its risk assessment. */
export interface SaveConfirmation {
  section: ConfigSection;
  /** A confirmation is valid only on the link where it was requested. */
  linkId: number;
  savedConfig: DeviceConfig;
  requestedConfig: DeviceConfig;
  risks: SaveRisk[];
  /** The frame that the prediction used, or null if data was stale. */
  frame: LiveFrame | null;
  /** True when it replaces a confirmation whose risks changed before the write. */
  isRepeated: boolean;
}
