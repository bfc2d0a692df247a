import { useState, type ReactElement } from 'react';

import { Button } from '../../Components/Button';
import { useServices } from '../../Services/ServicesContext';
import { selectHasEndSessionWarning } from '../../Stores/ChangeLog/selectors';
import { selectIsDemo } from '../../Stores/Connection/selectors';
import { useAppSelector } from '../../Stores/hooks';
import { DisconnectSheet } from '../Shared/DisconnectSheet';

export function DisconnectAction(): ReactElement {
  const { session } = useServices();
  const isDemo = useAppSelector(selectIsDemo);
  const hasWarning = useAppSelector(selectHasEndSessionWarning);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Button
        label={isDemo ? 'Exit Demo' : 'Disconnect'}
        variant="secondary"
        onPress={() => (hasWarning ? setIsSheetVisible(true) : session.disconnect())}
      />
      <DisconnectSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onConfirm={() => session.disconnect()}
      />
    </>
  );
}
