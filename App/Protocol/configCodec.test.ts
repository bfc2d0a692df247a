import fc from 'fast-check';

import { DEFAULT_CONFIG } from '../../dev/FakeTransport';
import {
  matchProtocolError,
  parseHex,
  patchMessage,
  REPRESENTABLE_SECTIONS,
} from '../../dev/testing/protocolSamples';
import { CONFIG_SECTIONS } from '../Models/DeviceConfig';
import { DEFAULT_NAMES } from '../Models/names';
import { decodeSection, encodeSection } from './configCodec';

const createNameField = name => Buffer.from(name.padEnd(16, '\0')).toString('hex');

const VECTORS = {
  thresholds: {
    hex: '10 b603 5104 bc02 ceff 3200 1400 2d00 0500 65f9',
    value: {
      alarmC: 95,
      tripC: 110.5,
      fanOnC: 70,
      heaterOnC: -5,
      alarmDb: 5,
      tripDb: 2,
      fanDb: 4.5,
      heaterDb: 0.5,
    },
  },
  thermocouples: {
    hex: '11 01 3d e184',
    value: { tcType: 'K', channelsEnabled: [true, false, true, true, true, true, false, false] },
  },
  outputs: {
    hex: '12 04 03 5703  02 00 0080  00 70fe d007 397b',
    value: {
      spareOutputs: [
        { source: 'channelOver', channel: 3, setpointC: 85.5 },
        { source: 'trip', channel: null, setpointC: null },
      ],
      analogOut: { sourceChannel: 'max', minC: -40, maxC: 200 },
    },
  },
  fansHeater: {
    hex: '13 01 d002 0a00 5000  0500 2c01 e92f',
    value: {
      fan: { banks: 2, exerciseHours: 720, currentFaultLowA: 1, currentFaultHighA: 8 },
      heater: { currentFaultLowA: 0.5, currentFaultHighA: 30 },
    },
  },
  modbus: {
    hex: '14 f7 01 01 00 7627',
    value: { address: 247, baud: 19200, parity: 'even', stopBits: 1 },
  },
  names: {
    hex: `15 546f70206f696c000000000000000000 4142434445464748494a4b4c4d4e4f50
      ${['Ch 3', 'Ch 4', 'Ch 5', 'Ch 6', 'Ch 7', 'Ch 8'].map(createNameField).join('')}
      ${['Alarm', 'Trip', 'Fan 1', 'Fan 2', 'Heater', 'Spare 1'].map(createNameField).join('')}
      486f726e000000000000000000000000 1b77`,
    value: {
      channels: ['Top oil', 'ABCDEFGHIJKLMNOP', ...DEFAULT_NAMES.channels.slice(2)],
      relays: { ...DEFAULT_NAMES.relays, spare2: 'Horn' },
    },
  },
};

function decodePatched(section, offset, values) {
  return decodeSection(section, patchMessage(parseHex(VECTORS[section].hex), offset, values));
}

function withFirstName(name) {
  return { channels: [name, ...DEFAULT_NAMES.channels.slice(1)] };
}

function withFirstSpare(output) {
  return { spareOutputs: [output, DEFAULT_CONFIG.outputs.spareOutputs[1]] };
}

describe.each(CONFIG_SECTIONS)('%s block', section => {
  const { hex, value } = VECTORS[section];

  test('decodes the byte vector', () => {
    expect(decodeSection(section, parseHex(hex))).toEqual(value);
  });

  test('encodes to the byte vector', () => {
    expect(encodeSection(section, value)).toEqual(parseHex(hex));
  });

  test('any representable value survives encoding and decoding', () => {
    fc.assert(
      fc.property(REPRESENTABLE_SECTIONS[section], original => {
        expect(decodeSection(section, encodeSection(section, original))).toEqual(original);
      }),
      { numRuns: 500 },
    );
  });
});

describe('decodeSection', () => {
  test.each([
    ['thresholds', 'no temperature as a set point', 3, [0x00, 0x80]],
    ['thermocouples', 'an unknown type', 1, [4]],
    ['outputs', 'an unknown spare source', 1, [5]],
    ['outputs', 'spare channel 9', 2, [9]],
    ['outputs', 'analog channel 9', 9, [9]],
    ['fansHeater', 'an unknown bank count', 1, [2]],
    ['modbus', 'an unknown baud rate', 2, [3]],
    ['modbus', 'an unknown parity', 3, [3]],
    ['modbus', 'an unknown stop bit count', 4, [2]],
  ])('rejects %s with %s', (section, _case, offset, values) => {
    expect(() => decodePatched(section, offset, values)).toThrow(
      matchProtocolError('invalidValue'),
    );
  });

  test('returns a trip point below the alarm point unchanged', () => {
    expect(decodePatched('thresholds', 3, [0x64, 0x00])).toMatchObject({ alarmC: 95, tripC: 10 });
  });

  test('returns Modbus address 0 unchanged', () => {
    expect(decodePatched('modbus', 1, [0]).address).toBe(0);
  });

  test('returns a name that is not ASCII unchanged', () => {
    expect(decodePatched('names', 1, [0xd6, 0x6c, 0]).channels[0]).toBe('Öl');
  });

  test.each([
    ['an empty', [0]],
    ['a whitespace', [0x20, 0x20, 0]],
  ])('returns the default for %s name', (_case, values) => {
    expect(decodePatched('names', 1, values).channels[0]).toBe('Ch 1');
  });

  test('ignores the channel and set point of a spare output that does not use them', () => {
    expect(decodePatched('outputs', 1, [1]).spareOutputs[0]).toEqual({
      source: 'alarm',
      channel: null,
      setpointC: null,
    });
  });
});

describe('encodeSection', () => {
  const { fan } = DEFAULT_CONFIG.fansHeater;

  test.each([
    ['thresholds', 'hundredths of a degree', { tripC: 110.05 }],
    ['thresholds', 'NaN', { tripC: NaN }],
    ['thresholds', 'null', { tripC: null }],
    ['thresholds', 'a temperature above 16 bits', { tripC: 3276.8 }],
    ['thresholds', 'the "no temperature" value', { heaterOnC: -3276.8 }],
    ['thermocouples', 'an unknown type', { tcType: 'N' }],
    ['thermocouples', 'seven channels', { channelsEnabled: Array(7).fill(true) }],
    ['outputs', 'channel 9', withFirstSpare({ source: 'channelOver', channel: 9, setpointC: 80 })],
    ['outputs', 'an unused channel', withFirstSpare({ source: 'trip', channel: 1, setpointC: 80 })],
    ['fansHeater', 'a negative current', { fan: { ...fan, currentFaultLowA: -0.1 } }],
    ['fansHeater', 'fractional hours', { fan: { ...fan, exerciseHours: 1.5 } }],
    ['modbus', 'address 256', { address: 256 }],
    ['modbus', 'an unknown baud rate', { baud: 4800 }],
    ['names', '17 characters', withFirstName('ABCDEFGHIJKLMNOPQ')],
    ['names', 'a character outside Latin-1', withFirstName('Масло')],
    ['names', 'a NUL character', withFirstName('Top\0oil')],
    ['names', 'seven channels', { channels: DEFAULT_NAMES.channels.slice(1) }],
  ])('rejects %s with %s', (section, _case, changes) => {
    expect(() => encodeSection(section, { ...DEFAULT_CONFIG[section], ...changes })).toThrow(
      matchProtocolError('invalidValue'),
    );
  });

  test('accepts binary floating-point error in a value', () => {
    const bytes = encodeSection('thresholds', { ...DEFAULT_CONFIG.thresholds, fanDb: 0.1 + 0.2 });

    expect(decodeSection('thresholds', bytes).fanDb).toBe(0.3);
  });
});
