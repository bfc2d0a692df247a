import { useState, type ReactElement } from 'react';

import { AppText } from '../../Components/AppText';
import { Button } from '../../Components/Button';
import { ConfirmationSheet } from '../../Components/ConfirmationSheet';
import { useServices } from '../../Services/ServicesContext';
import { selectConnectionTarget, selectDisplayName } from '../../Stores/Connection/selectors';
import { useAppSelector } from '../../Stores/hooks';
import { EndSessionWarning } from '../Shared/EndSessionWarning';

export function ForgetAction(): ReactElement {
  const { session } = useServices();
  const target = useAppSelector(selectConnectionTarget);
  const displayName = useAppSelector(selectDisplayName);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Button label="Forget" variant="destructiveOutline" onPress={() => setIsSheetVisible(true)} />
      <ConfirmationSheet
        isVisible={isSheetVisible}
        title="Forget this monitor?"
        subtitle={displayName}
        confirmLabel="Forget monitor"
        confirmVariant="destructive"
        onClose={() => setIsSheetVisible(false)}
        onConfirm={() => target && session.forgetDevice(target.id)}
      >
        <AppText>
          Coilwatch disconnects and removes the monitor and its name from this phone. The monitor
          keeps its settings.
        </AppText>
        <EndSessionWarning />
      </ConfirmationSheet>
    </>
  );
}
