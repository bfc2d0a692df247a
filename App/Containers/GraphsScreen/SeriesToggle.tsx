import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../Components/AppText';
import { ChannelBadge } from '../../Components/ChannelBadge';
import { LineSwatch } from '../../Components/Chart/LineSwatch';
import { Icon } from '../../Components/Icon';
import { Touchable } from '../../Components/Touchable';
import {
  describeReading,
  getSeriesLabel,
  type Series,
  type SeriesReading,
} from '../../Models/Chart/Series';
import type { NamesConfig } from '../../Models/DeviceConfig';
import { seriesToggled } from '../../Stores/Graphs/slice';
import { useAppDispatch } from '../../Stores/hooks';
import type { ColorName } from '../../Theme';
import { useStyles } from './GraphsScreenStyle';

type ReadingSource = 'live' | 'stale' | 'cursor';

const SOURCE_SUFFIXES: Record<ReadingSource, string> = {
  live: '',
  stale: ', out of date',
  cursor: ' at the cursor',
};

/** The reading is spread into primitives, so that an unchanged value renders nothing. */
type SeriesToggleProps = SeriesReading & {
  series: Series;
  names: NamesConfig;
  isVisible: boolean;
  source: ReadingSource;
};

function getReadingColor({ status }: SeriesReading, source: ReadingSource): ColorName {
  if (source === 'stale' || status === 'missing') {
    return 'textSecondary';
  }
  return status === 'faulted' ? 'warning' : 'text';
}

export const SeriesToggle = memo(function SeriesToggleView({
  series,
  names,
  isVisible,
  source,
  ...reading
}: SeriesToggleProps): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isChannel = series.kind === 'temperature';
  const spokenReading = `${describeReading(reading)}${SOURCE_SUFFIXES[source]}`;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isVisible}
      aria-label={`${getSeriesLabel(series, names)}, ${spokenReading}`}
      onPress={() => dispatch(seriesToggled(series.id))}
      style={[
        styles.toggle,
        source === 'cursor' && styles.cursorToggle,
        !isVisible && styles.hiddenToggle,
      ]}
    >
      {isChannel ? (
        <ChannelBadge channelNumber={series.channelNumber} isMuted={!isVisible} />
      ) : (
        <LineSwatch series={series} />
      )}
      <View style={styles.texts}>
        <AppText color={isVisible ? 'text' : 'textSecondary'} style={styles.text}>
          {isChannel ? names.channels[series.channelNumber - 1] : series.name}
        </AppText>
        {isVisible ? (
          <AppText weight="medium" color={getReadingColor(reading, source)} style={styles.text}>
            {isChannel ? reading.text : describeReading(reading)}
          </AppText>
        ) : (
          <Icon name="eye-off-outline" size={18} color="textSecondary" />
        )}
      </View>
    </Touchable>
  );
});
