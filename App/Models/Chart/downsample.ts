export interface DataPoint {
  ts: number;
  value: number;
}

/**
 * Reduces an unbroken line to the first, lowest, highest and last point of each bucket (M4
 * aggregation). Buckets are aligned to the epoch, so a scrolling line keeps its shape.
 */
export function downsampleLine(points: readonly DataPoint[], bucketMs: number): DataPoint[] {
  const result: DataPoint[] = [];
  let index = 0;
  while (index < points.length) {
    const first = points[index];
    const bucketEndTs = (Math.floor(first.ts / bucketMs) + 1) * bucketMs;
    let lowest = first;
    let highest = first;
    for (index += 1; index < points.length && points[index].ts < bucketEndTs; index += 1) {
      const point = points[index];
      lowest = point.value < lowest.value ? point : lowest;
      highest = point.value > highest.value ? point : highest;
    }
    const extremes = lowest.ts < highest.ts ? [lowest, highest] : [highest, lowest];
    for (const point of [first, extremes[0], extremes[1], points[index - 1]]) {
      if (point !== result[result.length - 1]) {
        result.push(point);
      }
    }
  }
  return result;
}
