import { useState, type ReactElement } from 'react';

import { AppText } from '../../Components/AppText';
import { Button } from '../../Components/Button';
import { ConfirmationSheet } from '../../Components/ConfirmationSheet';
import type { PeakResetResult } from '../../Models/Records/PeakResetRecord';
import type { Toast } from '../../Models/Toast';
import { useServices } from '../../Services/ServicesContext';
import { selectDisplayName, selectIsConnected } from '../../Stores/Connection/selectors';
import { useAppDispatch, useAppSelector } from '../../Stores/hooks';
import { toastRequested } from '../../Stores/Toast/slice';

const RESULT_TOASTS: Record<PeakResetResult, Toast> = {
  confirmed: { tone: 'success', title: 'Peaks reset' },
  unconfirmed: {
    tone: 'warning',
    title: 'The peaks may have been reset',
    message: 'The monitor did not confirm it. Check them after reconnecting.',
  },
  rejected: {
    tone: 'critical',
    title: 'The monitor did not reset its peaks',
    message: 'It may need pairing. Try again, and accept if your phone asks to pair.',
  },
  notSent: {
    tone: 'warning',
    title: 'Peaks not reset',
    message: 'The connection dropped, so nothing was sent.',
  },
};

export function ResetPeaksAction(): ReactElement {
  const { session } = useServices();
  const dispatch = useAppDispatch();
  const displayName = useAppSelector(selectDisplayName);
  const isConnected = useAppSelector(selectIsConnected);
  // The link on which the user asked. The reset is not sent on any later one.
  const [requestLinkId, setRequestLinkId] = useState<number | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [isResetting, setIsResetting] = useState(false);

  function requestReset(): void {
    setRequestLinkId(session.getLinkId());
    setIsSheetVisible(true);
  }

  async function resetPeaks(): Promise<void> {
    setIsResetting(true);
    const result = session.getLinkId() === requestLinkId ? await session.resetPeaks() : 'notSent';
    setIsResetting(false);
    dispatch(toastRequested(RESULT_TOASTS[result]));
  }

  return (
    <>
      <Button
        label="Reset peaks"
        icon="restore"
        variant="secondary"
        disabled={!isConnected}
        isBusy={isResetting}
        onPress={requestReset}
      />
      <ConfirmationSheet
        isVisible={isSheetVisible}
        title="Reset peaks?"
        subtitle={displayName}
        confirmLabel="Reset"
        confirmVariant="destructive"
        onClose={() => setIsSheetVisible(false)}
        onConfirm={resetPeaks}
      >
        <AppText>
          The monitor forgets the highest temperature of every channel and starts again from the
          current readings. This cannot be undone.
        </AppText>
      </ConfirmationSheet>
    </>
  );
}
