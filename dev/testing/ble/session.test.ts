// MonitorSession and the store on BleTransport, in failures reported against the BLE library.

import { SERVICE_UUID } from '../../../App/Protocol/uuids';
import { selectConnectionState } from '../../../App/Stores/Connection/selectors';
import { selectIsStale, selectLatestFrame } from '../../../App/Stores/Live/selectors';
import { selectScannedDevices, selectScanProgress } from '../../../App/Stores/Scan/selectors';
import { selectCurrentToast } from '../../../App/Stores/Toast/selectors';
import { DEFAULT_CONFIG } from '../../FakeTransport';
import { runUntilSettled } from '../promiseHelpers';
import { advanceTime, advanceWallClock } from '../session/SessionFixture';
import { blePlxModule, PLATFORMS } from '.';
import { launchRuntime } from './launchRuntime';

const MINUTE_MS = 60_000;
const CONNECTED = { status: 'connected' };

let phone, monitor, appLifecycle, store, session, scanner;

async function launchSession(platform, options?) {
  jest.useFakeTimers();
  const app = launchRuntime(platform, options);
  ({ phone, monitor, appLifecycle } = app);
  ({ store } = app.runtime);
  ({ session, scanner } = app.runtime.services);
  await advanceTime(1);
}

const select = selector => selector(store.getState());
const getConnectionState = () => select(selectConnectionState);
const requestConnection = () => session.connect({ id: monitor.id, advertisedName: monitor.name });

async function connectToMonitor() {
  requestConnection();
  await advanceTime(1_000);
  expect(getConnectionState()).toEqual(CONNECTED);
}

/** Returns an array that receives each later value of `selector`. */
function recordChanges(selector) {
  const values = [];
  let previousValue = select(selector);
  store.subscribe(() => {
    if (select(selector) !== previousValue) {
      previousValue = select(selector);
      values.push(previousValue);
    }
  });
  return values;
}

describe.each(PLATFORMS)('on %s', platform => {
  beforeEach(() => launchSession(platform));

  describe('while connected', () => {
    beforeEach(connectToMonitor);

    test('a disconnection event without an error starts the first reconnect attempt', async () => {
      monitor.powerOff();
      await advanceTime(100);

      expect(getConnectionState()).toEqual({ status: 'reconnecting', attempt: 1 });
    });

    test('the same event after the user’s Disconnect starts nothing', async () => {
      session.disconnect();
      await advanceTime(MINUTE_MS);

      expect(getConnectionState()).toEqual({ status: 'idle' });
      expect(blePlxModule.connectToDevice).toHaveBeenCalledTimes(1);
    });

    test('the cancellation error after the user’s Disconnect shows no toast', async () => {
      session.disconnect();
      await advanceTime(1_000);

      expect(blePlxModule.cancelTransaction).toHaveBeenCalledTimes(1);
      expect(select(selectCurrentToast)).toBeNull();
    });

    test.each([
      ['before', true],
      ['after', false],
    ])(
      'a drop whose event arrives %s the subscription error reconnects once',
      async (_order, isFirst) => {
        phone.connector.emitsEventFirst = isFirst;
        const states = recordChanges(selectConnectionState);

        monitor.dropLink();
        await advanceTime(MINUTE_MS);

        expect(states).toEqual([{ status: 'reconnecting', attempt: 1 }, CONNECTED]);
      },
    );

    test('each failed attempt counts once, although it also emits the event', async () => {
      const states = recordChanges(selectConnectionState);

      monitor.powerOff();
      await advanceTime(2 * MINUTE_MS);

      expect(states.map(state => state.attempt ?? state.status)).toEqual([
        1,
        2,
        3,
        4,
        5,
        'disconnected',
      ]);
    });

    test('after five reconnects there is one subscription and a frame arrives once', async () => {
      for (let dropCount = 0; dropCount < 5; dropCount++) {
        monitor.dropLink();
        await advanceTime(4_000);
      }
      const frames = recordChanges(selectLatestFrame);

      await advanceTime(2_000);

      expect(monitor.counters).toMatchObject({ linkCount: 6, activeSubscriptionCount: 1 });
      expect(frames).toHaveLength(1);
    });

    test('the link returns after Bluetooth is turned off and on', async () => {
      phone.setBluetoothOn(false);
      await advanceTime(2_000);

      phone.setBluetoothOn(true);
      await advanceTime(5_000);

      expect(getConnectionState()).toEqual(CONNECTED);
    });

    test('the live frame is never read during a subscription', async () => {
      expect(await runUntilSettled(session.resetPeaks())).toBe('confirmed');
      monitor.flags.hasSilentNotifications = true;
      await advanceTime(20_000);

      expect(monitor.counters.countsByOperation.poll).toBeGreaterThan(2);
      expect(phone.gatt.readsWhileSubscribedCount).toBe(0);
    });

    test('a write result that echoes the bytes is not taken as the read-back', async () => {
      monitor.flags.hasReadBackMismatch = true;

      const write = session.writeSection('modbus', { ...DEFAULT_CONFIG.modbus, address: 9 });

      expect(await runUntilSettled(write)).toEqual({
        status: 'readBack',
        value: DEFAULT_CONFIG.modbus,
      });
    });

    test.each(['disconnected', 'timeout'])(
      'an applied write that ends in %s is unconfirmed and is not repeated',
      async errorCode => {
        monitor.failOperation({ operation: 'writeBlock', errorCode, isApplied: true });

        const write = session.writeSection('modbus', { ...DEFAULT_CONFIG.modbus, address: 9 });

        expect(await runUntilSettled(write)).toEqual({ status: 'unconfirmed' });
        await advanceTime(5_000);
        expect(getConnectionState()).toEqual(CONNECTED);
        expect(monitor.counters.writeCount).toBe(1);
      },
    );

    test.each([
      [4, 'connected'],
      [6, 'disconnected'],
    ])(
      'after a drop and %i minutes of paused timers, the status is %s',
      async (minutes, status) => {
        appLifecycle.setState('background');
        monitor.dropLink();
        await advanceTime(1);
        advanceWallClock(minutes * MINUTE_MS);

        appLifecycle.setState('foreground');
        await advanceTime(2_000);

        expect(getConnectionState().status).toBe(status);
      },
    );
  });

  describe('connecting', () => {
    test('fails at 15 s for a monitor that is off', async () => {
      monitor.powerOff();
      requestConnection();

      await advanceTime(14_900);
      expect(getConnectionState().status).toBe('connecting');
      await advanceTime(100);

      expect(getConnectionState().status).toBe('failed');
    });

    test('makes no late connection when the monitor is powered on after the failure', async () => {
      monitor.powerOff();
      requestConnection();
      await advanceTime(MINUTE_MS);

      monitor.powerOn();
      await advanceTime(MINUTE_MS);

      expect(monitor.counters.linkCount).toBe(0);
    });

    test('a double tap makes one native attempt', async () => {
      requestConnection();

      await connectToMonitor();

      expect(blePlxModule.connectToDevice).toHaveBeenCalledTimes(1);
    });

    test.each([0, 100, 200])('Cancel after %i ms and a new tap do not overlap', async delayMs => {
      requestConnection();
      await advanceTime(delayMs);

      session.disconnect();
      requestConnection();
      await advanceTime(3_000);

      expect(getConnectionState()).toEqual(CONNECTED);
      expect(phone.connector.overlappingAttemptCount).toBe(0);
    });
  });

  test.each(['isPollOnly', 'hasFailingSubscription'])('a monitor with %s is polled', async flag => {
    monitor.flags[flag] = true;
    await connectToMonitor();
    const frames = recordChanges(selectLatestFrame);

    await advanceTime(20_000);

    expect(frames).toHaveLength(10);
  });

  describe('scanning', () => {
    const PACKET = { deviceId: 'distant', localName: 'T2', cachedName: 'Old name', rssi: -90 };

    async function scanPackets(packets) {
      scanner.scan();
      await advanceTime(100);
      packets.forEach(packet => phone.radio.emitAdvertisement(packet));
      await advanceTime(10_000);
      return select(selectScannedDevices);
    }

    test('a packet without a name does not bring back the cached name', async () => {
      const devices = await scanPackets([PACKET, { ...PACKET, localName: null }]);

      expect(devices.map(device => device.name)).toEqual([monitor.name, 'T2']);
    });

    test('RSSI 127 keeps the previous value and does not sort first', async () => {
      const devices = await scanPackets([PACKET, { ...PACKET, rssi: 127 }]);

      expect(devices.map(device => device.rssi)).toEqual([monitor.rssi, -90]);
    });
  });
});

describe('only on Android', () => {
  beforeEach(() => launchSession('android'));

  test('notifications are complete after the MTU request', async () => {
    await connectToMonitor();

    await advanceTime(20_000);

    expect(monitor.counters.activeSubscriptionCount).toBe(1);
  });

  test('with an MTU of 23, the app reads whole frames in place of notifications', async () => {
    phone.gatt.refusesMtuRequest = true;
    await connectToMonitor();
    monitor.setChannelTemperature(6, 55.5);

    await advanceTime(3_000);

    expect(monitor.counters.activeSubscriptionCount).toBe(0);
    expect(select(selectLatestFrame).channels[5].tempC).toBe(55.5);
    expect(select(selectIsStale)).toBe(false);
  });

  test('the sixth scan within 30 s fails as throttled', async () => {
    for (let scanCount = 0; scanCount < 6; scanCount++) {
      scanner.cancelScan();
      scanner.scan();
      await advanceTime(1_000);
    }

    expect(select(selectScanProgress)).toEqual({ status: 'failed', errorCode: 'scanThrottled' });
  });

  test('after a Bluetooth toggle, one filtered scan precedes the successful retry', async () => {
    await connectToMonitor();

    phone.setBluetoothOn(false);
    phone.setBluetoothOn(true);
    await advanceTime(4_000);

    expect(getConnectionState()).toEqual(CONNECTED);
    expect(blePlxModule.startDeviceScan.mock.calls).toEqual([[[SERVICE_UUID], expect.anything()]]);
  });

  test('the recovery scan stops in the background, where its timer does not run', async () => {
    await connectToMonitor();
    monitor.powerOff();
    phone.setBluetoothOn(false);
    phone.setBluetoothOn(true);
    await advanceTime(2_500);
    expect(phone.radio.isScanning).toBe(true);

    appLifecycle.setState('background');

    expect(phone.radio.isScanning).toBe(false);
  });

  test('a whole reconnect sequence stays within the scan limit', async () => {
    await connectToMonitor();
    monitor.powerOff();

    phone.setBluetoothOn(false);
    phone.setBluetoothOn(true);
    await advanceTime(2 * MINUTE_MS);

    expect(getConnectionState().status).toBe('disconnected');
    expect(phone.scanner.throttledScanCount).toBe(0);
  });
});

test('on iOS, a lost bond ends the reconnect sequence at the first attempt', async () => {
  await launchSession('ios');
  await connectToMonitor();
  monitor.flags.pairingError = 'bondLost';

  monitor.dropLink();
  await advanceTime(MINUTE_MS);

  expect(getConnectionState()).toEqual({ status: 'disconnected', reason: 'bondLost' });
  expect(blePlxModule.connectToDevice).toHaveBeenCalledTimes(2);
});
