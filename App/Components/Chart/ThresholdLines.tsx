import { memo, type ReactElement } from 'react';
import { Line } from 'react-native-svg';

import { spreadLabels, type ThresholdMark } from '../../Models/Chart/ThresholdMark';
import {
  createThemedStyles,
  MAX_BAR_FONT_SCALE,
  SPACING,
  TEXT_STYLES,
  useTheme,
  type ColorName,
} from '../../Theme';
import { AppText } from '../AppText';
import { useChartFontScale } from './chartLayout';

const MARK_COLORS: Record<ThresholdMark['name'], ColorName> = {
  Trip: 'critical',
  Alarm: 'warning',
  Fan: 'textSecondary',
  Heater: 'textSecondary',
};

interface ThresholdProps {
  marks: readonly ThresholdMark[];
  getY: (valueC: number) => number;
  left: number;
}

/** SVG content: a dashed line for each mark. */
export const ThresholdLines = memo(function ThresholdLinesView({
  marks,
  getY,
  left,
  width,
}: ThresholdProps & { width: number }): ReactElement[] {
  const { colors } = useTheme();
  return marks.map(({ name, valueC }) => (
    <Line
      key={name}
      x1={left}
      x2={left + width}
      y1={getY(valueC)}
      y2={getY(valueC)}
      stroke={colors[MARK_COLORS[name]]}
      strokeDasharray="4 4"
    />
  ));
});

/** An overlay with a label at the left end of each line, where it covers only the oldest data. */
export const ThresholdLabels = memo(function ThresholdLabelsView({
  marks,
  getY,
  left,
  maxY,
}: ThresholdProps & { maxY: number }): ReactElement[] {
  const styles = useStyles();
  const labelHeight = TEXT_STYLES.caption.lineHeight * useChartFontScale();
  const lineYs = marks.map(mark => getY(mark.valueC));
  const labelYs = spreadLabels(lineYs, labelHeight, maxY);
  return marks.map(({ name, label }, index) => (
    <AppText
      key={name}
      variant="caption"
      weight="medium"
      color={MARK_COLORS[name]}
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      style={[styles.label, { left, top: labelYs[index] - labelHeight / 2 }]}
    >
      {label}
    </AppText>
  ));
});

const useStyles = createThemedStyles(({ colors }) => ({
  // Translucent, so that a line behind the label stays traceable.
  label: {
    position: 'absolute',
    paddingHorizontal: SPACING.xs,
    backgroundColor: `${colors.surface}D9`,
  },
}));
