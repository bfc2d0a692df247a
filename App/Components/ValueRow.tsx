import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../Theme';
import { AppText } from './AppText';

interface ValueRowProps {
  label: string;
  value: string;
}

export function ValueRow({ label, value }: ValueRowProps): ReactElement {
  return (
    <View accessible aria-label={`${label}, ${value}`} style={styles.row}>
      <AppText color="textSecondary">{label}</AppText>
      <AppText weight="medium" style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
    minHeight: SIZES.control,
    paddingVertical: SPACING.sm,
  },
  value: { flexShrink: 1 },
});
