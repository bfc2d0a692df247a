import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '../../Stores/hooks';
import { selectScanProgress } from '../../Stores/Scan/selectors';
import { scanSignalsExpired } from '../../Stores/Scan/slice';

/** After this time a signal strength no longer shows that a monitor is in range. */
const SIGNAL_LIFETIME_MS = 60_000;

/** Removes the signal strengths of a finished scan. Its rows stay, so the user can still tap one. */
export function useSignalExpiry(): void {
  const dispatch = useAppDispatch();
  const isScanning = useAppSelector(state => selectScanProgress(state).status === 'scanning');
  useEffect(() => {
    if (!isScanning) {
      const timer = setTimeout(() => dispatch(scanSignalsExpired()), SIGNAL_LIFETIME_MS);
      return () => clearTimeout(timer);
    }
  }, [isScanning, dispatch]);
}
