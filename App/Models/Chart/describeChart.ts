import { formatCount } from '../../Helpers/formatCount';
import { formatClockTime } from '../../Helpers/timeText';
import type { NamesConfig } from '../DeviceConfig';
import { MINUTE_MS } from '../Samples/SampleBuffer';
import type { SampleWindow } from '../Samples/SampleWindow';
import type { TemperatureUnit } from '../temperature';
import { describeReading, formatSeriesValue, getSeriesLabel } from './Series';
import { hasValues, type Trace } from './Trace';

function describeRange(trace: Trace, unit: TemperatureUnit): string {
  if (!hasValues(trace)) {
    return 'no readings';
  }
  const lowest = formatSeriesValue(trace.series, trace.min, unit);
  const highest = formatSeriesValue(trace.series, trace.max, unit);
  return `${lowest.text} to ${describeReading(highest)}`;
}

/** Summarizes a chart for a screen reader: its period, then the range of each line. */
export function describeChart(
  { startTs, endTs }: SampleWindow,
  traces: readonly Trace[],
  names: NamesConfig,
  unit: TemperatureUnit,
): string {
  const duration = formatCount((endTs - startTs) / MINUTE_MS, 'minute');
  return [
    `Graph of the ${duration} up to ${formatClockTime(endTs)}.`,
    ...traces.map(
      trace => `${getSeriesLabel(trace.series, names)}: ${describeRange(trace, unit)}.`,
    ),
  ].join(' ');
}
