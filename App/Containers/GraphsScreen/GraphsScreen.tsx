import { useMemo, type ReactElement } from 'react';

import { Chart } from '../../Components/Chart/Chart';
import { ScreenContent } from '../../Components/ScreenContent';
import { CURRENT_SERIES, getChannelSeries } from '../../Models/Chart/Series';
import { listWindowChannels } from '../../Models/Samples/SampleWindow';
import { selectHiddenSeriesIds } from '../../Stores/Graphs/selectors';
import { useAppSelector } from '../../Stores/hooks';
import { GraphLayout } from '../Graphs/GraphLayout';
import { NoSamples } from '../Graphs/NoSamples';
import { useChartState, type ChartState } from '../Graphs/useChartState';
import { useScreenWakeLock } from '../Shared/useScreenWakeLock';
import { SeriesLegend } from './SeriesLegend';

function MultiSeriesGraph({ chartState }: { chartState: ChartState }): ReactElement {
  const { sampleWindow } = chartState;
  const hiddenSeriesIds = useAppSelector(selectHiddenSeriesIds);
  const seriesList = useMemo(
    () => [...listWindowChannels(sampleWindow).map(getChannelSeries), ...CURRENT_SERIES],
    [sampleWindow],
  );
  const visibleSeries = useMemo(
    () => seriesList.filter(series => !hiddenSeriesIds.includes(series.id)),
    [seriesList, hiddenSeriesIds],
  );
  return (
    <GraphLayout
      chart={<Chart {...chartState} seriesList={visibleSeries} />}
      details={
        <SeriesLegend
          chartState={chartState}
          seriesList={seriesList}
          visibleSeries={visibleSeries}
        />
      }
    />
  );
}

export function GraphsScreen(): ReactElement {
  useScreenWakeLock();
  const chartState = useChartState();
  return chartState ? (
    <MultiSeriesGraph chartState={chartState} />
  ) : (
    <ScreenContent>
      <NoSamples />
    </ScreenContent>
  );
}
