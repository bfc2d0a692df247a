import { DEFAULT_CONFIG } from '../../../dev/FakeTransport';
import { createConfig } from '../../../dev/testing/config/createConfig';
import { SaveFixture } from '../../../dev/testing/config/SaveFixture';
import {
  ANALOG_OUTPUT,
  CHANNEL_NAMES,
  CHANNEL_SWITCHES,
  CURRENT_LIMITS,
  FAN_EXERCISE_INTERVAL,
  MODBUS,
  SPARE_OUTPUTS,
  THERMOCOUPLE_TYPE,
  THRESHOLDS,
} from '../../Models/Config/configSettings';
import { FRAME_INTERVAL_MS, STALE_TIMEOUT_MS } from '../../Models/LiveFrame';

const ALARM = THRESHOLDS.alarm.setpoint;
const ALARM_ON = { type: 'relaySwitch', relayId: 'alarm', switchesOn: true };
const ALARM_OFF = { ...ALARM_ON, switchesOn: false };
const TRIP_ON = { ...ALARM_ON, relayId: 'trip' };

let app;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await SaveFixture.connect();
});

const waitForFrame = () => jest.advanceTimersByTimeAsync(FRAME_INTERVAL_MS);

function stallFrames() {
  app.monitor.flags.hasStalledFrames = true;
  return jest.advanceTimersByTimeAsync(STALE_TIMEOUT_MS);
}

async function saveValue(setting, value) {
  app.editSetting(setting, { value });
  await app.saveSection(setting.section);
}

describe('confirmation is requested', () => {
  it('when the alarm is lowered to the hottest reading', async () => {
    await saveValue(ALARM, 83.5);
    expect(app.getConfirmation().risks).toEqual([ALARM_ON]);
  });

  it('before anything is written', async () => {
    await saveValue(ALARM, 83.5);
    expect(app.monitor.counters.writeCount).toBe(0);
  });

  it('when disabling the hottest channel switches the alarm off', async () => {
    app = await SaveFixture.connect({ config: createConfig({ 'thresholds.alarmC': 80 }) });
    await saveValue(CHANNEL_SWITCHES[1], false);
    expect(app.getConfirmation().risks).toEqual([ALARM_OFF]);
  });

  it('when a spare output would switch on', async () => {
    app.monitor.setChannelFault(3, 'open');
    await waitForFrame();
    await saveValue(SPARE_OUTPUTS[1].source, 'fault');
    expect(app.getConfirmation().risks).toEqual([{ ...ALARM_ON, relayId: 'spare2' }]);
  });

  it('when a current limit would raise a fault that a spare follows', async () => {
    app = await SaveFixture.connect({
      config: createConfig({ 'outputs.spareOutputs.0.source': 'fault' }),
    });
    await saveValue(CURRENT_LIMITS.fan.high, 4);
    expect(app.getConfirmation().risks).toEqual([{ ...ALARM_ON, relayId: 'spare1' }]);
  });

  it('when the thermocouple type changes', async () => {
    await saveValue(THERMOCOUPLE_TYPE, 'J');
    expect(app.getConfirmation().risks).toEqual([{ type: 'thermocoupleType' }]);
  });

  it.each([
    ['thresholds', ALARM, 90],
    ['thermocouples', CHANNEL_SWITCHES[5], false],
    ['outputs', ANALOG_OUTPUT.max, 150],
  ])('for %s while data is stale', async (_section, setting, value) => {
    await stallFrames();
    await saveValue(setting, value);
    expect(app.getConfirmation().risks).toEqual([{ type: 'staleData' }]);
  });
});

describe('confirmation is not requested', () => {
  it('when the alarm stays a tenth above the hottest reading', async () => {
    await saveValue(ALARM, 83.6);
    expect(app.getReport('thresholds').result).toBe('verified');
  });

  it('when only the fans would switch', async () => {
    await saveValue(THRESHOLDS.fan.setpoint, 89);
    expect(app.getReport('thresholds').result).toBe('verified');
  });

  it('when the deadband holds an active alarm on', async () => {
    app = await SaveFixture.connect({ config: createConfig({ 'thresholds.alarmC': 80 }) });
    await saveValue(ALARM, 88.4);
    expect(app.getReport('thresholds').result).toBe('verified');
  });

  it.each([
    ['fansHeater', FAN_EXERCISE_INTERVAL, 24],
    ['modbus', MODBUS.address, 2],
    ['names', CHANNEL_NAMES[0], 'Core'],
  ])('for %s while data is stale', async (section, setting, value) => {
    await stallFrames();
    await saveValue(setting, value);
    expect(app.getReport(section).result).toBe('verified');
  });
});

describe('an open confirmation', () => {
  beforeEach(async () => {
    app.enterText(THRESHOLDS.trip.setpoint, '88');
    await saveValue(ALARM, 80);
  });

  it('writes once when it is accepted twice', async () => {
    const confirmation = app.getConfirmation();
    app.confirmSave(confirmation);
    await app.confirmSave(confirmation);
    await app.confirmSave(confirmation);
    expect(app.monitor.counters.writeCount).toBe(1);
  });

  it('is repeated if the readings now predict a trip as well', async () => {
    app.monitor.setChannelTemperature(2, 88);
    await waitForFrame();
    await app.confirmSave();

    expect(app.getConfirmation()).toMatchObject({ risks: [ALARM_ON, TRIP_ON], isRepeated: true });
    expect(app.monitor.counters.writeCount).toBe(0);
  });

  it('is repeated if data has become stale', async () => {
    await stallFrames();
    await app.confirmSave();
    expect(app.getConfirmation().risks).toEqual([{ type: 'staleData' }]);
  });

  it('is repeated if another client has made a spare follow the alarm', async () => {
    app.monitor.setSection(
      'outputs',
      createConfig({ 'outputs.spareOutputs.0.source': 'alarm' }).outputs,
    );
    await app.confirmSave();
    await waitForFrame();
    expect(app.getConfirmation().risks).toEqual([ALARM_ON, { ...ALARM_ON, relayId: 'spare1' }]);
  });

  it('is not repeated if the risk has passed', async () => {
    app.monitor.setChannelTemperature(2, 70);
    await waitForFrame();
    await app.confirmSave();
    expect(app.getReport('thresholds').result).toBe('verified');
  });

  it('writes nothing if another client has changed the block', async () => {
    app.monitor.setSection('thresholds', { ...DEFAULT_CONFIG.thresholds, fanOnC: 60 });
    await app.confirmSave();
    await waitForFrame();

    expect(app.getReport('thresholds').result).toBe('conflict');
    expect(app.monitor.counters.writeCount).toBe(0);
  });

  it('does not cover a value that was edited after it', async () => {
    app.enterText(ALARM, '79');
    await app.confirmSave();
    expect(app.monitor.counters.writeCount).toBe(0);
  });

  it('closes with a toast when the link drops', () => {
    app.monitor.dropLink();
    expect(app.getConfirmation()).toBeNull();
    expect(app.getToast().title).toBe('Thresholds not saved');
  });

  it('sends nothing when it is accepted after a drop and a reconnect', async () => {
    const confirmation = app.getConfirmation();
    app.monitor.dropLink();
    await waitForFrame();
    await app.confirmSave(confirmation);
    expect(app.monitor.counters.writeCount).toBe(0);
  });

  it('sends nothing to the next monitor', async () => {
    const confirmation = app.getConfirmation();
    await app.connectTo(app.otherMonitor);
    app.enterText(THRESHOLDS.trip.setpoint, '88');
    app.editSetting(ALARM, { value: 80 });
    await app.confirmSave(confirmation);
    expect(app.otherMonitor.counters.writeCount).toBe(0);
  });
});

describe('a save that follows another before the next frame', () => {
  beforeEach(async () => {
    await saveValue(ALARM, 80);
    app.monitor.flags.hasStalledFrames = true;
    await app.confirmSave();
    // The latest frame has the alarm off, so by that frame restoring 95 °C would switch nothing.
    await saveValue(ALARM, 95);
  });

  it('does not write on the strength of the older frame', () => {
    expect(app.monitor.counters.writeCount).toBe(1);
  });

  it('predicts from the next frame', async () => {
    app.monitor.flags.hasStalledFrames = false;
    await waitForFrame();
    expect(app.getConfirmation().risks).toEqual([ALARM_OFF]);
  });

  it('asks for confirmation if no frame arrives', async () => {
    await jest.advanceTimersByTimeAsync(STALE_TIMEOUT_MS);
    expect(app.getConfirmation().risks).toEqual([{ type: 'staleData' }]);
  });
});
