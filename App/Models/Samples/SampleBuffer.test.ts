import fc from 'fast-check';

import {
  createBuffer,
  createTestSample,
  createSteadySamples,
} from '../../../dev/testing/graphs/createSamples';
import { appendSample, MINUTE_MS } from './SampleBuffer';

const countSamples = buffer => buffer.blocks.flat().length;

test.each([100, 500, 1000, 1500, 2000])(
  'stores one sample per 2 s when frames arrive every %i ms',
  intervalMs => {
    const sampleCount = countSamples(createBuffer(createSteadySamples(5 * MINUTE_MS, intervalMs)));
    expect([150, 151]).toContain(sampleCount);
  },
);

test('stores every frame when frames arrive less often than every 2 s', () => {
  expect(countSamples(createBuffer(createSteadySamples(5 * MINUTE_MS, 3000)))).toBe(100);
});

test('loses no frame to delays of up to 1.9 s', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(1900), { minLength: 100 }), delaysMs => {
      const samples = delaysMs.map((delayMs, index) => createTestSample(index * 2000 + delayMs));
      expect(createBuffer(samples).blocks.flat()).toEqual(samples);
    }),
  );
});

test('does not store a burst of frames to make up for an outage', () => {
  const burst = [60_000, 60_010, 60_020, 60_030].map(elapsedMs => createTestSample(elapsedMs));
  expect(countSamples(createBuffer([createTestSample(0), ...burst]))).toBe(2);
});

test('keeps 60 minutes and the minute in progress', () => {
  const sampleCount = countSamples(createBuffer(createSteadySamples(180.5 * MINUTE_MS)));
  expect(sampleCount).toBe(1799 + 15);
});

test('drops everything before an outage of over 60 minutes', () => {
  const buffer = createBuffer([
    createTestSample(0),
    createTestSample(2000),
    createTestSample(61 * MINUTE_MS),
  ]);
  expect(countSamples(buffer)).toBe(1);
});

test('an append leaves a completed block identical', () => {
  const buffer = createBuffer(createSteadySamples(90_000));
  expect(appendSample(buffer, createTestSample(90_000)).blocks[0]).toBe(buffer.blocks[0]);
});
