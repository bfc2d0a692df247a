import round from 'lodash/round';

import type { ConfigSection, DeviceConfig } from '../DeviceConfig';
import type { TemperatureUnit } from '../temperature';
import { SECTION_SETTINGS } from './configSettings';
import { findNameError } from './nameRules';
import { findRuleViolations } from './sectionRules';
import {
  getSettingValue,
  isSettingApplicable,
  type NumberSetting,
  type SectionConfig,
  type Setting,
  type SettingErrors,
  type SettingValue,
} from './Setting';
import { describeNumberError, formatNumber, formatSettingValue } from './settingText';

function findNumberError(
  setting: NumberSetting,
  value: SettingValue,
  unit: TemperatureUnit,
): string | undefined {
  if (typeof value !== 'number') {
    return describeNumberError(setting, 'blank');
  }
  if (value < setting.min || value > setting.max) {
    const min = formatNumber(setting, setting.min, unit);
    const max = formatSettingValue(setting, setting.max, unit);
    return `${setting.label} must be from ${min} to ${max}`;
  }
  return round(value, setting.fractionDigitCount) === value
    ? undefined
    : describeNumberError(setting, 'excessPrecision');
}

function findValueError(
  setting: Setting,
  sectionConfig: SectionConfig,
  unit: TemperatureUnit,
): string | undefined {
  const value = getSettingValue(setting, sectionConfig);
  if (!isSettingApplicable(setting, sectionConfig)) {
    return value === null ? undefined : `${setting.label} does not apply to this source`;
  }
  switch (setting.type) {
    case 'number':
      return findNumberError(setting, value, unit);
    case 'name':
      return findNameError(setting, String(value));
    case 'choice':
      return setting.options.some(option => option.value === value)
        ? undefined
        : `Choose the ${setting.label}`;
  }
}

/**
 * Validates `config[section]`; the other sections of `config` supply the cross-section rules.
 * `inputErrors` marks settings whose text could not be parsed. A rule is skipped while a setting
 * that it reads is invalid by itself. The result is empty when the section is valid.
 */
export function validateSection(
  section: ConfigSection,
  config: DeviceConfig,
  unit: TemperatureUnit,
  inputErrors: SettingErrors = {},
): SettingErrors {
  const valueErrors: SettingErrors = {};
  for (const setting of SECTION_SETTINGS[section]) {
    const error = inputErrors[setting.path] ?? findValueError(setting, config[section], unit);
    if (error !== undefined) {
      valueErrors[setting.path] = error;
    }
  }
  const ruleErrors = findRuleViolations(section, config, unit)
    .filter(
      ({ setting, operands }) => ![setting, ...operands].some(({ path }) => valueErrors[path]),
    )
    .map(({ setting, message }) => [setting.path, message]);
  return { ...valueErrors, ...Object.fromEntries(ruleErrors) };
}
