import type { ConfigSection } from '../DeviceConfig';
import type { SaveRecord } from './SaveRecord';
import type { SectionConfig } from './Setting';

/** Another client changed the section after editing began, so nothing was written. */
export interface SaveConflict {
  result: 'conflict';
  section: ConfigSection;
  oldValue: SectionConfig;
  actualValue: SectionConfig;
}

/** What the user is told about a save. */
export type SaveReport = SaveRecord | SaveConflict;

export const SAVE_TITLES: Record<SaveReport['result'], string> = {
  verified: 'Saved and verified',
  mismatch: 'Device did not accept the change',
  rejected: 'Device did not accept the change',
  unconfirmed: 'The change may have been applied',
  notApplied: 'The change was not applied',
  conflict: 'Settings changed on the monitor',
};
