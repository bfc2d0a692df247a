import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../Components/AppText';
import { Card } from '../../Components/Card';
import { FormScrollView } from '../../Components/Form/FormScrollView';
import { RowGroup } from '../../Components/RowGroup';
import { ScreenFooter } from '../../Components/ScreenFooter';
import { SectionTitle } from '../../Components/SectionTitle';
import { CHECKLIST } from '../../Models/Report/ReportForm';
import { ChecklistItem } from './ChecklistItem';
import { FreshnessNotice } from './FreshnessNotice';
import { ReportField } from './ReportField';
import { styles } from './ReportScreenStyle';
import { ShareReportButton } from './ShareReportButton';

export function ReportScreen(): ReactElement {
  return (
    <View style={styles.screen}>
      <FormScrollView hasFooter>
        <FreshnessNotice />
        <AppText variant="small" color="textSecondary" style={styles.explanation}>
          Everything here is optional. The report adds the monitor’s readings, its settings as found
          and as left, your changes and the alerts.
        </AppText>
        <SectionTitle>Job</SectionTitle>
        <Card style={styles.fields}>
          <ReportField field="site" autoCapitalize="words" autoCorrect={false} />
          <ReportField field="transformer" autoCorrect={false} />
          <ReportField
            field="technician"
            autoCapitalize="words"
            autoComplete="name"
            autoCorrect={false}
          />
          <ReportField field="notes" multiline />
        </Card>
        <SectionTitle>Checklist</SectionTitle>
        <RowGroup>
          {CHECKLIST.map(check => (
            <ChecklistItem key={check.id} {...check} />
          ))}
        </RowGroup>
      </FormScrollView>
      <ScreenFooter>
        <ShareReportButton />
      </ScreenFooter>
    </View>
  );
}
