import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../Components/AppText';
import { RowGroup } from '../../../Components/RowGroup';
import type { SettingComparison } from '../../../Models/Config/diffConfig';
import { SPACING, useIsNarrow } from '../../../Theme';

function LabeledValue({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View style={styles.value}>
      <AppText variant="small" color="textSecondary">
        {label}
      </AppText>
      <AppText weight="bold">{value}</AppText>
    </View>
  );
}

/** Each difference has the requested value as `oldText` and the monitor's as `newText`. */
export function MismatchList({ differences }: { differences: SettingComparison[] }): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <RowGroup>
      {differences.map(({ label, oldText, newText }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: requested ${oldText}, on the monitor ${newText}`}
          style={styles.row}
        >
          <AppText weight="medium">{label}</AppText>
          <View style={!isNarrow && styles.values}>
            <LabeledValue label="Requested" value={oldText} />
            <LabeledValue label="On the monitor" value={newText} />
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingVertical: SPACING.sm },
  values: { flexDirection: 'row', gap: SPACING.sm },
  value: { flexGrow: 1, flexShrink: 1, width: '100%' },
});
