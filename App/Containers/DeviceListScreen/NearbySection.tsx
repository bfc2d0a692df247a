import type { ReactElement } from 'react';

import { EmptyState } from '../../Components/EmptyState';
import { RowGroup } from '../../Components/RowGroup';
import { SectionTitle } from '../../Components/SectionTitle';
import { BLUETOOTH_STATUS_MESSAGES } from '../../Models/failureMessages';
import { selectBluetoothStatus } from '../../Stores/Bluetooth/selectors';
import { selectIsConnected } from '../../Stores/Connection/selectors';
import { useAppSelector } from '../../Stores/hooks';
import { selectKnownDevices } from '../../Stores/KnownDevices/selectors';
import { selectScannedDevices, selectScanProgress } from '../../Stores/Scan/selectors';
import { selectAreKnownDevicesLoading } from '../../Stores/Storage/selectors';
import { DeviceRow, type OpenMonitor } from './DeviceRow';

/** The scanned monitors that are not remembered, or the reason why there are none. */
export function NearbySection({ onOpen }: { onOpen: OpenMonitor }): ReactElement | null {
  const scannedDevices = useAppSelector(selectScannedDevices);
  const knownDevices = useAppSelector(selectKnownDevices);
  const areKnownDevicesLoading = useAppSelector(selectAreKnownDevicesLoading);
  const scanStatus = useAppSelector(selectScanProgress).status;
  const bluetoothStatus = useAppSelector(selectBluetoothStatus);
  const isConnected = useAppSelector(selectIsConnected);
  const newDevices = scannedDevices.filter(
    ({ id }) => !knownDevices.some(known => known.id === id),
  );

  // BluetoothNotice explains this state and a failed scan.
  if (bluetoothStatus in BLUETOOTH_STATUS_MESSAGES) {
    return null;
  }
  if (newDevices.length > 0) {
    return (
      <>
        <SectionTitle>Nearby</SectionTitle>
        <RowGroup>
          {newDevices.map(({ id, name, rssi }) => (
            <DeviceRow
              key={id}
              name={name}
              detail={id}
              rssi={rssi}
              hasChevron
              onPress={() => onOpen({ id, advertisedName: name })}
            />
          ))}
        </RowGroup>
      </>
    );
  }

  switch (scanStatus) {
    case 'scanning':
      return (
        <EmptyState
          icon="access-point"
          title="Looking for monitors…"
          message="They appear here as they are found."
        />
      );
    case 'completed':
      // A connected monitor does not advertise.
      return scannedDevices.length > 0 || isConnected ? (
        <EmptyState
          icon="access-point-check"
          title="No new monitors"
          message="Every monitor in range is listed under Remembered."
        />
      ) : (
        <EmptyState
          icon="access-point-off"
          title="No monitors found."
          message="Make sure the unit is powered and within range."
        />
      );
    case 'idle':
      return areKnownDevicesLoading ? null : (
        <EmptyState
          icon="thermometer-bluetooth"
          title={knownDevices.length > 0 ? 'Find another monitor' : 'Find your monitor'}
          message="Stand near the unit and tap Scan. No hardware at hand? Try the Demo."
        />
      );
    case 'failed':
      return null;
  }
}
