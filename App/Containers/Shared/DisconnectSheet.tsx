import type { ReactElement } from 'react';

import { ConfirmationSheet } from '../../Components/ConfirmationSheet';
import { selectDisplayName, selectIsDemo } from '../../Stores/Connection/selectors';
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
  const isDemo = useAppSelector(selectIsDemo);
  return (
    <ConfirmationSheet
      {...sheetProps}
      title={isDemo ? 'Exit Demo?' : 'Disconnect?'}
      subtitle={displayName}
      cancelLabel="Stay"
      confirmLabel={isDemo ? 'Exit anyway' : 'Disconnect anyway'}
      confirmVariant="destructive"
    >
      <EndSessionWarning />
    </ConfirmationSheet>
  );
}
