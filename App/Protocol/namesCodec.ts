import type { NamesConfig } from '../Models/DeviceConfig';
import { CHANNEL_COUNT, RELAY_IDS } from '../Models/LiveFrame';
import { DEFAULT_NAMES } from '../Models/names';
import type { BlockCodec } from './BlockCodec';
import type { MessageReader } from './MessageReader';
import { createRelayRecord } from './relayRecord';

export const namesCodec: BlockCodec<NamesConfig> = {
  format: { name: 'Names block', type: 0x15, byteCount: 243 },

  readFields: reader => ({
    channels: DEFAULT_NAMES.channels.map(defaultName => readName(reader, defaultName)),
    relays: createRelayRecord(
      RELAY_IDS.map(relayId => readName(reader, DEFAULT_NAMES.relays[relayId])),
    ),
  }),

  writeFields(writer, { channels, relays }) {
    writer.assertRepresentable('channel count', channels.length, channels.length === CHANNEL_COUNT);
    channels.forEach(name => writer.writeText('channel name', name));
    RELAY_IDS.forEach(relayId => writer.writeText('relay name', relays[relayId]));
  },
};

function readName(reader: MessageReader, defaultName: string): string {
  const name = reader.readText();
  return name.trim() === '' ? defaultName : name;
}
