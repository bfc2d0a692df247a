import type { ReactElement } from 'react';

import { EmptyState } from '../../Components/EmptyState';
import { RowGroup } from '../../Components/RowGroup';
import { ScreenContent } from '../../Components/ScreenContent';
import { SectionTitle } from '../../Components/SectionTitle';
import { formatClockTime } from '../../Helpers/timeText';
import { selectAlertLog } from '../../Stores/Alerts/selectors';
import { selectDeviceConfig } from '../../Stores/Config/selectors';
import { useAppSelector } from '../../Stores/hooks';
import { selectHasFrame, selectStaleFrameTime } from '../../Stores/Live/selectors';
import { ActiveAlertRow } from './ActiveAlertRow';
import { AlertHistory } from './AlertHistory';

export function AlertsScreen(): ReactElement {
  const log = useAppSelector(selectAlertLog);
  const { names } = useAppSelector(selectDeviceConfig);
  const hasFrame = useAppSelector(selectHasFrame);
  const staleFrameTime = useAppSelector(selectStaleFrameTime);
  const isStale = staleFrameTime !== null;
  const staleSuffix = isStale ? ` as of ${formatClockTime(staleFrameTime)}` : '';
  const hasHistory = log.history.length > 0;

  function renderActiveAlerts(): ReactElement {
    if (log.active.length > 0) {
      return (
        <>
          <SectionTitle>{`Active${staleSuffix} · ${log.active.length}`}</SectionTitle>
          <RowGroup>
            {log.active.map(alert => (
              <ActiveAlertRow key={alert.id} alert={alert} names={names} isStale={isStale} />
            ))}
          </RowGroup>
        </>
      );
    }
    if (!hasFrame || isStale) {
      return (
        <EmptyState
          icon="clock-outline"
          title={hasFrame ? `No alerts${staleSuffix}` : 'Waiting for the first reading'}
          message="The monitor’s current state is not known."
          isCentered={!hasHistory}
        />
      );
    }
    return (
      <EmptyState
        icon="check-circle-outline"
        tone="success"
        title="No active faults."
        message="Sensor, fan and heater faults appear here, as do the Alarm and Trip relays."
        isCentered={!hasHistory}
      />
    );
  }

  return (
    <ScreenContent>
      {renderActiveAlerts()}
      {hasHistory && <AlertHistory log={log} names={names} />}
    </ScreenContent>
  );
}
