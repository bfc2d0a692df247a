import clamp from 'lodash/clamp';
import { useMemo, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { ThresholdMark } from '../../Models/Chart/ThresholdMark';
import { getTimeOffset, type TimeScale } from '../../Models/Chart/TimeScale';
import type { Trace, ValueRange } from '../../Models/Chart/Trace';
import type { Projection } from '../../Models/Chart/TracePath';
import { createValueScale } from '../../Models/Chart/ValueScale';
import type { Sample } from '../../Models/Samples/Sample';
import { getGutterWidth, PLOT_INSET, useChartFontScale } from './chartLayout';
import { CursorMarks } from './CursorMarks';
import { PlotDrawing } from './PlotDrawing';
import { useLayoutSize } from './useLayoutSize';

const MIN_TICK_SPACING = 28;
const MIN_INTERVAL_COUNT = 2;
const MAX_INTERVAL_COUNT = 9;

interface PlotProps {
  traces: readonly Trace[];
  /** The values that must be visible, in the series' own unit. */
  range: ValueRange;
  /** Converts from the series' own unit to the displayed one. Its identity must be stable. */
  convertValue: (value: number) => number;
  marks: readonly ThresholdMark[];
  timeScale: TimeScale;
  cursorSample: Sample | null;
  isStale: boolean;
}

function PlotContent({
  traces,
  range,
  convertValue,
  marks,
  timeScale,
  cursorSample,
  isStale,
  height,
}: PlotProps & { height: number }): ReactElement {
  const fontScale = useChartFontScale();
  const left = getGutterWidth(fontScale);
  const dataHeight = height - 2 * PLOT_INSET;
  const valueScale = createValueScale(
    { min: convertValue(range.min), max: convertValue(range.max) },
    clamp(dataHeight / (MIN_TICK_SPACING * fontScale), MIN_INTERVAL_COUNT, MAX_INTERVAL_COUNT),
  );

  const { min, max } = valueScale;
  const { originTs, msPerPoint } = timeScale;
  const projection = useMemo<Projection>(
    () => ({
      getX: ts => (ts - originTs) / msPerPoint,
      getY: value => PLOT_INSET + ((max - convertValue(value)) / (max - min)) * dataHeight,
    }),
    [originTs, msPerPoint, min, max, dataHeight, convertValue],
  );

  return (
    <>
      <PlotDrawing
        {...valueScale}
        traces={traces}
        marks={marks}
        projection={projection}
        timeScale={timeScale}
        left={left}
        height={height}
        isStale={isStale}
      />
      {cursorSample && (
        <CursorMarks
          sample={cursorSample}
          traces={traces}
          x={left + getTimeOffset(timeScale, cursorSample.ts)}
          getY={projection.getY}
        />
      )}
    </>
  );
}

/** Lines of one unit over a value axis. `style` determines its height. */
export function Plot({
  style,
  ...plotProps
}: PlotProps & { style: StyleProp<ViewStyle> }): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  return (
    <View testID="plot" onLayout={handleLayout} style={style}>
      {size && <PlotContent {...plotProps} height={size.height} />}
    </View>
  );
}
