import mapValues from 'lodash/mapValues';
import { BleErrorCode, type State } from 'react-native-ble-plx';

import { SERVICE_UUID } from '../../../App/Protocol/uuids';
import { FakeTransport, type SimulatedMonitor } from '../../FakeTransport';
import { blePlxModule, emitEvent, permissionsModule } from './nativeModules';
import { ScriptedConnector } from './ScriptedConnector';
import { ScriptedGatt } from './ScriptedGatt';
import { ScriptedPermissions, type PermissionSetting } from './ScriptedPermissions';
import { ScriptedScanner } from './ScriptedScanner';

export const PLATFORMS = ['android', 'ios'] as const;

type AdapterState = keyof typeof State;

const ADAPTER_ERROR_CODES: Record<AdapterState, BleErrorCode | null> = {
  Unsupported: BleErrorCode.BluetoothUnsupported,
  Unauthorized: BleErrorCode.BluetoothUnauthorized,
  PoweredOff: BleErrorCode.BluetoothPoweredOff,
  Unknown: BleErrorCode.BluetoothInUnknownState,
  Resetting: BleErrorCode.BluetoothResetting,
  PoweredOn: null,
};

export interface PhoneOptions {
  apiLevel?: number;
  adapterState?: AdapterState;
  permission?: PermissionSetting;
}

/**
 * Stands in for the native modules of react-native-ble-plx and react-native-permissions on one
 * platform. Its behavior was written from the libraries' source and reported issues, not recorded
 * on a phone. `radio` is the air between the phone and the simulated monitors.
 */
export class ScriptedPhone {
  readonly apiLevel: number;
  readonly radio: FakeTransport;
  readonly scanner: ScriptedScanner;
  readonly connector: ScriptedConnector;
  readonly gatt: ScriptedGatt;
  readonly permissions: ScriptedPermissions;
  adapterState: AdapterState;
  isLocationOn = true;

  constructor(
    readonly platform: (typeof PLATFORMS)[number],
    monitors: readonly SimulatedMonitor[],
    { apiLevel = 34, adapterState = 'PoweredOn', permission = 'granted' }: PhoneOptions,
  ) {
    this.apiLevel = apiLevel;
    this.adapterState = adapterState;
    this.radio = new FakeTransport(monitors);
    this.scanner = new ScriptedScanner(this);
    this.connector = new ScriptedConnector(this);
    this.gatt = new ScriptedGatt(this);
    this.permissions = new ScriptedPermissions(this, permission);
    Object.assign(blePlxModule, mapValues(this.createBlePlxMethods(), jest.fn));
    Object.assign(permissionsModule, mapValues(this.createPermissionMethods(), jest.fn));
  }

  get isAndroid(): boolean {
    return this.platform === 'android';
  }

  getAdapterErrorCode(): BleErrorCode | null {
    return ADAPTER_ERROR_CODES[this.adapterState];
  }

  setAdapterState(state: AdapterState): void {
    this.adapterState = state;
    emitEvent('StateChangeEvent', state);
  }

  setBluetoothOn(isOn: boolean): void {
    if (this.isAndroid) {
      this.setAdapterState('Resetting');
    }
    this.setAdapterState(isOn ? 'PoweredOn' : 'PoweredOff');
    this.radio.setBluetoothOn(isOn);
    this.scanner.seenSinceToggle = new Set();
  }

  private createBlePlxMethods() {
    const { radio, scanner, connector, gatt } = this;
    // These methods return a promise on Android and nothing on iOS.
    const createCommand =
      run =>
      (...args) => {
        run(...args);
        return this.isAndroid ? Promise.resolve() : undefined;
      };
    return {
      addListener: () => {},
      removeListeners: () => {},
      createClient: () => {},
      destroyClient: createCommand(() => {}),
      startDeviceScan: createCommand((uuids, options) => scanner.startDeviceScan(uuids, options)),
      stopDeviceScan: createCommand(() => radio.cancelScan()),
      cancelTransaction: createCommand(transactionId => gatt.cancelTransaction(transactionId)),
      state: async () => this.adapterState,
      isDeviceConnected: async id => connector.connectedDeviceId === id,
      connectToDevice: (id, options) => connector.connectToDevice(id, options),
      cancelDeviceConnection: id => connector.cancelDeviceConnection(id),
      requestMTUForDevice: (id, mtu) => gatt.requestMtu(id, mtu),
      readRSSIForDevice: id => gatt.readRssi(id),
      discoverAllServicesAndCharacteristicsForDevice: id => gatt.discoverServices(id),
      servicesForDevice: async id => [{ id: 1, uuid: SERVICE_UUID, deviceID: id, isPrimary: true }],
      characteristicsForDevice: (_id, serviceUuid) => gatt.listCharacteristics(serviceUuid),
      readCharacteristicForDevice: (_id, _serviceUuid, uuid) => gatt.readCharacteristic(uuid),
      writeCharacteristicForDevice: (_id, _serviceUuid, uuid, base64) =>
        gatt.writeCharacteristic(uuid, base64),
      monitorCharacteristicForDevice: (_id, _serviceUuid, uuid, transactionId) =>
        gatt.monitorCharacteristic(uuid, transactionId),
    };
  }

  /** Jest resolves the library's iOS files, which request several permissions one by one. */
  private createPermissionMethods() {
    return {
      check: permission => this.permissions.checkPermission(permission),
      request: permission => this.permissions.requestPermission(permission),
      openSettings: async () => {},
    };
  }
}
