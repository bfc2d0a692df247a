import type { KeyValueStorage } from '../Stores/KeyValueStorage';
import type { AppLifecycle } from './AppLifecycle';
import type { BluetoothAccess } from './BluetoothAccess';
import type { DemoControls } from './DemoControls';
import type { DocumentPicker } from './DocumentPicker';
import type { FileSharer } from './FileSharer';
import type { KeepAwake } from './KeepAwake';
import type { MonitorTransport } from './MonitorTransport';
import type { PdfWriter } from './PdfWriter';

/** Everything that the app needs from the phone. */
export interface PlatformServices {
  transport: MonitorTransport;
  bluetoothAccess: BluetoothAccess;
  appLifecycle: AppLifecycle;
  storage: KeyValueStorage;
  fileSharer: FileSharer;
  pdfWriter: PdfWriter;
  documentPicker: DocumentPicker;
  keepAwake: KeepAwake;
}

/** The simulated monitor of Demo mode. */
export interface DemoServices {
  demoTransport: MonitorTransport;
  demoControls: DemoControls;
}
