import type { ReactElement } from 'react';

import { Grid } from '../../Components/Grid';
import { getSeriesReading, type Series } from '../../Models/Chart/Series';
import { useIsLandscape } from '../../Theme';
import type { ChartState } from '../Graphs/useChartState';
import { SeriesToggle } from './SeriesToggle';

const MIN_TOGGLE_WIDTH = 136;

interface SeriesLegendProps {
  chartState: ChartState;
  seriesList: readonly Series[];
  visibleSeries: readonly Series[];
}

/** A toggle for each series, with its value at the cursor or else its latest value. */
export function SeriesLegend({
  chartState: { sampleWindow, config, unit, isStale, cursorSample },
  seriesList,
  visibleSeries,
}: SeriesLegendProps): ReactElement {
  const columnCounts = useIsLandscape() ? [1] : [4, 2];
  const sample = cursorSample ?? sampleWindow.latestSample;
  const latestSource = isStale ? 'stale' : 'live';
  return (
    <Grid columnCounts={columnCounts} minCellWidth={MIN_TOGGLE_WIDTH}>
      {seriesList.map(series => (
        <SeriesToggle
          key={series.id}
          series={series}
          names={config.names}
          isVisible={visibleSeries.includes(series)}
          source={cursorSample ? 'cursor' : latestSource}
          {...getSeriesReading(series, sample, unit)}
        />
      ))}
    </Grid>
  );
}
