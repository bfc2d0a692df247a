import type { ReactElement } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { AppText } from '../../Components/AppText';
import { ChannelBadge } from '../../Components/ChannelBadge';
import { Icon } from '../../Components/Icon';
import { LEVEL_COLORS } from '../../Components/levelColors';
import { Reading } from '../../Components/Reading';
import { Touchable } from '../../Components/Touchable';
import { NO_VALUE } from '../../Helpers/formatDecimal';
import { CHANNEL_FAULT_LABELS } from '../../Models/LiveFrame';
import { formatReading, formatTemperature, UNIT_SYMBOLS } from '../../Models/temperature';
import { getThresholdLevel, THRESHOLD_LEVEL_LABELS } from '../../Models/thresholdLevel';
import { selectTempUnit } from '../../Stores/AppSettings/selectors';
import { selectDeviceConfig } from '../../Stores/Config/selectors';
import { useAppSelector, useFocusedSelector } from '../../Stores/hooks';
import { selectIsStale, selectLatestFrame } from '../../Stores/Live/selectors';
import { useIsNarrow, useIsTablet } from '../../Theme';
import { ChannelSparkline } from './ChannelSparkline';
import { useStyles } from './DashboardScreenStyle';
import { describeChannel } from './describeChannel';

interface ChannelCardProps {
  channelNumber: number;
  onPress: () => void;
}

export function ChannelCard({ channelNumber, onPress }: ChannelCardProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const isTablet = useIsTablet();
  const unit = useAppSelector(selectTempUnit);
  const config = useAppSelector(selectDeviceConfig);
  const isStale = useFocusedSelector(selectIsStale);
  const reading = useFocusedSelector(
    state => selectLatestFrame(state)?.channels[channelNumber - 1],
    shallowEqual,
  ) ?? { index: channelNumber, tempC: null, peakC: null, fault: 'none' };
  const { tempC, peakC, fault } = reading;
  const level = tempC === null ? 'normal' : getThresholdLevel(tempC, config.thresholds);
  const readingLineStyle = [styles.readingLine, isTablet && styles.tabletReadingLine];
  const faultColor = isStale ? 'textSecondary' : 'warning';

  return (
    <Touchable
      aria-label={describeChannel(reading, config, unit, isStale)}
      accessibilityHint="Opens this channel’s graph"
      onPress={onPress}
      style={[
        styles.channelCard,
        isNarrow && styles.narrowChannelCard,
        !isStale && (fault !== 'none' || level === 'alarm') && styles.warningCard,
        !isStale && level === 'trip' && styles.criticalCard,
      ]}
    >
      <View style={styles.channelTitle}>
        <ChannelBadge channelNumber={channelNumber} isMuted={isStale} />
        <AppText
          weight="medium"
          color={isStale ? 'textSecondary' : 'text'}
          style={styles.channelName}
        >
          {config.names.channels[channelNumber - 1]}
        </AppText>
      </View>
      {fault === 'none' ? (
        <View style={readingLineStyle}>
          <Reading
            value={tempC === null ? null : formatReading(tempC, unit)}
            unitSymbol={UNIT_SYMBOLS[unit]}
            color={LEVEL_COLORS[level]}
            isStale={isStale}
          />
          <View style={styles.sparkline}>
            <ChannelSparkline channelNumber={channelNumber} isStale={isStale} />
          </View>
        </View>
      ) : (
        <View style={readingLineStyle}>
          <Icon name="alert" size={22} color={faultColor} />
          <AppText
            variant={fault === 'badConnection' ? 'title' : 'display'}
            weight="medium"
            color={faultColor}
            style={styles.shrinkingText}
          >
            {CHANNEL_FAULT_LABELS[fault]}
          </AppText>
        </View>
      )}
      <View style={styles.spreadLine}>
        <AppText variant="small" color="textSecondary">
          {`Peak ${peakC === null ? NO_VALUE : formatTemperature(peakC, unit)}`}
        </AppText>
        {level !== 'normal' && (
          <AppText
            variant="small"
            weight="bold"
            color={isStale ? 'textSecondary' : LEVEL_COLORS[level]}
          >
            {THRESHOLD_LEVEL_LABELS[level]}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}
