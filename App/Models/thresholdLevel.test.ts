import { DEFAULT_CONFIG } from '../../dev/FakeTransport';
import { describeThresholdMargin, getThresholdLevel } from './thresholdLevel';

const thresholds = { ...DEFAULT_CONFIG.thresholds, alarmC: 95, tripC: 110 };

test.each([
  [94.9, 'normal'],
  [95, 'alarm'],
  [109.9, 'alarm'],
  [110, 'trip'],
])('%d °C is at the %s level', (tempC, expected) => {
  expect(getThresholdLevel(tempC, thresholds)).toBe(expected);
});

test.each([
  [83.5, 'C', '11.5 °C below alarm'],
  [95, 'C', 'At alarm'],
  [100, 'C', '5.0 °C above alarm'],
  [111, 'C', '1.0 °C above trip'],
  [90, 'F', '9.0 °F below alarm'],
])('%d °C shown in °%s is "%s"', (tempC, unit, expected) => {
  expect(describeThresholdMargin(tempC, thresholds, unit)).toBe(expected);
});
