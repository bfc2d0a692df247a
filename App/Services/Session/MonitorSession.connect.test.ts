import { SimulatedMonitor } from '../../../dev/FakeTransport';
import { advanceTime, SessionFixture } from '../../../dev/testing/session/SessionFixture';
import { CONNECT_TIMEOUT_MS } from '../../Models/Connection';
import { selectDeviceConfig } from '../../Stores/Config/selectors';
import {
  selectDeviceInfo,
  selectDisplayName,
  selectHasSession,
  selectIsDemo,
  selectRssi,
} from '../../Stores/Connection/selectors';
import { selectKnownDevices } from '../../Stores/KnownDevices/selectors';
import { deviceRenamed } from '../../Stores/KnownDevices/slice';
import { selectLatestFrame } from '../../Stores/Live/selectors';
import { selectCurrentToast } from '../../Stores/Toast/selectors';
import { UNNAMED_MONITOR } from './ScanResults';
import { RSSI_INTERVAL_MS } from './watchRssi';

let monitor;
let otherMonitor;
let app;

beforeEach(async () => {
  jest.useFakeTimers();
  monitor = new SimulatedMonitor();
  otherMonitor = new SimulatedMonitor({ id: 'other-id', serial: 'SIM8-OTHER' });
  app = await SessionFixture.launch([monitor, otherMonitor]);
});

afterEach(() => jest.clearAllTimers());

describe('connecting', () => {
  test('passes through each step', async () => {
    await app.connectTo(monitor);

    expect(app.stateHistory.map(({ state }) => state.step ?? state.status)).toEqual([
      'connecting',
      'discovering',
      'readingConfig',
      'connected',
    ]);
  });

  test('reads the identity and all settings', async () => {
    await app.connectTo(monitor);

    expect(app.select(selectDeviceInfo)).toMatchObject(monitor.identity);
    expect(app.select(selectDeviceConfig)).toEqual(monitor.config);
  });

  test('remembers the monitor', async () => {
    await app.connectTo(monitor);

    expect(app.select(selectKnownDevices)).toMatchObject([
      { id: monitor.id, displayName: monitor.name, serial: monitor.identity.serial },
    ]);
  });

  test('does not remember a monitor whose settings cannot be read', async () => {
    monitor.failOperation({ operation: 'readConfig', section: 'names', errorCode: 'unknown' });

    await app.connectTo(monitor);

    expect(app.getState()).toEqual({ status: 'failed', reason: 'unknown' });
    expect(app.select(selectKnownDevices)).toEqual([]);
  });

  test('again keeps a custom name', async () => {
    await app.connectTo(monitor);
    app.store.dispatch(deviceRenamed({ id: monitor.id, displayName: 'Bay 2' }));
    app.session.disconnect();

    await app.connectTo(monitor);

    expect(app.select(selectDisplayName)).toBe('Bay 2');
  });

  test('again after a scan without a name keeps the remembered name', async () => {
    await app.connectTo(monitor);
    app.session.disconnect();

    app.session.connect({ id: monitor.id, advertisedName: UNNAMED_MONITOR });
    await advanceTime(1_000);

    expect(app.select(selectDisplayName)).toBe(monitor.name);
  });

  test('reads the signal strength at once and then periodically', async () => {
    await app.connectTo(monitor);
    expect(app.select(selectRssi)).toBe(monitor.rssi);

    monitor.rssi = -90;
    await advanceTime(RSSI_INTERVAL_MS);
    expect(app.select(selectRssi)).toBe(-90);
  });

  test('a failed read of the signal strength leaves the link up', async () => {
    monitor.failOperation({ operation: 'readRssi', errorCode: 'unknown' });

    await app.connectTo(monitor);

    expect([app.getState().status, app.select(selectRssi)]).toEqual(['connected', null]);
  });
});

describe('the connect timeout', () => {
  test('fails a monitor that is off after 15 s', async () => {
    monitor.powerOff();
    app.requestConnection(monitor);

    await advanceTime(CONNECT_TIMEOUT_MS - 1);
    expect(app.getState().status).toBe('connecting');

    await advanceTime(1);
    expect(app.getState()).toEqual({ status: 'failed', reason: 'timeout' });
  });

  test('covers connect, discovery and reads together', async () => {
    monitor.powerOff();
    app.requestConnection(monitor);
    await advanceTime(CONNECT_TIMEOUT_MS - 1_000);
    monitor.failOperation({ operation: 'readConfig', errorCode: 'timeout' });
    monitor.powerOn();

    await advanceTime(1_000);

    expect(app.getState()).toEqual({ status: 'failed', reason: 'timeout' });
    expect(monitor.counters).toMatchObject({ linkCount: 1, activeLinkCount: 0 });
  });

  test('leaves no attempt that connects when the monitor is powered on later', async () => {
    monitor.powerOff();
    app.requestConnection(monitor);
    await advanceTime(60_000);

    monitor.powerOn();
    await advanceTime(60_000);

    expect([app.getState().status, monitor.counters.linkCount]).toEqual(['failed', 0]);
  });

  test('fails a monitor that another phone holds, and Retry connects once it is free', async () => {
    monitor.flags.isHeldByAnotherPhone = true;
    app.requestConnection(monitor);
    await advanceTime(CONNECT_TIMEOUT_MS);
    expect(app.getState()).toEqual({ status: 'failed', reason: 'timeout' });

    monitor.flags.isHeldByAnotherPhone = false;
    app.session.reconnect();
    await advanceTime(1_000);
    expect(app.getState().status).toBe('connected');
  });
});

describe('a monitor that cannot be used', () => {
  test('with an unknown protocol version is released before its settings are read', async () => {
    monitor.protocolVersion = 99;

    await app.connectTo(monitor);

    expect(app.getState()).toEqual({ status: 'failed', reason: 'unsupportedProtocol' });
    expect(monitor.counters).toMatchObject({
      activeLinkCount: 0,
      countsByOperation: { readConfig: 0 },
    });
  });

  test('with an invalid block fails as invalid data', async () => {
    jest.spyOn(app.transport, 'readConfig').mockResolvedValue(Uint8Array.of(1, 2));

    await app.connectTo(monitor);

    expect(app.getState()).toEqual({ status: 'failed', reason: 'invalidData' });
  });

  test('with a lost bond fails with that reason', async () => {
    monitor.flags.pairingError = 'bondLost';

    await app.connectTo(monitor);

    expect(app.getState()).toEqual({ status: 'failed', reason: 'bondLost' });
  });
});

describe('overlapping requests', () => {
  test('a double tap starts one attempt', async () => {
    app.requestConnection(monitor);
    await advanceTime(50);
    await app.connectTo(monitor);

    expect(app.getState().status).toBe('connected');
    expect(app.transport.counters.connectAttemptCount).toBe(1);
  });

  test.each([0, 100, 170, 300])('Cancel after %i ms and another tap connects', async delayMs => {
    app.requestConnection(monitor);
    await advanceTime(delayMs);
    app.session.disconnect();

    await app.connectTo(monitor);

    expect([app.getState().status, monitor.counters.activeLinkCount]).toEqual(['connected', 1]);
  });

  test('a tap on the connected monitor keeps its link', async () => {
    await app.connectTo(monitor);

    await app.connectTo(monitor);

    expect(monitor.counters).toMatchObject({ linkCount: 1, activeLinkCount: 1 });
  });

  test('a tap on another monitor ends the link and clears the data of the first', async () => {
    await app.connectTo(monitor);

    app.requestConnection(otherMonitor);

    expect(monitor.counters.activeLinkCount).toBe(0);
    expect([app.select(selectHasSession), app.select(selectLatestFrame)]).toEqual([false, null]);
  });
});

describe('Disconnect', () => {
  beforeEach(async () => {
    await app.connectTo(monitor);
    app.session.disconnect();
    await advanceTime(60_000);
  });

  test('is followed by no attempt and no toast', () => {
    expect(app.transport.counters.connectAttemptCount).toBe(1);
    expect(app.select(selectCurrentToast)).toBeNull();
  });

  test('leaves the monitor remembered but not connected', () => {
    expect(app.select(selectKnownDevices)).toHaveLength(1);
    expect([app.getState().status, monitor.counters.activeLinkCount]).toEqual(['idle', 0]);
  });
});

describe('Forget', () => {
  test('ends the session of that monitor', async () => {
    await app.connectTo(monitor);

    app.session.forgetDevice(monitor.id);

    expect([app.getState().status, app.select(selectKnownDevices)]).toEqual(['idle', []]);
  });

  test('leaves the session of another monitor', async () => {
    await app.connectTo(otherMonitor);
    await app.connectTo(monitor);

    app.session.forgetDevice(otherMonitor.id);

    expect(app.getState().status).toBe('connected');
  });
});

describe('Bluetooth access', () => {
  test('a missing permission is requested first', async () => {
    await app.setPermission('required');

    await app.connectTo(monitor);

    expect([app.bluetoothAccess.promptCount, app.getState().status]).toEqual([1, 'connected']);
  });

  test('a refused permission fails the connection without an attempt', async () => {
    await app.setPermission('required');
    app.bluetoothAccess.promptAnswer = 'denied';

    await app.connectTo(monitor);

    expect(app.getState()).toEqual({ status: 'failed', reason: 'permissionDenied' });
    expect(app.transport.counters.connectAttemptCount).toBe(0);
  });

  test('the time spent in the prompt does not count toward the timeout', async () => {
    await app.setPermission('required');
    app.delayPromptAnswer(60_000);

    app.requestConnection(monitor);
    await advanceTime(61_000);

    expect(app.getState().status).toBe('connected');
  });

  test('Cancel during the prompt prevents the attempt', async () => {
    await app.setPermission('required');
    app.delayPromptAnswer(5_000);
    app.requestConnection(monitor);

    app.session.disconnect();
    await advanceTime(10_000);

    expect(app.transport.counters.connectAttemptCount).toBe(0);
  });

  test('Bluetooth that is off fails the connection at once', async () => {
    app.bluetoothAccess.setAdapterState('off');

    await app.connectTo(monitor);

    expect(app.getState()).toEqual({ status: 'failed', reason: 'bluetoothOff' });
  });
});

describe('Demo', () => {
  test('streams without Bluetooth, a permission or a prompt', async () => {
    app.bluetoothAccess.setAdapterState('off');
    await app.setPermission('required');

    await app.startDemo();

    expect([app.select(selectIsDemo), app.select(selectDisplayName)]).toEqual([
      true,
      'Demo monitor',
    ]);
    expect(app.select(selectLatestFrame)).not.toBeNull();
    expect(app.bluetoothAccess.promptCount).toBe(0);
  });

  test('is never remembered', async () => {
    await app.startDemo();

    expect(app.select(selectKnownDevices)).toEqual([]);
  });

  test('ends the link to a real monitor', async () => {
    await app.connectTo(monitor);

    await app.startDemo();

    expect(monitor.counters.activeLinkCount).toBe(0);
  });

  test('starts with the default settings each time', async () => {
    await app.startDemo();
    const { modbus } = app.select(selectDeviceConfig);
    app.session.writeSection('modbus', { ...modbus, address: 9 });
    await advanceTime(1_000);
    app.session.disconnect();

    await app.startDemo();

    expect(app.select(selectDeviceConfig).modbus).toEqual(modbus);
  });
});
