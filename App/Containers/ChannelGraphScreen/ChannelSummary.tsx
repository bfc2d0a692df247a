import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../Components/AppText';
import { Card } from '../../Components/Card';
import { ChannelBadge } from '../../Components/ChannelBadge';
import { Grid } from '../../Components/Grid';
import { LEVEL_COLORS } from '../../Components/levelColors';
import { formatClockTime } from '../../Helpers/timeText';
import {
  formatSeriesValue,
  getChannelSeries,
  getSeriesReading,
  MISSING_READING,
} from '../../Models/Chart/Series';
import { createSample, type Sample } from '../../Models/Samples/Sample';
import { getThresholdLevel } from '../../Models/thresholdLevel';
import { selectTempUnit } from '../../Stores/AppSettings/selectors';
import { selectDeviceConfig } from '../../Stores/Config/selectors';
import { useAppSelector, useFocusedSelector } from '../../Stores/hooks';
import { selectIsStale, selectLatestFrame } from '../../Stores/Live/selectors';
import { ChannelFigure } from './ChannelFigure';
import { useStyles } from './ChannelGraphScreenStyle';
import { ChannelStatus } from './ChannelStatus';

const MIN_FIGURE_WIDTH = 120;

interface ChannelSummaryProps {
  channelNumber: number;
  cursorSample: Sample | null;
}

/** The channel's reading (at the cursor, if there is one), device peak and fault state. */
export function ChannelSummary({ channelNumber, cursorSample }: ChannelSummaryProps): ReactElement {
  const styles = useStyles();
  const unit = useAppSelector(selectTempUnit);
  const { names, thresholds, thermocouples } = useAppSelector(selectDeviceConfig);
  const isStale = useAppSelector(selectIsStale);
  const frame = useFocusedSelector(selectLatestFrame);

  const series = getChannelSeries(channelNumber);
  const channel = frame?.channels[channelNumber - 1];
  const { channelsEnabled } = thermocouples;
  const sample = cursorSample ?? (frame && createSample(frame, channelsEnabled));
  const tempC = sample && series.getValue(sample);
  const isPast = cursorSample !== null || isStale;

  return (
    <Card style={styles.summary}>
      <View style={styles.line}>
        <ChannelBadge channelNumber={channelNumber} />
        <AppText role="heading" variant="title" style={styles.lineText}>
          {names.channels[channelNumber - 1]}
        </AppText>
      </View>
      <Grid columnCounts={[2]} minCellWidth={MIN_FIGURE_WIDTH}>
        <ChannelFigure
          caption={sample && isPast ? `At ${formatClockTime(sample.ts)}` : 'Reading'}
          reading={sample ? getSeriesReading(series, sample, unit) : MISSING_READING}
          color={tempC === null ? 'text' : LEVEL_COLORS[getThresholdLevel(tempC, thresholds)]}
          isStale={isStale && !cursorSample}
          isAtCursor={cursorSample !== null}
        />
        <ChannelFigure
          caption="Device peak"
          reading={formatSeriesValue(series, channel?.peakC ?? null, unit)}
          isStale={isStale}
        />
      </Grid>
      {channel && channelsEnabled[channelNumber - 1] && (
        <ChannelStatus
          channel={channel}
          thresholds={thresholds}
          unit={unit}
          isStale={isStale}
          hasCursor={cursorSample !== null}
        />
      )}
    </Card>
  );
}
