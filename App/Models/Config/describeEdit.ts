import isEqual from 'lodash/isEqual';

import type { TemperatureUnit } from '../temperature';
import { parseNumber } from './parseNumber';
import type { NumberSetting, SettingValue } from './Setting';
import { formatNumber, parseInputText } from './settingText';

/**
 * Returns a note on the `text` of a number input, such as "was 95". The monitor stores tenths of
 * a °C, so a tenth of a °F may have no exact equivalent; the note then gives the value to be saved.
 */
export function describeEdit(
  setting: NumberSetting,
  savedValue: SettingValue,
  text: string,
  unit: TemperatureUnit,
): string | undefined {
  const parsed = parseInputText(setting, text, unit);
  if ('error' in parsed || typeof parsed.value !== 'number') {
    return undefined;
  }
  const notes: string[] = [];
  const storedText = formatNumber(setting, parsed.value, unit);
  if (!isEqual(parseNumber(storedText, 1), parseNumber(text, 1))) {
    notes.push(`rounds to ${storedText}`);
  }
  if (typeof savedValue === 'number' && savedValue !== parsed.value) {
    notes.push(`was ${formatNumber(setting, savedValue, unit)}`);
  }
  return notes.length === 0 ? undefined : notes.join(', ');
}
