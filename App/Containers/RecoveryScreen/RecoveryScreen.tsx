import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppHeader } from '../../Components/AppHeader';
import { AppText } from '../../Components/AppText';
import { Button } from '../../Components/Button';
import { EmptyState } from '../../Components/EmptyState';
import { ScreenContent } from '../../Components/ScreenContent';
import { ScreenFooter } from '../../Components/ScreenFooter';
import { useServices } from '../../Services/ServicesContext';
import { selectHasSession } from '../../Stores/Connection/selectors';
import { useAppSelector } from '../../Stores/hooks';
import { EndSessionWarning } from '../Shared/EndSessionWarning';
import { useStyles } from './RecoveryScreenStyle';

interface RecoveryScreenProps {
  error: Error;
  onReload: () => void;
}

/** Replaces the app after a rendering error. The session continues underneath. */
export function RecoveryScreen({ error, onReload }: RecoveryScreenProps): ReactElement {
  const styles = useStyles();
  const { session } = useServices();
  const hasSession = useAppSelector(selectHasSession);

  function disconnectAndReload(): void {
    session.disconnect();
    onReload();
  }

  return (
    <View style={styles.screen}>
      <AppHeader title="Coilwatch" />
      <ScreenContent hasFooter>
        <EmptyState
          icon="alert"
          tone="warning"
          title="This screen stopped working"
          message={
            hasSession
              ? 'The connection, readings and unsaved changes are kept. Reload to continue.'
              : 'Your remembered monitors are kept. Reload to continue.'
          }
        />
        <EndSessionWarning />
        <AppText selectable variant="small" color="textSecondary" style={styles.detail}>
          {error.message}
        </AppText>
      </ScreenContent>
      <ScreenFooter>
        <Button label="Reload" icon="refresh" onPress={onReload} />
        {hasSession && (
          <Button label="Disconnect" variant="secondary" onPress={disconnectAndReload} />
        )}
      </ScreenFooter>
    </View>
  );
}
