import { DEFAULT_CONFIG, OPERATION_LATENCY_MS } from '../../../dev/FakeTransport';
import { SaveFixture } from '../../../dev/testing/config/SaveFixture';
import { MODBUS, THRESHOLDS } from '../../Models/Config/configSettings';
import { draftsDiscarded } from '../../Stores/Drafts/actions';
import { selectSavingSection } from '../../Stores/Saves/selectors';

/** Longer than an operation timeout plus a reconnect. */
const RECOVERY_DURATION_MS = 40_000;

let app;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await SaveFixture.connect();
  app.enterText(THRESHOLDS.alarm.setpoint, '90');
});

const waitForRecovery = () => jest.advanceTimersByTimeAsync(RECOVERY_DURATION_MS);

describe.each([
  ['is down at the tap', () => app.monitor.dropLink()],
  [
    'drops during the re-read',
    () => app.monitor.failOperation({ operation: 'readConfig', errorCode: 'disconnected' }),
  ],
  [
    'drops during the last re-read',
    () =>
      app.monitor.failOperation({
        operation: 'readConfig',
        section: 'fansHeater',
        errorCode: 'disconnected',
      }),
  ],
  [
    'times out during the re-read',
    () => app.monitor.failOperation({ operation: 'readConfig', errorCode: 'timeout' }),
  ],
  [
    'answers the re-read with an error',
    () => app.monitor.failOperation({ operation: 'readConfig', errorCode: 'unknown' }),
  ],
])('when the link %s', (_title, breakLink) => {
  beforeEach(async () => {
    breakLink();
    await app.saveSection('thresholds');
    await waitForRecovery();
  });

  it('shows a toast', () => {
    expect(app.getToast().title).toBe('Thresholds not saved');
  });

  it('writes nothing, then or later', () => {
    expect(app.monitor.counters.writeCount).toBe(0);
  });

  it('keeps the draft', () => {
    expect(app.getDirtySections()).toEqual(['thresholds']);
  });

  it('unlocks the form', () => {
    expect(selectSavingSection(app.store.getState())).toBeNull();
  });
});

describe.each([
  ['before the write is applied', { operation: 'writeBlock' }, 'notApplied'],
  ['after the write is applied', { operation: 'writeBlock', isApplied: true }, 'verified'],
  [
    'between write and read-back',
    { operation: 'readConfig', section: 'thresholds', skipCount: 1 },
    'verified',
  ],
])('when the link is lost %s', (_title, failure, finalResult) => {
  async function saveWithFailure(errorCode) {
    app.monitor.failOperation({ ...failure, errorCode });
    await app.saveSection('thresholds');
  }

  it('reports the save as unconfirmed', async () => {
    await saveWithFailure('disconnected');
    expect(app.getReport('thresholds').result).toBe('unconfirmed');
  });

  it('keeps the draft while the result is unknown', async () => {
    await saveWithFailure('disconnected');
    expect(app.getDirtySections()).toEqual(['thresholds']);
  });

  it.each(['disconnected', 'timeout'])(
    `reports ${finalResult} after the reconnect (%s)`,
    async errorCode => {
      await saveWithFailure(errorCode);
      await waitForRecovery();
      expect(app.getReport('thresholds').result).toBe(finalResult);
    },
  );

  it.each(['disconnected', 'timeout'])('does not repeat the write (%s)', async errorCode => {
    await saveWithFailure(errorCode);
    await waitForRecovery();
    expect(app.monitor.counters.writeCount).toBe(1);
  });

  it('clears the draft only if the monitor has the change', async () => {
    await saveWithFailure('disconnected');
    await waitForRecovery();
    expect(app.getDirtySections()).toEqual(finalResult === 'verified' ? [] : ['thresholds']);
  });
});

describe('an unconfirmed save', () => {
  beforeEach(async () => {
    app.monitor.failOperation({
      operation: 'writeBlock',
      errorCode: 'disconnected',
      isApplied: true,
    });
    await app.saveSection('thresholds');
  });

  it('is resolved with a toast even if its draft was discarded', async () => {
    app.store.dispatch(draftsDiscarded(['thresholds']));
    await waitForRecovery();
    expect(app.getToast()).toMatchObject({ tone: 'success', title: 'Thresholds saved' });
  });

  it('is a mismatch if the monitor has neither the old nor the requested value', async () => {
    app.monitor.setSection('thresholds', { ...DEFAULT_CONFIG.thresholds, alarmC: 92 });
    await waitForRecovery();
    expect(app.getReport('thresholds').result).toBe('mismatch');
  });

  it('is not resolved against a monitor with another serial number', async () => {
    app.monitor.identity = { ...app.monitor.identity, serial: 'SIM8-00001' };
    await waitForRecovery();
    expect(app.getReport('thresholds')).toBeUndefined();
  });
});

/** Every 10 ms from the tap until after the six operations of the save. */
const SAVE_OFFSETS_MS = Array.from(
  { length: (7 * OPERATION_LATENCY_MS) / 10 },
  (_, index) => index * 10,
);

describe.each(SAVE_OFFSETS_MS)('%d ms into a save', offsetMs => {
  beforeEach(async () => {
    app.services.configSaver.saveSection('thresholds');
    await jest.advanceTimersByTimeAsync(offsetMs);
  });

  it('a drop gives at most one write, and success only if the monitor has the value', async () => {
    app.monitor.dropLink();
    await waitForRecovery();

    expect(app.monitor.counters.writeCount).toBeLessThanOrEqual(1);
    expect(app.getReport('thresholds')?.result === 'verified').toBe(
      app.monitor.config.thresholds.alarmC === 90,
    );
  });

  it('a switch to another monitor carries nothing over', async () => {
    await app.connectTo(app.otherMonitor);
    await waitForRecovery();

    expect(app.otherMonitor.counters.writeCount).toBe(0);
    expect(app.getReport('thresholds')).toBeUndefined();
    expect(app.getDirtySections()).toEqual([]);
  });
});

it('names the monitor to check when Disconnect interrupts a write', async () => {
  app.monitor.failOperation({ operation: 'writeBlock', errorCode: 'timeout' });
  app.enterText(MODBUS.address, '2');
  await app.saveSection('modbus');
  app.services.session.disconnect();
  await jest.advanceTimersByTimeAsync(0);

  expect(app.getToast()).toMatchObject({
    title: 'The change may have been applied',
    message: 'Connect to T2 again and check Modbus.',
  });
});
