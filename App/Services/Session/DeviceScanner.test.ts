import { SimulatedMonitor } from '../../../dev/FakeTransport';
import { advanceTime, SessionFixture } from '../../../dev/testing/session/SessionFixture';
import { SCAN_DURATION_MS } from '../../Models/Bluetooth';
import { selectScannedDevices, selectScanProgress } from '../../Stores/Scan/selectors';

const UPDATE_DELAY_MS = 500;

let app;

const getProgress = () => app.select(selectScanProgress);
const listScannedDevices = () => app.select(selectScannedDevices);
const getIds = () => listScannedDevices().map(({ id }) => id);

function beginScan() {
  app.scanner.scan();
  return advanceTime(0);
}

function sendAdvertisement(deviceId, fields = {}) {
  const defaults = { localName: null, cachedName: null, rssi: -60 };
  app.transport.emitAdvertisement({ deviceId, ...defaults, ...fields });
}

beforeEach(async () => {
  jest.useFakeTimers();
  app = await SessionFixture.launch([]);
});

afterEach(() => jest.clearAllTimers());

describe('a scan', () => {
  beforeEach(beginScan);

  test('completes after 10 s', async () => {
    await advanceTime(SCAN_DURATION_MS - 1);
    expect(getProgress().status).toBe('scanning');

    await advanceTime(1);
    expect([getProgress().status, jest.getTimerCount()]).toEqual(['completed', 0]);
  });

  test('is not restarted by a second tap', async () => {
    await beginScan();

    expect(app.transport.counters.scanCount).toBe(1);
  });

  test('lists monitors strongest first, and those without a signal last', async () => {
    sendAdvertisement('unknown', { rssi: null });
    sendAdvertisement('weak', { rssi: -90 });
    sendAdvertisement('strong', { rssi: -40 });
    await advanceTime(UPDATE_DELAY_MS);

    expect(getIds()).toEqual(['strong', 'weak', 'unknown']);
  });

  test('includes a monitor that appears in its last moment', async () => {
    await advanceTime(SCAN_DURATION_MS - 1);
    sendAdvertisement('late');
    await advanceTime(1);

    expect(getIds()).toEqual(['late']);
  });

  test('removes the results of the previous scan', async () => {
    sendAdvertisement('A');
    await advanceTime(SCAN_DURATION_MS);

    await beginScan();

    expect(getIds()).toEqual([]);
  });

  test('updates the store twice a second, however many packets arrive', async () => {
    const dispatch = jest.spyOn(app.store, 'dispatch');

    for (let packetIndex = 0; packetIndex < 100; packetIndex++) {
      sendAdvertisement(`monitor ${packetIndex}`, { rssi: -packetIndex });
      await advanceTime(10);
    }

    expect(dispatch).toHaveBeenCalledTimes(2);
  });

  test('does not update the store for a new signal strength between the 2 s marks', async () => {
    sendAdvertisement('A', { rssi: -70 });
    await advanceTime(UPDATE_DELAY_MS);
    const dispatch = jest.spyOn(app.store, 'dispatch');

    sendAdvertisement('A', { rssi: -60 });
    await advanceTime(1_499);

    expect(dispatch).not.toHaveBeenCalled();
  });

  test('moves a row only at the next 2 s mark', async () => {
    sendAdvertisement('A', { rssi: -70 });
    sendAdvertisement('B', { rssi: -80 });
    await advanceTime(UPDATE_DELAY_MS);
    sendAdvertisement('B', { rssi: -50 });
    sendAdvertisement('C', { rssi: -40 });

    await advanceTime(1_499);
    expect(getIds()).toEqual(['A', 'B', 'C']);

    await advanceTime(1);
    expect(getIds()).toEqual(['C', 'B', 'A']);
  });

  test.each([
    ['the advertised name over the cached one', [{ localName: 'New', cachedName: 'Old' }], 'New'],
    [
      'the advertised name after a packet without one',
      [{ localName: 'New' }, { cachedName: 'Old' }],
      'New',
    ],
    ['the latest advertised name', [{ localName: 'Old' }, { localName: 'New' }], 'New'],
    ['the cached name if none is advertised', [{ cachedName: 'Old' }, {}], 'Old'],
    ['a fixed name if there is none', [{ localName: '' }], 'Unnamed monitor'],
  ])('shows %s', async (_description, packets, name) => {
    packets.forEach(packet => sendAdvertisement('A', packet));
    await advanceTime(UPDATE_DELAY_MS);

    expect(listScannedDevices()).toMatchObject([{ name }]);
  });

  test('keeps the signal and the position of a monitor whose RSSI is unavailable once', async () => {
    sendAdvertisement('near', { rssi: -40 });
    sendAdvertisement('distant', { rssi: -95 });
    sendAdvertisement('distant', { rssi: null });
    await advanceTime(SCAN_DURATION_MS);

    expect(listScannedDevices()).toMatchObject([{ id: 'near' }, { id: 'distant', rssi: -95 }]);
  });
});

describe('an interrupted scan', () => {
  test.each([
    ['Cancel', () => app.scanner.cancelScan()],
    ['the background', () => app.appLifecycle.setState('background')],
    ['a connection', () => app.requestConnection(new SimulatedMonitor())],
    ['Demo', () => app.session.startDemo()],
    ['an adapter reset', () => app.bluetoothAccess.setAdapterState('unknown')],
    ['Bluetooth turning off', () => app.bluetoothAccess.setAdapterState('off')],
  ])('by %s stops, keeps its results and is not completed', async (_cause, interruptScan) => {
    await beginScan();
    sendAdvertisement('A');
    await advanceTime(UPDATE_DELAY_MS);

    interruptScan();
    expect(app.transport.isScanning).toBe(false);

    await advanceTime(SCAN_DURATION_MS);
    expect([getProgress().status, getIds()]).toEqual(['idle', ['A']]);
  });

  test('does not end the scan that follows it', async () => {
    await beginScan();

    app.scanner.cancelScan();
    await beginScan();

    expect(getProgress().status).toBe('scanning');
  });
});

test('the background also stops a scan that the transport started', () => {
  app.transport.scan(2_000, jest.fn());

  app.appLifecycle.setState('background');

  expect(app.transport.isScanning).toBe(false);
});

test('a scan leaves an established link alone', async () => {
  const monitor = new SimulatedMonitor();
  app.transport.setMonitorsInRange([monitor]);
  await app.connectTo(monitor);

  await beginScan();
  await advanceTime(SCAN_DURATION_MS);

  expect([getProgress().status, app.getState().status]).toEqual(['completed', 'connected']);
});

describe('without the permission', () => {
  beforeEach(() => app.setPermission('required'));

  test('a scan starts after the prompt, although the prompt backgrounds the app', async () => {
    app.delayPromptAnswer(3_000);
    await beginScan();

    app.appLifecycle.setState('background');
    await advanceTime(2_999);
    app.appLifecycle.setState('foreground');
    await advanceTime(1);

    expect(getProgress().status).toBe('scanning');
  });

  test('a refusal starts no scan, and the next tap asks again', async () => {
    app.bluetoothAccess.promptAnswer = 'denied';

    await beginScan();
    await beginScan();

    expect([app.transport.counters.scanCount, app.bluetoothAccess.promptCount]).toEqual([0, 2]);
  });

  test('a scan that is cancelled during the prompt never starts', async () => {
    app.delayPromptAnswer(3_000);
    await beginScan();

    app.scanner.cancelScan();
    await advanceTime(3_000);

    expect(app.transport.counters.scanCount).toBe(0);
  });
});

describe('a scan error', () => {
  function failScan(errorCode) {
    app.transport.scanErrorCode = errorCode;
    return beginScan();
  }

  test.each(['scanThrottled', 'locationOff'])('%s is reported', async errorCode => {
    await failScan(errorCode);

    expect(getProgress()).toEqual({ status: 'failed', errorCode });
  });

  test('of throttling clears after 30 s', async () => {
    await failScan('scanThrottled');

    await advanceTime(29_999);
    expect(getProgress().status).toBe('failed');

    await advanceTime(1);
    expect(getProgress().status).toBe('idle');
  });

  test('is not cleared by the timer of an earlier throttling error', async () => {
    await failScan('scanThrottled');
    await failScan('locationOff');

    await advanceTime(30_000);

    expect(getProgress().status).toBe('failed');
  });

  test('clears on the return from the system settings', async () => {
    await failScan('locationOff');

    app.appLifecycle.setState('background');
    app.appLifecycle.setState('foreground');

    expect(getProgress().status).toBe('idle');
  });

  test('clears when the Bluetooth status changes', async () => {
    await failScan('unknown');

    app.bluetoothAccess.setAdapterState('off');

    expect(getProgress().status).toBe('idle');
  });
});
