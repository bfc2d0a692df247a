import { memo, type ReactElement } from 'react';
import { VictoryAxis } from 'victory-native';

import { formatDecimal } from '../../Helpers/formatDecimal';
import { listValueTicks, type ValueScale } from '../../Models/Chart/ValueScale';
import { useTheme } from '../../Theme';
import { createTickLabelStyle, getGutterWidth, PLOT_INSET, useChartFontScale } from './chartLayout';
import type { Size } from './useLayoutSize';

/** Value labels and grid lines. A Victory axis is slow to render, so every prop is a primitive. */
export const ValueAxis = memo(function ValueAxisView({
  width,
  height,
  ...scale
}: ValueScale & Size): ReactElement {
  const { colors } = useTheme();
  const fontScale = useChartFontScale();
  return (
    <VictoryAxis
      dependentAxis
      standalone={false}
      width={width}
      height={height}
      padding={{
        left: getGutterWidth(fontScale),
        top: PLOT_INSET,
        right: PLOT_INSET,
        bottom: PLOT_INSET,
      }}
      domain={[scale.min, scale.max]}
      tickValues={listValueTicks(scale)}
      tickFormat={(value: number) => formatDecimal(value, 0)}
      style={{
        axis: { stroke: 'none' },
        grid: { stroke: colors.divider },
        ticks: { stroke: 'none', size: 0 },
        tickLabels: createTickLabelStyle(colors, fontScale),
      }}
    />
  );
});
