import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../Components/AppText';
import { NO_VALUE } from '../../Helpers/formatDecimal';
import type { NamesConfig } from '../../Models/DeviceConfig';
import { getChannelLabel } from '../../Models/names';
import { useStyles } from './DashboardScreenStyle';

interface DisabledChannelCardProps {
  channelNumber: number;
  names: NamesConfig;
}

export function DisabledChannelCard({
  channelNumber,
  names,
}: DisabledChannelCardProps): ReactElement {
  const styles = useStyles();
  const label = getChannelLabel(names, channelNumber);
  return (
    <View
      accessible
      aria-label={`${label}: disabled.`}
      style={[styles.spreadLine, styles.disabledCard]}
    >
      <AppText color="textSecondary" style={styles.shrinkingText}>
        {label}
      </AppText>
      <View style={styles.disabledState}>
        <AppText variant="small" color="textSecondary">
          Disabled
        </AppText>
        <AppText color="textSecondary">{NO_VALUE}</AppText>
      </View>
    </View>
  );
}
