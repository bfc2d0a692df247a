// The behavior shared with FakeTransport is in dev/testing/ble/transportContract.test.ts.
import { DEFAULT_CONFIG } from '../../../dev/FakeTransport';
import {
  blePlxModule,
  createNativeError,
  PLATFORMS,
  setUpBluetooth,
} from '../../../dev/testing/ble';

import { openLink, runUntilSettled, trackPromise } from '../../../dev/testing/promiseHelpers';
import { encodeSection } from '../../Protocol/configCodec';
import { SECTION_UUIDS, SERVICE_UUID } from '../../Protocol/uuids';

const MODBUS_BYTES = encodeSection('modbus', DEFAULT_CONFIG.modbus);

let phone, monitor, transport, bluetoothAccess;

function setUp(platform) {
  jest.useFakeTimers();
  ({ phone, monitor, transport, bluetoothAccess } = setUpBluetooth(platform));
}

describe.each(PLATFORMS)('on %s', platform => {
  beforeEach(() => setUp(platform));

  test('creates no native client until it is used', () => {
    expect(blePlxModule.createClient).not.toHaveBeenCalled();
  });

  test('shares one native client with the access adapter', async () => {
    await bluetoothAccess.checkStatus();
    await openLink(transport, monitor.id);

    expect(blePlxModule.createClient).toHaveBeenCalledTimes(1);
  });

  test('keeps reporting a monitor during a scan', async () => {
    const onAdvertisement = jest.fn();

    await runUntilSettled(transport.scan(2_200, onAdvertisement));

    expect(onAdvertisement).toHaveBeenCalledTimes(4);
  });

  test('stops the native scan at the end', async () => {
    await runUntilSettled(transport.scan(1_000, jest.fn()));

    expect(phone.radio.isScanning).toBe(false);
  });

  test('writes a block with a response to its own characteristic', async () => {
    await openLink(transport, monitor.id);

    await runUntilSettled(transport.writeBlock('modbus', MODBUS_BYTES));

    const base64 = Buffer.from(MODBUS_BYTES).toString('base64');
    expect(blePlxModule.writeCharacteristicForDevice.mock.calls).toEqual([
      [monitor.id, SERVICE_UUID, SECTION_UUIDS.modbus, base64, true, expect.any(String)],
    ]);
  });

  test('sends one native operation at a time', async () => {
    await openLink(transport, monitor.id);

    await runUntilSettled(
      Promise.all([transport.poll(), transport.readRssi(), transport.readConfig('names')]),
    );

    expect(phone.gatt.maxConcurrentOperationCount).toBe(1);
  });

  test('reports the expiry of the native connect timeout as unreachable', async () => {
    monitor.powerOff();

    await expect(openLink(transport, monitor.id)).rejects.toMatchObject({ code: 'unreachable' });
  });

  test('repeats a connect that fails with a transient error', async () => {
    monitor.failOperation({ operation: 'connect', errorCode: 'unreachable' });

    await openLink(transport, monitor.id);

    expect(blePlxModule.connectToDevice).toHaveBeenCalledTimes(2);
  });

  test('does not repeat a connect that was cancelled between two attempts', async () => {
    monitor.failOperation({ operation: 'connect', errorCode: 'unreachable' });
    trackPromise(transport.connect(monitor.id));
    await jest.advanceTimersByTimeAsync(300);

    transport.disconnect();
    await jest.advanceTimersByTimeAsync(5_000);

    expect(blePlxModule.connectToDevice).toHaveBeenCalledTimes(1);
  });

  test('connects again although a native cancel never settles', async () => {
    await openLink(transport, monitor.id);
    blePlxModule.cancelDeviceConnection.mockImplementationOnce(id => {
      phone.connector.cancelDeviceConnection(id);
      return new Promise(() => {});
    });

    await openLink(transport, monitor.id);

    expect(monitor.counters).toMatchObject({ linkCount: 2, activeLinkCount: 1 });
  });

  test('connects at once after a disconnect, ignoring the old link’s event', async () => {
    const onDisconnect = jest.fn();
    transport.addDisconnectListener(onDisconnect);
    await openLink(transport, monitor.id);

    transport.disconnect();
    await openLink(transport, monitor.id);
    await jest.advanceTimersByTimeAsync(1_000);

    expect(monitor.counters.activeLinkCount).toBe(1);
    expect(onDisconnect).not.toHaveBeenCalled();
  });

  test('rejects a monitor that lacks a characteristic', async () => {
    phone.gatt.characteristicUuids = phone.gatt.characteristicUuids.filter(
      uuid => uuid !== SECTION_UUIDS.thresholds,
    );

    await expect(openLink(transport, monitor.id)).rejects.toMatchObject({
      code: 'incompatibleDevice',
    });
  });

  test.each([
    ['ATT error 5', createNativeError(401, { attErrorCode: 5 }), 'authenticationRequired'],
    ['ATT error 15', createNativeError(401, { attErrorCode: 15 }), 'authenticationRequired'],
    ['status 137', createNativeError(401, { androidErrorCode: 137 }), 'authenticationRequired'],
    ['another ATT error', createNativeError(401, { attErrorCode: 3 }), 'writeRejected'],
    ['no ATT error', createNativeError(401, { androidErrorCode: 133 }), 'unknown'],
    ['disconnect reason 5', createNativeError(201, { attErrorCode: 5 }), 'disconnected'],
    ['disconnect reason 8', createNativeError(201, { attErrorCode: 8 }), 'disconnected'],
    ['a native timeout', createNativeError(3), 'timeout'],
    ['malformed error JSON', new Error('{"reason":"a "quoted" word"}'), 'unknown'],
  ])('maps a write that fails with %s', async (_case, nativeError, code) => {
    await openLink(transport, monitor.id);
    blePlxModule.writeCharacteristicForDevice.mockRejectedValueOnce(nativeError);

    const write = runUntilSettled(transport.writeBlock('modbus', MODBUS_BYTES));

    await expect(write).rejects.toMatchObject({ name: 'TransportError', code });
  });
});

describe('only on Android', () => {
  beforeEach(() => setUp('android'));

  test('discovery succeeds when the MTU request fails', async () => {
    phone.gatt.refusesMtuRequest = true;

    await expect(openLink(transport, monitor.id)).resolves.toBeUndefined();
  });

  test('refreshes the service cache only in the connection after a missing service', async () => {
    phone.gatt.hasStaleServiceCache = true;
    await expect(openLink(transport, monitor.id)).rejects.toMatchObject({
      code: 'incompatibleDevice',
    });

    await openLink(transport, monitor.id);
    await openLink(transport, monitor.id);

    const refreshOptions = blePlxModule.connectToDevice.mock.calls.map(call => call[1].refreshGatt);
    expect(refreshOptions.slice(0, 2)).toEqual([undefined, 'OnConnected']);
    expect(refreshOptions.at(-1)).toBeUndefined();
  });

  test('a cancel that overtakes the native connect still ends the attempt', async () => {
    monitor.powerOff();
    blePlxModule.isDeviceConnected.mockImplementationOnce(async () => {
      Promise.resolve().then(() => transport.disconnect());
      return false;
    });

    trackPromise(transport.connect(monitor.id));
    await jest.advanceTimersByTimeAsync(100);

    const [cancelOrder] = blePlxModule.cancelDeviceConnection.mock.invocationCallOrder;
    const [connectOrder] = blePlxModule.connectToDevice.mock.invocationCallOrder;
    expect(cancelOrder).toBeLessThan(connectOrder);
    expect(phone.connector.hasPendingAttempt).toBe(false);
  });

  test('disconnects an attempt that succeeds after both cancels missed it', async () => {
    blePlxModule.isDeviceConnected.mockImplementationOnce(
      () => new Promise(resolve => setTimeout(resolve, 100, false)),
    );
    trackPromise(transport.connect(monitor.id));
    await jest.advanceTimersByTimeAsync(50);

    transport.disconnect();
    await jest.advanceTimersByTimeAsync(1_000);

    expect(monitor.counters).toMatchObject({ linkCount: 1, activeLinkCount: 0 });
  });

  describe('recovery scan', () => {
    function toggleBluetooth() {
      phone.setBluetoothOn(false);
      phone.setBluetoothOn(true);
    }

    test('does not precede a first connect', async () => {
      await openLink(transport, monitor.id);

      expect(blePlxModule.startDeviceScan).not.toHaveBeenCalled();
    });

    test('precedes the connect after one that timed out', async () => {
      monitor.powerOff();
      await expect(openLink(transport, monitor.id)).rejects.toThrow();
      monitor.powerOn();

      await openLink(transport, monitor.id);

      expect(blePlxModule.startDeviceScan).toHaveBeenCalledTimes(1);
    });

    test('does not interrupt the user’s scan', async () => {
      toggleBluetooth();
      monitor.powerOff();
      const scan = trackPromise(transport.scan(10_000, jest.fn()));

      trackPromise(transport.connect(monitor.id));
      await jest.advanceTimersByTimeAsync(9_000);

      expect(scan.status).toBe('pending');
    });

    test('leaves the last permitted scan start to the user', async () => {
      for (let scanCount = 0; scanCount < 4; scanCount++) {
        await runUntilSettled(transport.scan(100, jest.fn()));
      }
      toggleBluetooth();
      trackPromise(transport.connect(monitor.id));
      await jest.advanceTimersByTimeAsync(5_000);

      await expect(runUntilSettled(transport.scan(100, jest.fn()))).resolves.toBeUndefined();
    });

    test('runs at most once in 10 s', async () => {
      toggleBluetooth();
      monitor.powerOff();

      trackPromise(transport.connect(monitor.id));
      await jest.advanceTimersByTimeAsync(15_000);

      expect(blePlxModule.startDeviceScan).toHaveBeenCalledTimes(2);
    });

    test('stops when the attempt is cancelled', async () => {
      toggleBluetooth();
      monitor.powerOff();
      trackPromise(transport.connect(monitor.id));
      await jest.advanceTimersByTimeAsync(1_000);
      expect(phone.radio.isScanning).toBe(true);

      transport.disconnect();

      expect(phone.radio.isScanning).toBe(false);
    });
  });
});

test('on iOS, a connect waits until the adapter has left the Unknown state', async () => {
  setUp('ios');
  phone.setAdapterState('Unknown');
  const attempt = trackPromise(transport.connect(monitor.id));
  await jest.advanceTimersByTimeAsync(700);

  phone.setAdapterState('PoweredOn');
  await jest.advanceTimersByTimeAsync(1_000);

  expect(attempt.status).toBe('resolved');
});
