import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../Components/AppText';
import { Icon, type IconName } from '../../Components/Icon';
import { TONES } from '../../Components/tones';
import { getAlertHelp } from '../../Models/alertHelp';
import type { ThresholdsConfig } from '../../Models/DeviceConfig';
import type { ChannelReading } from '../../Models/LiveFrame';
import type { TemperatureUnit } from '../../Models/temperature';
import { describeThresholdMargin, getThresholdLevel } from '../../Models/thresholdLevel';
import type { ColorName } from '../../Theme';
import { useStyles } from './ChannelGraphScreenStyle';

const LEVEL_TONES = { normal: TONES.success, alarm: TONES.warning, trip: TONES.critical };

interface ChannelStatusProps {
  channel: ChannelReading;
  thresholds: ThresholdsConfig;
  unit: TemperatureUnit;
  isStale: boolean;
  /** The status is always that of the latest frame, and says so beside a cursor's value. */
  hasCursor: boolean;
}

function describeStatus({ channel, thresholds, unit }: ChannelStatusProps): {
  icon: IconName;
  color: ColorName;
  text: string;
} {
  const { index, tempC, fault } = channel;
  if (fault !== 'none') {
    const { meaning } = getAlertHelp({ kind: 'channel', channelNumber: index, fault });
    return { ...TONES.warning, text: meaning };
  }
  if (tempC === null) {
    return { ...TONES.info, text: 'The monitor reports no reading and no sensor fault.' };
  }
  return {
    ...LEVEL_TONES[getThresholdLevel(tempC, thresholds)],
    text: `${describeThresholdMargin(tempC, thresholds, unit)}. No sensor fault.`,
  };
}

/** The sensor's fault state, and the reading's distance from the alarm or trip threshold. */
export function ChannelStatus(props: ChannelStatusProps): ReactElement {
  const styles = useStyles();
  const { icon, color, text } = describeStatus(props);
  return (
    <View accessible style={styles.line}>
      <Icon name={icon} size={18} color={props.isStale ? 'textSecondary' : color} />
      <AppText
        variant="small"
        color={props.isStale ? 'textSecondary' : 'text'}
        style={styles.lineText}
      >
        {props.hasCursor ? `Latest: ${text}` : text}
      </AppText>
    </View>
  );
}
