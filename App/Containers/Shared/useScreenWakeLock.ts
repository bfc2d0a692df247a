import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useServices } from '../../Services/ServicesContext';
import { useAppSelector } from '../../Stores/hooks';
import { selectIsStale } from '../../Stores/Live/selectors';

/** Keeps the phone's screen on while the calling screen is focused and its data is live. */
export function useScreenWakeLock(): void {
  const { screenWakeLock } = useServices();
  const isStale = useAppSelector(selectIsStale);
  useFocusEffect(
    useCallback(() => {
      if (isStale) {
        return undefined;
      }
      screenWakeLock.acquire();
      return () => screenWakeLock.release();
    }, [isStale, screenWakeLock]),
  );
}
