import { DEFAULT_CONFIG, SimulatedMonitor } from '../../../dev/FakeTransport';
import { advanceTime, SessionFixture } from '../../../dev/testing/session/SessionFixture';
import { selectDeviceConfig } from '../../Stores/Config/selectors';
import { selectLatestFrame } from '../../Stores/Live/selectors';
import { peakResetFinished } from '../../Stores/sessionActions';

const NEW_MODBUS = { ...DEFAULT_CONFIG.modbus, address: 42 };

let monitor;
let app;

/** Advances time until `promise` settles. */
async function waitForResult(promise) {
  let isSettled = false;
  Promise.allSettled([promise]).then(() => (isSettled = true));
  await advanceTime(0);
  while (!isSettled) {
    await jest.advanceTimersToNextTimerAsync();
  }
  return promise;
}

const writeModbus = () => waitForResult(app.session.writeSection('modbus', NEW_MODBUS));
const resetPeaks = () => waitForResult(app.session.resetPeaks());

beforeEach(async () => {
  jest.useFakeTimers();
  monitor = new SimulatedMonitor({ fixedTemperaturesC: { 1: 90 } });
  app = await SessionFixture.launch([monitor]);
  await app.connectTo(monitor);
});

afterEach(() => jest.clearAllTimers());

describe('readSection', () => {
  test('returns and stores the value that the monitor has now', async () => {
    monitor.setSection('modbus', NEW_MODBUS);

    expect(await waitForResult(app.session.readSection('modbus'))).toEqual(NEW_MODBUS);
    expect(app.select(selectDeviceConfig).modbus).toEqual(NEW_MODBUS);
  });

  test('rejects while the link is down', async () => {
    monitor.powerOff();

    await expect(app.session.readSection('modbus')).rejects.toMatchObject({ code: 'disconnected' });
  });

  test('discards a response that arrives in the session of another monitor', async () => {
    const lateResponse = await waitForResult(app.transport.readConfig('modbus'));
    jest
      .spyOn(app.transport, 'readConfig')
      .mockReturnValueOnce(new Promise(resolve => setTimeout(resolve, 5_000, lateResponse)));
    app.session.readSection('modbus').catch(() => {});
    const otherMonitor = new SimulatedMonitor({ id: 'other-id', config: { modbus: NEW_MODBUS } });
    app.transport.setMonitorsInRange([monitor, otherMonitor]);

    await app.connectTo(otherMonitor);
    await advanceTime(5_000);

    expect(app.select(selectDeviceConfig).modbus).toEqual(NEW_MODBUS);
  });
});

describe('writeSection', () => {
  test('writes once, then returns and stores the read-back', async () => {
    expect(await writeModbus()).toEqual({ status: 'readBack', value: NEW_MODBUS });
    expect(app.select(selectDeviceConfig).modbus).toEqual(NEW_MODBUS);
    expect(monitor.counters.writeCount).toBe(1);
  });

  test('returns the old value if the monitor ignores the write', async () => {
    monitor.flags.hasReadBackMismatch = true;

    expect(await writeModbus()).toEqual({ status: 'readBack', value: DEFAULT_CONFIG.modbus });
  });

  test('while reconnecting is not sent, then or later', async () => {
    monitor.dropLink();

    expect(await writeModbus()).toEqual({ status: 'notSent' });
    await advanceTime(60_000);
    expect([app.getState().status, monitor.counters.writeCount]).toEqual(['connected', 0]);
  });

  test('sends nothing if the value cannot be encoded', async () => {
    const write = app.session.writeSection('modbus', { ...NEW_MODBUS, baud: 300 });

    await expect(write).rejects.toMatchObject({ code: 'invalidValue' });
    expect(monitor.counters.writeCount).toBe(0);
  });

  test.each(['writeRejected', 'authenticationRequired'])(
    'that the monitor refuses with %s leaves the link up',
    async errorCode => {
      monitor.failOperation({ operation: 'writeBlock', errorCode });

      expect(await writeModbus()).toEqual({ status: 'rejected', errorCode });
      expect(app.getState().status).toBe('connected');
    },
  );

  describe.each([
    ['writeBlock', 'disconnected'],
    ['writeBlock', 'timeout'],
    ['writeBlock', 'unknown'],
    ['readConfig', 'disconnected'],
    ['readConfig', 'timeout'],
    ['readConfig', 'unknown'],
  ])('when %s fails with %s', (operation, errorCode) => {
    beforeEach(() => monitor.failOperation({ operation, errorCode, isApplied: true }));

    test('is unconfirmed and starts the reconnect sequence', async () => {
      expect(await writeModbus()).toEqual({ status: 'unconfirmed' });
      expect(app.getState()).toEqual({ status: 'reconnecting', attempt: 1 });
    });

    test('is not repeated, and the reconnect reads its result', async () => {
      await writeModbus();
      await advanceTime(60_000);

      expect(monitor.counters.writeCount).toBe(1);
      expect(app.select(selectDeviceConfig).modbus).toEqual(NEW_MODBUS);
    });
  });
});

describe('resetPeaks', () => {
  let dispatch;

  const getReports = () =>
    dispatch.mock.calls
      .flat()
      .filter(peakResetFinished.match)
      .map(({ payload }) => payload);

  beforeEach(() => {
    monitor.setChannelTemperature(1, 50);
    dispatch = jest.spyOn(app.store, 'dispatch');
  });

  test("is confirmed once the store has the monitor's new peaks", async () => {
    expect(await resetPeaks()).toBe('confirmed');
    expect(app.select(selectLatestFrame).channels[0].peakC).toBe(50);
  });

  test('reports the old and the new peaks', async () => {
    await resetPeaks();

    const [{ oldPeaksC, newPeaksC }] = getReports();
    expect([oldPeaksC[0], newPeaksC[0]]).toEqual([90, 50]);
  });

  test('called twice at once leaves one subscription', async () => {
    await waitForResult(Promise.all([app.session.resetPeaks(), app.session.resetPeaks()]));

    expect(monitor.counters.activeSubscriptionCount).toBe(1);
  });

  test('is refused without a command if the firmware does not support it', async () => {
    app.session.disconnect();
    monitor.identity = { ...monitor.identity, firmware: '1.9.9' };
    await app.connectTo(monitor);

    expect(await resetPeaks()).toBe('rejected');
    expect(monitor.counters.countsByOperation.resetPeaks).toBe(0);
  });

  test('is not sent while the link is down', async () => {
    monitor.powerOff();

    expect(await resetPeaks()).toBe('notSent');
  });

  test.each([
    ['rejected', 'resetPeaks', 'writeRejected'],
    ['unconfirmed', 'resetPeaks', 'disconnected'],
    ['unconfirmed', 'poll', 'unknown'],
  ])('is %s when %s fails with %s', async (result, operation, errorCode) => {
    monitor.failOperation({ operation, errorCode });

    expect(await resetPeaks()).toBe(result);
    expect(getReports()).toMatchObject([{ result, newPeaksC: null }]);
  });

  test('reports nothing after its session has ended', async () => {
    const reset = app.session.resetPeaks();

    app.session.disconnect();
    await reset;

    expect(getReports()).toEqual([]);
  });
});
