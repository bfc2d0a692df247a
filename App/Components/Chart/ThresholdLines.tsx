import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Line } from 'react-native-svg';

import { groupOverlappingMarks, type ThresholdMark } from '../../Models/Chart/ThresholdMark';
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
  width: number;
}

/** SVG content: a dashed line for each mark. */
export const ThresholdLines = memo(function ThresholdLinesView({
  marks,
  getY,
  left,
  width,
}: ThresholdProps): ReactElement[] {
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

/** An overlay with each label on its own line. Labels that would overlap share a row. */
export const ThresholdLabels = memo(function ThresholdLabelsView({
  marks,
  getY,
  left,
  width,
}: ThresholdProps): ReactElement[] {
  const styles = useStyles();
  const labelHeight = TEXT_STYLES.caption.lineHeight * useChartFontScale();
  return groupOverlappingMarks(marks, getY, labelHeight).map(group => {
    const rowY = getY(group[0].valueC);
    return (
      <View key={group[0].name} style={[styles.row, { left, width, top: rowY - labelHeight / 2 }]}>
        {group.map(({ name, valueC, label }) => (
          <AppText
            key={name}
            variant="caption"
            weight="medium"
            color={MARK_COLORS[name]}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={[styles.label, { marginTop: getY(valueC) - rowY }]}
          >
            {label}
          </AppText>
        ))}
      </View>
    );
  });
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    position: 'absolute',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: SPACING.sm,
  },
  // Translucent, so that a line behind the label stays traceable.
  label: { paddingHorizontal: SPACING.xs, backgroundColor: `${colors.surface}D9` },
}));
