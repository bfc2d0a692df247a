import { Buffer } from 'buffer';

import {
  CHECKSUM_BYTE_COUNT,
  computeChecksum,
  NO_TEMPERATURE,
  TEXT_BYTE_COUNT,
  TYPE_BYTE_COUNT,
  type MessageFormat,
} from './messageFormat';
import { ProtocolError } from './ProtocolError';

/** Reads the fields of one message in order. */
export class MessageReader {
  private readonly buffer: Buffer;
  private offset = TYPE_BYTE_COUNT;

  /** Throws `ProtocolError` unless `bytes` has the length, type and checksum of `format`. */
  constructor(
    private readonly format: MessageFormat,
    bytes: Uint8Array,
  ) {
    if (bytes.length !== format.byteCount) {
      throw new ProtocolError(
        'invalidLength',
        `${format.name}: expected ${format.byteCount} bytes, received ${bytes.length}.`,
      );
    }
    this.buffer = Buffer.from(bytes);
    if (bytes[0] !== format.type) {
      throw this.createValueError('message type', bytes[0]);
    }
    const checksumOffset = bytes.length - CHECKSUM_BYTE_COUNT;
    const checksum = this.buffer.readUInt16LE(checksumOffset);
    if (checksum !== computeChecksum(bytes.subarray(0, checksumOffset))) {
      throw this.createValueError('checksum', checksum);
    }
  }

  readUint8(): number {
    return this.buffer.readUInt8(this.advanceOffset(1));
  }

  readUint16(): number {
    return this.buffer.readUInt16LE(this.advanceOffset(2));
  }

  /** Returns amperes. */
  readCurrent(): number {
    return this.readUint16() / 10;
  }

  /** Returns °C, or null for the "no temperature" value. */
  readOptionalTemperature(): number | null {
    const tenths = this.buffer.readInt16LE(this.advanceOffset(2));
    return tenths === NO_TEMPERATURE ? null : tenths / 10;
  }

  readTemperature(fieldName: string): number {
    const valueC = this.readOptionalTemperature();
    if (valueC === null) {
      throw this.createValueError(fieldName, NO_TEMPERATURE);
    }
    return valueC;
  }

  /** Reads one byte as an index into `values`. */
  readEnum<Value>(fieldName: string, values: readonly Value[]): Value {
    const index = this.readUint8();
    if (index >= values.length) {
      throw this.createValueError(fieldName, index);
    }
    return values[index];
  }

  /** Reads `flagCount` bits of one byte, least significant first. The other bits must be 0. */
  readFlags(fieldName: string, flagCount: number): boolean[] {
    const bits = this.readUint8();
    if (bits >> flagCount !== 0) {
      throw this.createValueError(fieldName, bits);
    }
    return Array.from({ length: flagCount }, (_, bitIndex) => (bits & (1 << bitIndex)) !== 0);
  }

  /** Reads Latin-1 text up to the first NUL. */
  readText(): string {
    const start = this.advanceOffset(TEXT_BYTE_COUNT);
    return this.buffer.toString('latin1', start, start + TEXT_BYTE_COUNT).split('\0')[0];
  }

  /** Returns the offset of the next field and moves past it. */
  private advanceOffset(byteCount: number): number {
    this.offset += byteCount;
    return this.offset - byteCount;
  }

  private createValueError(fieldName: string, value: number): ProtocolError {
    return new ProtocolError('invalidValue', `${this.format.name}: invalid ${fieldName} ${value}.`);
  }
}
