import moment from 'moment';

import { MINUTE_MS } from '../Samples/SampleBuffer';

const HOUR_MS = 60 * MINUTE_MS;

const TICK_INTERVALS_MS = [
  ...[5, 10, 15, 20, 30].map(seconds => seconds * 1000),
  ...[1, 2, 5, 10, 15, 20, 30].map(minutes => minutes * MINUTE_MS),
];

/** `minSpacing` is the label's width plus a margin, in points at the normal text size. */
const SECOND_LABEL = { format: 'HH:mm:ss', minSpacing: 68 };
const MINUTE_LABEL = { format: 'HH:mm', minSpacing: 46 };

/** Maps the window's times to the plot's width, in points. */
export interface TimeScale {
  startTs: number;
  endTs: number;
  width: number;
  msPerPoint: number;
  /**
   * Lines are drawn relative to this time and then translated, so that scrolling reuses their path
   * data. It advances hourly, because native paths have single-precision coordinates.
   */
  originTs: number;
}

export interface TimeTicks {
  firstTs: number;
  intervalMs: number;
  count: number;
  /** A moment format. */
  format: string;
}

export function createTimeScale(startTs: number, endTs: number, width: number): TimeScale {
  const originTs = Math.floor(endTs / HOUR_MS) * HOUR_MS;
  return { startTs, endTs, width, msPerPoint: (endTs - startTs) / width, originTs };
}

/** Returns the distance of `ts` from the plot's left edge. */
export function getTimeOffset({ startTs, msPerPoint }: TimeScale, ts: number): number {
  return (ts - startTs) / msPerPoint;
}

function getLabelFormat(intervalMs: number): typeof MINUTE_LABEL {
  return intervalMs < MINUTE_MS ? SECOND_LABEL : MINUTE_LABEL;
}

/** Returns round local times whose labels neither overlap nor cross the right edge. */
export function createTimeTicks(
  { startTs, endTs, msPerPoint }: TimeScale,
  fontScale: number,
): TimeTicks {
  const getMinSpacingMs = (interval: number): number =>
    getLabelFormat(interval).minSpacing * fontScale * msPerPoint;
  const intervalMs =
    TICK_INTERVALS_MS.find(interval => interval >= getMinSpacingMs(interval)) ?? HOUR_MS;
  const utcOffsetMs = moment(endTs).utcOffset() * MINUTE_MS;
  const firstTs = Math.ceil((startTs + utcOffsetMs) / intervalMs) * intervalMs - utcOffsetMs;
  const maxTs = endTs - getMinSpacingMs(intervalMs) / 3;
  const count = Math.floor((maxTs - firstTs) / intervalMs) + 1;
  return { firstTs, intervalMs, count, format: getLabelFormat(intervalMs).format };
}
