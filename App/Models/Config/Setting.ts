import get from 'lodash/get';

import type { ConfigSection, DeviceConfig } from '../DeviceConfig';
import type { TemperatureKind } from '../temperature';

/** The value of any one section of `DeviceConfig`. */
export type SectionConfig = DeviceConfig[ConfigSection];

export type ChoiceValue = string | number | boolean;

/** Temperatures are in °C. Null means that the setting does not apply or has not been set. */
export type SettingValue = ChoiceValue | null;

interface BaseSetting {
  section: ConfigSection;
  /** The lodash path of the value within its section. */
  path: string;
  /** Unique among all settings. */
  label: string;
  /** When present, the value is null unless `condition.setting` has `condition.value`. */
  condition?: { setting: ChoiceSetting; value: ChoiceValue };
}

export interface NumberSetting extends BaseSetting {
  type: 'number';
  quantity: TemperatureKind | 'current' | 'hours' | 'dimensionless';
  fractionDigitCount: 0 | 1;
  min: number;
  max: number;
}

export interface NameSetting extends BaseSetting {
  type: 'name';
  defaultName: string;
}

export interface ChoiceSetting extends BaseSetting {
  type: 'choice';
  options: readonly { value: ChoiceValue; label: string }[];
}

/** A setting that the user types. */
export type TextSetting = NumberSetting | NameSetting;

export type Setting = TextSetting | ChoiceSetting;

/** Error messages by `Setting.path`. Each message names its setting or its cause. */
export type SettingErrors = Record<string, string>;

export function getSettingValue(setting: Setting, sectionConfig: SectionConfig): SettingValue {
  return get(sectionConfig, setting.path);
}

export function isSettingApplicable({ condition }: Setting, sectionConfig: SectionConfig): boolean {
  return !condition || getSettingValue(condition.setting, sectionConfig) === condition.value;
}
