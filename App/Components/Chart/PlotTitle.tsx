import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../Theme';
import { AppText } from '../AppText';
import { PLOT_INSET } from './chartLayout';

interface PlotTitleProps {
  title: string;
  unitSymbol: string;
  /** Shown at the right, or below the title when both do not fit. */
  children?: ReactNode;
}

export function PlotTitle({ title, unitSymbol, children }: PlotTitleProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText weight="medium">
        {title} <AppText color="textSecondary">{unitSymbol}</AppText>
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingLeft: SPACING.sm,
    paddingRight: PLOT_INSET,
  },
});
