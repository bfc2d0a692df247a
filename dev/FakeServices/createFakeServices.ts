import type { DemoServices, PlatformServices } from '../../App/Services/PlatformServices';
import {
  createDemoMonitor,
  createDemoServices,
  SimulatedMonitor,
  type MonitorOptions,
} from '../FakeTransport';
import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeBluetoothAccess, type BluetoothOptions } from './FakeBluetoothAccess';
import { FakeDocumentPicker } from './FakeDocumentPicker';
import { FakeFileSharer } from './FakeFileSharer';
import { FakeKeepAwake } from './FakeKeepAwake';
import { FakeKeyValueStorage, type StorageOptions } from './FakeKeyValueStorage';
import { FakePdfWriter } from './FakePdfWriter';
import { RestrictedTransport } from './RestrictedTransport';

/** Serializable, so that a browser test can pass it to the page. */
export interface FakeServicesOptions extends BluetoothOptions {
  /** The monitors in range. Defaults to one monitor with default options. */
  monitors?: readonly MonitorOptions[];
  storage?: StorageOptions;
}

/** The argument of `createRuntime`, together with the simulated monitors behind it. */
export interface FakeServices extends PlatformServices, DemoServices {
  monitors: readonly SimulatedMonitor[];
  demoMonitor: SimulatedMonitor;
  transport: RestrictedTransport;
  bluetoothAccess: FakeBluetoothAccess;
  appLifecycle: FakeAppLifecycle;
  storage: FakeKeyValueStorage;
  fileSharer: FakeFileSharer;
  pdfWriter: FakePdfWriter;
  documentPicker: FakeDocumentPicker;
  keepAwake: FakeKeepAwake;
}

function assembleServices(
  monitors: readonly SimulatedMonitor[],
  storage: FakeKeyValueStorage,
  bluetoothOptions: BluetoothOptions,
): FakeServices {
  const transport = new RestrictedTransport(monitors);
  const demoMonitor = createDemoMonitor();
  return {
    ...createDemoServices(demoMonitor),
    monitors,
    demoMonitor,
    transport,
    bluetoothAccess: new FakeBluetoothAccess(transport, bluetoothOptions),
    appLifecycle: new FakeAppLifecycle(),
    storage,
    fileSharer: new FakeFileSharer(),
    pdfWriter: new FakePdfWriter(),
    documentPicker: new FakeDocumentPicker(),
    keepAwake: new FakeKeepAwake(),
  };
}

export function createFakeServices({
  monitors = [{}],
  storage,
  ...bluetoothOptions
}: FakeServicesOptions = {}): FakeServices {
  return assembleServices(
    monitors.map(monitorOptions => new SimulatedMonitor(monitorOptions)),
    new FakeKeyValueStorage(storage),
    bluetoothOptions,
  );
}

/**
 * Ends the links of `previous` and returns the services of the app's next launch. The monitors,
 * stored data, adapter state and permission carry over.
 */
export function restartFakeServices(previous: FakeServices): FakeServices {
  previous.transport.disconnect();
  previous.demoTransport.disconnect();
  const services = assembleServices(previous.monitors, previous.storage, {
    adapterState: previous.bluetoothAccess.getAdapterState(),
    permission: previous.bluetoothAccess.getPermission(),
  });
  services.transport.setMonitorsInRange(previous.transport.monitors);
  return services;
}
