import { Children, isValidElement, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type DimensionValue } from 'react-native';

import { SPACING } from '../Theme';

const GAP = SPACING.sm;

interface GridProps {
  /** The permitted column counts, largest first. One column is the fallback. */
  columnCounts: readonly number[];
  /** At normal text size. It grows with the phone's text size. */
  minCellWidth: number;
  children: ReactNode;
}

/** Lays its children out in equal columns, as many as fit. */
export function Grid({ columnCounts, minCellWidth, children }: GridProps): ReactElement {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [measuredWidth, setMeasuredWidth] = useState<number>();
  const width = measuredWidth ?? windowWidth - 2 * SPACING.lg + GAP;
  const columnCount =
    columnCounts.find(count => width / count - GAP >= minCellWidth * fontScale) ?? 1;
  const cellWidth: DimensionValue = `${Math.floor(10_000 / columnCount) / 100}%`;
  return (
    <View
      style={styles.grid}
      // A hidden screen reports a width of 0.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setMeasuredWidth(layout.width)}
    >
      {Children.toArray(children)
        .filter(isValidElement)
        .map(cell => (
          <View key={cell.key} style={[styles.cell, { width: cellWidth }]}>
            {cell}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GAP / 2 },
  cell: { padding: GAP / 2 },
});
