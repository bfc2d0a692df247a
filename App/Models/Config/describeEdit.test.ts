import { THRESHOLDS } from './configSettings';
import { describeEdit } from './describeEdit';

it.each([
  ['95.0', 'C', undefined],
  ['9x', 'C', undefined],
  ['90', 'C', 'was 95'],
  ['200', 'F', 'was 203'],
  ['200.2', 'F', 'rounds to 200.1, was 203'],
])('describes %j in °%s over a saved 95 °C as %j', (text, unit, expected) => {
  expect(describeEdit(THRESHOLDS.alarm.setpoint, 95, text, unit)).toBe(expected);
});
