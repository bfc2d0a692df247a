import { useEffect, type ReactElement } from 'react';

import { AppHeader } from '../../Components/AppHeader';
import { Button } from '../../Components/Button';
import { ButtonRow } from '../../Components/ButtonRow';
import { EmptyState } from '../../Components/EmptyState';
import { FailureNotice } from '../../Components/FailureNotice';
import { ScreenContent } from '../../Components/ScreenContent';
import { ScreenFooter } from '../../Components/ScreenFooter';
import { FAILURE_MESSAGES } from '../../Models/failureMessages';
import type { StackScreenProps } from '../../Navigation/routes';
import { useServices } from '../../Services/ServicesContext';
import {
  selectConnectionState,
  selectDisplayName,
  selectHasSession,
  selectIsDemo,
} from '../../Stores/Connection/selectors';
import { useAppSelector } from '../../Stores/hooks';
import { ConnectSteps } from './ConnectSteps';

export function ConnectingScreen({ navigation }: StackScreenProps<'Connecting'>): ReactElement {
  const { bluetooth, session } = useServices();
  const connection = useAppSelector(selectConnectionState);
  const displayName = useAppSelector(selectDisplayName);
  const hasSession = useAppSelector(selectHasSession);
  const isDemo = useAppSelector(selectIsDemo);

  useEffect(() => {
    if (hasSession) {
      navigation.replace('Monitor');
    }
  }, [hasSession, navigation]);

  // Returning to the Device List cancels the attempt.
  const cancelConnection = (): void => navigation.goBack();
  const cancelButton = <Button label="Cancel" variant="secondary" onPress={cancelConnection} />;

  if (connection.status === 'failed') {
    return (
      <>
        <AppHeader title="Not connected" onBack={cancelConnection} />
        <ScreenContent hasFooter>
          <EmptyState
            icon="bluetooth-off"
            tone="warning"
            title={displayName}
            message="Could not connect."
            isCentered={false}
          />
          <FailureNotice
            failure={FAILURE_MESSAGES[connection.reason]}
            onOpenSettings={page => bluetooth.openSystemSettings(page)}
          />
        </ScreenContent>
        <ScreenFooter>
          <ButtonRow
            secondary={cancelButton}
            primary={<Button label="Retry" icon="refresh" onPress={() => session.reconnect()} />}
          />
        </ScreenFooter>
      </>
    );
  }

  return (
    <>
      <AppHeader title="Connecting" onBack={cancelConnection} />
      <ScreenContent hasFooter>
        <EmptyState
          icon="thermometer-bluetooth"
          title={displayName}
          message={isDemo ? 'Starting the simulator.' : 'Stay close to the monitor.'}
          isCentered={false}
        />
        <ConnectSteps currentStep={connection.status === 'connecting' ? connection.step : null} />
      </ScreenContent>
      <ScreenFooter>{cancelButton}</ScreenFooter>
    </>
  );
}
