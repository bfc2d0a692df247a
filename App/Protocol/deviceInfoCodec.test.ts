import { matchProtocolError, parseHex } from '../../dev/testing/protocolSamples';
import { decodeDeviceInfo, encodeDeviceInfo } from './deviceInfoCodec';

const IDENTITY = { model: 'SIM8', firmware: '2.1.0', serial: 'SIM8-20417' };
const BYTES = parseHex(`01 01
  53494d38000000000000000000000000
  322e312e300000000000000000000000
  53494d382d3230343137000000000000 905f`);

test('decodes the byte vector', () => {
  expect(decodeDeviceInfo(BYTES)).toEqual({ ...IDENTITY, supportsResetPeaks: true });
});

test('encodes to the byte vector', () => {
  expect(encodeDeviceInfo(IDENTITY)).toEqual(BYTES);
});

test.each([
  ['1.9.9', false],
  ['2.0.0-rc.1', false],
  ['2.0.0', true],
  ['v2.0.1', true],
  ['10.0.0', true],
  ['2.1', false],
  ['build 7', false],
  ['', false],
])('firmware "%s" has supportsResetPeaks %s', (firmware, expected) => {
  const info = decodeDeviceInfo(encodeDeviceInfo({ ...IDENTITY, firmware }));

  expect(info.supportsResetPeaks).toBe(expected);
});

test.each([0, 2])('rejects protocol version %i', version => {
  expect(() => decodeDeviceInfo(encodeDeviceInfo(IDENTITY, version))).toThrow(
    matchProtocolError('unsupportedVersion'),
  );
});

test('reports the version, not the length, of a newer message with another layout', () => {
  expect(() => decodeDeviceInfo(parseHex('01 02 aabbcc'))).toThrow(
    matchProtocolError('unsupportedVersion'),
  );
});
