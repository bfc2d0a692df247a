import moment from 'moment';
import * as z from 'zod/mini';

import {
  BAUD_RATES,
  FAN_BANK_COUNTS,
  PARITIES,
  SPARE_SOURCES,
  STOP_BIT_COUNTS,
  THERMOCOUPLE_TYPES,
  type DeviceConfig,
} from '../DeviceConfig';
import type { DeviceInfo } from '../DeviceInfo';
import { CHANNEL_COUNT, CHANNEL_NUMBERS } from '../LiveFrame';

export const SETTINGS_FILE_FORMAT = 'coilwatch-settings';
export const SETTINGS_FILE_VERSION = 1;
export const MAX_SETTINGS_FILE_KB = 64;

// The schema checks structure and types. Ranges and rules are those of the Configuration forms.
// Objects are strict, so a misspelled setting is an error and is never ignored.

const SPARE_OUTPUT_SCHEMA = z.strictObject({
  source: z.enum(SPARE_SOURCES),
  channel: z.nullable(z.literal(CHANNEL_NUMBERS)),
  setpointC: z.nullable(z.number()),
});

const CURRENT_LIMITS_SHAPE = { currentFaultLowA: z.number(), currentFaultHighA: z.number() };

const SETTINGS_SCHEMA: z.ZodMiniType<DeviceConfig> = z.strictObject({
  thresholds: z.strictObject({
    tripC: z.number(),
    tripDb: z.number(),
    alarmC: z.number(),
    alarmDb: z.number(),
    fanOnC: z.number(),
    fanDb: z.number(),
    heaterOnC: z.number(),
    heaterDb: z.number(),
  }),
  thermocouples: z.strictObject({
    tcType: z.enum(THERMOCOUPLE_TYPES),
    channelsEnabled: z.array(z.boolean()).check(z.length(CHANNEL_COUNT)),
  }),
  outputs: z.strictObject({
    spareOutputs: z.tuple([SPARE_OUTPUT_SCHEMA, SPARE_OUTPUT_SCHEMA]),
    analogOut: z.strictObject({
      sourceChannel: z.literal(['max', ...CHANNEL_NUMBERS]),
      minC: z.number(),
      maxC: z.number(),
    }),
  }),
  fansHeater: z.strictObject({
    fan: z.strictObject({
      banks: z.literal(FAN_BANK_COUNTS),
      exerciseHours: z.number(),
      ...CURRENT_LIMITS_SHAPE,
    }),
    heater: z.strictObject(CURRENT_LIMITS_SHAPE),
  }),
  modbus: z.strictObject({
    address: z.number(),
    baud: z.literal(BAUD_RATES),
    parity: z.enum(PARITIES),
    stopBits: z.literal(STOP_BIT_COUNTS),
  }),
  names: z.strictObject({
    channels: z.array(z.string()).check(z.length(CHANNEL_COUNT)),
    relays: z.strictObject({
      alarm: z.string(),
      trip: z.string(),
      fan1: z.string(),
      fan2: z.string(),
      heater: z.string(),
      spare1: z.string(),
      spare2: z.string(),
    }),
  }),
});

const MONITOR_SCHEMA = z.object({
  name: z.string(),
  model: z.string(),
  serial: z.string(),
  firmware: z.string(),
});

export const SETTINGS_FILE_SCHEMA = z.object({
  format: z.literal(SETTINGS_FILE_FORMAT),
  version: z.literal(SETTINGS_FILE_VERSION),
  // The origin only labels the preview, so a missing or damaged one does not reject the settings.
  savedAt: z.catch(z.optional(z.iso.datetime({ offset: true })), undefined),
  monitor: z.catch(z.optional(MONITOR_SCHEMA), undefined),
  temperatureUnit: z.literal('C'),
  settings: SETTINGS_SCHEMA,
});

export type SettingsFile = z.infer<typeof SETTINGS_FILE_SCHEMA>;

interface SettingsSource {
  displayName: string;
  info: DeviceInfo;
  config: DeviceConfig;
  ts: number;
}

export function serializeSettingsFile({ displayName, info, config, ts }: SettingsSource): string {
  const file: SettingsFile = {
    format: SETTINGS_FILE_FORMAT,
    version: SETTINGS_FILE_VERSION,
    savedAt: moment(ts).format(),
    monitor: { name: displayName, model: info.model, serial: info.serial, firmware: info.firmware },
    temperatureUnit: 'C',
    settings: config,
  };
  // Parsing puts the keys in the schema's order, so the files of two monitors compare line by line.
  return `${JSON.stringify(SETTINGS_FILE_SCHEMA.parse(file), null, 2)}\n`;
}
