import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SettingComparison } from '../../Models/Config/diffConfig';
import { SIZES, SPACING } from '../../Theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { RowGroup } from '../RowGroup';

interface ChangeListProps {
  changes: Pick<SettingComparison, 'label' | 'oldText' | 'newText'>[];
}

/** Settings with their values before and after a change. */
export function ChangeList({ changes }: ChangeListProps): ReactElement {
  return (
    <RowGroup>
      {changes.map(({ label, oldText, newText }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: from ${oldText} to ${newText}`}
          style={styles.row}
        >
          <AppText style={styles.text}>{label}</AppText>
          <View style={styles.values}>
            <AppText color="textSecondary" style={styles.text}>
              {oldText}
            </AppText>
            <View style={styles.newValue}>
              <Icon name="arrow-right" size={16} color="textSecondary" />
              <AppText weight="bold" style={styles.text}>
                {newText}
              </AppText>
            </View>
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
    minHeight: SIZES.touchTarget,
    paddingVertical: SPACING.sm,
  },
  values: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: SPACING.sm },
  newValue: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: SPACING.sm },
  text: { flexShrink: 1 },
});
