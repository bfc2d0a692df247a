import { useMemo, type ReactElement } from 'react';

import { Chart } from '../../Components/Chart/Chart';
import { ScreenContent } from '../../Components/ScreenContent';
import { getChannelSeries } from '../../Models/Chart/Series';
import type { StackScreenProps } from '../../Navigation/routes';
import { GraphLayout } from '../Graphs/GraphLayout';
import { NoSamples } from '../Graphs/NoSamples';
import { useChartState } from '../Graphs/useChartState';
import { useScreenWakeLock } from '../Shared/useScreenWakeLock';
import { ChannelSummary } from './ChannelSummary';

export function ChannelGraphScreen({ route }: StackScreenProps<'ChannelGraph'>): ReactElement {
  const { channelNumber } = route.params;
  useScreenWakeLock();
  const chartState = useChartState();
  const seriesList = useMemo(() => [getChannelSeries(channelNumber)], [channelNumber]);

  const summary = (
    <ChannelSummary channelNumber={channelNumber} cursorSample={chartState?.cursorSample ?? null} />
  );
  return chartState ? (
    <GraphLayout
      chart={<Chart {...chartState} seriesList={seriesList} />}
      details={summary}
      hasDetailsFirst
    />
  ) : (
    <ScreenContent>
      {summary}
      <NoSamples />
    </ScreenContent>
  );
}
