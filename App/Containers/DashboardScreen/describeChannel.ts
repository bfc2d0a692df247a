import type { DeviceConfig } from '../../Models/DeviceConfig';
import { CHANNEL_FAULT_LABELS, type ChannelReading } from '../../Models/LiveFrame';
import { getChannelLabel } from '../../Models/names';
import { formatTemperature, type TemperatureUnit } from '../../Models/temperature';
import { getThresholdLevel } from '../../Models/thresholdLevel';

/** Returns a channel card as one sentence: "Ch 2 Top oil: 83.5 °C, peak 86.3 °C." */
export function describeChannel(
  { index, tempC, peakC, fault }: ChannelReading,
  { names, thresholds }: DeviceConfig,
  unit: TemperatureUnit,
  isStale: boolean,
): string {
  const parts: string[] = [];
  if (fault !== 'none') {
    parts.push(`sensor fault, ${CHANNEL_FAULT_LABELS[fault]}`);
  } else if (tempC === null) {
    parts.push('no reading');
  } else {
    parts.push(formatTemperature(tempC, unit));
    const level = getThresholdLevel(tempC, thresholds);
    if (level !== 'normal') {
      parts.push(`${level} level`);
    }
  }
  if (peakC !== null) {
    parts.push(`peak ${formatTemperature(peakC, unit)}`);
  }
  if (isStale) {
    parts.push('out of date');
  }
  return `${getChannelLabel(names, index)}: ${parts.join(', ')}.`;
}
