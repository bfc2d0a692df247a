import { formatDecimal } from './formatDecimal';

/** Formats a current with one decimal and its unit symbol: "4.8 A". */
export function formatCurrent(currentA: number): string {
  return `${formatDecimal(currentA, 1)} A`;
}
