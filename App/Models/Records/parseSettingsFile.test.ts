import mapValues from 'lodash/mapValues';

import { DEFAULT_CONFIG } from '../../../dev/FakeTransport';
import { editSettingsFile, VERSION_1_TEXT } from '../../../dev/testing/records/settingsFileSamples';
import { parseSettingsFile } from './parseSettingsFile';
import { serializeSettingsFile } from './SettingsFile';

const VERSION_1_FILE = JSON.parse(VERSION_1_TEXT);

function reverseKeys(value) {
  return value?.constructor === Object
    ? Object.fromEntries(Object.entries(mapValues(value, reverseKeys)).reverse())
    : value;
}

describe('a version 1 file', () => {
  it('loads whole', () => {
    expect(parseSettingsFile(VERSION_1_TEXT)).toEqual({ file: VERSION_1_FILE });
  });

  it.each([
    ['a byte order mark', `\uFEFF${VERSION_1_TEXT}`],
    ['CRLF', VERSION_1_TEXT.replaceAll('\n', '\r\n')],
    ['another key order', JSON.stringify(reverseKeys(VERSION_1_FILE))],
    ['tabs', JSON.stringify(VERSION_1_FILE, null, '\t')],
    ['a trailing zero', VERSION_1_TEXT.replace('"tripC": 130', '"tripC": 130.00')],
    ['an added top-level key', editSettingsFile({ comment: 'Approved' })],
  ])('loads the same with %s', (_change, text) => {
    expect(parseSettingsFile(text)).toEqual({ file: VERSION_1_FILE });
  });

  it('loads its settings although its origin is missing or damaged', () => {
    const text = editSettingsFile({ savedAt: '12/03/2026', monitor: undefined });

    expect(parseSettingsFile(text).file.settings).toEqual(VERSION_1_FILE.settings);
  });

  it('normalizes names as the form does', () => {
    const text = editSettingsFile({
      'settings.names.channels.0': ' Tom’s ',
      'settings.names.channels.1': '',
    });

    expect(parseSettingsFile(text).file.settings.names.channels.slice(0, 2)).toEqual([
      "Tom's",
      'Ch 2',
    ]);
  });
});

describe('a file that the app wrote', () => {
  it('loads with the same settings', () => {
    const info = { model: 'SIM8', serial: 'SIM8-1', firmware: '2.1.0', supportsResetPeaks: true };
    const text = serializeSettingsFile({
      displayName: '変電所 "4"',
      info,
      config: DEFAULT_CONFIG,
      ts: 0,
    });

    expect(parseSettingsFile(text).file).toMatchObject({
      monitor: { name: '変電所 "4"' },
      settings: DEFAULT_CONFIG,
    });
  });
});

describe('a file that cannot be loaded', () => {
  it.each([
    ['whitespace', '\uFEFF\r\n', 'empty'],
    ['a CSV export', 'Timestamp,Ch 1 (°C)\r\n', 'wrongFile'],
    ['other JSON', '{"version": 1}', 'wrongFile'],
    ['JSON null', 'null', 'wrongFile'],
    ['a truncated file', VERSION_1_TEXT.slice(0, 500), 'invalidJson'],
    ['a decimal comma', VERSION_1_TEXT.replace('115.5', '115,5'), 'invalidJson'],
  ])('names the cause for %s', (_description, text, cause) => {
    expect(parseSettingsFile(text)).toEqual({ error: { cause } });
  });

  it('reports a newer version before it examines the structure', () => {
    expect(parseSettingsFile('{"format": "coilwatch-settings", "version": 2}')).toEqual({
      error: { cause: 'newerVersion', version: 2 },
    });
  });

  it.each([
    ['thresholds.tripC', 250.1, 'Trip must be from −40 to 250 °C'],
    ['thresholds.tripC', 130.25, 'Trip can have only one decimal place'],
    ['thresholds.tripC', 115.5, 'Trip must be above alarm'],
    ['thresholds.tripC', '130', 'Trip must be a number, without quotes or a unit'],
    ['thresholds.tripC', null, 'Trip must be a number, without quotes or a unit'],
    ['thermocouples.tcType', 'N', 'Thermocouple type must be one of "J", "K", "T", "E"'],
    ['thermocouples.channelsEnabled.0', 1, 'Channel 1 must be true or false'],
    ['outputs.spareOutputs.1.channel', 2, 'Spare 2 channel does not apply to this source'],
    ['modbus.address', 0, 'Modbus address must be from 1 to 247'],
    ['modbus.baud', 4800, 'Baud rate must be one of 9600, 19200, 38400'],
    ['names.channels.1', 'Öl', 'Channel 2 name cannot contain “Ö”'],
  ])('names the setting and the value when %s is %j', (path, value, message) => {
    expect(
      parseSettingsFile(editSettingsFile({ [`settings.${path}`]: value })).error.problems,
    ).toContainEqual({ message, location: `settings.${path}: ${JSON.stringify(value)}` });
  });

  it.each([
    ['settings.thresholds.tripC', undefined, 'Trip is missing'],
    ['settings.modbus', undefined, '“modbus” is missing'],
    ['settings.thresholds.tripF', 266, '“thresholds” has the unknown setting “tripF”'],
    ['settings.names.channels', ['A'], '“channels” must have 8 entries'],
    ['temperatureUnit', 'F', '“temperatureUnit” must be "C"'],
    [
      'settings.thermocouples.channelsEnabled.3',
      false,
      expect.stringMatching(/^Channel 4 feeds Spare 1 Horn/),
    ],
  ])('names the problem when %s is %j', (path, value, message) => {
    expect(
      parseSettingsFile(editSettingsFile({ [path]: value })).error.problems[0].message,
    ).toEqual(message);
  });

  it('shortens a long value in its message', () => {
    const text = editSettingsFile({ 'settings.names.channels.0': 'x'.repeat(50_000) });

    expect(parseSettingsFile(text).error.problems[0].location).toBe(
      `settings.names.channels.0: "${'x'.repeat(59)}…"`,
    );
  });
});
