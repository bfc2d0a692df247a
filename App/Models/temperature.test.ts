import range from 'lodash/range';

import { convertToCelsius, formatSetting, formatTemperature } from './temperature';

test('a reading converts to °F with the 32° offset', () => {
  expect(formatTemperature(100, 'F')).toBe('212.0 °F');
});

test('a difference converts to °F without the offset', () => {
  expect(formatTemperature(5, 'F', 'difference')).toBe('9.0 °F');
});

test('conversion to °C rounds to the monitor’s resolution', () => {
  expect(convertToCelsius(60, 'F')).toBe(15.6);
});

test('a setting that is not a whole number keeps its decimal', () => {
  expect(formatSetting(95.5, 'C')).toBe('95.5');
});

test('every whole °F set point shows again as typed', () => {
  const typedValues = range(-40, 483);
  const shownValues = typedValues.map(value => formatSetting(convertToCelsius(value, 'F'), 'F'));
  expect(shownValues).toEqual(typedValues.map(value => String(value).replace('-', '−')));
});
