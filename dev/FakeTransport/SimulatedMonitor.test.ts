import fc from 'fast-check';

import { DEFAULT_CONFIG, SimulatedMonitor } from '.';

const HOUR_MS = 3_600_000;
const ONLY_CHANNEL_1 = { tcType: 'K', channelsEnabled: [true, ...Array(7).fill(false)] };
const NO_SPARE = DEFAULT_CONFIG.outputs.spareOutputs[1];

beforeEach(() => jest.useFakeTimers());

/** A monitor whose only enabled channel, channel 1, reads `tempC`. */
function createMonitor(tempC, config = {}) {
  return new SimulatedMonitor({
    config: { thermocouples: ONLY_CHANNEL_1, ...config },
    fixedTemperaturesC: { 1: tempC },
  });
}

function withFanSettings(changes) {
  const { fansHeater } = DEFAULT_CONFIG;
  return { fansHeater: { ...fansHeater, fan: { ...fansHeater.fan, ...changes } } };
}

function withFirstSpare(output) {
  return {
    outputs: { ...DEFAULT_CONFIG.outputs, spareOutputs: [{ ...NO_SPARE, ...output }, NO_SPARE] },
  };
}

function recordRelay(monitor, relayId, temperaturesC) {
  return temperaturesC.map(tempC => {
    monitor.setChannelTemperature(1, tempC);
    return monitor.readValues().relays[relayId];
  });
}

describe('threshold relays', () => {
  test.each([
    ['alarm', [94.9, 95, 90.1, 90, 94.9]],
    ['trip', [109.9, 110, 105.1, 105, 109.9]],
    ['fan1', [69.9, 70, 65.1, 65, 69.9]],
    ['heater', [5.1, 5, 7.9, 8, 5.1]],
  ])('%s switches on at the set point and off at the deadband', (relayId, temperaturesC) => {
    const states = recordRelay(createMonitor(40), relayId, temperaturesC);

    expect(states).toEqual([false, true, true, false, false]);
  });

  test('respond to a new set point at once', () => {
    const monitor = createMonitor(85);

    monitor.setSection('thresholds', { ...DEFAULT_CONFIG.thresholds, alarmC: 80 });

    expect(monitor.readValues().relays.alarm).toBe(true);
  });

  test('follow the hottest channel', () => {
    const monitor = new SimulatedMonitor({ fixedTemperaturesC: { 6: 111 } });

    expect(monitor.readValues().relays.trip).toBe(true);
  });

  test('ignore a disabled channel', () => {
    const monitor = new SimulatedMonitor({ fixedTemperaturesC: { 7: 111 } });

    expect(monitor.readValues().relays.trip).toBe(false);
  });

  test('ignore a faulted channel', () => {
    const monitor = new SimulatedMonitor({ fixedTemperaturesC: { 6: 111 } });

    monitor.setChannelFault(6, 'open');

    expect(monitor.readValues().relays.trip).toBe(false);
  });

  test('keep their state without any valid reading', () => {
    expect(recordRelay(createMonitor(40), 'alarm', [null, 100, null])).toEqual([false, true, true]);
  });
});

describe('spare outputs', () => {
  test.each([
    ['none', [false, false, false]],
    ['alarm', [false, true, true]],
    ['trip', [false, false, true]],
  ])('source %s at 80, 100 and 120 °C', (source, expected) => {
    const monitor = createMonitor(40, withFirstSpare({ source }));

    expect(recordRelay(monitor, 'spare1', [80, 100, 120])).toEqual(expected);
  });

  test('source channelOver is on while the reading is at or above the set point', () => {
    const output = { source: 'channelOver', channel: 1, setpointC: 60 };
    const monitor = createMonitor(40, withFirstSpare(output));

    const states = recordRelay(monitor, 'spare1', [59.9, 60, 59.9, 70, null]);

    expect(states).toEqual([false, true, false, true, false]);
  });

  test.each([
    ['no fault', {}, false],
    ['a sensor fault', { channelFaults: { 1: 'open' } }, true],
    ['a fault on a disabled channel', { channelFaults: { 2: 'open' } }, false],
    ['a fan fault', { fanFaults: [{ bank: 1, type: 'underCurrent' }] }, true],
    ['a device alert', { alertCodes: [3] }, true],
  ])('source fault with %s', (_case, conditions, expected) => {
    const monitor = createMonitor(40, withFirstSpare({ source: 'fault' }));

    monitor.setConditions(conditions);

    expect(monitor.readValues().relays.spare1).toBe(expected);
  });
});

describe('fans and heater', () => {
  test.each([
    [1, { fanCurrentA: 2.4, relays: { fan1: true, fan2: false } }],
    [2, { fanCurrentA: 4.8, relays: { fan1: true, fan2: true } }],
  ])('%i configured banks run', (banks, expected) => {
    expect(createMonitor(80, withFanSettings({ banks })).readValues()).toMatchObject(expected);
  });

  test.each([
    ['underCurrent', { currentFaultLowA: 2.5 }],
    ['overCurrent', { currentFaultHighA: 2.3 }],
  ])('a running bank outside its limits reports %s', (type, limits) => {
    const monitor = createMonitor(80, withFanSettings({ banks: 1, ...limits }));

    expect(monitor.readValues().fanFaults).toEqual([{ bank: 1, type }]);
  });

  test('stopped fans draw no current and report no fault', () => {
    expect(createMonitor(40).readValues()).toMatchObject({ fanCurrentA: 0, fanFaults: [] });
  });

  test.each([
    [2, [false, true, false]],
    [0, [false, false, false]],
  ])('exerciseHours %i, read before, during and after the third hour begins', (hours, expected) => {
    const monitor = createMonitor(40, withFanSettings({ exerciseHours: hours }));

    const states = [2 * HOUR_MS - 1_000, 1_000, 60_000].map(durationMs => {
      jest.advanceTimersByTime(durationMs);
      return monitor.readValues().relays.fan1;
    });

    expect(states).toEqual(expected);
  });

  test('a running heater below its low limit raises an alert', () => {
    const heater = { currentFaultLowA: 2, currentFaultHighA: 3 };
    const monitor = createMonitor(0, { fansHeater: { ...DEFAULT_CONFIG.fansHeater, heater } });

    expect(monitor.readValues()).toMatchObject({
      heaterCurrentA: 1.5,
      alerts: [{ source: 'heater', text: 'Under-current' }],
    });
  });
});

describe('channels', () => {
  test('a disabled channel has no reading, peak or fault', () => {
    const monitor = createMonitor(40);

    monitor.setChannelFault(2, 'shorted');

    expect(monitor.readValues().channels[1]).toEqual({
      index: 2,
      tempC: null,
      peakC: null,
      fault: 'none',
    });
  });

  test('a faulted channel keeps its peak', () => {
    const monitor = createMonitor(60);

    monitor.setChannelFault(1, 'open');

    expect(monitor.readValues().channels[0]).toMatchObject({ tempC: null, peakC: 60 });
  });

  test('a peak is recorded while nothing reads the monitor', () => {
    const monitor = new SimulatedMonitor();

    jest.advanceTimersByTime(120_000);

    const { tempC, peakC } = monitor.readValues().channels[1];
    expect(tempC).toBeLessThan(60);
    expect(peakC).toBeGreaterThan(87);
  });

  test('resetPeaks sets each peak to the current reading', () => {
    const monitor = createMonitor(90);
    monitor.setChannelTemperature(1, 50);

    monitor.resetPeaks();

    expect(monitor.readValues().channels[0].peakC).toBe(50);
  });
});

test('values depend on the elapsed time and not on when they were read', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(30_000), { maxLength: 10 }), intervalsMs => {
      const [readMonitor, unreadMonitor] = [new SimulatedMonitor(), new SimulatedMonitor()];
      for (const intervalMs of intervalsMs) {
        jest.advanceTimersByTime(intervalMs);
        readMonitor.readValues();
      }
      expect(readMonitor.readValues()).toEqual(unreadMonitor.readValues());
    }),
  );
});

test('setting the system clock back does not rewind the monitor', () => {
  const monitor = new SimulatedMonitor();
  jest.advanceTimersByTime(10_000);
  monitor.readValues();

  jest.setSystemTime(Date.now() - HOUR_MS);

  expect(monitor.getElapsedMs()).toBe(10_000);
});
