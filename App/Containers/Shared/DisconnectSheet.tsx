import type { ReactElement } from 'react';

import { ConfirmationSheet } from '../../Components/ConfirmationSheet';
import { selectDisplayName } from '../../Stores/Connection/selectors';
import { useAppSelector } from '../../Stores/hooks';
import { EndSessionWarning } from './EndSessionWarning';

interface DisconnectSheetProps {
  isVisible: boolean;
  onClose: () => void;
  onConfirm: () => void;
}

/** Shows what would be left unfinished if the session ended now. */
export function DisconnectSheet(sheetProps: DisconnectSheetProps): ReactElement {
  const displayName = useAppSelector(selectDisplayName);
  return (
    <ConfirmationSheet
      {...sheetProps}
      title="Disconnect?"
      subtitle={displayName}
      cancelLabel="Stay"
      confirmLabel="Disconnect anyway"
      confirmVariant="destructive"
    >
      <EndSessionWarning />
    </ConfirmationSheet>
  );
}
