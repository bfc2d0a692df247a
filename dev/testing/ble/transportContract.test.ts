import { CONFIG_SECTIONS } from '../../../App/Models/DeviceConfig';
import { decodeSection, encodeSection } from '../../../App/Protocol/configCodec';
import { decodeDeviceInfo } from '../../../App/Protocol/deviceInfoCodec';
import { decodeLiveFrame } from '../../../App/Protocol/liveFrameCodec';
import { TransportError } from '../../../App/Services/MonitorTransport';
import { READ_TIMEOUT_MS, WRITE_TIMEOUT_MS } from '../../../App/Services/Native/BleOperationQueue';
import { DEFAULT_CONFIG, FakeTransport, SimulatedMonitor } from '../../FakeTransport';
import { openLink, runUntilSettled, trackPromise } from '../promiseHelpers';
import { PLATFORMS, setUpBluetooth } from '.';

const MONITOR_OPTIONS = [
  { id: 'first', serial: 'SIM8-1', rssi: -60, fixedTemperaturesC: { 1: 61.5 } },
  { id: 'second', serial: 'SIM8-2', rssi: -80 },
];
const NEW_MODBUS = { ...DEFAULT_CONFIG.modbus, address: 247 };
const NEW_MODBUS_BYTES = encodeSection('modbus', NEW_MODBUS);

function setUpFakeTransport() {
  const monitors = MONITOR_OPTIONS.map(options => new SimulatedMonitor(options));
  const transport = new FakeTransport(monitors);
  return { transport, monitors, phone: transport };
}

const IMPLEMENTATIONS = [
  ['FakeTransport', setUpFakeTransport],
  ...PLATFORMS.map(platform => [
    `BleTransport on ${platform}`,
    () => setUpBluetooth(platform, { monitors: MONITOR_OPTIONS }),
  ]),
];

function createRejection(code) {
  return { status: 'rejected', error: expect.objectContaining({ name: 'TransportError', code }) };
}

describe.each(IMPLEMENTATIONS)('%s', (_name, setUp) => {
  let transport, phone, monitor, otherMonitor, onDisconnect;

  beforeEach(() => {
    jest.useFakeTimers();
    ({
      transport,
      phone,
      monitors: [monitor, otherMonitor],
    } = setUp());
    onDisconnect = jest.fn();
    transport.addDisconnectListener(onDisconnect);
  });

  describe('scan', () => {
    test('reports the monitors in range and nothing else', async () => {
      const packets = new Map();

      await runUntilSettled(transport.scan(1_000, packet => packets.set(packet.deviceId, packet)));

      expect([...packets.values()]).toEqual([
        { deviceId: 'first', localName: 'SIM8-1', cachedName: null, rssi: -60 },
        { deviceId: 'second', localName: 'SIM8-2', cachedName: null, rssi: -80 },
      ]);
    });

    test('resolves after durationMs', async () => {
      const startTime = Date.now();

      await runUntilSettled(transport.scan(10_000, jest.fn()));

      expect(Date.now() - startTime).toBe(10_000);
    });

    test('resolves and reports nothing after cancelScan', async () => {
      const onAdvertisement = jest.fn();
      const scan = trackPromise(transport.scan(10_000, onAdvertisement));

      transport.cancelScan();
      await jest.advanceTimersByTimeAsync(2_000);

      expect(scan.status).toBe('resolved');
      expect(onAdvertisement).not.toHaveBeenCalled();
    });

    test('is replaced by a newer scan', async () => {
      const [onOldPacket, onNewPacket] = [jest.fn(), jest.fn()];
      const oldScan = trackPromise(transport.scan(10_000, onOldPacket));

      await runUntilSettled(transport.scan(1_000, onNewPacket));

      expect(oldScan.status).toBe('resolved');
      expect(onOldPacket).not.toHaveBeenCalled();
      expect(onNewPacket).toHaveBeenCalled();
    });

    test('rejects when Bluetooth is off', async () => {
      phone.setBluetoothOn(false);

      const scan = runUntilSettled(transport.scan(10_000, jest.fn()));

      await expect(scan).rejects.toMatchObject({ code: 'bluetoothOff' });
    });
  });

  describe('connect', () => {
    test('completes when a monitor that was off is powered on', async () => {
      monitor.powerOff();
      const attempt = trackPromise(transport.connect(monitor.id));
      await jest.advanceTimersByTimeAsync(5_000);
      expect(attempt.status).toBe('pending');

      monitor.powerOn();
      await jest.advanceTimersByTimeAsync(1_000);

      expect(attempt.status).toBe('resolved');
    });

    test.each([0, 50])('rejects and leaves no link when cancelled after %i ms', async delayMs => {
      const attempt = trackPromise(transport.connect(monitor.id));
      await jest.advanceTimersByTimeAsync(delayMs);

      transport.disconnect();
      await jest.advanceTimersByTimeAsync(20_000);

      expect(attempt).toEqual(createRejection('disconnected'));
      expect(monitor.counters.linkCount).toBe(0);
      expect(onDisconnect).not.toHaveBeenCalled();
    });

    test('replaces a pending attempt', async () => {
      const oldAttempt = trackPromise(transport.connect(monitor.id));

      await openLink(transport, otherMonitor.id);

      expect(oldAttempt).toEqual(createRejection('disconnected'));
      expect(monitor.counters.linkCount).toBe(0);
    });

    test('replaces an established link without reporting a drop', async () => {
      await openLink(transport, monitor.id);

      await openLink(transport, otherMonitor.id);

      expect(monitor.counters.activeLinkCount).toBe(0);
      expect(otherMonitor.counters.activeLinkCount).toBe(1);
      expect(onDisconnect).not.toHaveBeenCalled();
    });

    test('rejects when Bluetooth is off', async () => {
      phone.setBluetoothOn(false);

      const attempt = runUntilSettled(transport.connect(monitor.id));

      await expect(attempt).rejects.toMatchObject({ code: 'bluetoothOff' });
    });
  });

  test.each([false, true])('discover reports a monitor with isPollOnly %s', async isPollOnly => {
    monitor.flags.isPollOnly = isPollOnly;
    await runUntilSettled(transport.connect(monitor.id));

    expect(await runUntilSettled(transport.discover())).toEqual({
      supportsNotifications: !isPollOnly,
    });
  });

  test('a read before discover rejects', async () => {
    await runUntilSettled(transport.connect(monitor.id));

    await expect(runUntilSettled(transport.poll())).rejects.toBeInstanceOf(TransportError);
  });

  test('a write without a link rejects and is not sent later', async () => {
    const write = trackPromise(transport.writeBlock('modbus', NEW_MODBUS_BYTES));

    await openLink(transport, monitor.id);

    expect(write).toEqual(createRejection('disconnected'));
    expect(monitor.counters.writeCount).toBe(0);
  });

  test('disconnect without a link resolves', async () => {
    await expect(transport.disconnect()).resolves.toBeUndefined();
  });

  describe('with a link', () => {
    beforeEach(() => openLink(transport, monitor.id));

    test('reads the device info', async () => {
      const bytes = await runUntilSettled(transport.readDeviceInfo());

      expect(decodeDeviceInfo(bytes).serial).toBe('SIM8-1');
    });

    test.each(CONFIG_SECTIONS)('reads the %s block', async section => {
      const bytes = await runUntilSettled(transport.readConfig(section));

      expect(decodeSection(section, bytes)).toEqual(DEFAULT_CONFIG[section]);
    });

    test('polls a live frame', async () => {
      const bytes = await runUntilSettled(transport.poll());

      expect(decodeLiveFrame(bytes).channels[0].tempC).toBe(61.5);
    });

    test.each([-71, null])('reads a signal strength of %s', async rssi => {
      monitor.rssi = rssi;

      expect(await runUntilSettled(transport.readRssi())).toBe(rssi);
    });

    test('resets the peaks', async () => {
      monitor.setChannelTemperature(1, 50);

      await runUntilSettled(transport.resetPeaks());

      expect(monitor.readValues().channels[0].peakC).toBe(50);
    });

    test('runs overlapping operations in the order of the calls', async () => {
      const results = await runUntilSettled(
        Promise.all([
          transport.readConfig('modbus'),
          transport.writeBlock('modbus', NEW_MODBUS_BYTES),
          transport.readConfig('modbus'),
        ]),
      );

      expect(decodeSection('modbus', results[0]).address).toBe(1);
      expect(decodeSection('modbus', results[2]).address).toBe(247);
    });

    test('rejects a malformed block', async () => {
      const write = runUntilSettled(transport.writeBlock('thresholds', NEW_MODBUS_BYTES));

      await expect(write).rejects.toMatchObject({ code: 'writeRejected' });
    });

    test('rejects a write that needs pairing', async () => {
      monitor.flags.pairingError = 'authenticationRequired';

      const write = runUntilSettled(transport.writeBlock('modbus', NEW_MODBUS_BYTES));

      await expect(write).rejects.toMatchObject({ code: 'authenticationRequired' });
    });

    test('continues after a failed operation', async () => {
      monitor.failOperation({ operation: 'poll', errorCode: 'unknown' });
      const failedPoll = trackPromise(transport.poll());

      expect(await runUntilSettled(transport.readRssi())).toBe(-60);
      expect(failedPoll).toEqual(createRejection('unknown'));
    });

    test.each([
      ['poll', READ_TIMEOUT_MS, []],
      ['writeBlock', WRITE_TIMEOUT_MS, ['modbus', NEW_MODBUS_BYTES]],
    ])('an unanswered %s times out after %i ms', async (operation, timeoutMs, args) => {
      monitor.failOperation({ operation, errorCode: 'timeout' });
      const request = trackPromise(transport[operation](...args));

      await jest.advanceTimersByTimeAsync(timeoutMs - 1);
      expect(request.status).toBe('pending');
      await jest.advanceTimersByTimeAsync(1);

      expect(request).toEqual(createRejection('timeout'));
    });

    test.each(['timeout', 'disconnected'])(
      'a write that waits behind an operation that fails with %s is never sent',
      async errorCode => {
        monitor.failOperation({ operation: 'poll', errorCode });
        trackPromise(transport.poll());
        const write = trackPromise(transport.writeBlock('modbus', NEW_MODBUS_BYTES));
        await jest.advanceTimersByTimeAsync(READ_TIMEOUT_MS);

        await openLink(transport, monitor.id);

        expect(write).toEqual(createRejection(errorCode));
        expect(monitor.counters.writeCount).toBe(0);
      },
    );

    test('disconnect rejects a pending operation', async () => {
      const poll = trackPromise(transport.poll());

      await runUntilSettled(transport.disconnect());

      expect(poll).toEqual(createRejection('disconnected'));
    });

    test('a removed disconnect listener is not called', async () => {
      const listener = jest.fn();
      transport.addDisconnectListener(listener)();

      monitor.dropLink();
      await jest.advanceTimersByTimeAsync(100);

      expect(listener).not.toHaveBeenCalled();
    });

    describe('and a subscription', () => {
      let onFrame, onError, unsubscribe;

      beforeEach(() => {
        [onFrame, onError] = [jest.fn(), jest.fn()];
        unsubscribe = transport.subscribe(onFrame, onError);
      });

      test('delivers a complete frame every 2 s', async () => {
        await jest.advanceTimersByTimeAsync(100);
        onFrame.mockClear();

        await jest.advanceTimersByTimeAsync(10_000);

        const temperatures = onFrame.mock.calls.map(
          ([bytes]) => decodeLiveFrame(bytes).channels[0].tempC,
        );
        expect(temperatures).toEqual(Array(5).fill(61.5));
      });

      test('calls nothing after unsubscribing', async () => {
        await jest.advanceTimersByTimeAsync(25);

        unsubscribe();
        await jest.advanceTimersByTimeAsync(5_000);

        expect(onFrame).not.toHaveBeenCalled();
        expect(onError).not.toHaveBeenCalled();
        expect(onDisconnect).not.toHaveBeenCalled();
      });

      test('reports failed notifications once and keeps the link', async () => {
        monitor.flags.hasFailingSubscription = true;

        await jest.advanceTimersByTimeAsync(5_000);

        expect(onError.mock.calls).toEqual([
          [expect.objectContaining({ code: 'notificationsFailed' })],
        ]);
        expect(monitor.counters.activeLinkCount).toBe(1);
      });

      test.each([
        ['a power loss', () => monitor.powerOff()],
        ['turning Bluetooth off', () => phone.setBluetoothOn(false)],
      ])('reports %s as one drop and no subscription error', async (_cause, endLink) => {
        endLink();
        await jest.advanceTimersByTimeAsync(5_000);

        expect(onDisconnect).toHaveBeenCalledTimes(1);
        expect(onError).not.toHaveBeenCalled();
      });

      test('disconnect reports neither a drop nor an error', async () => {
        transport.disconnect();
        await jest.advanceTimersByTimeAsync(5_000);

        expect(onDisconnect).not.toHaveBeenCalled();
        expect(onError).not.toHaveBeenCalled();
      });

      test('disconnect leaves no link, subscription or timer', async () => {
        transport.disconnect();
        await jest.advanceTimersByTimeAsync(100);

        expect(monitor.counters).toMatchObject({ activeLinkCount: 0, activeSubscriptionCount: 0 });
        expect(jest.getTimerCount()).toBe(0);
      });
    });
  });
});
