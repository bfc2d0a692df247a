import type { ThresholdsConfig } from '../DeviceConfig';
import { formatSetting, toTenths, UNIT_SYMBOLS, type TemperatureUnit } from '../temperature';
import { THRESHOLDS, type ThresholdSettings } from './configSettings';
import { getSettingValue } from './Setting';

/** Returns "On at 95, off at 90 °C". The heater switches off above its set point, the rest below. */
export function describeSwitchPoints(
  threshold: ThresholdSettings,
  thresholds: ThresholdsConfig,
  unit: TemperatureUnit,
): string {
  const onC = Number(getSettingValue(threshold.setpoint, thresholds));
  const deadbandC = Number(getSettingValue(threshold.deadband, thresholds));
  const offC = toTenths(threshold === THRESHOLDS.heater ? onC + deadbandC : onC - deadbandC) / 10;
  return `On at ${formatSetting(onC, unit)}, off at ${formatSetting(offC, unit)} ${UNIT_SYMBOLS[unit]}`;
}
