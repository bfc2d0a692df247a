import { memo, type ReactElement } from 'react';
import { G } from 'react-native-svg';

import { getTimeOffset, type TimeScale } from '../../Models/Chart/TimeScale';
import type { Trace } from '../../Models/Chart/Trace';
import type { Projection } from '../../Models/Chart/TracePath';
import { useTheme } from '../../Theme';
import { getSeriesStroke } from './seriesStroke';
import { TraceLine } from './TraceLine';

const STALE_OPACITY = 0.5;

interface PlotLinesProps {
  traces: readonly Trace[];
  /** Has x = 0 at `timeScale.originTs`. */
  projection: Projection;
  timeScale: TimeScale;
  left: number;
  isStale: boolean;
}

/** SVG content: the lines, scrolled to the window. Stale lines fade but keep their colors. */
export const PlotLines = memo(function PlotLinesView({
  traces,
  projection,
  timeScale,
  left,
  isStale,
}: PlotLinesProps): ReactElement {
  const theme = useTheme();
  return (
    <G
      transform={[{ translateX: left + getTimeOffset(timeScale, timeScale.originTs) }]}
      strokeOpacity={isStale ? STALE_OPACITY : 1}
    >
      {traces.map(trace => (
        <TraceLine
          key={trace.series.id}
          trace={trace}
          projection={projection}
          lineWidth={2}
          {...getSeriesStroke(trace.series, theme)}
        />
      ))}
    </G>
  );
});
