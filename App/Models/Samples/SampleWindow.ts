import { weakMapMemoize } from '@reduxjs/toolkit';
import minBy from 'lodash/minBy';

import { CHANNEL_NUMBERS } from '../LiveFrame';
import type { Sample } from './Sample';
import {
  getBlocksAfter,
  getLatestSample,
  hasSampleHistory,
  type SampleBlock,
  type SampleBuffer,
} from './SampleBuffer';

/**
 * The samples of a period that ends at the latest sample, not at the present, so that graphs and
 * export keep their data while the link is down.
 */
export interface SampleWindow {
  blocks: readonly SampleBlock[];
  /** Exclusive. */
  startTs: number;
  /** The time of `latestSample`. */
  endTs: number;
  latestSample: Sample;
}

/** Returns null if `buffer` has fewer than two samples. */
export function createSampleWindow(buffer: SampleBuffer, durationMs: number): SampleWindow | null {
  const latestSample = getLatestSample(buffer);
  if (!latestSample || !hasSampleHistory(buffer)) {
    return null;
  }
  const startTs = latestSample.ts - durationMs;
  return { blocks: getBlocksAfter(buffer, startTs), startTs, endTs: latestSample.ts, latestSample };
}

const listBlockChannels = weakMapMemoize((block: SampleBlock): number[] =>
  CHANNEL_NUMBERS.filter(number =>
    block.some(sample => sample.channelValues[number - 1] !== 'disabled'),
  ),
);

/** Returns the numbers of the channels that were enabled at any time in the window. */
export function listWindowChannels({ blocks }: SampleWindow): number[] {
  const channelsByBlock = blocks.map(block => listBlockChannels(block));
  return CHANNEL_NUMBERS.filter(number => channelsByBlock.some(list => list.includes(number)));
}

export function findNearestSample({ blocks, latestSample }: SampleWindow, ts: number): Sample {
  // The nearest sample is in the first block that reaches `ts`, or ends the block before it.
  const index = blocks.findIndex(block => block[block.length - 1].ts >= ts);
  const candidates = blocks.slice(Math.max(0, index - 1), index + 1).flat();
  return minBy(candidates, sample => Math.abs(sample.ts - ts)) ?? latestSample;
}
