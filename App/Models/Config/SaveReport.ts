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
