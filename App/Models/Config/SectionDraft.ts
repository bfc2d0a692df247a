import cloneDeep from 'lodash/cloneDeep';
import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import set from 'lodash/set';

import type { ConfigSection, DeviceConfig } from '../DeviceConfig';
import type { TemperatureUnit } from '../temperature';
import { SECTION_SETTINGS } from './configSettings';
import { isSettingChanged } from './diffConfig';
import {
  getSettingValue,
  isSettingApplicable,
  type SectionConfig,
  type Setting,
  type SettingErrors,
  type SettingValue,
  type TextSetting,
} from './Setting';
import { formatInputText, parseInputText, type ParsedSetting } from './settingText';
import { validateSection } from './validateSection';

/** Text with the unit in which it was typed, or a value that was chosen or loaded. */
export type SettingEdit = { text: string; unit: TemperatureUnit } | { value: SettingValue };

/** Unsaved edits. A setting without an edit always has the monitor's exact value. */
export interface SectionDraft {
  /** The section as it was when editing began. A save compares it with the monitor's. */
  base: SectionConfig;
  /** By `Setting.path`. */
  edits: Record<string, SettingEdit>;
}

export interface ResolvedDraft {
  /** The saved config with the edits applied. A setting that does not parse keeps its value. */
  config: DeviceConfig;
  errors: SettingErrors;
  /** True when an edit differs from the saved value or does not parse. */
  isDirty: boolean;
}

function parseEdit(setting: Setting, edit: SettingEdit): ParsedSetting {
  if ('value' in edit) {
    return edit;
  }
  if (setting.type === 'choice') {
    throw new Error(`The edit of choice setting ${setting.path} must be a value, not text.`);
  }
  return parseInputText(setting, edit.text, edit.unit);
}

/** Applies `draft` to `savedConfig` and validates the section. Messages use `unit`. */
export function resolveDraft(
  section: ConfigSection,
  savedConfig: DeviceConfig,
  draft: SectionDraft | undefined,
  unit: TemperatureUnit,
): ResolvedDraft {
  const value = cloneDeep(savedConfig[section]);
  const inputErrors: SettingErrors = {};
  for (const setting of SECTION_SETTINGS[section]) {
    const edit = draft?.edits[setting.path];
    if (!isSettingApplicable(setting, value)) {
      set(value, setting.path, null);
    } else if (edit) {
      const parsed = parseEdit(setting, edit);
      if ('error' in parsed) {
        inputErrors[setting.path] = parsed.error;
      } else {
        set(value, setting.path, parsed.value);
      }
    }
  }
  const config = { ...savedConfig, [section]: value };
  return {
    config,
    errors: validateSection(section, config, unit, inputErrors),
    isDirty: !isEmpty(inputErrors) || !isEqual(value, savedConfig[section]),
  };
}

/** Returns the text of an input. Text typed in another unit is converted, if it is a number. */
export function getInputText(
  setting: TextSetting,
  savedValue: SettingValue,
  edit: SettingEdit | undefined,
  unit: TemperatureUnit,
): string {
  if (!edit || 'value' in edit) {
    return formatInputText(setting, edit ? edit.value : savedValue, unit);
  }
  const parsed = parseEdit(setting, edit);
  return edit.unit === unit || 'error' in parsed
    ? edit.text
    : formatInputText(setting, parsed.value, unit);
}

/** Returns the draft that turns `base` into `value`, or undefined if they are equal. */
export function createDraft(
  section: ConfigSection,
  base: SectionConfig,
  value: SectionConfig,
): SectionDraft | undefined {
  const entries = SECTION_SETTINGS[section]
    .filter(setting => isSettingChanged(setting, base, value))
    .map(setting => [setting.path, { value: getSettingValue(setting, value) }]);
  return entries.length === 0 ? undefined : { base, edits: Object.fromEntries(entries) };
}

/**
 * Moves `draft` onto `newBase`. It drops the edits that `newBase` already has, and those that only
 * restated the old base, which would undo another client's change. Undefined if none remain.
 */
export function rebaseDraft(
  section: ConfigSection,
  draft: SectionDraft,
  newBase: SectionConfig,
): SectionDraft | undefined {
  const entries = SECTION_SETTINGS[section]
    .filter(setting => {
      const edit = draft.edits[setting.path];
      const baseValues = [draft.base, newBase].map(base => getSettingValue(setting, base));
      return edit && !baseValues.some(value => isEqual(parseEdit(setting, edit), { value }));
    })
    .map(({ path }) => [path, draft.edits[path]]);
  return entries.length === 0 ? undefined : { base: newBase, edits: Object.fromEntries(entries) };
}
