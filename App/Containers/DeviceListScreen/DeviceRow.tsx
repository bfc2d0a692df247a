import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../Components/AppText';
import { Icon, type IconName } from '../../Components/Icon';
import { ListRow } from '../../Components/ListRow';
import { formatSignal } from '../../Helpers/formatSignal';
import type { ConnectionTarget } from '../../Models/Connection';
import { MAX_BAR_FONT_SCALE, useIsNarrow, type ColorName } from '../../Theme';
import { useStyles } from './DeviceListScreenStyle';

export type Monitor = Omit<ConnectionTarget, 'isDemo'>;
export type OpenMonitor = (monitor: Monitor) => void;

const STRONG_SIGNAL_DBM = -65;
const FAIR_SIGNAL_DBM = -80;

function getSignalIcon(rssi: number): IconName {
  if (rssi >= STRONG_SIGNAL_DBM) {
    return 'signal-cellular-3';
  }
  return rssi >= FAIR_SIGNAL_DBM ? 'signal-cellular-2' : 'signal-cellular-1';
}

interface DeviceRowProps {
  name: string;
  detail: string;
  detailColor?: ColorName;
  rssi: number | null;
  hasChevron?: boolean;
  onPress: () => void;
}

export function DeviceRow({
  name,
  detail,
  detailColor,
  rssi,
  hasChevron = false,
  onPress,
}: DeviceRowProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const signalLabel = rssi === null ? '' : `, signal ${formatSignal(rssi)}`;
  return (
    <ListRow
      title={name}
      subtitle={detail}
      subtitleColor={detailColor}
      accessibilityLabel={`${name}, ${detail}${signalLabel}`}
      onPress={onPress}
      leading={
        isNarrow ? undefined : (
          <View style={styles.deviceIcon}>
            <Icon name="thermometer-bluetooth" color="accent" />
          </View>
        )
      }
      trailing={
        <View style={styles.rowEnd}>
          {rssi !== null && (
            <View style={styles.signal}>
              <Icon name={getSignalIcon(rssi)} size={18} />
              <AppText
                variant="small"
                color="textSecondary"
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {formatSignal(rssi)}
              </AppText>
            </View>
          )}
          {hasChevron && <Icon name="chevron-right" color="textSecondary" />}
        </View>
      }
    />
  );
}
