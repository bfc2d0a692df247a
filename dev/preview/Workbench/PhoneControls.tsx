import type { ReactElement } from 'react';

import type { AdapterState, FakeServices, PermissionState } from '../../FakeServices';
import { SelectControl, SwitchControl } from './controls';

export interface Display {
  orientation: 'portrait' | 'landscape';
  /** The frame's CSS `color-scheme`, which the app reads as the system theme. */
  theme: 'light dark' | 'light' | 'dark';
}

interface PhoneControlsProps {
  fakes: FakeServices;
  display: Display;
  onDisplayChange: (display: Display) => void;
}

const ADAPTER_STATE_LABELS: Record<AdapterState, string> = {
  on: 'On',
  off: 'Off',
  unsupported: 'Unsupported',
  unknown: 'Unknown',
};

const PERMISSION_LABELS: Record<PermissionState, string> = {
  granted: 'Granted',
  required: 'Not asked',
  denied: 'Denied',
  blocked: 'Blocked',
};

const THEME_LABELS: Record<Display['theme'], string> = {
  'light dark': 'System',
  light: 'Light',
  dark: 'Dark',
};

export function PhoneControls({
  fakes,
  display,
  onDisplayChange,
}: PhoneControlsProps): ReactElement {
  const { bluetoothAccess, appLifecycle, transport } = fakes;

  function changePermission(permission: PermissionState): void {
    bluetoothAccess.setPermission(permission);
    // The app rechecks the permission when it returns from the system settings.
    appLifecycle.setState(appLifecycle.getState());
  }

  return (
    <section>
      <h2>Phone</h2>
      <div className="control-grid">
        <SelectControl
          label="Bluetooth"
          value={bluetoothAccess.getAdapterState()}
          optionLabels={ADAPTER_STATE_LABELS}
          onChange={adapterState => bluetoothAccess.setAdapterState(adapterState)}
        />
        <SelectControl
          label="Permission"
          value={bluetoothAccess.getPermission()}
          optionLabels={PERMISSION_LABELS}
          onChange={changePermission}
        />
        <SwitchControl
          label="Location services"
          value={transport.scanErrorCode !== 'locationOff'}
          onChange={isOn => (transport.scanErrorCode = isOn ? null : 'locationOff')}
        />
        <SwitchControl
          label="App in background"
          value={appLifecycle.getState() === 'background'}
          onChange={isOn => appLifecycle.setState(isOn ? 'background' : 'foreground')}
        />
        <SwitchControl
          label="Landscape"
          value={display.orientation === 'landscape'}
          onChange={isOn =>
            onDisplayChange({ ...display, orientation: isOn ? 'landscape' : 'portrait' })
          }
        />
        <SelectControl
          label="Theme"
          value={display.theme}
          optionLabels={THEME_LABELS}
          onChange={theme => onDisplayChange({ ...display, theme })}
        />
      </div>
    </section>
  );
}
