import { formatDecimal } from '../Helpers/formatDecimal';

export const TEMPERATURE_UNITS = ['C', 'F'] as const;
export type TemperatureUnit = (typeof TEMPERATURE_UNITS)[number];

export const UNIT_SYMBOLS: Record<TemperatureUnit, string> = { C: '°C', F: '°F' };

/** A `difference` (deadband, span, margin) converts without the 32° offset. */
export type TemperatureKind = 'absolute' | 'difference';

const FAHRENHEIT_SCALE = 1.8;
const FAHRENHEIT_OFFSETS: Record<TemperatureKind, number> = { absolute: 32, difference: 0 };

/** Converts to integer tenths, the monitor's resolution. Rules compare values in tenths. */
export function toTenths(value: number): number {
  // Adding 0 turns -0 into 0.
  return Math.round(value * 10) + 0;
}

export function convertFromCelsius(
  valueC: number,
  unit: TemperatureUnit,
  kind: TemperatureKind = 'absolute',
): number {
  return unit === 'C' ? valueC : valueC * FAHRENHEIT_SCALE + FAHRENHEIT_OFFSETS[kind];
}

/** Converts to °C, rounded to the monitor's resolution. */
export function convertToCelsius(
  value: number,
  unit: TemperatureUnit,
  kind: TemperatureKind = 'absolute',
): number {
  const valueC = unit === 'C' ? value : (value - FAHRENHEIT_OFFSETS[kind]) / FAHRENHEIT_SCALE;
  return toTenths(valueC) / 10;
}

/** Formats a reading with one decimal and no unit symbol: "78.8". */
export function formatReading(
  valueC: number,
  unit: TemperatureUnit,
  kind: TemperatureKind = 'absolute',
): string {
  return formatDecimal(convertFromCelsius(valueC, unit, kind), 1);
}

/** Formats a reading with one decimal and its unit symbol: "78.8 °C". */
export function formatTemperature(
  valueC: number,
  unit: TemperatureUnit,
  kind: TemperatureKind = 'absolute',
): string {
  return `${formatReading(valueC, unit, kind)} ${UNIT_SYMBOLS[unit]}`;
}

/**
 * Formats a stored setting without a unit symbol. The result is a whole number whenever that
 * number converts to the stored tenth, so 60 °F (stored as 15.6 °C) shows as "60", not "60.1".
 */
export function formatSetting(
  valueC: number,
  unit: TemperatureUnit,
  kind: TemperatureKind = 'absolute',
): string {
  const wholeValue = Math.round(convertFromCelsius(valueC, unit, kind));
  const isExact = toTenths(convertToCelsius(wholeValue, unit, kind)) === toTenths(valueC);
  return isExact ? formatDecimal(wholeValue, 0) : formatReading(valueC, unit, kind);
}
