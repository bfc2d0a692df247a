import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Trace } from '../../Models/Chart/Trace';
import type { Sample } from '../../Models/Samples/Sample';
import { createThemedStyles, useTheme } from '../../Theme';
import { getSeriesStroke } from './seriesStroke';

const LINE_WIDTH = 1;
const DOT_SIZE = 11;

interface CursorMarksProps {
  sample: Sample;
  traces: readonly Trace[];
  x: number;
  getY: (value: number) => number;
}

/** The cursor's line and a dot on each series. These are views, so moving them redraws no SVG. */
export function CursorMarks({ sample, traces, x, getY }: CursorMarksProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <View style={[styles.line, { left: x - LINE_WIDTH / 2 }]}>
      {traces.map(({ series }) => {
        const value = series.getValue(sample);
        const backgroundColor = getSeriesStroke(series, theme).color;
        return (
          value !== null && (
            <View key={series.id} style={[styles.dot, { top: getY(value), backgroundColor }]} />
          )
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: LINE_WIDTH,
    backgroundColor: colors.text,
  },
  dot: {
    position: 'absolute',
    left: (LINE_WIDTH - DOT_SIZE) / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginTop: -DOT_SIZE / 2,
    borderWidth: 1.5,
    borderRadius: DOT_SIZE / 2,
    borderColor: colors.surface,
  },
}));
