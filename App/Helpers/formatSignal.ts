import { formatDecimal } from './formatDecimal';

export function formatSignal(rssi: number): string {
  return `${formatDecimal(rssi, 0)} dBm`;
}
