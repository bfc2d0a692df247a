import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G } from 'react-native-svg';

import type { ThresholdMark } from '../../Models/Chart/ThresholdMark';
import { getTimeOffset, type TimeScale } from '../../Models/Chart/TimeScale';
import type { Trace } from '../../Models/Chart/Trace';
import type { Projection } from '../../Models/Chart/TracePath';
import type { ValueScale } from '../../Models/Chart/ValueScale';
import { useTheme } from '../../Theme';
import { PLOT_INSET } from './chartLayout';
import { getSeriesStroke } from './seriesStroke';
import { ThresholdLabels, ThresholdLines } from './ThresholdLines';
import { TraceLine } from './TraceLine';
import { ValueAxis } from './ValueAxis';

/** Stale lines fade but keep their colors, which identify them. */
const STALE_OPACITY = 0.5;

interface PlotDrawingProps extends ValueScale {
  traces: readonly Trace[];
  marks: readonly ThresholdMark[];
  /** Has x = 0 at `timeScale.originTs`. */
  projection: Projection;
  timeScale: TimeScale;
  /** Where the data starts, to the right of the value labels. */
  left: number;
  height: number;
  isStale: boolean;
}

/** The parts of a plot that do not change when the cursor moves. */
export const PlotDrawing = memo(function PlotDrawingView({
  traces,
  marks,
  projection,
  timeScale,
  left,
  height,
  isStale,
  ...valueScale
}: PlotDrawingProps): ReactElement {
  const theme = useTheme();
  const width = left + timeScale.width + PLOT_INSET;
  const thresholdProps = { marks, getY: projection.getY, left };
  return (
    <>
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <ValueAxis {...valueScale} width={width} height={height} />
        <ThresholdLines {...thresholdProps} width={timeScale.width} />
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
      </Svg>
      <ThresholdLabels {...thresholdProps} maxY={height - PLOT_INSET} />
    </>
  );
});
