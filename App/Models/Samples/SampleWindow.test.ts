import {
  createTestSample,
  createSteadySamples,
  createWindow,
  FIRST_TS,
} from '../../../dev/testing/graphs/createSamples';
import { MINUTE_MS } from './SampleBuffer';
import { findNearestSample, listWindowChannels } from './SampleWindow';

test('there is no window before the second sample', () => {
  expect(createWindow([createTestSample(0)])).toBeNull();
});

test.each([1, 5, 15, 60])('a full %i min window has 30 samples a minute', windowMin => {
  const { blocks } = createWindow(createSteadySamples(70.5 * MINUTE_MS), windowMin * MINUTE_MS);
  expect(blocks.flat()).toHaveLength(windowMin * 30);
});

describe('listWindowChannels', () => {
  const samples = [
    createTestSample(0, 50, [1, 7]),
    createTestSample(70_000, 50, [1, 2]),
    createTestSample(72_000, 50, [1]),
  ];

  test('includes a channel that was disabled during the window', () => {
    expect(listWindowChannels(createWindow(samples))).toEqual([1, 2, 7]);
  });

  test('omits a channel that was disabled before the window', () => {
    expect(listWindowChannels(createWindow(samples, MINUTE_MS))).toEqual([1, 2]);
  });
});

test.each([
  ['before the first sample', -5000, 0],
  ['after the last sample', 500_000, 180_000],
  ['between two samples', 1100, 2000],
  ['early in an outage', 61_000, 2000],
  ['late in an outage', 120_000, 180_000],
])('finds the nearest sample to a time %s', (_description, elapsedMs, expectedMs) => {
  const sampleWindow = createWindow([0, 2000, 180_000].map(time => createTestSample(time)));
  expect(findNearestSample(sampleWindow, FIRST_TS + elapsedMs).ts).toBe(FIRST_TS + expectedMs);
});
