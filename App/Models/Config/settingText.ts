import { formatDecimal, NO_VALUE } from '../../Helpers/formatDecimal';
import {
  convertToCelsius,
  formatSetting,
  UNIT_SYMBOLS,
  type TemperatureKind,
  type TemperatureUnit,
} from '../temperature';
import { normalizeName } from './nameRules';
import { parseNumber, type NumberError } from './parseNumber';
import type { NumberSetting, Setting, SettingValue, TextSetting } from './Setting';

// Conversions between a setting's stored value and the text that the user reads or types.

export type ParsedSetting = { value: SettingValue } | { error: string };

const FIXED_UNIT_SYMBOLS = { current: 'A', hours: 'h', dimensionless: '' };

function isTemperature(quantity: NumberSetting['quantity']): quantity is TemperatureKind {
  return quantity === 'absolute' || quantity === 'difference';
}

/** Returns an empty string for a dimensionless setting. */
export function getUnitSymbol({ quantity }: NumberSetting, unit: TemperatureUnit): string {
  return isTemperature(quantity) ? UNIT_SYMBOLS[unit] : FIXED_UNIT_SYMBOLS[quantity];
}

/** Formats a number without its unit symbol, as an input shows it. */
export function formatNumber(setting: NumberSetting, value: number, unit: TemperatureUnit): string {
  return isTemperature(setting.quantity)
    ? formatSetting(value, unit, setting.quantity)
    : formatDecimal(value, Number.isInteger(value) ? 0 : 1);
}

/** Formats any setting for reading: "95 °C", "Even", "Top oil", or a dash for null. */
export function formatSettingValue(
  setting: Setting,
  value: SettingValue,
  unit: TemperatureUnit,
): string {
  if (value === null) {
    return NO_VALUE;
  }
  if (setting.type === 'number' && typeof value === 'number') {
    return `${formatNumber(setting, value, unit)} ${getUnitSymbol(setting, unit)}`.trimEnd();
  }
  const option = setting.type === 'choice' && setting.options.find(item => item.value === value);
  return option ? option.label : String(value);
}

/** Formats a value for its input. A default name is blank, because it is the placeholder. */
export function formatInputText(
  setting: TextSetting,
  value: SettingValue,
  unit: TemperatureUnit,
): string {
  if (setting.type === 'name') {
    return value === setting.defaultName ? '' : String(value);
  }
  return typeof value === 'number' ? formatNumber(setting, value, unit) : '';
}

export function describeNumberError(setting: NumberSetting, error: NumberError): string {
  switch (error) {
    case 'blank':
      return `${setting.label} needs a value`;
    case 'notANumber':
      return `${setting.label} must be a number`;
    case 'excessPrecision':
      return setting.fractionDigitCount === 0
        ? `${setting.label} must be a whole number`
        : `${setting.label} can have only one decimal place`;
  }
}

/** Parses text typed in `unit`. `validateSection` checks the resulting value. */
export function parseInputText(
  setting: TextSetting,
  text: string,
  unit: TemperatureUnit,
): ParsedSetting {
  if (setting.type === 'name') {
    return { value: normalizeName(setting, text) };
  }
  const parsed = parseNumber(text, setting.fractionDigitCount);
  if ('error' in parsed) {
    return { error: describeNumberError(setting, parsed.error) };
  }
  return isTemperature(setting.quantity)
    ? { value: convertToCelsius(parsed.value, unit, setting.quantity) }
    : parsed;
}
