import { createRuntime } from '../../../App/Services/createRuntime';
import { createFakeServices } from '../../FakeServices';
import { setUpBluetooth, type BluetoothSetupOptions } from '.';
import type { ScriptedPhone } from './ScriptedPhone';

/** The app's store and session with the real Bluetooth services. Other services are stand-ins. */
export function launchRuntime(
  platform: ScriptedPhone['platform'],
  options?: BluetoothSetupOptions,
) {
  const { transport, bluetoothAccess, ...simulation } = setUpBluetooth(platform, options);
  const fakes = createFakeServices({ monitors: [] });
  const runtime = createRuntime({ ...fakes, transport, bluetoothAccess });
  return { ...simulation, runtime, appLifecycle: fakes.appLifecycle };
}
