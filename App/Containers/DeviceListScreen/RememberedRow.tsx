import moment from 'moment';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector, useLongPressGesture } from 'react-native-gesture-handler';

import { Icon } from '../../Components/Icon';
import { Touchable } from '../../Components/Touchable';
import type { ConnectionState } from '../../Models/Connection';
import type { KnownDevice } from '../../Models/KnownDevice';
import {
  selectConnectionState,
  selectConnectionTarget,
  selectRssi,
} from '../../Stores/Connection/selectors';
import { useFocusedSelector } from '../../Stores/hooks';
import { selectScannedDevices } from '../../Stores/Scan/selectors';
import type { ColorName } from '../../Theme';
import { useStyles } from './DeviceListScreenStyle';
import { DeviceRow, type OpenMonitor } from './DeviceRow';

const LINK_DETAILS: Partial<Record<ConnectionState['status'], { text: string; color: ColorName }>> =
  {
    connected: { text: 'Connected', color: 'success' },
    reconnecting: { text: 'Reconnecting', color: 'warning' },
    disconnected: { text: 'Disconnected', color: 'critical' },
  };

function formatLastConnection(lastConnectedAt: string): string {
  // A phone clock that was set back must not give a time in the future.
  const elapsedMs = Math.max(0, moment().diff(lastConnectedAt));
  return `Last connected ${moment.duration(elapsedMs).humanize()} ago`;
}

interface RememberedRowProps {
  device: KnownDevice;
  onOpen: OpenMonitor;
  onOpenMenu: () => void;
}

export function RememberedRow({ device, onOpen, onOpenMenu }: RememberedRowProps): ReactElement {
  const styles = useStyles();
  const { id, displayName, advertisedName, lastConnectedAt } = device;
  const isTarget = useFocusedSelector(selectConnectionTarget)?.id === id;
  const linkStatus = useFocusedSelector(selectConnectionState).status;
  const linkRssi = useFocusedSelector(selectRssi);
  const scanned = useFocusedSelector(selectScannedDevices).find(nearby => nearby.id === id);
  const linkDetail = isTarget ? LINK_DETAILS[linkStatus] : undefined;
  const longPress = useLongPressGesture({
    testID: `long-press-${id}`,
    runOnJS: true,
    onActivate: onOpenMenu,
  });

  return (
    <View style={styles.rememberedRow}>
      <GestureDetector gesture={longPress}>
        <View collapsable={false} style={styles.rememberedDevice}>
          <DeviceRow
            name={displayName}
            detail={linkDetail?.text ?? formatLastConnection(lastConnectedAt)}
            detailColor={linkDetail?.color}
            rssi={linkDetail ? linkRssi : (scanned?.rssi ?? null)}
            onPress={() => onOpen({ id, advertisedName: scanned?.name ?? advertisedName })}
          />
        </View>
      </GestureDetector>
      <Touchable
        aria-label={`Options for ${displayName}`}
        onPress={onOpenMenu}
        style={styles.menuButton}
      >
        <Icon name="dots-vertical" color="textSecondary" />
      </Touchable>
    </View>
  );
}
