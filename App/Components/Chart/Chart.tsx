import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeChart } from '../../Models/Chart/describeChart';
import type { Series } from '../../Models/Chart/Series';
import { createTimeScale } from '../../Models/Chart/TimeScale';
import { createTrace } from '../../Models/Chart/Trace';
import type { DeviceConfig } from '../../Models/DeviceConfig';
import type { Sample } from '../../Models/Samples/Sample';
import { findNearestSample, type SampleWindow } from '../../Models/Samples/SampleWindow';
import { UNIT_SYMBOLS, type TemperatureUnit } from '../../Models/temperature';
import { SPACING } from '../../Theme';
import { Card } from '../Card';
import { getGutterWidth, PLOT_INSET, useChartFontScale } from './chartLayout';
import { ChartTime } from './ChartTime';
import { CursorDetector } from './CursorDetector';
import { Plots } from './Plots';
import { PlotTitle } from './PlotTitle';
import { useLayoutSize } from './useLayoutSize';

/** A downsampling bucket is as wide as a line is thick, so no omitted point would be visible. */
const BUCKET_WIDTH = 2;

export interface ChartProps {
  sampleWindow: SampleWindow;
  /** The series to draw. A new array redraws every line. */
  seriesList: readonly Series[];
  config: DeviceConfig;
  unit: TemperatureUnit;
  isStale: boolean;
  cursorSample: Sample | null;
  onCursorChange: (sample: Sample | null) => void;
}

function ChartBody({
  sampleWindow,
  seriesList,
  config,
  unit,
  isStale,
  cursorSample,
  onCursorChange,
  width,
}: ChartProps & { width: number }): ReactElement {
  const gutterWidth = getGutterWidth(useChartFontScale());
  const dataWidth = width - gutterWidth - PLOT_INSET;
  const { timeScale, traces } = useMemo(() => {
    const scale = createTimeScale(sampleWindow.startTs, sampleWindow.endTs, dataWidth);
    const bucketMs = BUCKET_WIDTH * scale.msPerPoint;
    return {
      timeScale: scale,
      traces: seriesList.map(series => createTrace(sampleWindow.blocks, series, bucketMs)),
    };
  }, [sampleWindow, seriesList, dataWidth]);

  const summary = useMemo(
    () => describeChart(sampleWindow, traces, config.names, unit),
    [sampleWindow, traces, config.names, unit],
  );

  function moveCursor(x: number): void {
    const ts = timeScale.startTs + (x - gutterWidth) * timeScale.msPerPoint;
    onCursorChange(findNearestSample(sampleWindow, ts));
  }

  return (
    <CursorDetector onMove={moveCursor}>
      <View accessible role="img" aria-label={summary} style={styles.body}>
        <Plots
          traces={traces}
          thresholds={config.thresholds}
          unit={unit}
          timeScale={timeScale}
          cursorSample={cursorSample}
          isStale={isStale}
        />
      </View>
    </CursorDetector>
  );
}

/** The rolling chart, in a card that grows to fill the remaining height. */
export function Chart(props: ChartProps): ReactElement {
  const { sampleWindow, unit, isStale, cursorSample, onCursorChange } = props;
  const [size, handleLayout] = useLayoutSize();
  return (
    <Card style={styles.card}>
      <View style={styles.title}>
        <PlotTitle title="Temperature" unitSymbol={UNIT_SYMBOLS[unit]}>
          <ChartTime
            endTs={sampleWindow.endTs}
            isStale={isStale}
            cursorTs={cursorSample?.ts ?? null}
            onCursorClear={() => onCursorChange(null)}
          />
        </PlotTitle>
      </View>
      <View testID="chart" onLayout={handleLayout} style={styles.body}>
        {size && <ChartBody {...props} width={size.width} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingTop: 0, paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs },
  // The cursor's button overlaps the plot's empty top inset, which leaves more height for data.
  title: { zIndex: 1, marginBottom: -SPACING.sm },
  body: { flexGrow: 1, minHeight: 1 },
});
