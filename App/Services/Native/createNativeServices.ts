import AsyncStorage from '@react-native-async-storage/async-storage';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';

import type { PlatformServices } from '../PlatformServices';
import { appLifecycle } from './appLifecycle';
import { createBluetoothServices } from './BluetoothServices';
import { documentPicker } from './documentPicker';
import { ShareSheet } from './ShareSheet';

export function createNativeServices(): PlatformServices {
  const shareSheet = new ShareSheet();
  return {
    ...createBluetoothServices(),
    appLifecycle,
    storage: AsyncStorage,
    fileSharer: shareSheet,
    pdfWriter: shareSheet,
    documentPicker,
    keepAwake: { activate: activateKeepAwake, deactivate: deactivateKeepAwake },
  };
}
