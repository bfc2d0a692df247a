import { DEFAULT_CONFIG } from '../../../dev/FakeTransport';
import { listThresholdMarks, spreadLabels } from './ThresholdMark';

const { thresholds } = DEFAULT_CONFIG;
const listLabels = marks => marks.map(mark => mark.label);

test('omits the heater while the readings are far above it', () => {
  expect(listLabels(listThresholdMarks(thresholds, 15.1, 'C'))).toEqual([
    'Trip 110',
    'Alarm 95',
    'Fan 70',
  ]);
});

test('includes the heater once a reading is within 10 °C of it', () => {
  expect(listLabels(listThresholdMarks(thresholds, 15, 'C'))).toContain('Heater 5');
});

test('labels are in the selected unit', () => {
  expect(listLabels(listThresholdMarks(thresholds, 40, 'F'))).toEqual([
    'Trip 230',
    'Alarm 203',
    'Fan 158',
  ]);
});

test('marks are in order of temperature, also when the monitor has them out of order', () => {
  const marks = listThresholdMarks({ ...thresholds, tripC: 94 }, 40, 'C');
  expect(listLabels(marks)).toEqual(['Alarm 95', 'Trip 94', 'Fan 70']);
});

test.each([
  ['stay at lines that are far apart', [10, 40, 90], [10, 40, 90]],
  ['stack below lines that are close together', [10, 12, 30], [10, 26, 42]],
  ['stack upward at the bottom of the plot', [140, 148, 150], [118, 134, 150]],
])('labels %s', (_description, lineYs, expectedYs) => {
  expect(spreadLabels(lineYs, 16, 150)).toEqual(expectedYs);
});
