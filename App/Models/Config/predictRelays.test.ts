import fc from 'fast-check';
import pick from 'lodash/pick';

import { SimulatedMonitor } from '../../../dev/FakeTransport';
import { createChannelOver, createConfig } from '../../../dev/testing/config/createConfig';
import { createTenths, VALID_CONFIG } from '../../../dev/testing/config/validConfigs';
import { CHANNEL_FAULTS, CHANNEL_NUMBERS } from '../LiveFrame';
import { predictRelays, PROTECTIVE_RELAY_IDS } from './predictRelays';

const savedConfig = createConfig();

beforeEach(() => jest.useFakeTimers());

/** Channel 2 reads `tempC`; the other channels have no reading. */
function createValues(tempC, relays = {}) {
  const fixedTemperaturesC = Object.fromEntries(CHANNEL_NUMBERS.map(number => [number, null]));
  const values = new SimulatedMonitor({
    fixedTemperaturesC: { ...fixedTemperaturesC, 2: tempC },
  }).readValues();
  return { ...values, relays: { ...values.relays, alarm: false, trip: false, ...relays } };
}

describe.each([
  ['alarm', 95],
  ['trip', 110],
])('the %s relay', (relayId, setpointC) => {
  it.each([
    ['stays off a tenth below the set point', false, setpointC - 0.1, false],
    ['switches on at the set point', false, setpointC, true],
    ['stays on a tenth inside the deadband', true, setpointC - 4.9, true],
    ['switches off at the end of the deadband', true, setpointC - 5, false],
    ['stays on without a valid reading', true, null, true],
  ])('%s', (_title, isOn, tempC, expected) => {
    const values = createValues(tempC, { [relayId]: isOn });
    expect(predictRelays(savedConfig, savedConfig, values)[relayId]).toBe(expected);
  });
});

it.each([
  [89.9, false],
  [90, true],
])('predicts for %d °C that a spare with a set point of 90 °C is on: %s', (tempC, expected) => {
  const config = createConfig({ 'outputs.spareOutputs.0': createChannelOver(2, 90) });
  expect(predictRelays(savedConfig, config, createValues(tempC)).spare1).toBe(expected);
});

it('ignores a channel that the config disables', () => {
  const config = createConfig({ 'thermocouples.channelsEnabled.1': false });
  expect(predictRelays(savedConfig, config, createValues(120)).trip).toBe(false);
});

describe('a spare that follows faults, with fans that draw 4.8 A', () => {
  const faultSpare = { 'outputs.spareOutputs.0.source': 'fault' };

  function predictSpare(savedChanges, changes) {
    const config = createConfig({ ...faultSpare, ...savedChanges });
    const values = new SimulatedMonitor({ config, fixedTemperaturesC: { 2: 83.5 } }).readValues();
    return predictRelays(
      config,
      createConfig({ ...faultSpare, ...savedChanges, ...changes }),
      values,
    ).spare1;
  }

  it.each([
    [{ 'fansHeater.fan.currentFaultHighA': 4.8 }, false],
    [{ 'fansHeater.fan.currentFaultHighA': 4.7 }, true],
    [{ 'fansHeater.fan.currentFaultLowA': 4.8 }, false],
    [{ 'fansHeater.fan.currentFaultLowA': 4.9 }, true],
    [{ 'fansHeater.fan.currentFaultLowA': 3, 'fansHeater.fan.banks': 1 }, true],
  ])('with %j is on: %s', (changes, expected) => {
    expect(predictSpare({}, changes)).toBe(expected);
  });

  it('switches off when the save stops the faulty fans', () => {
    expect(
      predictSpare({ 'fansHeater.fan.currentFaultHighA': 4 }, { 'thresholds.fanOnC': 89 }),
    ).toBe(false);
  });
});

describe('against the simulator', () => {
  const createChannelList = item => fc.array(item, { minLength: 8, maxLength: 8 });
  const fault = fc.oneof(
    { weight: 12, arbitrary: fc.constant('none') },
    fc.constantFrom(...CHANNEL_FAULTS),
  );
  const conditions = fc.record({
    /** Two rounds of temperatures near the alarm set point leave relays inside their deadbands. */
    offsetRounds: fc.array(createChannelList(createTenths(-40, 25)), {
      minLength: 2,
      maxLength: 2,
    }),
    faults: createChannelList(fault),
  });

  function createMonitor(config, { offsetRounds, faults }) {
    const monitor = new SimulatedMonitor({ config });
    for (const offsets of offsetRounds) {
      const temperatures = offsets.map((offsetC, index) => [
        index + 1,
        Math.round((config.thresholds.alarmC + offsetC) * 10) / 10,
      ]);
      monitor.setConditions({ fixedTemperaturesC: Object.fromEntries(temperatures) });
    }
    faults.forEach((channelFault, index) => monitor.setChannelFault(index + 1, channelFault));
    return monitor;
  }

  /** A channel that a save enables has no reading yet, so only disabling can be predicted. */
  function createSectionValue(section, saved, other) {
    if (section !== 'thermocouples') {
      return other[section];
    }
    const channelsEnabled = saved.thermocouples.channelsEnabled.map(
      (isEnabled, index) => isEnabled && other.thermocouples.channelsEnabled[index],
    );
    return { ...saved.thermocouples, channelsEnabled };
  }

  /** A load that is off has no current reading from which to predict its fault. */
  function hasStartedFaultyLoad(before, after) {
    return (
      (!before.relays.fan1 && after.fanFaults.length > 0) ||
      (!before.relays.heater && after.alerts.length > 0)
    );
  }

  it.each(['thresholds', 'thermocouples', 'outputs', 'fansHeater'])(
    'predicts the states after a save of %s',
    section => {
      fc.assert(
        fc.property(VALID_CONFIG, VALID_CONFIG, conditions, (saved, other, monitorConditions) => {
          const monitor = createMonitor(saved, monitorConditions);
          const value = createSectionValue(section, saved, other);
          const before = monitor.readValues();
          const predicted = predictRelays(saved, { ...saved, [section]: value }, before);

          monitor.setSection(section, value);

          const after = monitor.readValues();
          fc.pre(!hasStartedFaultyLoad(before, after));
          expect(predicted).toEqual(pick(after.relays, PROTECTIVE_RELAY_IDS));
        }),
        { numRuns: 500 },
      );
    },
  );
});
