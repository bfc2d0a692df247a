import type { Series } from '../../Models/Chart/Series';
import type { Theme } from '../../Theme';

export interface SeriesStroke {
  color: string;
  /** An SVG dash array. */
  dashes?: string;
}

/** The series colors belong to the channels, so the currents are neutral and differ by dashes. */
export function getSeriesStroke(series: Series, { colors, seriesColors }: Theme): SeriesStroke {
  if (series.kind === 'temperature') {
    return { color: seriesColors[series.channelNumber - 1] };
  }
  return series.id === 'fan' ? { color: colors.text } : { color: colors.outline, dashes: '4 4' };
}
