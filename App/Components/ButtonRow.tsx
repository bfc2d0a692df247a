import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../Theme';

interface ButtonRowProps {
  secondary: ReactNode;
  primary: ReactNode;
}

/** Two buttons, with the main action last and wider. They stack when they do not fit. */
export function ButtonRow({ secondary, primary }: ButtonRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.secondary}>{secondary}</View>
      <View style={styles.primary}>{primary}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  secondary: { flexGrow: 1, maxWidth: '100%' },
  primary: { flexGrow: 4, maxWidth: '100%' },
});
