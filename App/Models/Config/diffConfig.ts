import { CONFIG_SECTIONS, type ConfigSection, type DeviceConfig } from '../DeviceConfig';
import type { TemperatureUnit } from '../temperature';
import { SECTION_SETTINGS } from './configSettings';
import { getSettingValue, type SectionConfig, type Setting } from './Setting';
import { formatSettingValue } from './settingText';

export interface SettingComparison {
  section: ConfigSection;
  path: string;
  label: string;
  oldText: string;
  newText: string;
  isChanged: boolean;
}

export function isSettingChanged(
  setting: Setting,
  oldValue: SectionConfig,
  newValue: SectionConfig,
): boolean {
  return getSettingValue(setting, oldValue) !== getSettingValue(setting, newValue);
}

/** Compares every setting of `section` that has a value on either side, in display order. */
export function compareSection(
  section: ConfigSection,
  oldValue: SectionConfig,
  newValue: SectionConfig,
  unit: TemperatureUnit,
): SettingComparison[] {
  return SECTION_SETTINGS[section]
    .filter(setting => [oldValue, newValue].some(value => getSettingValue(setting, value) !== null))
    .map(setting => ({
      section,
      path: setting.path,
      label: setting.label,
      oldText: formatSettingValue(setting, getSettingValue(setting, oldValue), unit),
      newText: formatSettingValue(setting, getSettingValue(setting, newValue), unit),
      isChanged: isSettingChanged(setting, oldValue, newValue),
    }));
}

/** Lists the settings of `section` that differ. */
export function diffSection(
  section: ConfigSection,
  oldValue: SectionConfig,
  newValue: SectionConfig,
  unit: TemperatureUnit,
): SettingComparison[] {
  return compareSection(section, oldValue, newValue, unit).filter(({ isChanged }) => isChanged);
}

/** Lists the settings of all sections that differ. */
export function diffConfig(
  oldConfig: DeviceConfig,
  newConfig: DeviceConfig,
  unit: TemperatureUnit,
): SettingComparison[] {
  return CONFIG_SECTIONS.flatMap(section =>
    diffSection(section, oldConfig[section], newConfig[section], unit),
  );
}
