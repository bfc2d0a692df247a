import fc from 'fast-check';

import { createChannelOver, createConfig } from '../../../dev/testing/config/createConfig';
import { VALID_CONFIG } from '../../../dev/testing/config/validConfigs';
import { decodeSection, encodeSection } from '../../Protocol/configCodec';
import { CONFIG_SECTIONS } from '../DeviceConfig';
import { validateSection } from './validateSection';

/** Validates `section` with `changes`, whose keys are paths within it. */
function findErrors(section, changes, { otherChanges = {}, unit = 'C' } = {}) {
  const entries = Object.entries(changes).map(([path, value]) => [`${section}.${path}`, value]);
  const config = createConfig({ ...otherChanges, ...Object.fromEntries(entries) });
  return validateSection(section, config, unit);
}

describe('ranges', () => {
  describe.each([
    ['thresholds', 'tripC', 250, 250.1, 'Trip must be from −40 to 250 °C'],
    ['thresholds', 'heaterOnC', -40, -40.1, 'Heater on must be from −40 to 250 °C'],
    ['thresholds', 'tripDb', 0.5, 0.4, 'Trip deadband must be from 0.5 to 20 °C'],
    ['thresholds', 'fanDb', 20, 20.1, 'Fan deadband must be from 0.5 to 20 °C'],
    ['outputs', 'analogOut.minC', -40, -40.1, 'Temperature at 4 mA must be from −40 to 250 °C'],
    ['outputs', 'analogOut.maxC', 250, 250.1, 'Temperature at 20 mA must be from −40 to 250 °C'],
    ['fansHeater', 'fan.exerciseHours', 0, -1, 'Exercise interval must be from 0 to 720 h'],
    ['fansHeater', 'fan.exerciseHours', 720, 721, 'Exercise interval must be from 0 to 720 h'],
    ['fansHeater', 'fan.currentFaultLowA', 0, -0.1, 'Fan low limit must be from 0 to 30 A'],
    [
      'fansHeater',
      'heater.currentFaultHighA',
      30,
      30.1,
      'Heater high limit must be from 0 to 30 A',
    ],
    ['modbus', 'address', 1, 0, 'Modbus address must be from 1 to 247'],
    ['modbus', 'address', 247, 248, 'Modbus address must be from 1 to 247'],
    ['thresholds', 'alarmC', 90.5, 90.55, 'Alarm can have only one decimal place'],
    ['modbus', 'address', 12, 12.5, 'Modbus address must be a whole number'],
  ])('%s.%s', (section, path, validValue, invalidValue, message) => {
    it(`accepts ${validValue}`, () => {
      expect(findErrors(section, { [path]: validValue })).toEqual({});
    });

    it(`rejects ${invalidValue}`, () => {
      expect(findErrors(section, { [path]: invalidValue })).toEqual({ [path]: message });
    });
  });

  it('states a temperature range in °F with the offset', () => {
    expect(findErrors('thresholds', { tripC: 251 }, { unit: 'F' }).tripC).toBe(
      'Trip must be from −40 to 482 °F',
    );
  });

  it('states a deadband range in °F without the offset', () => {
    expect(findErrors('thresholds', { fanDb: 21 }, { unit: 'F' }).fanDb).toBe(
      'Fan deadband must be from 0.9 to 36 °F',
    );
  });
});

describe('thresholds', () => {
  it.each([
    [{ tripC: 95 }, { tripC: 'Trip must be above alarm' }],
    [{ alarmC: 70 }, { alarmC: 'Alarm must be above fan on' }],
    [
      { heaterOnC: 70 },
      { fanOnC: 'Fan on must be above heater on', heaterOnC: 'Heater on must be below fan on' },
    ],
  ])('reports only the ordering error for %j', (changes, errors) => {
    expect(findErrors('thresholds', changes)).toEqual(errors);
  });

  describe.each([
    ['tripDb', { tripC: 105 }, 'Trip deadband must be less than the 10 °C gap to alarm'],
    ['alarmDb', { alarmC: 80 }, 'Alarm deadband must be less than the 10 °C gap to fan on'],
    ['fanDb', { heaterOnC: 60 }, 'Fan deadband must be less than the 10 °C gap to heater on'],
    ['heaterDb', { heaterOnC: 60 }, 'Heater deadband must be less than the 10 °C gap to fan on'],
  ])('%s', (path, setpoints, message) => {
    it('may be a tenth less than the gap', () => {
      expect(findErrors('thresholds', { ...setpoints, [path]: 9.9 })).toEqual({});
    });

    it('may not equal the gap', () => {
      expect(findErrors('thresholds', { ...setpoints, [path]: 10 })).toEqual({ [path]: message });
    });
  });

  it('compares in tenths, where floating point makes the gap seem larger', () => {
    // 95.7 - 95.1 is 0.6000000000000085.
    expect(findErrors('thresholds', { tripC: 95.7, alarmC: 95.1, tripDb: 0.6 })).toHaveProperty(
      'tripDb',
    );
  });

  it('skips the rules that read a setting which is out of range', () => {
    expect(Object.keys(findErrors('thresholds', { alarmC: 300 }))).toEqual(['alarmC']);
  });
});

describe('thermocouples', () => {
  const onlyFirstChannel = [true, ...Array(7).fill(false)];

  it('accepts one enabled channel', () => {
    expect(findErrors('thermocouples', { channelsEnabled: onlyFirstChannel })).toEqual({});
  });

  it('rejects no enabled channel', () => {
    const errors = findErrors('thermocouples', { channelsEnabled: Array(8).fill(false) });
    expect(Object.values(errors)).toEqual(['At least one channel must stay enabled']);
  });

  it('names every output that a disabled channel feeds', () => {
    const otherChanges = {
      'outputs.spareOutputs.1': createChannelOver(4, 90),
      'outputs.analogOut.sourceChannel': 4,
      'names.relays.spare2': 'Horn',
    };
    expect(findErrors('thermocouples', { 'channelsEnabled.3': false }, { otherChanges })).toEqual({
      'channelsEnabled.3':
        'Channel 4 feeds Spare 2 Horn and the 4–20 mA output, so it must stay enabled',
    });
  });
});

describe('outputs', () => {
  it('accepts a span of 10 °C', () => {
    expect(findErrors('outputs', { 'analogOut.minC': 6.4, 'analogOut.maxC': 16.4 })).toEqual({});
  });

  it('rejects a span of 9.9 °C', () => {
    expect(findErrors('outputs', { 'analogOut.maxC': 9.9 })).toEqual({
      'analogOut.maxC': 'Temperature at 20 mA must be at least 10 °C above that at 4 mA',
    });
  });

  it('states the minimum span as a difference in °F', () => {
    const errors = findErrors('outputs', { 'analogOut.maxC': 9.9 }, { unit: 'F' });
    expect(errors['analogOut.maxC']).toContain('at least 18 °F');
  });

  it('rejects a disabled channel as a source', () => {
    expect(findErrors('outputs', { 'analogOut.sourceChannel': 7 })).toEqual({
      'analogOut.sourceChannel':
        'Channel 7 is disabled in Thermocouples, so it cannot feed the 4–20 mA output',
    });
  });

  it('requires a channel and a set point for a spare that follows a channel', () => {
    expect(findErrors('outputs', { 'spareOutputs.0': createChannelOver(null, null) })).toEqual({
      'spareOutputs.0.channel': 'Choose the Spare 1 channel',
      'spareOutputs.0.setpointC': 'Spare 1 set point needs a value',
    });
  });

  it('rejects a set point for a spare with another source', () => {
    expect(findErrors('outputs', { 'spareOutputs.0.setpointC': 90 })).toEqual({
      'spareOutputs.0.setpointC': 'Spare 1 set point does not apply to this source',
    });
  });
});

describe.each([
  ['fan', 'Fan'],
  ['heater', 'Heater'],
])('%s current limits', (load, name) => {
  const findLimitErrors = (lowA, highA) =>
    findErrors('fansHeater', {
      [`${load}.currentFaultLowA`]: lowA,
      [`${load}.currentFaultHighA`]: highA,
    });

  it('may be a tenth apart', () => {
    expect(findLimitErrors(2, 2.1)).toEqual({});
  });

  it('may not be equal', () => {
    expect(Object.values(findLimitErrors(2, 2))).toEqual([
      `${name} high limit must be above the low limit`,
    ]);
  });
});

it('allows no parity with one stop bit', () => {
  expect(findErrors('modbus', { parity: 'none', stopBits: 1 })).toEqual({});
});

it('does not let an error in one section invalidate another', () => {
  expect(findErrors('modbus', {}, { otherChanges: { 'thresholds.tripC': 10 } })).toEqual({});
});

describe.each(CONFIG_SECTIONS)('any valid %s section', section => {
  it('has no errors', () => {
    fc.assert(
      fc.property(VALID_CONFIG, config => {
        expect(validateSection(section, config, 'C')).toEqual({});
      }),
    );
  });

  it('survives encoding and decoding', () => {
    fc.assert(
      fc.property(VALID_CONFIG, config => {
        expect(decodeSection(section, encodeSection(section, config[section]))).toEqual(
          config[section],
        );
      }),
    );
  });
});
