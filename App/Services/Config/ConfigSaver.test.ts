import { DEFAULT_CONFIG } from '../../../dev/FakeTransport';
import { createConfig } from '../../../dev/testing/config/createConfig';
import { SaveFixture } from '../../../dev/testing/config/SaveFixture';
import {
  ANALOG_OUTPUT,
  CHANNEL_SWITCHES,
  MODBUS,
  THRESHOLDS,
} from '../../Models/Config/configSettings';
import { CONFIG_SECTIONS } from '../../Models/DeviceConfig';
import { FRAME_INTERVAL_MS } from '../../Models/LiveFrame';
import { draftLoaded } from '../../Stores/Drafts/actions';

const ALARM = THRESHOLDS.alarm.setpoint;

let app;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await SaveFixture.connect();
});

describe('a verified save', () => {
  const requestedConfig = createConfig({
    'thresholds.alarmC': 90,
    'thermocouples.channelsEnabled.5': false,
    'outputs.spareOutputs.0.source': 'trip',
    'fansHeater.fan.banks': 1,
    'modbus.address': 247,
    'names.channels.1': 'Top oil',
  });

  it.each(CONFIG_SECTIONS)('writes %s once and changes no other section', async section => {
    const value = requestedConfig[section];
    app.store.dispatch(draftLoaded({ section, savedValue: DEFAULT_CONFIG[section], value }));
    await app.saveSection(section);

    expect(app.monitor.config).toEqual({ ...DEFAULT_CONFIG, [section]: value });
    expect(app.monitor.counters.writeCount).toBe(1);
  });

  it('records the old, requested and actual values', async () => {
    app.enterText(MODBUS.address, '247');
    await app.saveSection('modbus');
    expect(app.getReport('modbus')).toMatchObject({
      result: 'verified',
      oldValue: { address: 1 },
      requestedValue: { address: 247 },
      actualValue: { address: 247 },
    });
  });

  it('clears only the draft of its own section', async () => {
    app.enterText(ALARM, '90');
    app.enterText(MODBUS.address, '247');
    await app.saveSection('modbus');
    expect(app.getDirtySections()).toEqual(['thresholds']);
  });

  it('is no longer reported after the next edit', async () => {
    app.enterText(MODBUS.address, '247');
    await app.saveSection('modbus');
    app.enterText(MODBUS.address, '24');
    expect(app.getReport('modbus')).toBeUndefined();
  });
});

it('writes once for a double tap', async () => {
  app.enterText(ALARM, '90');
  app.services.configSaver.saveSection('thresholds');
  await app.saveSection('thresholds');
  await jest.advanceTimersByTimeAsync(FRAME_INTERVAL_MS);
  expect(app.monitor.counters.writeCount).toBe(1);
});

it('writes the draft as it was at the tap', async () => {
  app.enterText(ALARM, '90');
  const save = app.saveSection('thresholds');
  app.enterText(ALARM, '92');
  await save;
  expect(app.monitor.config.thresholds.alarmC).toBe(90);
});

it.each(['', '120', '90.55'])('writes nothing for the invalid alarm %j', async text => {
  app.enterText(ALARM, text);
  await app.saveSection('thresholds');
  expect(app.monitor.counters.writeCount).toBe(0);
});

it('saves one section while another breaks a rule on the monitor', async () => {
  app = await SaveFixture.connect({ config: createConfig({ 'thresholds.tripDb': 30 }) });
  app.enterText(ANALOG_OUTPUT.max, '150');
  await app.saveSection('outputs');
  expect(app.getReport('outputs').result).toBe('verified');
});

describe('a read-back mismatch', () => {
  beforeEach(async () => {
    app.monitor.flags.hasReadBackMismatch = true;
    app.enterText(ALARM, '90');
    await app.saveSection('thresholds');
  });

  it('is reported with the actual value', () => {
    expect(app.getReport('thresholds')).toMatchObject({
      result: 'mismatch',
      actualValue: { alarmC: 95 },
    });
  });

  it('keeps the user’s value in the form', () => {
    expect(app.getResolvedDraft('thresholds').config.thresholds.alarmC).toBe(90);
  });

  it('does not prevent a second attempt', async () => {
    app.monitor.flags.hasReadBackMismatch = false;
    await app.saveSection('thresholds');
    expect(app.getReport('thresholds').result).toBe('verified');
  });
});

it('reports a write that needs pairing as rejected', async () => {
  app.monitor.flags.pairingError = 'authenticationRequired';
  app.enterText(ALARM, '90');
  await app.saveSection('thresholds');
  expect(app.getReport('thresholds')).toMatchObject({
    result: 'rejected',
    errorCode: 'authenticationRequired',
  });
});

describe('a change by another client', () => {
  async function saveThresholds() {
    await app.saveSection('thresholds');
    await jest.advanceTimersByTimeAsync(FRAME_INTERVAL_MS);
  }

  function changeThresholds(changes) {
    app.monitor.setSection('thresholds', { ...DEFAULT_CONFIG.thresholds, ...changes });
  }

  beforeEach(() => app.enterText(ALARM, '100'));

  it('prevents the write', async () => {
    changeThresholds({ tripC: 120 });
    await saveThresholds();
    expect(app.monitor.counters.writeCount).toBe(0);
  });

  it('is reported with the old and new values', async () => {
    changeThresholds({ tripC: 120 });
    await saveThresholds();
    expect(app.getReport('thresholds')).toMatchObject({
      result: 'conflict',
      oldValue: { tripC: 110 },
      actualValue: { tripC: 120 },
    });
  });

  it('is kept by the next save, under the user’s edit', async () => {
    changeThresholds({ tripC: 120, alarmC: 98 });
    await saveThresholds();
    await saveThresholds();
    expect(app.monitor.config.thresholds).toMatchObject({ tripC: 120, alarmC: 100 });
  });

  it('is validated with the user’s edit', async () => {
    changeThresholds({ tripC: 99, tripDb: 2 });
    await saveThresholds();
    expect(app.getResolvedDraft('thresholds').errors).toEqual({
      tripC: 'Trip must be above alarm',
    });
  });

  it('is a conflict even if a reconnect has already read it', async () => {
    changeThresholds({ tripC: 120 });
    app.monitor.dropLink();
    await jest.advanceTimersByTimeAsync(FRAME_INTERVAL_MS);
    await saveThresholds();
    expect(app.getReport('thresholds').result).toBe('conflict');
  });

  it('in Outputs stops a save that disables the channel now in use', async () => {
    app.editSetting(CHANNEL_SWITCHES[3], { value: false });
    app.monitor.setSection(
      'outputs',
      createConfig({ 'outputs.analogOut.sourceChannel': 4 }).outputs,
    );
    await app.saveSection('thermocouples');
    await jest.advanceTimersByTimeAsync(FRAME_INTERVAL_MS);

    expect(app.monitor.counters.writeCount).toBe(0);
    expect(app.getResolvedDraft('thermocouples').errors).toHaveProperty(['channelsEnabled.3']);
  });
});
