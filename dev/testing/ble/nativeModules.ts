// The libraries look up their native modules on import, so import this module before them.
import { DeviceEventEmitter, NativeModules } from 'react-native';

const BLE_EVENTS = {
  ScanEvent: 'ScanEvent',
  ReadEvent: 'ReadEvent',
  StateChangeEvent: 'StateChangeEvent',
  RestoreStateEvent: 'RestoreStateEvent',
  DisconnectionEvent: 'DisconnectionEvent',
};

/** `ScriptedPhone` assigns the methods of both modules for each test. */
export const blePlxModule: Record<string, jest.Mock> = {};
export const permissionsModule: Record<string, jest.Mock> = {};

Object.assign(NativeModules, {
  BlePlx: Object.assign(blePlxModule, BLE_EVENTS),
  RNPermissions: permissionsModule,
});

export function emitEvent(eventName: keyof typeof BLE_EVENTS, payload: unknown): void {
  DeviceEventEmitter.emit(eventName, payload);
}

interface ErrorDetails {
  attErrorCode?: number;
  iosErrorCode?: number;
  androidErrorCode?: number;
}

/** A native rejection: an `Error` whose message is JSON. */
export function createNativeError(errorCode: number, details: ErrorDetails = {}): Error {
  const defaults = { attErrorCode: null, iosErrorCode: null, androidErrorCode: null, reason: null };
  return new Error(JSON.stringify({ errorCode, ...defaults, ...details }));
}

export function createNativeDevice(id: string, fields: object = {}) {
  return { id, name: null, localName: null, rssi: null, mtu: 23, serviceUUIDs: null, ...fields };
}
