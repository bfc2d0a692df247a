import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../Components/AppText';
import { CollapsibleContent } from '../../Components/CollapsibleContent';
import { Icon, type IconName } from '../../Components/Icon';
import { ListRow } from '../../Components/ListRow';
import { Notice } from '../../Components/Notice';
import { TONES } from '../../Components/tones';
import { formatClockTime } from '../../Helpers/timeText';
import { describeAlert, getAlertSeverity, type AlertEvent } from '../../Models/AlertEvent';
import { getAlertHelp, LOCKOUT_INSTRUCTION } from '../../Models/alertHelp';
import type { NamesConfig } from '../../Models/DeviceConfig';
import { useStyles } from './AlertsScreenStyle';

interface ActiveAlertRowProps {
  alert: AlertEvent;
  names: NamesConfig;
  isStale: boolean;
}

/** An active alert that expands to its help. */
export function ActiveAlertRow({ alert, names, isStale }: ActiveAlertRowProps): ReactElement {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const { source, type } = describeAlert(alert.cause, names);
  const { meaning, checks } = getAlertHelp(alert.cause);
  const tone = TONES[getAlertSeverity(alert.cause)];
  const icon: IconName = alert.cause.kind === 'fan' ? 'fan-alert' : tone.icon;
  return (
    <>
      <ListRow
        leading={<Icon name={icon} color={isStale ? 'textSecondary' : tone.color} />}
        title={type}
        titleColor={isStale ? 'textSecondary' : 'text'}
        subtitle={`${source} · first seen ${formatClockTime(alert.firstSeen)}`}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      <CollapsibleContent isExpanded={isExpanded}>
        <View style={styles.help}>
          <Notice tone="info" message={LOCKOUT_INSTRUCTION} />
          <AppText>{meaning}</AppText>
          <View>
            {checks.map((check, checkIndex) => (
              <View accessible key={check} style={styles.check}>
                <AppText color="textSecondary">{`${checkIndex + 1}.`}</AppText>
                <AppText color="textSecondary" style={styles.checkText}>
                  {check}
                </AppText>
              </View>
            ))}
          </View>
          <AppText variant="small" color="textSecondary">
            General practice, not the manufacturer’s instructions.
          </AppText>
        </View>
      </CollapsibleContent>
    </>
  );
}
