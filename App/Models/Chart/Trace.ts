import { weakMapMemoize } from '@reduxjs/toolkit';
import last from 'lodash/last';

import { STALE_TIMEOUT_MS } from '../LiveFrame';
import type { Sample } from '../Samples/Sample';
import type { SampleBlock } from '../Samples/SampleBuffer';
import { downsampleLine, type DataPoint } from './downsample';
import type { Series } from './Series';

/** With no values, `min` is Infinity and `max` is -Infinity. */
export interface ValueRange {
  min: number;
  max: number;
}

/** The part of a trace that comes from one sample block. */
export interface TraceFragment extends ValueRange {
  /** Unbroken runs of points. A fault, a missing value or an outage separates two runs. */
  runs: DataPoint[][];
  /** True if the first run continues the last run of the previous fragment. */
  continuesPrevious: boolean;
  /** True if the next fragment continues the last run. */
  continuesInNext: boolean;
}

/** The downsampled line of a series, in its own units. */
export interface Trace extends ValueRange {
  series: Series;
  fragments: TraceFragment[];
}

export function mergeRanges(ranges: readonly ValueRange[]): ValueRange {
  return {
    min: Math.min(...ranges.map(range => range.min)),
    max: Math.max(...ranges.map(range => range.max)),
  };
}

export function hasValues({ min, max }: ValueRange): boolean {
  return min <= max;
}

function isOutage(earlier: { ts: number }, later: { ts: number }): boolean {
  return later.ts - earlier.ts > STALE_TIMEOUT_MS;
}

function areConnected(series: Series, earlier?: Sample, later?: Sample): boolean {
  return (
    earlier !== undefined &&
    later !== undefined &&
    !isOutage(earlier, later) &&
    series.getValue(earlier) !== null &&
    series.getValue(later) !== null
  );
}

function splitIntoRuns(block: SampleBlock, series: Series): DataPoint[][] {
  const runs: DataPoint[][] = [];
  let previousPoint: DataPoint | null = null;
  for (const sample of block) {
    const value = series.getValue(sample);
    const point = value === null ? null : { ts: sample.ts, value };
    if (point && previousPoint && !isOutage(previousPoint, point)) {
      runs[runs.length - 1].push(point);
    } else if (point) {
      runs.push([point]);
    }
    previousPoint = point;
  }
  return runs;
}

// Cached for the lifetime of `block`, so a new sample recomputes only the ends of the window.
const createFragment = weakMapMemoize(
  (
    block: SampleBlock,
    previousSample: Sample | undefined,
    nextSample: Sample | undefined,
    bucketMs: number,
    series: Series,
  ): TraceFragment => {
    const runs = splitIntoRuns(block, series).map(run => downsampleLine(run, bucketMs));
    const values = runs.flat().map(point => point.value);
    return {
      runs,
      min: Math.min(...values),
      max: Math.max(...values),
      continuesPrevious: areConnected(series, previousSample, block[0]),
      continuesInNext: areConnected(series, last(block), nextSample),
    };
  },
);

/** Downsamples `series` to buckets of `bucketMs`, keeping every extreme and every gap. */
export function createTrace(
  blocks: readonly SampleBlock[],
  series: Series,
  bucketMs: number,
): Trace {
  const fragments = blocks.map((block, index) =>
    createFragment(block, last(blocks[index - 1]), blocks[index + 1]?.[0], bucketMs, series),
  );
  return { series, fragments, ...mergeRanges(fragments) };
}
