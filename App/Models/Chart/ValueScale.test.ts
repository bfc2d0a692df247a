import fc from 'fast-check';

import { createValueScale, listValueTicks, widenRange } from './ValueScale';

test.each([
  [41.2, 110, 6, [40, 60, 80, 100]],
  [106.2, 230, 6, [100, 150, 200, 250]],
  [-23.5, 110, 4, [0, 50, 100]],
  [-40, 12, 6, [-40, -30, -20, -10, 0, 10]],
  [0, 4.8, 2, [0, 5]],
  [0, 1, 2, [0, 1]],
  [70, 70, 6, [70, 71]],
])('%d to %d in at most %i intervals has the ticks %j', (min, max, intervalCount, expected) => {
  expect(listValueTicks(createValueScale({ min, max }, intervalCount))).toEqual(expected);
});

test('a scale contains the values that it was created for', () => {
  const tenths = fc.integer({ min: -3000, max: 25_000 });
  fc.assert(
    fc.property(tenths, tenths, fc.integer({ min: 2, max: 20 }), (a, b, intervalCount) => {
      const values = { min: Math.min(a, b) / 10, max: Math.max(a, b) / 10 };
      const { min, max } = createValueScale(values, intervalCount);
      expect(min <= values.min && values.max <= max && min < max).toBe(true);
    }),
  );
});

test('a narrow range widens about its middle', () => {
  expect(widenRange({ min: 49, max: 51 }, 10)).toEqual({ min: 45, max: 55 });
});

test('a wide range stays as it is', () => {
  expect(widenRange({ min: 40, max: 90 }, 10)).toEqual({ min: 40, max: 90 });
});
