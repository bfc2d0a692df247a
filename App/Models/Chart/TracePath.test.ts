import fc from 'fast-check';
import groupBy from 'lodash/groupBy';

import {
  createTestSample,
  createSteadySamples,
  createWindow,
  FIRST_TS,
} from '../../../dev/testing/graphs/createSamples';
import { parsePath } from '../../../dev/testing/graphs/parsePath';
import { MINUTE_MS } from '../Samples/SampleBuffer';
import { getChannelSeries } from './Series';
import { createTrace } from './Trace';
import { createTracePath } from './TracePath';

/** With this projection a path's x is the elapsed time and its y is the temperature. */
const projection = { getX: ts => ts - FIRST_TS, getY: value => value };

function drawSamples(samples, bucketMs = 20_000) {
  const trace = createTrace(createWindow(samples).blocks, getChannelSeries(1), bucketMs);
  const { line, dots } = createTracePath(trace, projection);
  return { lines: parsePath(line), dots: parsePath(dots).flat() };
}

test('a line continues across an interval of exactly 10 s', () => {
  expect(drawSamples([createTestSample(55_000), createTestSample(65_000)]).lines).toHaveLength(1);
});

test('a line breaks at an interval of over 10 s', () => {
  const samples = [0, 2000, 12_001, 14_001].map(elapsedMs => createTestSample(elapsedMs));
  expect(drawSamples(samples).lines).toHaveLength(2);
});

test('a faulted sample is a gap', () => {
  const samples = createSteadySamples(10_000);
  samples[2].channelValues[0] = 'shorted';
  expect(drawSamples(samples).lines).toHaveLength(2);
});

test('an hour of noise is reduced to at most four points a bucket', () => {
  const samples = createSteadySamples(60 * MINUTE_MS).map((_sample, index) =>
    createTestSample(index * 2000, (index * 37) % 101),
  );
  expect(drawSamples(samples, 30_000).lines[0].length).toBeLessThanOrEqual(4 * 120);
});

describe('for any samples and bucket duration', () => {
  const intervalMs = fc.oneof(
    { arbitrary: fc.integer({ min: 2000, max: 2500 }), weight: 20 },
    fc.integer({ min: 9990, max: 10_010 }),
    fc.integer({ min: 10_000, max: 70_000 }),
  );
  const tempC = fc.option(fc.integer({ min: -40, max: 250 }), { freq: 10 });
  const readings = fc
    .array(fc.tuple(intervalMs, tempC), { minLength: 2, maxLength: 300, size: 'max' })
    .map(steps => {
      let x = 0;
      return steps.map(([stepMs, y]) => ({ x: (x += stepMs), y }));
    });

  function assertProperty(check) {
    fc.assert(
      fc.property(readings, fc.integer({ min: 100, max: 90_000 }), (points, bucketMs) => {
        const samples = points.map(({ x, y }) => createTestSample(x, y));
        check(points, drawSamples(samples, bucketMs), bucketMs);
      }),
      { numRuns: 300 },
    );
  }

  /** The reference: the unbroken runs of `points`, without downsampling or blocks. */
  function listRuns(points) {
    const runs = [];
    points.forEach((point, index) => {
      const previous = points[index - 1];
      if (point.y === null) {
        return;
      }
      if (!previous || previous.y === null || point.x - previous.x > 10_000) {
        runs.push([]);
      }
      runs.at(-1).push(point);
    });
    return runs;
  }

  test('no spike is dropped: each bucket keeps its lowest and highest value', () => {
    assertProperty((points, { lines, dots }, bucketMs) => {
      const listExtremes = list =>
        Object.values(groupBy(list, ({ x }) => `bucket ${Math.floor((FIRST_TS + x) / bucketMs)}`))
          .map(bucket => bucket.map(({ y }) => y))
          .map(values => [Math.min(...values), Math.max(...values)]);
      const drawnPoints = [...lines.flat(), ...dots].sort((a, b) => a.x - b.x);
      expect(listExtremes(drawnPoints)).toEqual(listExtremes(listRuns(points).flat()));
    });
  });

  test('no gap is bridged: lines start and end exactly where the runs do', () => {
    assertProperty((points, { lines }) => {
      const getEnds = run => [run[0], run.at(-1)];
      const runs = listRuns(points).filter(run => run.length > 1);
      expect(lines.map(getEnds)).toEqual(runs.map(getEnds));
    });
  });

  test('the dots are exactly the isolated samples', () => {
    assertProperty((points, { dots }) => {
      expect(dots).toEqual(
        listRuns(points)
          .filter(run => run.length === 1)
          .flat(),
      );
    });
  });

  test('a line never runs backward in time', () => {
    assertProperty((_points, { lines }) => {
      const times = lines.flat().map(({ x }) => x);
      expect(times).toEqual([...new Set(times)].sort((a, b) => a - b));
    });
  });
});
