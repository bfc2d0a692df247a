import isVersionAtLeast from 'semver/functions/gte';
import parseVersion from 'semver/functions/parse';

import type { DeviceInfo } from '../Models/DeviceInfo';
import { TYPE_BYTE_COUNT, type MessageFormat } from './messageFormat';
import { MessageReader } from './MessageReader';
import { MessageWriter } from './MessageWriter';
import { ProtocolError } from './ProtocolError';

export const PROTOCOL_VERSION = 1;

const FORMAT: MessageFormat = { name: 'Device info', type: 0x01, byteCount: 52 };
const RESET_PEAKS_MINIMUM_FIRMWARE = '2.0.0';

export type DeviceIdentity = Omit<DeviceInfo, 'supportsResetPeaks'>;

export function decodeDeviceInfo(bytes: Uint8Array): DeviceInfo {
  assertSupportedVersion(bytes);
  const reader = new MessageReader(FORMAT, bytes);
  reader.readUint8(); // The protocol version, checked above.
  const model = reader.readText();
  const firmware = reader.readText();
  const serial = reader.readText();
  return { model, firmware, serial, supportsResetPeaks: supportsResetPeaks(firmware) };
}

export function encodeDeviceInfo(
  identity: DeviceIdentity,
  protocolVersion: number = PROTOCOL_VERSION,
): Uint8Array {
  const writer = new MessageWriter(FORMAT);
  writer.writeUint8('protocolVersion', protocolVersion);
  writer.writeText('model', identity.model);
  writer.writeText('firmware', identity.firmware);
  writer.writeText('serial', identity.serial);
  return writer.toBytes();
}

export function supportsResetPeaks(firmware: string): boolean {
  const version = parseVersion(firmware);
  return version !== null && isVersionAtLeast(version, RESET_PEAKS_MINIMUM_FIRMWARE);
}

/** Precedes the length and checksum checks, because another version may change both. */
function assertSupportedVersion(bytes: Uint8Array): void {
  const hasVersion = bytes.length > TYPE_BYTE_COUNT && bytes[0] === FORMAT.type;
  const version = bytes[TYPE_BYTE_COUNT];
  if (hasVersion && version !== PROTOCOL_VERSION) {
    throw new ProtocolError(
      'unsupportedVersion',
      `${FORMAT.name}: expected protocol version ${PROTOCOL_VERSION}, received ${version}.`,
    );
  }
}
