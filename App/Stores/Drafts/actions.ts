import { createAction } from '@reduxjs/toolkit';

import type { SettingEdit } from '../../Models/Config/SectionDraft';
import type { SectionConfig } from '../../Models/Config/Setting';
import type { ConfigSection } from '../../Models/DeviceConfig';

// The Drafts and Saves slices both handle these. `savedValue` is the monitor's current value.

export const settingEdited = createAction<{
  section: ConfigSection;
  savedValue: SectionConfig;
  path: string;
  /** Null when the setting is back at its saved value. */
  edit: SettingEdit | null;
}>('drafts/settingEdited');

/** Fills the section's form with `value`, replacing its unsaved edits. It writes nothing. */
export const draftLoaded = createAction<{
  section: ConfigSection;
  savedValue: SectionConfig;
  value: SectionConfig;
}>('drafts/loaded');

export const draftsDiscarded = createAction<readonly ConfigSection[]>('drafts/discarded');
