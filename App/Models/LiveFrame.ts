export const CHANNEL_COUNT = 8;

/** Channel numbers as printed on the monitor's terminals. Arrays hold channel `n` at `n - 1`. */
export const CHANNEL_NUMBERS: readonly number[] = [1, 2, 3, 4, 5, 6, 7, 8];

export const RELAY_IDS = ['alarm', 'trip', 'fan1', 'fan2', 'heater', 'spare1', 'spare2'] as const;
export type RelayId = (typeof RELAY_IDS)[number];

export const CHANNEL_FAULTS = ['none', 'open', 'badConnection', 'shorted'] as const;
export type ChannelFault = (typeof CHANNEL_FAULTS)[number];

export const CHANNEL_FAULT_LABELS: Record<Exclude<ChannelFault, 'none'>, string> = {
  open: 'Open',
  badConnection: 'Bad connection',
  shorted: 'Shorted',
};

/** Nominal time between live frames, and the poll interval. */
export const FRAME_INTERVAL_MS = 2_000;

/** Data older than this is stale, and a longer interval between samples is an outage. */
export const STALE_TIMEOUT_MS = 10_000;

export interface ChannelReading {
  /** Channel number, 1 to 8. */
  index: number;
  /** Null when the channel is disabled, is faulted or has no reading. */
  tempC: number | null;
  peakC: number | null;
  fault: ChannelFault;
}

export interface FanFault {
  /** Fan bank, 1 or 2. */
  bank: number;
  type: 'overCurrent' | 'underCurrent';
}

export interface DeviceAlert {
  code: number;
  source: 'heater' | 'monitor';
  /** Short name such as "Under-current". For an unknown `code` it contains the number. */
  text: string;
}

/** The contents of one live message from the monitor. */
export interface LiveValues {
  channels: ChannelReading[];
  fanCurrentA: number;
  heaterCurrentA: number;
  boardTempC: number | null;
  relays: Record<RelayId, boolean>;
  fanFaults: FanFault[];
  alerts: DeviceAlert[];
}

export interface LiveFrame extends LiveValues {
  /** Session time of reception, in milliseconds since the Unix epoch. */
  ts: number;
}

export interface ChannelTemperature {
  index: number;
  tempC: number;
}

/** Returns the enabled channel with the highest valid reading, or null if there is none. */
export function findHottestChannel(
  channels: ChannelReading[],
  channelsEnabled: boolean[],
): ChannelTemperature | null {
  let hottest: ChannelTemperature | null = null;
  for (const { index, tempC } of channels) {
    if (channelsEnabled[index - 1] && tempC !== null && (!hottest || tempC > hottest.tempC)) {
      hottest = { index, tempC };
    }
  }
  return hottest;
}
