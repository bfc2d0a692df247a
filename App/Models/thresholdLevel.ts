import type { ThresholdsConfig } from './DeviceConfig';
import { formatTemperature, toTenths, type TemperatureUnit } from './temperature';

export type ThresholdLevel = 'normal' | 'alarm' | 'trip';

export const THRESHOLD_LEVEL_LABELS = { alarm: 'Alarm', trip: 'Trip' } as const;

/** Returns the highest set point that `tempC` has reached. */
export function getThresholdLevel(tempC: number, thresholds: ThresholdsConfig): ThresholdLevel {
  if (toTenths(tempC) >= toTenths(thresholds.tripC)) {
    return 'trip';
  }
  return toTenths(tempC) >= toTenths(thresholds.alarmC) ? 'alarm' : 'normal';
}

/** Describes the distance to the relevant set point: "11.5 °C below alarm", "At trip". */
export function describeThresholdMargin(
  tempC: number,
  thresholds: ThresholdsConfig,
  unit: TemperatureUnit,
): string {
  const isTripReached = getThresholdLevel(tempC, thresholds) === 'trip';
  const thresholdName = isTripReached ? 'trip' : 'alarm';
  const setpointC = isTripReached ? thresholds.tripC : thresholds.alarmC;
  const marginTenths = toTenths(tempC) - toTenths(setpointC);
  if (marginTenths === 0) {
    return `At ${thresholdName}`;
  }
  const margin = formatTemperature(Math.abs(marginTenths) / 10, unit, 'difference');
  return `${margin} ${marginTenths > 0 ? 'above' : 'below'} ${thresholdName}`;
}
