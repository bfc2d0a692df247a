import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../Components/AppText';
import { CollapsibleContent } from '../../Components/CollapsibleContent';
import { Icon } from '../../Components/Icon';
import { ListRow } from '../../Components/ListRow';
import { RowGroup } from '../../Components/RowGroup';
import { SectionTitle } from '../../Components/SectionTitle';
import { Touchable } from '../../Components/Touchable';
import { formatClockTime, formatElapsedTime } from '../../Helpers/timeText';
import { describeAlert, type AlertEvent } from '../../Models/AlertEvent';
import type { AlertLog } from '../../Models/AlertLog';
import type { NamesConfig } from '../../Models/DeviceConfig';
import { useStyles } from './AlertsScreenStyle';

function describeEnding(alert: AlertEvent): string {
  const clearedAt = alert.clearedAt ?? alert.firstSeen;
  if (alert.wasClearedInOutage) {
    return `cleared by ${formatClockTime(clearedAt)}`;
  }
  const duration = formatElapsedTime(clearedAt - alert.firstSeen);
  return alert.wasChannelDisabled ? `channel disabled after ${duration}` : `lasted ${duration}`;
}

interface ClearedAlertRowProps {
  alert: AlertEvent;
  names: NamesConfig;
}

const ClearedAlertRow = memo(function ClearedAlertRowView({
  alert,
  names,
}: ClearedAlertRowProps): ReactElement {
  const { source, type } = describeAlert(alert.cause, names);
  const icon = alert.wasChannelDisabled ? 'minus-circle-outline' : 'check-circle-outline';
  return (
    <ListRow
      leading={<Icon name={icon} color="textSecondary" />}
      title={type}
      subtitle={`${source} · ${formatClockTime(alert.firstSeen)} · ${describeEnding(alert)}`}
    />
  );
});

interface AlertHistoryProps {
  log: AlertLog;
  names: NamesConfig;
}

export function AlertHistory({ log, names }: AlertHistoryProps): ReactElement {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(true);
  const clearedCount = log.raisedCount - log.active.length;
  const title = `History · ${clearedCount}`;
  return (
    <View>
      <Touchable
        aria-label={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.historyHeader}
      >
        <SectionTitle>{title}</SectionTitle>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />
      </Touchable>
      <CollapsibleContent isExpanded={isExpanded}>
        <RowGroup>
          {log.history.map(alert => (
            <ClearedAlertRow key={alert.id} alert={alert} names={names} />
          ))}
        </RowGroup>
        {clearedCount > log.history.length && (
          <AppText variant="small" color="textSecondary" style={styles.historyNote}>
            {`Showing the latest ${log.history.length}.`}
          </AppText>
        )}
      </CollapsibleContent>
    </View>
  );
}
