import { useIsFocused } from '@react-navigation/native';
import { useEffect, useReducer, type ReactElement } from 'react';

import { AppText } from '../Components/AppText';
import { formatElapsedTime } from '../Helpers/timeText';
import { useServices } from '../Services/ServicesContext';
import { useFocusedSelector } from '../Stores/hooks';
import { selectIsStale, selectLatestFrame } from '../Stores/Live/selectors';
import { MAX_BAR_FONT_SCALE, type ColorName } from '../Theme';

const REFRESH_INTERVAL_MS = 1_000;

/** The age of the latest frame, in seconds. */
export function DataAge({ color }: { color: ColorName }): ReactElement {
  const { session } = useServices();
  const isFocused = useIsFocused();
  const frameTime = useFocusedSelector(state => selectLatestFrame(state)?.ts);
  const isStale = useFocusedSelector(selectIsStale);
  const [, refreshAge] = useReducer((refreshCount: number) => refreshCount + 1, 0);

  // Each frame restarts the interval, so the count steps on whole seconds of age.
  useEffect(() => {
    if (isFocused && frameTime !== undefined) {
      const timer = setInterval(refreshAge, REFRESH_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [isFocused, frameTime]);

  const text =
    frameTime === undefined
      ? 'No data yet'
      : `${isStale ? 'Last data' : 'Updated'} ${formatElapsedTime(session.getTime() - frameTime)} ago`;
  return (
    <AppText variant="small" color={color} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
      {text}
    </AppText>
  );
}
