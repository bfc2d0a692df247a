import type { ReactElement } from 'react';

import { Button } from '../../Components/Button';
import { FailureNotice } from '../../Components/FailureNotice';
import type { SystemSettingsPage } from '../../Models/Bluetooth';
import { BLUETOOTH_STATUS_MESSAGES, FAILURE_MESSAGES } from '../../Models/failureMessages';
import { useServices } from '../../Services/ServicesContext';
import { selectBluetoothStatus } from '../../Stores/Bluetooth/selectors';
import { useAppSelector } from '../../Stores/hooks';
import { selectScanProgress } from '../../Stores/Scan/selectors';

/** Explains why the phone cannot scan, or why the last scan failed. */
export function BluetoothNotice(): ReactElement | null {
  const { bluetooth } = useServices();
  const status = useAppSelector(selectBluetoothStatus);
  const scanProgress = useAppSelector(selectScanProgress);
  const statusFailure = BLUETOOTH_STATUS_MESSAGES[status];

  function openSystemSettings(page: SystemSettingsPage): void {
    bluetooth.openSystemSettings(page);
  }

  if (statusFailure) {
    return (
      <FailureNotice
        icon="bluetooth-off"
        failure={{ ...statusFailure, message: `${statusFailure.message} Demo works without it.` }}
        onOpenSettings={openSystemSettings}
      >
        {status === 'permissionDenied' && (
          <Button label="Allow Bluetooth" onPress={() => bluetooth.requestPermission()} />
        )}
      </FailureNotice>
    );
  }
  if (scanProgress.status === 'failed') {
    const failure = FAILURE_MESSAGES[scanProgress.errorCode];
    return <FailureNotice failure={failure} onOpenSettings={openSystemSettings} />;
  }
  return null;
}
