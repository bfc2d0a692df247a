import {
  SPARE_SOURCES,
  type AnalogOutput,
  type OutputsConfig,
  type SpareOutput,
} from '../Models/DeviceConfig';
import { CHANNEL_NUMBERS } from '../Models/LiveFrame';
import type { BlockCodec } from './BlockCodec';
import type { MessageReader } from './MessageReader';
import type { MessageWriter } from './MessageWriter';

const SPARE_CHANNELS: readonly SpareOutput['channel'][] = [null, ...CHANNEL_NUMBERS];
const ANALOG_SOURCES: readonly AnalogOutput['sourceChannel'][] = ['max', ...CHANNEL_NUMBERS];

export const outputsCodec: BlockCodec<OutputsConfig> = {
  format: { name: 'Outputs block', type: 0x12, byteCount: 16 },

  readFields: reader => ({
    spareOutputs: [readSpareOutput(reader), readSpareOutput(reader)],
    analogOut: {
      sourceChannel: reader.readEnum('sourceChannel', ANALOG_SOURCES),
      minC: reader.readTemperature('minC'),
      maxC: reader.readTemperature('maxC'),
    },
  }),

  writeFields(writer, { spareOutputs, analogOut }) {
    writeSpareOutput(writer, spareOutputs[0]);
    writeSpareOutput(writer, spareOutputs[1]);
    writer.writeEnum('sourceChannel', ANALOG_SOURCES, analogOut.sourceChannel);
    writer.writeTemperature('minC', analogOut.minC);
    writer.writeTemperature('maxC', analogOut.maxC);
  },
};

function readSpareOutput(reader: MessageReader): SpareOutput {
  const source = reader.readEnum('source', SPARE_SOURCES);
  const channel = reader.readEnum('channel', SPARE_CHANNELS);
  const setpointC = reader.readOptionalTemperature();
  return source === 'channelOver'
    ? { source, channel, setpointC }
    : { source, channel: null, setpointC: null };
}

function writeSpareOutput(
  writer: MessageWriter,
  { source, channel, setpointC }: SpareOutput,
): void {
  const isConsistent = source === 'channelOver' || (channel === null && setpointC === null);
  writer.assertRepresentable(`source ${source}`, 'a channel or set point', isConsistent);
  writer.writeEnum('source', SPARE_SOURCES, source);
  writer.writeEnum('channel', SPARE_CHANNELS, channel);
  writer.writeOptionalTemperature('setpointC', setpointC);
}
