import { SimulatedMonitor } from '../../../dev/FakeTransport';
import { advanceTime, SessionFixture } from '../../../dev/testing/session/SessionFixture';
import { selectAsFoundConfig, selectDeviceConfig } from '../../Stores/Config/selectors';
import { selectDeviceInfo, selectDisplayName } from '../../Stores/Connection/selectors';
import { deviceRenamed } from '../../Stores/KnownDevices/slice';
import {
  selectHasDataTimedOut,
  selectIsStale,
  selectLatestFrame,
} from '../../Stores/Live/selectors';
import { selectCurrentToast } from '../../Stores/Toast/selectors';
import { TransportError } from '../MonitorTransport';

/** Five delays and five connect timeouts. */
const SEQUENCE_DURATION_MS = 31_000 + 5 * 15_000;
/** The first delay and one successful attempt. */
const FIRST_ATTEMPT_DURATION_MS = 2_000;

let monitor;
let app;

beforeEach(async () => {
  jest.useFakeTimers();
  monitor = new SimulatedMonitor();
  app = await SessionFixture.launch([monitor]);
  await app.connectTo(monitor);
  app.stateHistory.length = 0;
});

afterEach(() => jest.clearAllTimers());

describe('a drop', () => {
  test('starts attempt 1 at once', () => {
    monitor.powerOff();

    expect(app.getState()).toEqual({ status: 'reconnecting', attempt: 1 });
  });

  test('is followed by attempts after 1, 2, 4, 8 and 16 s', async () => {
    const dropTime = Date.now();
    const attemptTimes = [];
    jest.spyOn(app.transport, 'connect').mockImplementation(async () => {
      attemptTimes.push(Date.now() - dropTime);
      throw new TransportError('unreachable', 'The monitor is off.');
    });

    monitor.powerOff();
    await advanceTime(SEQUENCE_DURATION_MS);

    expect(attemptTimes).toEqual([1_000, 3_000, 7_000, 15_000, 31_000]);
  });

  test('ends as disconnected after five attempts of 15 s', async () => {
    const dropTime = Date.now();

    monitor.powerOff();
    await advanceTime(2 * SEQUENCE_DURATION_MS);

    expect(app.stateHistory.map(({ state, time }) => [time - dropTime, state])).toEqual([
      [0, { status: 'reconnecting', attempt: 1 }],
      [16_000, { status: 'reconnecting', attempt: 2 }],
      [33_000, { status: 'reconnecting', attempt: 3 }],
      [52_000, { status: 'reconnecting', attempt: 4 }],
      [75_000, { status: 'reconnecting', attempt: 5 }],
      [SEQUENCE_DURATION_MS, { status: 'disconnected', reason: 'timeout' }],
    ]);
  });

  test('during an operation starts one sequence, not two', async () => {
    monitor.failOperation({ operation: 'readConfig', errorCode: 'disconnected' });

    app.session.readSection('modbus').catch(() => {});
    await advanceTime(FIRST_ATTEMPT_DURATION_MS);

    expect(app.stateHistory.map(({ state }) => state)).toEqual([
      { status: 'reconnecting', attempt: 1 },
      { status: 'connected' },
    ]);
  });

  test('during an attempt counts as one failed attempt', async () => {
    monitor.failOperation({ operation: 'discover', errorCode: 'disconnected' });

    monitor.dropLink();
    await advanceTime(FIRST_ATTEMPT_DURATION_MS);

    expect(app.getState()).toEqual({ status: 'reconnecting', attempt: 2 });
  });

  test('after a successful reconnect starts again from attempt 1', async () => {
    monitor.powerOff();
    await advanceTime(40_000);
    monitor.powerOn();
    await advanceTime(1_000);

    monitor.powerOff();

    expect(app.getState()).toEqual({ status: 'reconnecting', attempt: 1 });
  });

  test('keeps the last frame and marks it stale', () => {
    const frame = app.select(selectLatestFrame);

    monitor.powerOff();

    expect([app.select(selectLatestFrame), app.select(selectIsStale)]).toEqual([frame, true]);
  });

  test.each([500, 5_000])('and Disconnect %i ms later ends the sequence', async delayMs => {
    monitor.powerOff();
    await advanceTime(delayMs);

    app.session.disconnect();
    monitor.powerOn();
    await advanceTime(SEQUENCE_DURATION_MS);

    expect([app.getState().status, monitor.counters.linkCount]).toEqual(['idle', 1]);
  });
});

describe('a successful reconnect', () => {
  test('reads the settings again and keeps those found at the start', async () => {
    const asFoundModbus = monitor.config.modbus;
    monitor.dropLink();
    monitor.setSection('modbus', { ...asFoundModbus, address: 77 });

    await advanceTime(FIRST_ATTEMPT_DURATION_MS);

    expect(app.select(selectDeviceConfig).modbus.address).toBe(77);
    expect(app.select(selectAsFoundConfig).modbus).toEqual(asFoundModbus);
  });

  test('changes the link id, which is null in between', async () => {
    const firstLinkId = app.session.getLinkId();
    monitor.dropLink();
    expect(app.session.getLinkId()).toBeNull();

    await advanceTime(FIRST_ATTEMPT_DURATION_MS);

    expect([firstLinkId, null]).not.toContain(app.session.getLinkId());
  });

  test('keeps the earlier frame stale until a new one arrives', async () => {
    monitor.flags.hasStalledFrames = true;
    monitor.dropLink();
    await advanceTime(FIRST_ATTEMPT_DURATION_MS);
    expect([app.getState().status, app.select(selectIsStale)]).toEqual(['connected', true]);

    monitor.flags.hasStalledFrames = false;
    await advanceTime(2_000);
    expect(app.select(selectIsStale)).toBe(false);
  });

  test('reports no data timeout until the new link has been silent for 10 s', async () => {
    monitor.flags.hasStalledFrames = true;
    await advanceTime(10_000);
    monitor.dropLink();
    await advanceTime(FIRST_ATTEMPT_DURATION_MS);
    expect(app.select(selectHasDataTimedOut)).toBe(false);

    await advanceTime(10_000);
    expect(app.select(selectHasDataTimedOut)).toBe(true);
  });

  test('repeated five times leaves one subscription that delivers a frame once', async () => {
    for (let dropCount = 0; dropCount < 5; dropCount++) {
      monitor.dropLink();
      await advanceTime(FIRST_ATTEMPT_DURATION_MS);
    }
    app.frames.length = 0;

    await advanceTime(2_000);

    expect(monitor.counters).toMatchObject({ subscriptionCount: 6, activeSubscriptionCount: 1 });
    expect(app.frames).toHaveLength(1);
  });
});

describe('a reconnect that finds another serial number', () => {
  beforeEach(async () => {
    app.store.dispatch(deviceRenamed({ id: monitor.id, displayName: 'Bay 2' }));
    monitor.dropLink();
    monitor.identity = { ...monitor.identity, serial: 'SIM8-OTHER' };
    monitor.setSection('modbus', { ...monitor.config.modbus, address: 77 });
    monitor.flags.hasStalledFrames = true;
    await advanceTime(FIRST_ATTEMPT_DURATION_MS);
  });

  test('starts a new session', () => {
    expect(app.select(selectDeviceInfo).serial).toBe('SIM8-OTHER');
    expect(app.select(selectAsFoundConfig).modbus.address).toBe(77);
    expect(app.select(selectLatestFrame)).toBeNull();
  });

  test('does not show the name of the first monitor', () => {
    expect(app.select(selectDisplayName)).toBe('SIM8-OTHER');
  });

  test('does not take that name at a later reconnect either', async () => {
    monitor.dropLink();
    await advanceTime(FIRST_ATTEMPT_DURATION_MS);

    expect(app.select(selectDisplayName)).toBe('SIM8-OTHER');
  });

  test('tells the user', () => {
    expect(app.select(selectCurrentToast).title).toBe('Connected to a different monitor');
  });
});

describe('an error that retrying cannot fix stops the first attempt', () => {
  test.each([
    ['bondLost', () => (monitor.flags.pairingError = 'bondLost')],
    ['unsupportedProtocol', () => (monitor.protocolVersion = 99)],
    ['permissionDenied', () => app.setPermission('denied')],
    [
      'authenticationRequired',
      () => monitor.failOperation({ operation: 'readConfig', errorCode: 'authenticationRequired' }),
    ],
  ])('%s', async (reason, causeFailure) => {
    monitor.dropLink();
    await causeFailure();

    await advanceTime(SEQUENCE_DURATION_MS);

    expect(app.stateHistory.map(({ state }) => state)).toEqual([
      { status: 'reconnecting', attempt: 1 },
      { status: 'disconnected', reason },
    ]);
  });
});

describe('turning Bluetooth off', () => {
  test('and on again reconnects', async () => {
    app.bluetoothAccess.setAdapterState('off');
    await advanceTime(5_000);

    app.bluetoothAccess.setAdapterState('on');
    await advanceTime(3_000);

    expect(app.getState().status).toBe('connected');
  });

  test('ends as disconnected with that reason', async () => {
    app.bluetoothAccess.setAdapterState('off');

    await advanceTime(SEQUENCE_DURATION_MS);

    expect(app.getState()).toEqual({ status: 'disconnected', reason: 'bluetoothOff' });
  });
});

describe('Reconnect', () => {
  test.each([
    ['disconnected', SEQUENCE_DURATION_MS],
    ['reconnecting', 76_000],
  ])('while %s resumes the session without a delay', async (status, outageMs) => {
    const asFoundConfig = app.select(selectAsFoundConfig);
    monitor.powerOff();
    await advanceTime(outageMs);
    expect(app.getState().status).toBe(status);
    monitor.powerOn();

    app.session.reconnect();
    await advanceTime(500);

    expect(app.getState().status).toBe('connected');
    expect(app.select(selectAsFoundConfig)).toBe(asFoundConfig);
  });

  test('while the data is stale replaces the link', async () => {
    monitor.flags.hasStalledFrames = true;
    await advanceTime(10_000);

    app.session.reconnect();
    await advanceTime(500);

    expect(monitor.counters).toMatchObject({ linkCount: 2, activeLinkCount: 1 });
  });

  test('while the data is current keeps the link', async () => {
    app.session.reconnect();
    await advanceTime(500);

    expect(monitor.counters).toMatchObject({ linkCount: 1, activeLinkCount: 1 });
  });

  test('requests a permission that an automatic attempt does not', async () => {
    await app.setPermission('required');
    await advanceTime(FIRST_ATTEMPT_DURATION_MS);
    expect([app.getState().status, app.bluetoothAccess.promptCount]).toEqual(['disconnected', 0]);

    app.session.reconnect();
    await advanceTime(500);
    expect([app.getState().status, app.bluetoothAccess.promptCount]).toEqual(['connected', 1]);
  });

  test('also results from a tap on the disconnected monitor', async () => {
    const asFoundConfig = app.select(selectAsFoundConfig);
    monitor.powerOff();
    await advanceTime(SEQUENCE_DURATION_MS);
    monitor.powerOn();

    await app.connectTo(monitor);

    expect(app.getState().status).toBe('connected');
    expect(app.select(selectAsFoundConfig)).toBe(asFoundConfig);
  });
});
