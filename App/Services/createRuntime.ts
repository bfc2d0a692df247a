import { createAppStore, type AppStore } from '../Stores/createAppStore';
import { ConfigSaver } from './Config/ConfigSaver';
import type { DemoServices, PlatformServices } from './PlatformServices';
import { ScreenWakeLock } from './ScreenWakeLock';
import { BluetoothWatcher } from './Session/BluetoothWatcher';
import { DeviceScanner } from './Session/DeviceScanner';
import { MonitorSession } from './Session/MonitorSession';

type SuppliedServices = PlatformServices & DemoServices;

/** The services that screens may call. Transports and storage are deliberately absent. */
export interface AppServices extends Pick<
  SuppliedServices,
  'fileSharer' | 'pdfWriter' | 'documentPicker' | 'demoControls'
> {
  bluetooth: BluetoothWatcher;
  scanner: DeviceScanner;
  session: MonitorSession;
  configSaver: ConfigSaver;
  screenWakeLock: ScreenWakeLock;
}

export interface Runtime {
  store: AppStore;
  services: AppServices;
}

/** Creates the store and the session. An entry point calls it once, outside React. */
export function createRuntime(supplied: SuppliedServices): Runtime {
  const { fileSharer, pdfWriter, documentPicker, demoControls } = supplied;
  const store = createAppStore(supplied.storage);
  const bluetooth = new BluetoothWatcher(store, supplied);
  const scanner = new DeviceScanner(store, supplied, bluetooth);
  const session = new MonitorSession(store, supplied, bluetooth, scanner);
  return {
    store,
    services: {
      bluetooth,
      scanner,
      session,
      configSaver: new ConfigSaver(store, session),
      fileSharer,
      pdfWriter,
      documentPicker,
      screenWakeLock: new ScreenWakeLock(supplied.keepAwake),
      demoControls,
    },
  };
}
