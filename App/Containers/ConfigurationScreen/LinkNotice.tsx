import type { ReactElement } from 'react';

import { Notice } from '../../Components/Notice';
import { selectConnectionState } from '../../Stores/Connection/selectors';
import { useAppSelector } from '../../Stores/hooks';

/** Explains why the forms are disabled while there is no link. */
export function LinkNotice(): ReactElement | null {
  const status = useAppSelector(state => selectConnectionState(state).status);
  if (status === 'connected') {
    return null;
  }
  return (
    <Notice
      tone="info"
      icon="lock-outline"
      title={status === 'reconnecting' ? 'Locked while reconnecting' : 'Locked while disconnected'}
      message="These are the last settings read. Your edits are kept, and nothing is sent until you save."
    />
  );
}
