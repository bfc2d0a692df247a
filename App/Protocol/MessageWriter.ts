import { Buffer } from 'buffer';

import { toTenths } from '../Models/temperature';
import {
  CHECKSUM_BYTE_COUNT,
  computeChecksum,
  NO_TEMPERATURE,
  TEXT_BYTE_COUNT,
  TYPE_BYTE_COUNT,
  type MessageFormat,
} from './messageFormat';
import { ProtocolError } from './ProtocolError';

/** Absorbs binary floating-point error, as in 0.1 + 0.2, and nothing larger. */
const TENTHS_TOLERANCE = 1e-6;

/**
 * Writes the fields of one message in order. A value that its field cannot hold exactly throws
 * `ProtocolError`; nothing is rounded, clamped or truncated.
 */
export class MessageWriter {
  private readonly buffer: Buffer;
  private offset = TYPE_BYTE_COUNT;

  constructor(private readonly format: MessageFormat) {
    this.buffer = Buffer.alloc(format.byteCount);
    this.buffer.writeUInt8(format.type, 0);
  }

  writeUint8(fieldName: string, value: number): void {
    this.assertRepresentable(fieldName, value, isIntegerInRange(value, 0, 0xff));
    this.buffer.writeUInt8(value, this.advanceOffset(1));
  }

  writeUint16(fieldName: string, value: number): void {
    this.assertRepresentable(fieldName, value, isIntegerInRange(value, 0, 0xffff));
    this.buffer.writeUInt16LE(value, this.advanceOffset(2));
  }

  writeCurrent(fieldName: string, valueA: number): void {
    this.assertRepresentable(fieldName, valueA, isTenthsInRange(valueA, 0, 0xffff));
    this.buffer.writeUInt16LE(toTenths(valueA), this.advanceOffset(2));
  }

  writeTemperature(fieldName: string, valueC: number): void {
    this.assertRepresentable(fieldName, valueC, isTenthsInRange(valueC, -0x7fff, 0x7fff));
    this.buffer.writeInt16LE(toTenths(valueC), this.advanceOffset(2));
  }

  writeOptionalTemperature(fieldName: string, valueC: number | null): void {
    if (valueC === null) {
      this.buffer.writeInt16LE(NO_TEMPERATURE, this.advanceOffset(2));
    } else {
      this.writeTemperature(fieldName, valueC);
    }
  }

  /** Writes the index of `value` in `values` as one byte. */
  writeEnum<Value>(fieldName: string, values: readonly Value[], value: Value): void {
    this.assertRepresentable(fieldName, value, values.includes(value));
    this.writeUint8(fieldName, values.indexOf(value));
  }

  /** Writes `flagCount` flags as the bits of one byte, least significant first. */
  writeFlags(fieldName: string, flagCount: number, flags: boolean[]): void {
    this.assertRepresentable(fieldName, flags, flags.length === flagCount);
    const bits = flags.reduce((sum, isSet, bitIndex) => (isSet ? sum | (1 << bitIndex) : sum), 0);
    this.writeUint8(fieldName, bits);
  }

  /** Writes Latin-1 text, padded with NUL. */
  writeText(fieldName: string, text: string): void {
    const isLatin1 = text.split('').every(character => character > '\0' && character <= '\xff');
    this.assertRepresentable(fieldName, text, isLatin1 && text.length <= TEXT_BYTE_COUNT);
    this.buffer.write(text, this.advanceOffset(TEXT_BYTE_COUNT), TEXT_BYTE_COUNT, 'latin1');
  }

  assertRepresentable(fieldName: string, value: unknown, isRepresentable: boolean): void {
    if (!isRepresentable) {
      throw new ProtocolError(
        'invalidValue',
        `${this.format.name}: ${fieldName} cannot represent ${String(value)}.`,
      );
    }
  }

  /** Appends the checksum and returns the message. */
  toBytes(): Uint8Array {
    const { name, byteCount } = this.format;
    const writtenByteCount = this.offset + CHECKSUM_BYTE_COUNT;
    if (writtenByteCount !== byteCount) {
      throw new ProtocolError(
        'invalidLength',
        `${name}: expected ${byteCount} bytes, wrote ${writtenByteCount}.`,
      );
    }
    this.buffer.writeUInt16LE(computeChecksum(this.buffer.subarray(0, this.offset)), this.offset);
    return new Uint8Array(this.buffer);
  }

  /** Returns the offset of the next field and moves past it. */
  private advanceOffset(byteCount: number): number {
    this.offset += byteCount;
    return this.offset - byteCount;
  }
}

function isIntegerInRange(value: number, minimum: number, maximum: number): boolean {
  return Number.isInteger(value) && value >= minimum && value <= maximum;
}

function isTenthsInRange(value: number, minimumTenths: number, maximumTenths: number): boolean {
  const tenths = toTenths(value);
  return (
    Number.isFinite(value) &&
    Math.abs(value * 10 - tenths) < TENTHS_TOLERANCE &&
    isIntegerInRange(tenths, minimumTenths, maximumTenths)
  );
}
