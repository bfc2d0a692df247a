import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../Components/AppText';
import { Icon, type IconName } from '../../Components/Icon';
import { SegmentedControl } from '../../Components/SegmentedControl';
import {
  CHECK_RESULT_LABELS,
  CHECK_RESULTS,
  type CHECKLIST,
  type CheckResult,
} from '../../Models/Report/ReportForm';
import { useAppDispatch, useAppSelector } from '../../Stores/hooks';
import { selectReportForm } from '../../Stores/Report/selectors';
import { checkMarked } from '../../Stores/Report/slice';
import type { ColorName } from '../../Theme';
import { styles } from './ReportScreenStyle';

const RESULT_ICONS: Record<CheckResult, { name: IconName; color: ColorName }> = {
  pass: { name: 'check-circle', color: 'success' },
  fail: { name: 'close-circle', color: 'critical' },
  notTested: { name: 'circle-outline', color: 'textSecondary' },
};

export function ChecklistItem({ id, label, criterion }: (typeof CHECKLIST)[number]): ReactElement {
  const dispatch = useAppDispatch();
  const markedResult = useAppSelector(state => selectReportForm(state).checks[id]);
  const options = CHECK_RESULTS.map(result => ({
    value: result,
    label: CHECK_RESULT_LABELS[result],
    accessibilityLabel: `${label}: ${CHECK_RESULT_LABELS[result]}`,
  }));
  return (
    <View style={styles.check}>
      <View style={styles.checkHeading}>
        <Icon {...RESULT_ICONS[markedResult]} />
        <View accessible style={styles.checkTexts}>
          <AppText variant="title">{label}</AppText>
          <AppText variant="small" color="textSecondary">
            {criterion}
          </AppText>
        </View>
      </View>
      <View style={styles.checkControl}>
        <SegmentedControl
          accessibilityLabel={label}
          options={options}
          value={markedResult}
          onChange={result => dispatch(checkMarked({ checkId: id, result }))}
        />
      </View>
    </View>
  );
}
