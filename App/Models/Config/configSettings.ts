import upperFirst from 'lodash/upperFirst';

import {
  BAUD_RATES,
  FAN_BANK_COUNTS,
  PARITIES,
  SPARE_SOURCES,
  STOP_BIT_COUNTS,
  THERMOCOUPLE_TYPES,
  type ConfigSection,
  type ModbusConfig,
  type SpareSource,
} from '../DeviceConfig';
import { CHANNEL_NUMBERS, RELAY_IDS } from '../LiveFrame';
import { DEFAULT_NAMES } from '../names';
import type { ChoiceSetting, ChoiceValue, NameSetting, NumberSetting, Setting } from './Setting';

// The one description of each setting, shared by forms, validation, diffs and the report.

type NumberFormat = Pick<NumberSetting, 'quantity' | 'fractionDigitCount' | 'min' | 'max'>;

const NUMBER_FORMATS = {
  temperature: { quantity: 'absolute', fractionDigitCount: 1, min: -40, max: 250 },
  deadband: { quantity: 'difference', fractionDigitCount: 1, min: 0.5, max: 20 },
  current: { quantity: 'current', fractionDigitCount: 1, min: 0, max: 30 },
  interval: { quantity: 'hours', fractionDigitCount: 0, min: 0, max: 720 },
  address: { quantity: 'dimensionless', fractionDigitCount: 0, min: 1, max: 247 },
} satisfies Record<string, NumberFormat>;

const SPARE_SOURCE_LABELS: Record<SpareSource, string> = {
  none: 'None',
  alarm: 'Alarm',
  trip: 'Trip',
  fault: 'Fault',
  channelOver: 'Channel over',
};

const PARITY_LABELS: Record<ModbusConfig['parity'], string> = {
  none: 'None',
  even: 'Even',
  odd: 'Odd',
};

function defineNumber(
  section: ConfigSection,
  path: string,
  label: string,
  formatName: keyof typeof NUMBER_FORMATS,
): NumberSetting {
  return { type: 'number', section, path, label, ...NUMBER_FORMATS[formatName] };
}

function defineChoice<Value extends ChoiceValue>(
  section: ConfigSection,
  path: string,
  label: string,
  values: readonly Value[],
  getOptionLabel: (value: Value) => string = String,
): ChoiceSetting {
  const options = values.map(value => ({ value, label: getOptionLabel(value) }));
  return { type: 'choice', section, path, label, options };
}

function defineName(path: string, label: string, defaultName: string): NameSetting {
  return { type: 'name', section: 'names', path, label, defaultName };
}

export interface ThresholdSettings {
  setpoint: NumberSetting;
  deadband: NumberSetting;
}

function defineThreshold(label: string, setpointPath: string, name: string): ThresholdSettings {
  return {
    setpoint: defineNumber('thresholds', setpointPath, label, 'temperature'),
    deadband: defineNumber('thresholds', `${name}Db`, `${upperFirst(name)} deadband`, 'deadband'),
  };
}

export const THRESHOLDS = {
  trip: defineThreshold('Trip', 'tripC', 'trip'),
  alarm: defineThreshold('Alarm', 'alarmC', 'alarm'),
  fan: defineThreshold('Fan on', 'fanOnC', 'fan'),
  heater: defineThreshold('Heater on', 'heaterOnC', 'heater'),
};

export const THERMOCOUPLE_TYPE = defineChoice(
  'thermocouples',
  'tcType',
  'Thermocouple type',
  THERMOCOUPLE_TYPES,
);

export const CHANNEL_SWITCHES = CHANNEL_NUMBERS.map(channelNumber =>
  defineChoice(
    'thermocouples',
    `channelsEnabled.${channelNumber - 1}`,
    `Channel ${channelNumber}`,
    [false, true],
    isEnabled => (isEnabled ? 'Enabled' : 'Disabled'),
  ),
);

function formatChannelOption(channel: number | 'max'): string {
  return channel === 'max' ? 'Hottest channel' : DEFAULT_NAMES.channels[channel - 1];
}

export interface SpareOutputSettings {
  relayId: 'spare1' | 'spare2';
  source: ChoiceSetting;
  channel: ChoiceSetting;
  setpoint: NumberSetting;
}

export const SPARE_OUTPUTS = (['spare1', 'spare2'] as const).map(
  (relayId, spareIndex): SpareOutputSettings => {
    const path = `spareOutputs.${spareIndex}`;
    const name = DEFAULT_NAMES.relays[relayId];
    const source = defineChoice(
      'outputs',
      `${path}.source`,
      `${name} source`,
      SPARE_SOURCES,
      value => SPARE_SOURCE_LABELS[value],
    );
    const channel = defineChoice(
      'outputs',
      `${path}.channel`,
      `${name} channel`,
      CHANNEL_NUMBERS,
      formatChannelOption,
    );
    const setpoint = defineNumber(
      'outputs',
      `${path}.setpointC`,
      `${name} set point`,
      'temperature',
    );
    const condition = { setting: source, value: 'channelOver' };
    return {
      relayId,
      source,
      channel: { ...channel, condition },
      setpoint: { ...setpoint, condition },
    };
  },
);

export const ANALOG_OUTPUT = {
  source: defineChoice(
    'outputs',
    'analogOut.sourceChannel',
    '4–20 mA source',
    ['max' as const, ...CHANNEL_NUMBERS],
    formatChannelOption,
  ),
  min: defineNumber('outputs', 'analogOut.minC', 'Temperature at 4 mA', 'temperature'),
  max: defineNumber('outputs', 'analogOut.maxC', 'Temperature at 20 mA', 'temperature'),
};

export const FAN_BANKS = defineChoice('fansHeater', 'fan.banks', 'Fan banks', FAN_BANK_COUNTS);

export const FAN_EXERCISE_INTERVAL = defineNumber(
  'fansHeater',
  'fan.exerciseHours',
  'Exercise interval',
  'interval',
);

export interface CurrentLimitSettings {
  low: NumberSetting;
  high: NumberSetting;
}

function defineCurrentLimits(load: 'fan' | 'heater'): CurrentLimitSettings {
  const name = upperFirst(load);
  return {
    low: defineNumber('fansHeater', `${load}.currentFaultLowA`, `${name} low limit`, 'current'),
    high: defineNumber('fansHeater', `${load}.currentFaultHighA`, `${name} high limit`, 'current'),
  };
}

export const CURRENT_LIMITS = {
  fan: defineCurrentLimits('fan'),
  heater: defineCurrentLimits('heater'),
};

export const MODBUS = {
  address: defineNumber('modbus', 'address', 'Modbus address', 'address'),
  baud: defineChoice('modbus', 'baud', 'Baud rate', BAUD_RATES),
  parity: defineChoice('modbus', 'parity', 'Parity', PARITIES, parity => PARITY_LABELS[parity]),
  stopBits: defineChoice('modbus', 'stopBits', 'Stop bits', STOP_BIT_COUNTS),
};

export const CHANNEL_NAMES = DEFAULT_NAMES.channels.map((defaultName, channelIndex) =>
  defineName(`channels.${channelIndex}`, `Channel ${channelIndex + 1} name`, defaultName),
);

export const RELAY_NAMES = RELAY_IDS.map(relayId => {
  const defaultName = DEFAULT_NAMES.relays[relayId];
  return defineName(`relays.${relayId}`, `${defaultName} name`, defaultName);
});

/** Every setting of each section, in display order. A condition precedes its dependents. */
export const SECTION_SETTINGS: Record<ConfigSection, readonly Setting[]> = {
  thresholds: Object.values(THRESHOLDS).flatMap(({ setpoint, deadband }) => [setpoint, deadband]),
  thermocouples: [THERMOCOUPLE_TYPE, ...CHANNEL_SWITCHES],
  outputs: [
    ...SPARE_OUTPUTS.flatMap(({ source, channel, setpoint }) => [source, channel, setpoint]),
    ...Object.values(ANALOG_OUTPUT),
  ],
  fansHeater: [
    FAN_BANKS,
    FAN_EXERCISE_INTERVAL,
    ...Object.values(CURRENT_LIMITS).flatMap(({ low, high }) => [low, high]),
  ],
  modbus: Object.values(MODBUS),
  names: [...CHANNEL_NAMES, ...RELAY_NAMES],
};
