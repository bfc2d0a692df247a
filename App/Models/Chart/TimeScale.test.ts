import times from 'lodash/times';
import moment from 'moment';

import { MINUTE_MS } from '../Samples/SampleBuffer';
import { createTimeScale, createTimeTicks } from './TimeScale';

function listLabels({ windowMin, width = 300, fontScale = 1, endSecond = 40 }) {
  const endTs = new Date(2026, 2, 12, 14, 39, endSecond).getTime();
  const scale = createTimeScale(endTs - windowMin * MINUTE_MS, endTs, width);
  const { firstTs, intervalMs, count, format } = createTimeTicks(scale, fontScale);
  return times(count, index => moment(firstTs + index * intervalMs).format(format));
}

test.each([
  [1, ['14:38:45', '14:39:00', '14:39:15', '14:39:30']],
  [5, ['14:35', '14:36', '14:37', '14:38', '14:39']],
  [15, ['14:25', '14:30', '14:35']],
  [60, ['13:40', '13:50', '14:00', '14:10', '14:20', '14:30']],
])('a %i min window has round clock times', (windowMin, expectedLabels) => {
  expect(listLabels({ windowMin })).toEqual(expectedLabels);
});

test('larger text gives fewer labels', () => {
  expect(listLabels({ windowMin: 5, width: 230, fontScale: 1.3 })).toEqual(['14:36', '14:38']);
});

test('a label that would cross the right edge is omitted', () => {
  expect(listLabels({ windowMin: 5, endSecond: 2 })).not.toContain('14:39');
});
