import { Buffer } from 'buffer';
import type { Characteristic, Device } from 'react-native-ble-plx';

const RSSI_UNAVAILABLE = 127;

export function readSignalStrength({ rssi }: Device): number | null {
  return rssi === RSSI_UNAVAILABLE ? null : rssi;
}

export function decodeValue({ value }: Characteristic): Uint8Array {
  return new Uint8Array(Buffer.from(value ?? '', 'base64'));
}

export function encodeValue(bytes: Uint8Array): string {
  return Buffer.from(bytes).toString('base64');
}
