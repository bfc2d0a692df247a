import cloneDeep from 'lodash/cloneDeep';
import get from 'lodash/get';
import partition from 'lodash/partition';
import set from 'lodash/set';

import { MODBUS } from '../Config/configSettings';
import { diffSection, type SettingComparison } from '../Config/diffConfig';
import {
  CONFIG_SECTIONS,
  SECTION_TITLES,
  type ConfigSection,
  type DeviceConfig,
} from '../DeviceConfig';
import type { TemperatureUnit } from '../temperature';

/** Differences that the user loads into the forms together, or not at all. */
export interface LoadOption {
  /** Unique among the options. */
  title: string;
  section: ConfigSection;
  changes: SettingComparison[];
  /** Present if the option is off by default. It tells the user why. */
  optInReason?: string;
}

/** Returns one option for each section in which `source` differs from `current`. */
export function listLoadOptions(
  current: DeviceConfig,
  source: DeviceConfig,
  unit: TemperatureUnit,
): LoadOption[] {
  return CONFIG_SECTIONS.map(section => ({
    title: SECTION_TITLES[section],
    section,
    changes: diffSection(section, current[section], source[section], unit),
  })).filter(({ changes }) => changes.length > 0);
}

/**
 * Returns the options that lead back to `asFound`. A test changes the thresholds; a change to any
 * other section is usually commissioning, so restoring it is off by default.
 */
export function listRestoreOptions(
  current: DeviceConfig,
  asFound: DeviceConfig,
  unit: TemperatureUnit,
): LoadOption[] {
  return listLoadOptions(current, asFound, unit).map(option =>
    option.section === 'thresholds'
      ? option
      : { ...option, optInReason: 'Your changes stay unless you choose this.' },
  );
}

/** Moves a differing Modbus address into an option of its own, which is off by default. */
export function separateModbusAddress(options: LoadOption[]): LoadOption[] {
  return options.flatMap(option => {
    const [addressChanges, otherChanges] = partition(option.changes, {
      section: MODBUS.address.section,
      path: MODBUS.address.path,
    });
    const addressOption = {
      title: MODBUS.address.label,
      section: MODBUS.address.section,
      changes: addressChanges,
      optInReason: 'Each monitor on a bus needs its own address. Load it only for a replacement.',
    };
    return [{ ...option, changes: otherChanges }, addressOption].filter(
      ({ changes }) => changes.length > 0,
    );
  });
}

/** Returns `current` with the values of `source` for the settings in `options`. */
export function applyLoadOptions(
  current: DeviceConfig,
  source: DeviceConfig,
  options: LoadOption[],
): DeviceConfig {
  const result = cloneDeep(current);
  for (const { section, path } of options.flatMap(({ changes }) => changes)) {
    set(result[section], path, get(source[section], path));
  }
  return result;
}
