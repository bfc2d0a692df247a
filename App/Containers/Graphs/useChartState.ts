import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { ChartProps } from '../../Components/Chart/Chart';
import type { Sample } from '../../Models/Samples/Sample';
import { selectTempUnit } from '../../Stores/AppSettings/selectors';
import { selectDeviceConfig } from '../../Stores/Config/selectors';
import { selectGraphWindow } from '../../Stores/Graphs/selectors';
import { useAppSelector, useFocusedSelector } from '../../Stores/hooks';
import { selectIsStale } from '../../Stores/Live/selectors';

export type ChartState = Omit<ChartProps, 'seriesList'>;

/**
 * Returns everything that a chart needs except its series, or null until two samples exist. The
 * cursor stays on its sample until that leaves the window or the screen loses focus.
 */
export function useChartState(): ChartState | null {
  const sampleWindow = useFocusedSelector(selectGraphWindow);
  const config = useAppSelector(selectDeviceConfig);
  const unit = useAppSelector(selectTempUnit);
  const isStale = useAppSelector(selectIsStale);
  const [cursorSample, setCursorSample] = useState<Sample | null>(null);

  useFocusEffect(useCallback(() => () => setCursorSample(null), []));
  if (cursorSample && (!sampleWindow || cursorSample.ts <= sampleWindow.startTs)) {
    setCursorSample(null);
  }

  return (
    sampleWindow && {
      sampleWindow,
      config,
      unit,
      isStale,
      cursorSample,
      onCursorChange: setCursorSample,
    }
  );
}
