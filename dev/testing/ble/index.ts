import './nativeModules';

import { Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';

import { createBluetoothServices } from '../../../App/Services/Native/BluetoothServices';
import { SimulatedMonitor, type MonitorOptions } from '../../FakeTransport';
import { ScriptedPhone, type PhoneOptions } from './ScriptedPhone';

export { blePlxModule, createNativeError, permissionsModule } from './nativeModules';
export { PLATFORMS } from './ScriptedPhone';

export interface BluetoothSetupOptions extends PhoneOptions {
  /** The monitors in range. Defaults to one monitor with default options. */
  monitors?: MonitorOptions[];
}

/** Creates the app's real Bluetooth services on a scripted phone. Requires fake timers. */
export function setUpBluetooth(
  platform: ScriptedPhone['platform'],
  { monitors: monitorOptions = [{}], ...phoneOptions }: BluetoothSetupOptions = {},
) {
  const monitors = monitorOptions.map(options => new SimulatedMonitor(options));
  const phone = new ScriptedPhone(platform, monitors, phoneOptions);
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(phone.isAndroid ? phone.apiLevel : '18.0');
  return { phone, monitors, monitor: monitors[0], ...createBluetoothServices() };
}

/** The library keeps one manager per process, and each `setUpBluetooth` stands for a new process. */
export async function tearDownBluetooth(): Promise<void> {
  await BleManager.sharedInstance?.destroy();
}

afterEach(tearDownBluetooth);
