import { formatList } from '../../Helpers/formatList';
import type { ConfigSection, DeviceConfig } from '../DeviceConfig';
import { CHANNEL_COUNT, CHANNEL_NUMBERS } from '../LiveFrame';
import { getRelayLabel } from '../names';
import { formatSetting, toTenths, UNIT_SYMBOLS, type TemperatureUnit } from '../temperature';
import {
  ANALOG_OUTPUT,
  CHANNEL_SWITCHES,
  CURRENT_LIMITS,
  SPARE_OUTPUTS,
  THRESHOLDS,
  type ThresholdSettings,
} from './configSettings';
import { getSettingValue, type NumberSetting, type Setting } from './Setting';

/** A broken rule that relates several settings. */
export interface RuleViolation {
  /** The setting that shows `message`. */
  setting: Setting;
  /** The other settings of the same section that the rule reads. */
  operands: Setting[];
  message: string;
}

const MIN_ANALOG_SPAN_C = 10;

function getTenths(setting: NumberSetting, config: DeviceConfig): number {
  return toTenths(Number(getSettingValue(setting, config[setting.section])));
}

function formatDifference(differenceC: number, unit: TemperatureUnit): string {
  return `${formatSetting(differenceC, unit, 'difference')} ${UNIT_SYMBOLS[unit]}`;
}

/** Each threshold with its neighbor on the side where its relay switches off. */
const ADJACENT_THRESHOLDS: [ThresholdSettings, 'above' | 'below', ThresholdSettings][] = [
  [THRESHOLDS.trip, 'above', THRESHOLDS.alarm],
  [THRESHOLDS.alarm, 'above', THRESHOLDS.fan],
  [THRESHOLDS.fan, 'above', THRESHOLDS.heater],
  [THRESHOLDS.heater, 'below', THRESHOLDS.fan],
];

function checkThresholds(config: DeviceConfig, unit: TemperatureUnit): RuleViolation[] {
  return ADJACENT_THRESHOLDS.flatMap(([{ setpoint, deadband }, side, { setpoint: neighbor }]) => {
    const differenceTenths = getTenths(setpoint, config) - getTenths(neighbor, config);
    const gapTenths = side === 'above' ? differenceTenths : -differenceTenths;
    const neighborName = neighbor.label.toLowerCase();
    if (gapTenths <= 0) {
      const message = `${setpoint.label} must be ${side} ${neighborName}`;
      return [{ setting: setpoint, operands: [neighbor], message }];
    }
    if (getTenths(deadband, config) >= gapTenths) {
      const gap = formatDifference(gapTenths / 10, unit);
      const message = `${deadband.label} must be less than the ${gap} gap to ${neighborName}`;
      return [{ setting: deadband, operands: [setpoint, neighbor], message }];
    }
    return [];
  });
}

/** The outputs that read one specific channel, each with the setting that selects it. */
function listChannelConsumers({
  outputs,
  names,
}: DeviceConfig): { setting: Setting; channelNumber: number; name: string }[] {
  const consumers = [
    ...SPARE_OUTPUTS.map(({ channel, relayId }) => ({
      setting: channel,
      name: getRelayLabel(names, relayId),
    })),
    { setting: ANALOG_OUTPUT.source, name: 'the 4–20 mA output' },
  ];
  return consumers.flatMap(consumer => {
    const channelNumber = getSettingValue(consumer.setting, outputs);
    return typeof channelNumber === 'number' ? [{ ...consumer, channelNumber }] : [];
  });
}

function checkThermocouples(config: DeviceConfig): RuleViolation[] {
  const { channelsEnabled } = config.thermocouples;
  if (!channelsEnabled.includes(true)) {
    // The last channel shows the message, which puts it directly below the list.
    const message = 'At least one channel must stay enabled';
    return [{ setting: CHANNEL_SWITCHES[CHANNEL_COUNT - 1], operands: [], message }];
  }
  const consumers = listChannelConsumers(config);
  return CHANNEL_NUMBERS.flatMap(channelNumber => {
    const outputNames = consumers
      .filter(consumer => consumer.channelNumber === channelNumber)
      .map(({ name }) => name);
    if (channelsEnabled[channelNumber - 1] || outputNames.length === 0) {
      return [];
    }
    const message = `Channel ${channelNumber} feeds ${formatList(outputNames)}, so it must stay enabled`;
    return [{ setting: CHANNEL_SWITCHES[channelNumber - 1], operands: [], message }];
  });
}

function checkOutputs(config: DeviceConfig, unit: TemperatureUnit): RuleViolation[] {
  const violations = listChannelConsumers(config)
    .filter(({ channelNumber }) => !config.thermocouples.channelsEnabled[channelNumber - 1])
    .map(({ setting, channelNumber, name }): RuleViolation => ({
      setting,
      operands: [],
      message: `Channel ${channelNumber} is disabled in Thermocouples, so it cannot feed ${name}`,
    }));
  const { min, max } = ANALOG_OUTPUT;
  if (getTenths(max, config) - getTenths(min, config) < toTenths(MIN_ANALOG_SPAN_C)) {
    const span = formatDifference(MIN_ANALOG_SPAN_C, unit);
    const message = `${max.label} must be at least ${span} above that at 4 mA`;
    violations.push({ setting: max, operands: [min], message });
  }
  return violations;
}

function checkFansHeater(config: DeviceConfig): RuleViolation[] {
  return Object.values(CURRENT_LIMITS)
    .filter(({ low, high }) => getTenths(low, config) >= getTenths(high, config))
    .map(({ low, high }) => ({
      setting: high,
      operands: [low],
      message: `${high.label} must be above the low limit`,
    }));
}

export function findRuleViolations(
  section: ConfigSection,
  config: DeviceConfig,
  unit: TemperatureUnit,
): RuleViolation[] {
  switch (section) {
    case 'thresholds':
      return checkThresholds(config, unit);
    case 'thermocouples':
      return checkThermocouples(config);
    case 'outputs':
      return checkOutputs(config, unit);
    case 'fansHeater':
      return checkFansHeater(config);
    case 'modbus':
    case 'names':
      return [];
  }
}
