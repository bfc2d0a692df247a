import { formatDecimal } from './formatDecimal';

test('pads to the requested fraction digits', () => {
  expect(formatDecimal(5, 1)).toBe('5.0');
});

test('uses a typographic minus', () => {
  expect(formatDecimal(-12.5, 1)).toBe('−12.5');
});

test('omits the sign of a value that rounds to zero', () => {
  expect(formatDecimal(-0.04, 1)).toBe('0.0');
});
