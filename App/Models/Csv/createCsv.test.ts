import fc from 'fast-check';
import Papa from 'papaparse';

import {
  createTestSample,
  createWindow,
  FIRST_TS,
} from '../../../dev/testing/graphs/createSamples';
import { DEFAULT_NAMES } from '../names';
import { createCsv } from './createCsv';

const SAMPLES = [createTestSample(0, 78), createTestSample(2000, -5.5)];

const parseCsv = text => Papa.parse(text, { delimiter: ',', skipEmptyLines: true }).data;
const exportRows = (samples, names = DEFAULT_NAMES) =>
  parseCsv(createCsv(createWindow(samples), names));
const createNames = name => ({
  channels: DEFAULT_NAMES.channels.map(() => name),
  relays: { ...DEFAULT_NAMES.relays, spare1: name },
});

test('has a byte order mark, one header row and CRLF after every row', () => {
  const text = createCsv(createWindow(SAMPLES), DEFAULT_NAMES).replace(/^20[^,]+/gm, 'TIME');
  expect(text).toBe(
    '\uFEFFTimestamp,Ch 1 (°C),Fan current (A),Heater current (A),Board (°C),' +
      'Alarm (0/1),Trip (0/1),Fan 1 (0/1),Fan 2 (0/1),Heater (0/1),Spare 1 (0/1),Spare 2 (0/1)\r\n' +
      'TIME,78.0,4.8,0.0,38.2,0,0,1,0,0,0,0\r\n' +
      'TIME,-5.5,4.8,0.0,38.2,0,0,1,0,0,0,0\r\n',
  );
});

test('a timestamp is the local time with its offset', () => {
  expect(exportRows(SAMPLES)[1][0]).toMatch(/^2026-03-12T14:05:00\.000[+-]\d\d:\d\d$/);
});

test('a timestamp parses back to the time of its sample', () => {
  expect(Date.parse(exportRows(SAMPLES)[2][0])).toBe(FIRST_TS + 2000);
});

test('a missing reading is an empty cell', () => {
  const [, row] = exportRows([
    { ...createTestSample(0, null), boardTempC: null },
    createTestSample(2000),
  ]);
  expect(row.slice(1, 5)).toEqual(['', '4.8', '0.0', '']);
});

test('a channel that was enabled for part of the window has cells for that part only', () => {
  const rows = exportRows([createTestSample(0, 60, [1, 8]), createTestSample(2000)]);
  expect(rows.map(row => row[2])).toEqual(['Ch 8 (°C)', '60.0', '']);
});

describe('with awkward names', () => {
  const AWKWARD_NAMES = ['Oil, top', '6" "duct"', '=SUM(A1:A9)', '+1', '-2', '@cmd', 'a;b', '",="'];
  const anyName = fc.oneof(
    fc.constantFrom(...AWKWARD_NAMES),
    fc.string({ minLength: 1, maxLength: 16 }),
  );

  test('the file parses back to the same columns and values', () => {
    const [defaultHeader, ...defaultRows] = exportRows(SAMPLES);
    fc.assert(
      fc.property(anyName, name => {
        const expectedHeader = defaultHeader
          .with(1, `Ch 1 ${name} (°C)`)
          .with(10, `Spare 1 ${name} (0/1)`);
        expect(exportRows(SAMPLES, createNames(name))).toEqual([expectedHeader, ...defaultRows]);
      }),
    );
  });

  test.each(AWKWARD_NAMES)('no header starts a formula for the name %s', name => {
    const [header] = exportRows(SAMPLES, createNames(name));
    expect(header.filter(cell => /^[=+\-@\s]/.test(cell))).toEqual([]);
  });
});
