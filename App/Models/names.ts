import type { NamesConfig } from './DeviceConfig';
import { CHANNEL_NUMBERS, type RelayId } from './LiveFrame';

export const MAX_NAME_LENGTH = 16;

export const DEFAULT_NAMES: NamesConfig = {
  channels: CHANNEL_NUMBERS.map(channelNumber => `Ch ${channelNumber}`),
  relays: {
    alarm: 'Alarm',
    trip: 'Trip',
    fan1: 'Fan 1',
    fan2: 'Fan 2',
    heater: 'Heater',
    spare1: 'Spare 1',
    spare2: 'Spare 2',
  },
};

function appendCustomName(defaultName: string, name: string): string {
  return name === defaultName ? defaultName : `${defaultName} ${name}`;
}

/** Returns the channel's number and custom name: "Ch 2 Top oil", or "Ch 2" without one. */
export function getChannelLabel(names: NamesConfig, channelNumber: number): string {
  const index = channelNumber - 1;
  return appendCustomName(DEFAULT_NAMES.channels[index], names.channels[index]);
}

/** Returns the relay's function and custom name: "Spare 1 Horn", or "Spare 1" without one. */
export function getRelayLabel(names: NamesConfig, relayId: RelayId): string {
  return appendCustomName(DEFAULT_NAMES.relays[relayId], names.relays[relayId]);
}
