import once from 'lodash/once';
import { BleManager } from 'react-native-ble-plx';

import type { PlatformServices } from '../PlatformServices';
import { BleTransport } from './BleTransport';
import { BluetoothAccessAdapter } from './BluetoothAccessAdapter';

export function createBluetoothServices(): Pick<PlatformServices, 'transport' | 'bluetoothAccess'> {
  // Created on first use, because that raises the permission prompt on iOS. Never destroyed: after
  // `destroy`, native calls fail on Android and never settle on iOS.
  const getManager = once(() => new BleManager());
  return {
    transport: new BleTransport(getManager),
    bluetoothAccess: new BluetoothAccessAdapter(getManager),
  };
}
