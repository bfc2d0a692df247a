import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { createThemedStyles, RADII, SPACING, type Palette } from '../Theme';

/** The card's surface, for controls that look like one. */
export function createCardStyle(colors: Palette): ViewStyle {
  return {
    padding: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.card,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  };
}

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createThemedStyles(({ colors }) => ({ card: createCardStyle(colors) }));
