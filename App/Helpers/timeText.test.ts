import { formatElapsedTime } from './timeText';

test.each([
  [-500, '0 s'],
  [14_900, '14 s'],
  [60_000, '1 min 0 s'],
  [3_599_000, '59 min 59 s'],
  [3_780_000, '1 h 3 min'],
  [26 * 3_600_000, '26 h 0 min'],
])('formats %d ms as "%s"', (durationMs, expected) => {
  expect(formatElapsedTime(durationMs)).toBe(expected);
});
