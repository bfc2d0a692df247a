import fc from 'fast-check';

import { DEFAULT_CONFIG, SimulatedMonitor } from '../../dev/FakeTransport';
import { matchProtocolError, patchMessage } from '../../dev/testing/protocolSamples';
import { CONFIG_SECTIONS } from '../Models/DeviceConfig';
import { decodeSection, encodeSection } from './configCodec';
import { decodeDeviceInfo, encodeDeviceInfo } from './deviceInfoCodec';
import { decodeLiveFrame, encodeLiveFrame } from './liveFrameCodec';
import { computeChecksum } from './messageFormat';

const MAX_ATTRIBUTE_BYTE_COUNT = 512;
const PROPERTY_OPTIONS = { numRuns: 1_000 };

const monitor = new SimulatedMonitor();
const MESSAGES = [
  ['device info', encodeDeviceInfo(monitor.identity), decodeDeviceInfo],
  ['live frame', encodeLiveFrame(monitor.readValues()), decodeLiveFrame],
  ...CONFIG_SECTIONS.map(section => [
    `${section} block`,
    encodeSection(section, DEFAULT_CONFIG[section]),
    bytes => decodeSection(section, bytes),
  ]),
];

const createBytes = (minLength, maxLength) => fc.uint8Array({ minLength, maxLength, size: 'max' });

test('the checksum gives the published check value of CRC-16/MODBUS', () => {
  expect(computeChecksum(Buffer.from('123456789'))).toBe(0x4b37);
});

describe.each(MESSAGES)('%s', (_name, validBytes, decode) => {
  const byteCount = validBytes.length;

  test('rejects every truncation', () => {
    for (let length = 0; length < byteCount; length++) {
      expect(() => decode(validBytes.slice(0, length))).toThrow(
        matchProtocolError('invalidLength'),
      );
    }
  });

  test('rejects appended bytes', () => {
    fc.assert(
      fc.property(createBytes(1, MAX_ATTRIBUTE_BYTE_COUNT), extraBytes => {
        const bytes = new Uint8Array([...validBytes, ...extraBytes]);
        expect(() => decode(bytes)).toThrow(matchProtocolError('invalidLength'));
      }),
    );
  });

  test('rejects every single flipped bit', () => {
    for (let bitIndex = 0; bitIndex < byteCount * 8; bitIndex++) {
      const bytes = validBytes.slice();
      bytes[bitIndex >> 3] ^= 1 << (bitIndex % 8);
      expect(() => decode(bytes)).toThrow(matchProtocolError());
    }
  });

  test('rejects random bytes of any length', () => {
    fc.assert(
      fc.property(createBytes(0, MAX_ATTRIBUTE_BYTE_COUNT), bytes => {
        expect(() => decode(bytes)).toThrow(matchProtocolError());
      }),
    );
  });

  test('rejects random bytes with the correct length and type', () => {
    fc.assert(
      fc.property(createBytes(byteCount - 1, byteCount - 1), randomBytes => {
        const bytes = new Uint8Array([validBytes[0], ...randomBytes]);
        expect(() => decode(bytes)).toThrow(matchProtocolError());
      }),
      PROPERTY_OPTIONS,
    );
  });

  test.each([0x00, 0xff])('rejects memory filled with %i', fillValue => {
    expect(() => decode(new Uint8Array(byteCount).fill(fillValue))).toThrow(matchProtocolError());
  });

  test('rejects another message type with a correct checksum', () => {
    expect(() => decode(patchMessage(validBytes, 0, [0x7f]))).toThrow(
      matchProtocolError('invalidValue'),
    );
  });

  test('decodes a view into a larger buffer', () => {
    const view = new Uint8Array([0xaa, ...validBytes, 0xbb]).subarray(1, -1);

    expect(decode(view)).toEqual(decode(validBytes));
  });
});
