import range from 'lodash/range';

import type { ValueRange } from './Trace';

/** The extent of a value axis and the distance between its ticks, in the displayed unit. */
export interface ValueScale extends ValueRange {
  tickStep: number;
}

/** Returns the smallest whole number of the form 1, 2 or 5 times a power of ten that fits. */
function findRoundStep(minStep: number): number {
  const magnitude = 10 ** Math.max(0, Math.floor(Math.log10(minStep)));
  return magnitude * ([1, 2, 5].find(factor => factor * magnitude >= minStep) ?? 10);
}

/** Widens `values` to multiples of half a tick, so that the axis seldom changes as data arrives. */
export function createValueScale(values: ValueRange, maxIntervalCount: number): ValueScale {
  const tickStep = findRoundStep((values.max - values.min) / maxIntervalCount);
  const halfStep = tickStep / 2;
  const min = Math.floor(values.min / halfStep) * halfStep;
  const max = Math.ceil(values.max / halfStep) * halfStep;
  return { min, max: Math.max(max, min + tickStep), tickStep };
}

export function listValueTicks({ min, max, tickStep }: ValueScale): number[] {
  const ticks = range(Math.floor(min / tickStep) * tickStep, max + tickStep, tickStep);
  return ticks.filter(tick => tick >= min && tick <= max);
}

/** Widens `values` about its middle to at least `minSpan`. */
export function widenRange(values: ValueRange, minSpan: number): ValueRange {
  const margin = Math.max(0, minSpan - (values.max - values.min)) / 2;
  return { min: values.min - margin, max: values.max + margin };
}
