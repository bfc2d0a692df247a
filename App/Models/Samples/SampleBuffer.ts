import last from 'lodash/last';

import { FRAME_INTERVAL_MS } from '../LiveFrame';
import type { Sample } from './Sample';

export const MINUTE_MS = 60_000;
const BUFFER_DURATION_MS = 60 * MINUTE_MS;

/** How much earlier than `nextSampleTs` a frame may arrive and still be stored. */
const JITTER_TOLERANCE_MS = FRAME_INTERVAL_MS - 100;

/** The samples of one clock minute, oldest first. Never empty. */
export type SampleBlock = readonly Sample[];

/**
 * The last 60 minutes of samples. An append copies one block and the list of blocks, not every
 * sample. A completed block keeps its identity, so values derived from it can be cached.
 */
export interface SampleBuffer {
  blocks: readonly SampleBlock[];
  /** When the next sample is due. It advances by at least `FRAME_INTERVAL_MS` per sample. */
  nextSampleTs: number;
}

export const EMPTY_SAMPLE_BUFFER: SampleBuffer = { blocks: [], nextSampleTs: 0 };

function getMinuteIndex({ ts }: Sample): number {
  return Math.floor(ts / MINUTE_MS);
}

/** Returns `buffer` itself if no sample is due yet, which limits it to one sample per 2 s. */
export function appendSample(buffer: SampleBuffer, sample: Sample): SampleBuffer {
  if (sample.ts < buffer.nextSampleTs - JITTER_TOLERANCE_MS) {
    return buffer;
  }
  const lastBlock = last(buffer.blocks);
  const blocks =
    lastBlock && getMinuteIndex(lastBlock[0]) === getMinuteIndex(sample)
      ? [...buffer.blocks.slice(0, -1), [...lastBlock, sample]]
      : [...getBlocksAfter(buffer, sample.ts - BUFFER_DURATION_MS), [sample]];
  return { blocks, nextSampleTs: Math.max(buffer.nextSampleTs, sample.ts) + FRAME_INTERVAL_MS };
}

/** Returns the samples later than `startTs`. Only the block that contains `startTs` is copied. */
export function getBlocksAfter({ blocks }: SampleBuffer, startTs: number): SampleBlock[] {
  const firstIndex = blocks.findIndex(block => block[block.length - 1].ts > startTs);
  if (firstIndex === -1) {
    return [];
  }
  const result = blocks.slice(firstIndex);
  if (result[0][0].ts <= startTs) {
    result[0] = result[0].filter(sample => sample.ts > startTs);
  }
  return result;
}

export function getLatestSample({ blocks }: SampleBuffer): Sample | undefined {
  return last(last(blocks));
}

/** True from the second sample, the minimum for a graph or an export. */
export function hasSampleHistory({ blocks }: SampleBuffer): boolean {
  return blocks.length > 1 || (blocks.length === 1 && blocks[0].length > 1);
}
