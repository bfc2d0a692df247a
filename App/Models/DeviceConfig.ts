import type { RelayId } from './LiveFrame';

export const THERMOCOUPLE_TYPES = ['J', 'K', 'T', 'E'] as const;
export const SPARE_SOURCES = ['none', 'alarm', 'trip', 'fault', 'channelOver'] as const;
export const BAUD_RATES = [9600, 19200, 38400] as const;
export const PARITIES = ['none', 'even', 'odd'] as const;
export const STOP_BIT_COUNTS = [1, 2] as const;
export const FAN_BANK_COUNTS = [1, 2] as const;

export type ThermocoupleType = (typeof THERMOCOUPLE_TYPES)[number];
export type SpareSource = (typeof SPARE_SOURCES)[number];

/** Set points (`…C`) and their deadbands (`…Db`), in °C with a resolution of 0.1. */
export interface ThresholdsConfig {
  alarmC: number;
  tripC: number;
  fanOnC: number;
  heaterOnC: number;
  alarmDb: number;
  tripDb: number;
  fanDb: number;
  heaterDb: number;
}

export interface ThermocouplesConfig {
  tcType: ThermocoupleType;
  channelsEnabled: boolean[];
}

export interface SpareOutput {
  source: SpareSource;
  /** Channel number, 1 to 8. Null unless `source` is `channelOver`. */
  channel: number | null;
  /** Null unless `source` is `channelOver`. */
  setpointC: number | null;
}

export interface AnalogOutput {
  /** Channel number, or `max` for the hottest enabled channel. */
  sourceChannel: number | 'max';
  minC: number;
  maxC: number;
}

export interface OutputsConfig {
  spareOutputs: [SpareOutput, SpareOutput];
  analogOut: AnalogOutput;
}

/** Limits in amperes, with a resolution of 0.1. */
export interface CurrentLimits {
  currentFaultLowA: number;
  currentFaultHighA: number;
}

export interface FansHeaterConfig {
  fan: CurrentLimits & { banks: (typeof FAN_BANK_COUNTS)[number]; exerciseHours: number };
  heater: CurrentLimits;
}

export interface ModbusConfig {
  address: number;
  baud: (typeof BAUD_RATES)[number];
  parity: (typeof PARITIES)[number];
  stopBits: (typeof STOP_BIT_COUNTS)[number];
}

/** A name is never blank: an unnamed channel or relay has its default name. */
export interface NamesConfig {
  channels: string[];
  /** A spare output shares its name with its relay. */
  relays: Record<RelayId, string>;
}

/** The monitor's settings. Each property is one Configuration section and one protocol block. */
export interface DeviceConfig {
  thresholds: ThresholdsConfig;
  thermocouples: ThermocouplesConfig;
  outputs: OutputsConfig;
  fansHeater: FansHeaterConfig;
  modbus: ModbusConfig;
  names: NamesConfig;
}

export type ConfigSection = keyof DeviceConfig;

/** A section and its value, discriminated by `section`. */
export type SectionValue<Section extends ConfigSection = ConfigSection> = {
  [Key in Section]: { section: Key; value: DeviceConfig[Key] };
}[Section];

export const CONFIG_SECTIONS: readonly ConfigSection[] = [
  'thresholds',
  'thermocouples',
  'outputs',
  'fansHeater',
  'modbus',
  'names',
];

export const SECTION_TITLES: Record<ConfigSection, string> = {
  thresholds: 'Thresholds',
  thermocouples: 'Thermocouples',
  outputs: 'Outputs',
  fansHeater: 'Fans & Heater',
  modbus: 'Modbus',
  names: 'Names',
};
