import { matchProtocolError, parseHex, patchMessage } from '../../dev/testing/protocolSamples';
import { decodeLiveFrame, encodeLiveFrame } from './liveFrameCodec';

const BYTES = parseHex(`02
  1403 2303 00   83ff 0000 00   0080 f102 01   0080 ab02 02
  0080 5b02 03   0080 1502 00   0080 0080 00   c409 c409 00
  3000 0f00 7e01  4d  00 02  012a000000000000  4fe8`);

const VALUES = {
  channels: [
    { index: 1, tempC: 78.8, peakC: 80.3, fault: 'none' },
    { index: 2, tempC: -12.5, peakC: 0, fault: 'none' },
    { index: 3, tempC: null, peakC: 75.3, fault: 'open' },
    { index: 4, tempC: null, peakC: 68.3, fault: 'badConnection' },
    { index: 5, tempC: null, peakC: 60.3, fault: 'shorted' },
    { index: 6, tempC: null, peakC: 53.3, fault: 'none' },
    { index: 7, tempC: null, peakC: null, fault: 'none' },
    { index: 8, tempC: 250, peakC: 250, fault: 'none' },
  ],
  fanCurrentA: 4.8,
  heaterCurrentA: 1.5,
  boardTempC: 38.2,
  relays: {
    alarm: true,
    trip: false,
    fan1: true,
    fan2: true,
    heater: false,
    spare1: false,
    spare2: true,
  },
  fanFaults: [{ bank: 2, type: 'underCurrent' }],
  alerts: [
    { code: 1, source: 'heater', text: 'Under-current' },
    { code: 42, source: 'monitor', text: 'Alert code 42' },
  ],
};

const OFFSETS = { firstFault: 5, boardTemperature: 45, relays: 47, firstFan: 48, alerts: 50 };

test('decodes the byte vector', () => {
  expect(decodeLiveFrame(BYTES)).toEqual(VALUES);
});

test('encodes to the byte vector', () => {
  expect(encodeLiveFrame(VALUES)).toEqual(BYTES);
});

test('a faulted channel has no temperature, whatever its field holds', () => {
  const { channels } = decodeLiveFrame(patchMessage(BYTES, OFFSETS.firstFault, [3]));

  expect(channels[0]).toEqual({ index: 1, tempC: null, peakC: 80.3, fault: 'shorted' });
});

test('a board without a reading decodes to null', () => {
  const bytes = patchMessage(BYTES, OFFSETS.boardTemperature, [0x00, 0x80]);

  expect(decodeLiveFrame(bytes).boardTempC).toBeNull();
});

test('lists an alert once, whichever slots hold it', () => {
  const { alerts } = decodeLiveFrame(patchMessage(BYTES, OFFSETS.alerts, [0, 2, 0, 2]));

  expect(alerts).toEqual([{ code: 2, source: 'heater', text: 'Over-current' }]);
});

test.each([
  ['channel fault', OFFSETS.firstFault, 4],
  ['relay bit', OFFSETS.relays, 0x80],
  ['fan state', OFFSETS.firstFan, 3],
])('rejects an unknown %s', (_field, offset, value) => {
  expect(() => decodeLiveFrame(patchMessage(BYTES, offset, [value]))).toThrow(
    matchProtocolError('invalidValue'),
  );
});

test.each([
  ['seven channels', { channels: VALUES.channels.slice(1) }],
  ['fan bank 3', { fanFaults: [{ bank: 3, type: 'overCurrent' }] }],
  ['two faults of one bank', { fanFaults: [VALUES.fanFaults[0], VALUES.fanFaults[0]] }],
  ['nine alerts', { alerts: Array(9).fill(VALUES.alerts[0]) }],
  ['alert code 0', { alerts: [{ code: 0 }] }],
])('does not encode %s', (_case, changes) => {
  expect(() => encodeLiveFrame({ ...VALUES, ...changes })).toThrow(
    matchProtocolError('invalidValue'),
  );
});
