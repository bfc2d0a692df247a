import { memo, type ReactElement } from 'react';
import Svg, { Line } from 'react-native-svg';

import type { Series } from '../../Models/Chart/Series';
import { useTheme } from '../../Theme';
import { getSeriesStroke } from './seriesStroke';

/** As wide as a channel badge. */
const SIZE = 22;

/** A short piece of the series' line, which identifies it in a legend. */
export const LineSwatch = memo(function LineSwatchView({
  series,
}: {
  series: Series;
}): ReactElement {
  const { color, dashes } = getSeriesStroke(series, useTheme());
  return (
    <Svg width={SIZE} height={SIZE}>
      <Line
        x1={1}
        x2={SIZE - 1}
        y1={SIZE / 2}
        y2={SIZE / 2}
        stroke={color}
        strokeWidth={2}
        strokeDasharray={dashes}
        strokeLinecap="round"
      />
    </Svg>
  );
});
