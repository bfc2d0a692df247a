import { compareSection, diffSection, type SettingComparison } from '../Config/diffConfig';
import type { SaveRecord } from '../Config/SaveRecord';
import type { ConfigSection, DeviceConfig } from '../DeviceConfig';
import type { TemperatureUnit } from '../temperature';

/** What the session knows about the monitor's settings. */
export interface ConfigHistory {
  asFound: DeviceConfig;
  /** The values last read from the monitor. */
  current: DeviceConfig;
  unconfirmedSave: SaveRecord | null;
}

export interface AsFoundComparison extends SettingComparison {
  /** The value that an unconfirmed save may have written in place of `newText`. */
  unconfirmedText: string | null;
}

/** Compares every setting of `section` as found (`oldText`) and as last read (`newText`). */
export function compareWithAsFound(
  section: ConfigSection,
  { asFound, current, unconfirmedSave }: ConfigHistory,
  unit: TemperatureUnit,
): AsFoundComparison[] {
  const unconfirmedChanges =
    unconfirmedSave?.section === section
      ? diffSection(section, current[section], unconfirmedSave.requestedValue, unit)
      : [];
  return compareSection(section, asFound[section], current[section], unit).map(comparison => ({
    ...comparison,
    unconfirmedText:
      unconfirmedChanges.find(({ path }) => path === comparison.path)?.newText ?? null,
  }));
}
