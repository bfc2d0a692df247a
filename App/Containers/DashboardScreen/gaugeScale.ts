/** The three set points stand at fixed positions, so their labels never collide. */
export const MARKER_PERCENTS = [31, 58, 85];

const RANGE_BELOW_LOWEST_C = 50;
const RANGE_ABOVE_HIGHEST_C = 20;

/** Maps `tempC` to 0–100, linearly between the three ascending `setpointsC`. */
export function getGaugePercent(tempC: number, setpointsC: number[]): number {
  const stopsC = [
    setpointsC[0] - RANGE_BELOW_LOWEST_C,
    ...setpointsC,
    setpointsC[2] + RANGE_ABOVE_HIGHEST_C,
  ];
  const stopPercents = [0, ...MARKER_PERCENTS, 100];
  const upperIndex = stopsC.findIndex(stopC => tempC < stopC);
  if (upperIndex <= 0) {
    return upperIndex === 0 ? 0 : 100;
  }
  const lowerIndex = upperIndex - 1;
  const fraction = (tempC - stopsC[lowerIndex]) / (stopsC[upperIndex] - stopsC[lowerIndex]);
  return (
    stopPercents[lowerIndex] + fraction * (stopPercents[upperIndex] - stopPercents[lowerIndex])
  );
}
