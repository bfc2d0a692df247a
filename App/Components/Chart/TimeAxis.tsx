import times from 'lodash/times';
import moment from 'moment';
import { memo, type ReactElement } from 'react';
import Svg, { G } from 'react-native-svg';
import { VictoryAxis } from 'victory-native';

import {
  createTimeTicks,
  getTimeOffset,
  type TimeScale,
  type TimeTicks,
} from '../../Models/Chart/TimeScale';
import { useTheme } from '../../Theme';
import { createTickLabelStyle, getGutterWidth, PLOT_INSET, useChartFontScale } from './chartLayout';

const HEIGHT = 24;

/** Draws from the first tick at x = 0, so it renders only when a tick enters or leaves the window. */
const TimeLabels = memo(function TimeLabelsView({
  firstTs,
  intervalMs,
  count,
  format,
  msPerPoint,
}: TimeTicks & { msPerPoint: number }): ReactElement {
  const { colors } = useTheme();
  const fontScale = useChartFontScale();
  const durationMs = count * intervalMs;
  return (
    <VictoryAxis
      standalone={false}
      width={durationMs / msPerPoint}
      height={HEIGHT}
      padding={{ bottom: HEIGHT }}
      domain={[firstTs, firstTs + durationMs]}
      tickValues={times(count, index => firstTs + index * intervalMs)}
      tickFormat={(ts: number) => moment(ts).format(format)}
      style={{
        axis: { stroke: 'none' },
        grid: { stroke: 'none' },
        ticks: { stroke: colors.outline, size: 4 },
        tickLabels: { ...createTickLabelStyle(colors, fontScale), padding: 2 },
      }}
    />
  );
});

/** Labels show clock times, never "now" or an age, because the window may end in the past. */
export const TimeAxis = memo(function TimeAxisView({
  timeScale,
}: {
  timeScale: TimeScale;
}): ReactElement {
  const fontScale = useChartFontScale();
  const gutterWidth = getGutterWidth(fontScale);
  const ticks = createTimeTicks(timeScale, fontScale);
  return (
    <Svg width={gutterWidth + timeScale.width + PLOT_INSET} height={HEIGHT}>
      <G transform={[{ translateX: gutterWidth + getTimeOffset(timeScale, ticks.firstTs) }]}>
        {ticks.count > 0 && <TimeLabels {...ticks} msPerPoint={timeScale.msPerPoint} />}
      </G>
    </Svg>
  );
});
