/** Shown in place of a value that does not exist. */
export const NO_VALUE = '—';

/** Formats `value` for display, with a typographic minus and never as negative zero. */
export function formatDecimal(value: number, fractionDigitCount: number): string {
  const digits = Math.abs(value).toFixed(fractionDigitCount);
  return value < 0 && Number(digits) !== 0 ? `−${digits}` : digits;
}
