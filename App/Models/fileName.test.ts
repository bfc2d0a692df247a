import fc from 'fast-check';

import { createFileName } from './fileName';

const ts = new Date(2026, 2, 7, 14, 5).getTime();
const createCsvName = displayName => createFileName({ displayName, ts, extension: 'csv' });

test('joins the display name and the local time', () => {
  expect(createCsvName('T2')).toBe('T2_20260307-1405.csv');
});

test('puts the kind of record before the time', () => {
  expect(createFileName({ displayName: 'T2', kind: 'report', ts, extension: 'pdf' })).toBe(
    'T2_report_20260307-1405.pdf',
  );
});

test.each([
  ['T1/Bay #2', 'T1_Bay_2'],
  ['C4:7F:51:0A:9E:21', 'C4_7F_51_0A_9E_21'],
  ['50% load?', '50_load'],
  ['../../T1', 'T1'],
  ['-T1.5', 'T1.5'],
  ['🔥 / 🔥', 'Monitor'],
  ['', 'Monitor'],
])('sanitizes %j to %j', (displayName, expectedName) => {
  expect(createCsvName(displayName)).toBe(`${expectedName}_20260307-1405.csv`);
});

test.each(['Подстанция', '変圧器𠮷', 'محول٣', 'ट्रांसफार्मर', 'Süd'])(
  'keeps the letters of %s',
  displayName => {
    expect(createCsvName(displayName)).toBe(`${displayName}_20260307-1405.csv`);
  },
);

test('stays within the 255-byte limit of a file name', () => {
  expect(Buffer.byteLength(createCsvName('𠮷'.repeat(200)))).toBeLessThanOrEqual(255);
});

test('any name survives as the last segment of a file URL', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 80 }), displayName => {
      const fileName = createCsvName(displayName);
      const { pathname } = new URL(`file:///cache/${fileName}`);
      expect(decodeURIComponent(pathname).split('/')).toEqual(['', 'cache', fileName]);
    }),
  );
});
