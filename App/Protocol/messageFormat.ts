/** A message is a type byte, fixed-size little-endian fields and a checksum of all of those. */
export interface MessageFormat {
  /** Used in error messages. */
  name: string;
  type: number;
  /** Includes the type byte and the checksum. */
  byteCount: number;
}

export const TYPE_BYTE_COUNT = 1;
export const CHECKSUM_BYTE_COUNT = 2;
export const TEXT_BYTE_COUNT = 16;

/** The raw value of a temperature field that holds no temperature. */
export const NO_TEMPERATURE = -0x8000;

/** Computes CRC-16/MODBUS. */
export function computeChecksum(bytes: Uint8Array): number {
  let checksum = 0xffff;
  for (const byte of bytes) {
    checksum ^= byte;
    for (let bitIndex = 0; bitIndex < 8; bitIndex++) {
      checksum = checksum & 1 ? (checksum >>> 1) ^ 0xa001 : checksum >>> 1;
    }
  }
  return checksum;
}
