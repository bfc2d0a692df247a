import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, SIZES, SPACING, useIsLandscape } from '../Theme';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

/** A fixed bar below a screen's scrolling body, for its main actions. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const isKeyboardVisible = useIsKeyboardVisible();
  const padding = {
    paddingLeft: SPACING.lg + insets.left,
    paddingRight: SPACING.lg + insets.right,
    paddingBottom: Math.max(SPACING.md, insets.bottom),
  };
  return (
    <View style={[styles.footer, padding, isLandscape && isKeyboardVisible && styles.hidden]}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    alignItems: 'center',
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  // In landscape, the keyboard and the footer together would cover the focused field.
  hidden: { display: 'none' },
  column: { gap: SPACING.sm, width: '100%', maxWidth: SIZES.maxContentWidth },
}));
