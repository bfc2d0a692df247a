import { useState, type ReactElement } from 'react';

import { RowGroup } from '../../Components/RowGroup';
import { SectionTitle } from '../../Components/SectionTitle';
import type { KnownDevice } from '../../Models/KnownDevice';
import { useAppSelector } from '../../Stores/hooks';
import { selectKnownDevices } from '../../Stores/KnownDevices/selectors';
import type { OpenMonitor } from './DeviceRow';
import { DeviceSheet } from './DeviceSheet';
import { RememberedRow } from './RememberedRow';

export function RememberedSection({ onOpen }: { onOpen: OpenMonitor }): ReactElement {
  const knownDevices = useAppSelector(selectKnownDevices);
  const [menuDevice, setMenuDevice] = useState<KnownDevice | null>(null);
  return (
    <>
      {knownDevices.length > 0 && (
        <>
          <SectionTitle>Remembered</SectionTitle>
          <RowGroup>
            {knownDevices.map(device => (
              <RememberedRow
                key={device.id}
                device={device}
                // The release that ends a long-press is not a tap.
                onOpen={monitor => !menuDevice && onOpen(monitor)}
                onOpenMenu={() => setMenuDevice(device)}
              />
            ))}
          </RowGroup>
        </>
      )}
      {menuDevice && <DeviceSheet device={menuDevice} onHidden={() => setMenuDevice(null)} />}
    </>
  );
}
