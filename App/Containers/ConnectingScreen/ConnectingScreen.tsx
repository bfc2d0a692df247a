import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppHeader } from '../../Components/AppHeader';
import { Button } from '../../Components/Button';
import { ButtonRow } from '../../Components/ButtonRow';
import { EmptyState } from '../../Components/EmptyState';
import { FailureNotice } from '../../Components/FailureNotice';
import { ScreenContent } from '../../Components/ScreenContent';
import { ScreenFooter } from '../../Components/ScreenFooter';
import { getFailureMessage } from '../../Models/failureMessages';
import type { StackScreenProps } from '../../Navigation/routes';
import { useServices } from '../../Services/ServicesContext';
import { selectBluetoothStatus } from '../../Stores/Bluetooth/selectors';
import {
  selectConnectionState,
  selectDisplayName,
  selectHasSession,
  selectIsDemo,
} from '../../Stores/Connection/selectors';
import { useAppSelector } from '../../Stores/hooks';
import { useIsLandscape } from '../../Theme';
import { useStyles } from './ConnectingScreenStyle';
import { ConnectSteps } from './ConnectSteps';

export function ConnectingScreen({ navigation }: StackScreenProps<'Connecting'>): ReactElement {
  const styles = useStyles();
  const isLandscape = useIsLandscape();
  const { bluetooth, session } = useServices();
  const connection = useAppSelector(selectConnectionState);
  const displayName = useAppSelector(selectDisplayName);
  const hasSession = useAppSelector(selectHasSession);
  const isDemo = useAppSelector(selectIsDemo);
  const bluetoothStatus = useAppSelector(selectBluetoothStatus);
  const hasFailed = connection.status === 'failed';

  useEffect(() => {
    if (hasSession) {
      navigation.replace('Monitor');
    }
  }, [hasSession, navigation]);

  // Returning to the Device List cancels the attempt.
  const cancelConnection = (): void => navigation.goBack();
  const cancelButton = <Button label="Cancel" variant="secondary" onPress={cancelConnection} />;
  const retryButton = <Button label="Retry" icon="refresh" onPress={() => session.reconnect()} />;
  const progressMessage = isDemo ? 'Starting the simulator.' : 'Stay close to the monitor.';

  return (
    <>
      <AppHeader title={hasFailed ? 'Not connected' : 'Connecting'} onBack={cancelConnection} />
      <ScreenContent hasFooter>
        <View style={isLandscape ? styles.landscapeBody : styles.portraitBody}>
          <View style={isLandscape && styles.column}>
            <EmptyState
              icon={hasFailed ? 'bluetooth-off' : 'thermometer-bluetooth'}
              tone={hasFailed ? 'warning' : 'info'}
              title={displayName}
              message={hasFailed ? 'Could not connect.' : progressMessage}
              isCentered={false}
            />
          </View>
          <View style={isLandscape && styles.column}>
            {hasFailed ? (
              <FailureNotice
                failure={getFailureMessage(connection.reason, bluetoothStatus)}
                onOpenSettings={page => bluetooth.openSystemSettings(page)}
              />
            ) : (
              <ConnectSteps
                currentStep={connection.status === 'connecting' ? connection.step : null}
              />
            )}
          </View>
        </View>
      </ScreenContent>
      <ScreenFooter>
        {hasFailed ? <ButtonRow secondary={cancelButton} primary={retryButton} /> : cancelButton}
      </ScreenFooter>
    </>
  );
}
