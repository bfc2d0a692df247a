import { Linking } from 'react-native';
import {
  blePlxModule,
  permissionsModule,
  PLATFORMS,
  setUpBluetooth,
} from '../../../dev/testing/ble';

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(Linking.sendIntent).mockReset().mockResolvedValue();
});

describe.each(PLATFORMS)('on %s', platform => {
  test.each([
    ['PoweredOn', 'granted', 'ready'],
    ['PoweredOff', 'granted', 'off'],
    ['Unknown', 'granted', 'unknown'],
    ['Resetting', 'granted', 'unknown'],
    ['Unsupported', 'notAsked', 'unsupported'],
    ['PoweredOff', 'notAsked', 'off'],
    ['PoweredOn', 'notAsked', 'permissionRequired'],
  ])('adapter %s with permission %s is %s', async (adapterState, permission, expected) => {
    const { bluetoothAccess } = setUpBluetooth(platform, { adapterState, permission });

    expect(await bluetoothAccess.checkStatus()).toBe(expected);
  });

  test('a check shows no prompt', async () => {
    const { bluetoothAccess } = setUpBluetooth(platform, { permission: 'notAsked' });

    await bluetoothAccess.checkStatus();

    expect(permissionsModule.request).not.toHaveBeenCalled();
  });

  test('a granted prompt gives ready', async () => {
    const { bluetoothAccess } = setUpBluetooth(platform, { permission: 'notAsked' });

    expect(await bluetoothAccess.requestPermission()).toBe('ready');
  });

  test('a granted prompt with Bluetooth off gives off', async () => {
    const options = { permission: 'notAsked', adapterState: 'PoweredOff' };
    const { bluetoothAccess } = setUpBluetooth(platform, options);

    expect(await bluetoothAccess.requestPermission()).toBe('off');
  });

  test('a check finds a permission that was granted in the system settings', async () => {
    const { bluetoothAccess, phone } = setUpBluetooth(platform, { permission: 'blocked' });
    await bluetoothAccess.requestPermission();

    phone.permissions.setAll('granted');

    expect(await bluetoothAccess.checkStatus()).toBe('ready');
  });

  test('a listener receives the status after the adapter changes', async () => {
    const { bluetoothAccess, phone } = setUpBluetooth(platform);
    const listener = jest.fn();
    bluetoothAccess.addStatusListener(listener);

    phone.setBluetoothOn(false);
    await jest.advanceTimersByTimeAsync(0);

    expect(listener).toHaveBeenLastCalledWith('off');
  });

  test('a removed listener is not called', async () => {
    const { bluetoothAccess, phone } = setUpBluetooth(platform);
    const listener = jest.fn();
    bluetoothAccess.addStatusListener(listener)();

    phone.setBluetoothOn(false);
    await jest.advanceTimersByTimeAsync(0);

    expect(listener).not.toHaveBeenCalled();
  });

  test('a slow snapshot does not replace a newer event', async () => {
    const { bluetoothAccess, phone } = setUpBluetooth(platform, { adapterState: 'Unknown' });
    blePlxModule.state.mockImplementationOnce(
      () => new Promise(resolve => setTimeout(resolve, 100, 'Unknown')),
    );
    const status = bluetoothAccess.checkStatus();

    phone.setAdapterState('PoweredOn');
    await jest.advanceTimersByTimeAsync(100);

    expect(await status).toBe('ready');
  });

  test('opens the app’s settings page', async () => {
    await setUpBluetooth(platform).bluetoothAccess.openSystemSettings('app');

    expect(permissionsModule.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('only on Android', () => {
  test.each([
    [24, ['ACCESS_FINE_LOCATION']],
    [30, ['ACCESS_FINE_LOCATION']],
    [31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
  ])('API level %i requests %j', async (apiLevel, names) => {
    const options = { apiLevel, permission: 'notAsked' };
    const { bluetoothAccess, phone } = setUpBluetooth('android', options);

    await bluetoothAccess.requestPermission();

    expect(phone.permissions.requestedPermissions).toEqual(
      names.map(name => `android.permission.${name}`),
    );
  });

  test.each([
    [['denied'], 'permissionDenied'],
    [['dismissed'], 'permissionDenied'],
    [['dismissed', 'granted'], 'ready'],
    [['denied', 'blocked'], 'permissionBlocked'],
    [['blocked', 'blocked'], 'permissionBlocked'],
  ])('after the answers %j, a check gives %s', async (answers, expected) => {
    const { bluetoothAccess, phone } = setUpBluetooth('android', { permission: 'notAsked' });

    for (const answer of answers) {
      phone.permissions.promptAnswer = answer;
      await bluetoothAccess.requestPermission();
    }

    expect(await bluetoothAccess.checkStatus()).toBe(expected);
  });

  test.each([
    ['bluetooth', 'android.settings.BLUETOOTH_SETTINGS'],
    ['location', 'android.settings.LOCATION_SOURCE_SETTINGS'],
  ])('opens the %s settings page', async (page, action) => {
    await setUpBluetooth('android').bluetoothAccess.openSystemSettings(page);

    expect(Linking.sendIntent).toHaveBeenCalledWith(action);
  });

  test('opens the app’s page if the phone has no such settings activity', async () => {
    jest.mocked(Linking.sendIntent).mockRejectedValue(new Error('Could not launch Intent'));

    await setUpBluetooth('android').bluetoothAccess.openSystemSettings('bluetooth');

    expect(permissionsModule.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('only on iOS', () => {
  test('a refused permission is blocked', async () => {
    const options = { adapterState: 'Unauthorized', permission: 'blocked' };

    expect(await setUpBluetooth('ios', options).bluetoothAccess.checkStatus()).toBe(
      'permissionBlocked',
    );
  });

  test('opens the app’s page in place of the Bluetooth page', async () => {
    await setUpBluetooth('ios').bluetoothAccess.openSystemSettings('bluetooth');

    expect(permissionsModule.openSettings).toHaveBeenCalledTimes(1);
    expect(Linking.sendIntent).not.toHaveBeenCalled();
  });
});
