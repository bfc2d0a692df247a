// The behavior shared with BleTransport is in testing/ble/transportContract.test.ts.
import { encodeSection } from '../../App/Protocol/configCodec';
import { openLink, runUntilSettled, trackPromise } from '../testing/promiseHelpers';
import { DEFAULT_CONFIG, FakeTransport, SimulatedMonitor } from '.';

const NEW_MODBUS_BYTES = encodeSection('modbus', { ...DEFAULT_CONFIG.modbus, address: 9 });

let monitor, transport;

beforeEach(() => {
  jest.useFakeTimers();
  monitor = new SimulatedMonitor();
  transport = new FakeTransport([monitor]);
});

async function recordFrames(durationMs) {
  const frames = [];
  transport.subscribe(bytes => frames.push(bytes), jest.fn());
  await jest.advanceTimersByTimeAsync(durationMs);
  return frames;
}

describe.each([
  ['powered off', () => monitor.powerOff()],
  ['out of range', () => transport.setMonitorsInRange([])],
  ['held by another phone', () => (monitor.flags.isHeldByAnotherPhone = true)],
  ['linked to another transport', () => openLink(new FakeTransport([monitor]), monitor.id)],
])('a monitor that is %s', (_case, makeUnavailable) => {
  beforeEach(async () => {
    await makeUnavailable();
  });

  test('does not advertise', async () => {
    const onAdvertisement = jest.fn();

    await runUntilSettled(transport.scan(2_000, onAdvertisement));

    expect(onAdvertisement).not.toHaveBeenCalled();
  });

  test('leaves a connection attempt pending', async () => {
    const attempt = trackPromise(transport.connect(monitor.id));

    await jest.advanceTimersByTimeAsync(60_000);

    expect(attempt.status).toBe('pending');
  });
});

test('scanErrorCode fails a scan', async () => {
  transport.scanErrorCode = 'locationOff';

  await expect(transport.scan(1_000, jest.fn())).rejects.toMatchObject({ code: 'locationOff' });
});

test('a lost bond fails the connection', async () => {
  monitor.flags.pairingError = 'bondLost';

  await expect(openLink(transport, monitor.id)).rejects.toMatchObject({ code: 'bondLost' });
});

describe('with a link', () => {
  beforeEach(() => openLink(transport, monitor.id));

  test('the link drops when the monitor leaves the range', () => {
    const onDisconnect = jest.fn();
    transport.addDisconnectListener(onDisconnect);

    transport.setMonitorsInRange([]);

    expect(onDisconnect).toHaveBeenCalledTimes(1);
  });

  test('a drop leaves no timer', async () => {
    await recordFrames(100);
    trackPromise(transport.readRssi());

    monitor.dropLink();

    expect(jest.getTimerCount()).toBe(0);
  });

  test('a written block survives a power cycle', async () => {
    await runUntilSettled(transport.writeBlock('modbus', NEW_MODBUS_BYTES));
    monitor.powerOff();
    monitor.powerOn();
    await openLink(transport, monitor.id);

    expect(await runUntilSettled(transport.readConfig('modbus'))).toEqual(NEW_MODBUS_BYTES);
  });

  test('hasReadBackMismatch acknowledges a write without applying it', async () => {
    monitor.flags.hasReadBackMismatch = true;

    await runUntilSettled(transport.writeBlock('modbus', NEW_MODBUS_BYTES));

    expect(monitor.counters.writeCount).toBe(1);
    expect(monitor.config.modbus.address).toBe(1);
  });

  test.each([
    [false, 1],
    [true, 9],
  ])('a drop at a write with isApplied %s leaves address %i', async (isApplied, address) => {
    monitor.failOperation({ operation: 'writeBlock', errorCode: 'disconnected', isApplied });

    const write = runUntilSettled(transport.writeBlock('modbus', NEW_MODBUS_BYTES));

    await expect(write).rejects.toMatchObject({ code: 'disconnected' });
    expect(monitor.config.modbus.address).toBe(address);
  });

  test('a scheduled failure happens once, at the chosen section and occurrence', async () => {
    const failure = { operation: 'readConfig', section: 'names', skipCount: 1 };
    monitor.failOperation({ ...failure, errorCode: 'unknown' });

    const reads = ['names', 'modbus', 'names', 'names'].map(section =>
      trackPromise(transport.readConfig(section)),
    );
    await jest.advanceTimersByTimeAsync(1_000);

    expect(reads.map(read => read.status)).toEqual([
      'resolved',
      'resolved',
      'rejected',
      'resolved',
    ]);
  });

  test('firmware before 2.0.0 rejects a peak reset', async () => {
    monitor.identity.firmware = '1.4.2';

    await expect(runUntilSettled(transport.resetPeaks())).rejects.toMatchObject({
      code: 'incompatibleDevice',
    });
  });

  test('notificationIntervalMs sets the frame rate', async () => {
    monitor.flags.notificationIntervalMs = 500;

    expect(await recordFrames(10_000)).toHaveLength(1 + 20);
  });

  test('hasTruncatedNotifications shortens notifications and not reads', async () => {
    monitor.flags.hasTruncatedNotifications = true;

    expect((await recordFrames(100))[0]).toHaveLength(20);
    expect(await runUntilSettled(transport.poll())).toHaveLength(60);
  });

  test('hasSilentNotifications stops notifications and not reads', async () => {
    monitor.flags.hasSilentNotifications = true;

    expect(await recordFrames(10_000)).toEqual([]);
    expect(await runUntilSettled(transport.poll())).toHaveLength(60);
  });

  test('hasStalledFrames stops notifications and reads while the link stays up', async () => {
    monitor.flags.hasStalledFrames = true;

    expect(await recordFrames(10_000)).toEqual([]);
    await expect(runUntilSettled(transport.poll())).rejects.toMatchObject({ code: 'unknown' });
    expect(monitor.counters.activeLinkCount).toBe(1);
  });
});
