import { formatDecimal, NO_VALUE } from '../../Helpers/formatDecimal';
import type { NamesConfig } from '../DeviceConfig';
import { CHANNEL_FAULT_LABELS, CHANNEL_NUMBERS } from '../LiveFrame';
import { getChannelLabel } from '../names';
import { getSampleTemperature, type Sample } from '../Samples/Sample';
import { formatReading, UNIT_SYMBOLS, type TemperatureUnit } from '../temperature';

interface SeriesBase {
  id: string;
  /** Returns °C or amperes, or null where the line has a gap. */
  getValue: (sample: Sample) => number | null;
}

export interface TemperatureSeries extends SeriesBase {
  kind: 'temperature';
  channelNumber: number;
}

export interface CurrentSeries extends SeriesBase {
  kind: 'current';
  id: 'fan' | 'heater';
  name: string;
}

/** Traces are cached by series identity, so the constants below are the only instances. */
export type Series = TemperatureSeries | CurrentSeries;

const TEMPERATURE_SERIES: readonly TemperatureSeries[] = CHANNEL_NUMBERS.map(channelNumber => ({
  kind: 'temperature',
  id: `channel${channelNumber}`,
  channelNumber,
  getValue: sample => getSampleTemperature(sample, channelNumber),
}));

export const CURRENT_SERIES: readonly CurrentSeries[] = [
  { kind: 'current', id: 'fan', name: 'Fan', getValue: sample => sample.fanCurrentA },
  { kind: 'current', id: 'heater', name: 'Heater', getValue: sample => sample.heaterCurrentA },
];

export function getChannelSeries(channelNumber: number): TemperatureSeries {
  return TEMPERATURE_SERIES[channelNumber - 1];
}

/** Returns "Ch 2 Top oil" or "Fan current". */
export function getSeriesLabel(series: Series, names: NamesConfig): string {
  return series.kind === 'temperature'
    ? getChannelLabel(names, series.channelNumber)
    : `${series.name} current`;
}

/** A formatted number with its unit, or the reason why there is none. */
export type SeriesReading =
  | { status: 'valid'; text: string; unitSymbol: string }
  | { status: 'faulted' | 'missing'; text: string; unitSymbol?: undefined };

export const MISSING_READING: SeriesReading = { status: 'missing', text: NO_VALUE };

export function formatSeriesValue(
  series: Series,
  value: number | null,
  unit: TemperatureUnit,
): SeriesReading {
  if (value === null) {
    return MISSING_READING;
  }
  return series.kind === 'temperature'
    ? { status: 'valid', text: formatReading(value, unit), unitSymbol: UNIT_SYMBOLS[unit] }
    : { status: 'valid', text: formatDecimal(value, 1), unitSymbol: 'A' };
}

export function getSeriesReading(
  series: Series,
  sample: Sample,
  unit: TemperatureUnit,
): SeriesReading {
  if (series.kind === 'temperature') {
    const value = sample.channelValues[series.channelNumber - 1];
    if (value === 'disabled') {
      return { status: 'missing', text: 'Disabled' };
    }
    if (typeof value === 'string') {
      return { status: 'faulted', text: CHANNEL_FAULT_LABELS[value] };
    }
  }
  return formatSeriesValue(series, series.getValue(sample), unit);
}

/** Returns the reading as a screen reader should speak it: "78.8 °C", "Open" or "No reading". */
export function describeReading({ status, text, unitSymbol }: SeriesReading): string {
  if (status === 'valid') {
    return `${text} ${unitSymbol}`;
  }
  return text === NO_VALUE ? 'No reading' : text;
}
