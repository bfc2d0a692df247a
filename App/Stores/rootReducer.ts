import type { StateFromReducersMapObject } from '@reduxjs/toolkit';

import { alertsReducer } from './Alerts/slice';
import { appSettingsReducer } from './AppSettings/slice';
import { bluetoothReducer } from './Bluetooth/slice';
import { changeLogReducer } from './ChangeLog/slice';
import { configReducer } from './Config/slice';
import { connectionReducer } from './Connection/slice';
import { demoReducer } from './Demo/slice';
import { draftsReducer } from './Drafts/slice';
import { graphsReducer } from './Graphs/slice';
import { knownDevicesReducer } from './KnownDevices/slice';
import { liveReducer } from './Live/slice';
import { reportReducer } from './Report/slice';
import { samplesReducer } from './Samples/slice';
import { savesReducer } from './Saves/slice';
import { scanReducer } from './Scan/slice';
import { storageReducer } from './Storage/slice';
import { toastReducer } from './Toast/slice';

export const sliceReducers = {
  alerts: alertsReducer,
  appSettings: appSettingsReducer,
  bluetooth: bluetoothReducer,
  changeLog: changeLogReducer,
  config: configReducer,
  connection: connectionReducer,
  demo: demoReducer,
  drafts: draftsReducer,
  graphs: graphsReducer,
  knownDevices: knownDevicesReducer,
  live: liveReducer,
  report: reportReducer,
  samples: samplesReducer,
  saves: savesReducer,
  scan: scanReducer,
  storage: storageReducer,
  toast: toastReducer,
};

export type RootState = StateFromReducersMapObject<typeof sliceReducers>;
