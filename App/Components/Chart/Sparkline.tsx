import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { TemperatureSeries } from '../../Models/Chart/Series';
import { createTrace } from '../../Models/Chart/Trace';
import type { Projection } from '../../Models/Chart/TracePath';
import { widenRange } from '../../Models/Chart/ValueScale';
import { FRAME_INTERVAL_MS } from '../../Models/LiveFrame';
import type { SampleWindow } from '../../Models/Samples/SampleWindow';
import { TraceLine } from './TraceLine';
import { useLayoutSize, type Size } from './useLayoutSize';

/** Keeps sensor noise from looking like a trend. */
const MIN_SPAN_C = 10;
const BUCKET_MS = 15_000;
const INSET = 3;

interface SparklineProps {
  sampleWindow: SampleWindow | null;
  series: TemperatureSeries;
  color: string;
}

interface SparklineDrawingProps extends SparklineProps, Size {
  sampleWindow: SampleWindow;
}

function SparklineDrawing({
  sampleWindow: { blocks, endTs },
  series,
  color,
  width,
  height,
}: SparklineDrawingProps): ReactElement {
  const trace = createTrace(blocks, series, BUCKET_MS);
  const { min, max } = widenRange(trace, MIN_SPAN_C);
  // The available samples fill the width, so a trend shows from the start of a session.
  const durationMs = Math.max(endTs - blocks[0][0].ts, FRAME_INTERVAL_MS);
  const projection: Projection = {
    getX: ts => width - INSET - ((endTs - ts) / durationMs) * (width - 2 * INSET),
    getY: value => INSET + ((max - value) / (max - min)) * (height - 2 * INSET),
  };
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <TraceLine trace={trace} projection={projection} color={color} lineWidth={1.5} />
    </Svg>
  );
}

/** A decorative trend line without axes. It fills its parent. */
export function Sparkline({ sampleWindow, series, color }: SparklineProps): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  return (
    <View aria-hidden testID="sparkline" onLayout={handleLayout} style={StyleSheet.absoluteFill}>
      {size && sampleWindow && (
        <SparklineDrawing sampleWindow={sampleWindow} series={series} color={color} {...size} />
      )}
    </View>
  );
}
