import { Platform } from 'react-native';
import {
  check,
  checkMultiple,
  PERMISSIONS,
  request,
  requestMultiple,
  RESULTS,
  type Permission,
} from 'react-native-permissions';

import type { BluetoothStatus } from '../../Models/Bluetooth';

/** Android 12, which replaced the location permission with Bluetooth's own. */
const BLUETOOTH_PERMISSIONS_API_LEVEL = 31;

export type PermissionState = 'granted' | Extract<BluetoothStatus, `permission${string}`>;

export interface BluetoothPermission {
  checkState(): Promise<PermissionState>;
  /** Shows the system prompt. `checkState` then gives the answer. */
  showPrompt(): Promise<void>;
}

export function createBluetoothPermission(): BluetoothPermission {
  return Platform.OS === 'android'
    ? createAndroidPermission(Platform.Version)
    : createIosPermission();
}

function createAndroidPermission(apiLevel: number): BluetoothPermission {
  const permissions: Permission[] =
    apiLevel >= BLUETOOTH_PERMISSIONS_API_LEVEL
      ? [PERMISSIONS.ANDROID.BLUETOOTH_SCAN, PERMISSIONS.ANDROID.BLUETOOTH_CONNECT]
      : [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION];
  // A check cannot tell "never asked" from "refused", so the latest answer is kept until exit.
  let stateIfMissing: PermissionState = 'permissionRequired';

  return {
    async checkState() {
      const results = Object.values(await checkMultiple(permissions));
      return results.every(result => result === RESULTS.GRANTED) ? 'granted' : stateIfMissing;
    },

    async showPrompt() {
      const results = Object.values(await requestMultiple(permissions));
      if (results.every(result => result === RESULTS.GRANTED)) {
        stateIfMissing = 'permissionRequired';
        return;
      }
      // Dismissing the first prompt also reports `blocked`, so the first refusal allows another.
      const isFirstRefusal = stateIfMissing === 'permissionRequired';
      const isBlocked = results.includes(RESULTS.BLOCKED) && !isFirstRefusal;
      stateIfMissing = isBlocked ? 'permissionBlocked' : 'permissionDenied';
    },
  };
}

function createIosPermission(): BluetoothPermission {
  return {
    async checkState() {
      const result = await check(PERMISSIONS.IOS.BLUETOOTH);
      if (result === RESULTS.GRANTED) {
        return 'granted';
      }
      // On iOS, `denied` means "not asked yet".
      return result === RESULTS.DENIED ? 'permissionRequired' : 'permissionBlocked';
    },

    async showPrompt() {
      // The result is unusable: it is `unavailable` whenever Bluetooth is off.
      await request(PERMISSIONS.IOS.BLUETOOTH);
    },
  };
}
