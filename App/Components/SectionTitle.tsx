import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../Theme';
import { AppText } from './AppText';

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <AppText
      role="heading"
      variant="small"
      weight="medium"
      color="textSecondary"
      style={styles.title}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: {
    marginTop: SPACING.sm,
    marginHorizontal: SPACING.xs,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
});
