import type { ReactElement } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { AppText } from '../../Components/AppText';
import { Card } from '../../Components/Card';
import { LEVEL_COLORS } from '../../Components/levelColors';
import { findHottestChannel, type ChannelTemperature } from '../../Models/LiveFrame';
import { getChannelLabel } from '../../Models/names';
import { describeThresholdMargin, getThresholdLevel } from '../../Models/thresholdLevel';
import { selectTempUnit } from '../../Stores/AppSettings/selectors';
import { selectDeviceConfig } from '../../Stores/Config/selectors';
import { useAppSelector, useFocusedSelector } from '../../Stores/hooks';
import { selectIsStale, selectLatestFrame } from '../../Stores/Live/selectors';
import type { RootState } from '../../Stores/rootReducer';
import { useStyles } from './DashboardScreenStyle';
import { ThresholdGauge } from './ThresholdGauge';

function selectHottestChannel(state: RootState): ChannelTemperature | null {
  const channels = selectLatestFrame(state)?.channels ?? [];
  return findHottestChannel(channels, selectDeviceConfig(state).thermocouples.channelsEnabled);
}

/** The hottest channel against the fan, alarm and trip set points. */
export function HottestChannel(): ReactElement {
  const styles = useStyles();
  const unit = useAppSelector(selectTempUnit);
  const { thresholds, names } = useAppSelector(selectDeviceConfig);
  const hottest = useFocusedSelector(selectHottestChannel, shallowEqual);
  const isStale = useFocusedSelector(selectIsStale);
  const level = hottest ? getThresholdLevel(hottest.tempC, thresholds) : 'normal';
  const color = isStale ? 'textSecondary' : LEVEL_COLORS[level];

  return (
    <Card accessible style={styles.hottestCard}>
      <View style={styles.spreadLine}>
        <AppText color="textSecondary" style={styles.shrinkingText}>
          Hottest{' '}
          <AppText weight="medium" color={isStale ? 'textSecondary' : 'text'}>
            {hottest ? getChannelLabel(names, hottest.index) : 'channel'}
          </AppText>
        </AppText>
        <AppText
          weight={level === 'normal' ? 'regular' : 'medium'}
          color={level === 'normal' ? 'textSecondary' : color}
        >
          {hottest ? describeThresholdMargin(hottest.tempC, thresholds, unit) : 'No valid reading'}
        </AppText>
      </View>
      <ThresholdGauge
        tempC={hottest?.tempC ?? null}
        thresholds={thresholds}
        unit={unit}
        color={color}
        isStale={isStale}
      />
    </Card>
  );
}
