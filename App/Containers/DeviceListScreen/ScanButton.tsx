import { useEffect, useState, type ReactElement } from 'react';

import { Button } from '../../Components/Button';
import { SCAN_DURATION_MS } from '../../Models/Bluetooth';
import { BLUETOOTH_STATUS_MESSAGES } from '../../Models/failureMessages';
import { useServices } from '../../Services/ServicesContext';
import { selectBluetoothStatus } from '../../Stores/Bluetooth/selectors';
import { useAppSelector } from '../../Stores/hooks';
import { selectScanProgress } from '../../Stores/Scan/selectors';

function useScanCountdown(isScanning: boolean): number {
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  useEffect(() => {
    if (isScanning) {
      const timer = setInterval(() => setElapsedSeconds(seconds => seconds + 1), 1_000);
      return () => {
        clearInterval(timer);
        setElapsedSeconds(0);
      };
    }
  }, [isScanning]);
  return Math.max(1, SCAN_DURATION_MS / 1_000 - elapsedSeconds);
}

export function ScanButton(): ReactElement {
  const { scanner } = useServices();
  const bluetoothStatus = useAppSelector(selectBluetoothStatus);
  const isScanning = useAppSelector(selectScanProgress).status === 'scanning';
  const remainingSeconds = useScanCountdown(isScanning);
  return (
    <Button
      label={isScanning ? `Scanning… ${remainingSeconds} s` : 'Scan'}
      icon="bluetooth-audio"
      isBusy={isScanning}
      disabled={bluetoothStatus === 'unknown' || bluetoothStatus in BLUETOOTH_STATUS_MESSAGES}
      onPress={() => scanner.scan()}
    />
  );
}
