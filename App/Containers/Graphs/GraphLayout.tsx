import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenContent } from '../../Components/ScreenContent';
import { SPACING, useIsLandscape } from '../../Theme';
import { WindowSelector } from './WindowSelector';

const SIDE_COLUMN_WIDTH = 200;

interface GraphLayoutProps {
  chart: ReactNode;
  /** The values that accompany the chart. */
  details: ReactNode;
  /** Puts `details` above the chart in portrait. In landscape they are beside it. */
  hasDetailsFirst?: boolean;
}

/** One scrolling column in portrait. In landscape the chart and the details scroll separately. */
export function GraphLayout({ chart, details, hasDetailsFirst }: GraphLayoutProps): ReactElement {
  const isLandscape = useIsLandscape();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();

  if (!isLandscape) {
    return (
      <ScreenContent isFullWidth>
        {hasDetailsFirst && details}
        <WindowSelector />
        {chart}
        {!hasDetailsFirst && details}
      </ScreenContent>
    );
  }

  const columnStyle = [styles.column, { paddingBottom: SPACING.sm + insets.bottom }];
  return (
    <View style={[styles.columns, { marginLeft: insets.left, marginRight: insets.right }]}>
      <ScrollView contentContainerStyle={columnStyle} style={styles.chartColumn}>
        <WindowSelector />
        {chart}
      </ScrollView>
      <View style={[styles.sideColumn, { width: SIDE_COLUMN_WIDTH * fontScale }]}>
        <ScrollView contentContainerStyle={columnStyle}>{details}</ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  chartColumn: { flex: 1 },
  sideColumn: { maxWidth: '40%' },
  column: { flexGrow: 1, gap: SPACING.sm, paddingTop: SPACING.sm },
});
