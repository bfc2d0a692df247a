import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../Components/AppText';
import { RowGroup } from '../../Components/RowGroup';
import { formatCount } from '../../Helpers/formatCount';
import type { SettingProblem } from '../../Models/Records/settingProblems';
import { SPACING } from '../../Theme';

const MAX_LISTED_COUNT = 8;

export function ProblemList({ problems }: { problems: SettingProblem[] }): ReactElement {
  const omittedCount = problems.length - MAX_LISTED_COUNT;
  return (
    <RowGroup>
      {problems.slice(0, MAX_LISTED_COUNT).map(({ message, location }) => (
        <View key={location + message} accessible style={styles.row}>
          <AppText weight="medium">{message}</AppText>
          <AppText variant="small" color="textSecondary">
            {location}
          </AppText>
        </View>
      ))}
      {omittedCount > 0 && (
        <AppText color="textSecondary" style={styles.row}>
          And {formatCount(omittedCount, 'more problem')}
        </AppText>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.md } });
