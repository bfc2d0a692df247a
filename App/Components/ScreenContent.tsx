import type { ReactElement, Ref } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '../Theme';

interface ScreenContentProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  /** Lifts the width limit, for grids and charts. */
  isFullWidth?: boolean;
  /** Set when a `ScreenFooter` below it covers the bottom inset. */
  hasFooter?: boolean;
}

/** A screen's scrolling body: margins, safe areas and the gap between its children. */
export function ScreenContent({
  isFullWidth = false,
  hasFooter = false,
  children,
  ...scrollViewProps
}: ScreenContentProps): ReactElement {
  const insets = useSafeAreaInsets();
  const padding = {
    paddingLeft: SPACING.lg + insets.left,
    paddingRight: SPACING.lg + insets.right,
    paddingBottom: SPACING.lg + (hasFooter ? 0 : insets.bottom),
  };
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.scrollContent, padding]}
      {...scrollViewProps}
    >
      <View style={[styles.column, !isFullWidth && styles.limitedColumn]}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1, alignItems: 'center', paddingTop: SPACING.sm },
  column: { flexGrow: 1, gap: SPACING.sm, width: '100%' },
  limitedColumn: { maxWidth: SIZES.maxContentWidth },
});
