import { getGaugePercent, MARKER_PERCENTS } from './gaugeScale';

const SETPOINTS_C = [70, 95, 110];

test('each set point is at its marker', () => {
  expect(SETPOINTS_C.map(tempC => getGaugePercent(tempC, SETPOINTS_C))).toEqual(MARKER_PERCENTS);
});

test('temperatures beyond the scale are at its ends', () => {
  expect([-40, 250].map(tempC => getGaugePercent(tempC, SETPOINTS_C))).toEqual([0, 100]);
});

test('a temperature at two equal set points passes both markers', () => {
  expect(getGaugePercent(95, [70, 95, 95])).toBe(MARKER_PERCENTS[2]);
});
