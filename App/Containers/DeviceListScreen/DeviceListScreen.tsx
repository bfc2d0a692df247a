import { useState, type ReactElement } from 'react';

import { AppHeader } from '../../Components/AppHeader';
import { Button } from '../../Components/Button';
import { ButtonRow } from '../../Components/ButtonRow';
import { HeaderButton } from '../../Components/HeaderButton';
import { ScreenContent } from '../../Components/ScreenContent';
import { ScreenFooter } from '../../Components/ScreenFooter';

import type { StackScreenProps } from '../../Navigation/routes';
import { useServices } from '../../Services/ServicesContext';
import { selectHasEndSessionWarning } from '../../Stores/ChangeLog/selectors';
import { selectConnectionTarget, selectHasSession } from '../../Stores/Connection/selectors';
import { useAppStore } from '../../Stores/hooks';
import { DisconnectSheet } from '../Shared/DisconnectSheet';
import { StorageNotice } from '../Shared/StorageNotice';
import { BluetoothNotice } from './BluetoothNotice';
import type { Monitor } from './DeviceRow';
import { NearbySection } from './NearbySection';
import { RememberedSection } from './RememberedSection';
import { ScanButton } from './ScanButton';
import { useSignalExpiry } from './useSignalExpiry';

type Destination = Monitor | 'demo';

export function DeviceListScreen({ navigation }: StackScreenProps<'DeviceList'>): ReactElement {
  useSignalExpiry();
  const { session } = useServices();
  const store = useAppStore();
  const [destination, setDestination] = useState<Destination>('demo');
  const [isWarningVisible, setIsWarningVisible] = useState(false);

  function startSession(next: Destination): void {
    if (next === 'demo') {
      session.startDemo();
    } else {
      session.connect(next);
    }
    navigation.navigate(selectHasSession(store.getState()) ? 'Monitor' : 'Connecting');
  }

  /** Another monitor or Demo ends the current session, which may need a warning first. */
  function openDestination(next: Destination): void {
    const state = store.getState();
    const isCurrentMonitor = next !== 'demo' && next.id === selectConnectionTarget(state)?.id;
    if (!isCurrentMonitor && selectHasEndSessionWarning(state)) {
      setDestination(next);
      setIsWarningVisible(true);
    } else {
      startSession(next);
    }
  }

  return (
    <>
      <AppHeader
        title="Coilwatch"
        actions={
          <HeaderButton
            icon="cog-outline"
            label="App settings"
            onPress={() => navigation.navigate('AppSettings')}
          />
        }
      />
      <ScreenContent hasFooter>
        <BluetoothNotice />
        <StorageNotice dataKey="knownDevices" />
        <StorageNotice dataKey="appSettings" />
        <RememberedSection onOpen={openDestination} />
        <NearbySection onOpen={openDestination} />
      </ScreenContent>
      <ScreenFooter>
        <ButtonRow
          secondary={
            <Button
              label="Demo"
              icon="play-circle-outline"
              variant="secondary"
              onPress={() => openDestination('demo')}
            />
          }
          primary={<ScanButton />}
        />
      </ScreenFooter>
      <DisconnectSheet
        isVisible={isWarningVisible}
        onClose={() => setIsWarningVisible(false)}
        onConfirm={() => startSession(destination)}
      />
    </>
  );
}
