import { THERMOCOUPLE_TYPES, type ThermocouplesConfig } from '../Models/DeviceConfig';
import { CHANNEL_COUNT } from '../Models/LiveFrame';
import type { BlockCodec } from './BlockCodec';

export const thermocouplesCodec: BlockCodec<ThermocouplesConfig> = {
  format: { name: 'Thermocouples block', type: 0x11, byteCount: 5 },

  readFields: reader => ({
    tcType: reader.readEnum('tcType', THERMOCOUPLE_TYPES),
    channelsEnabled: reader.readFlags('channelsEnabled', CHANNEL_COUNT),
  }),

  writeFields(writer, { tcType, channelsEnabled }) {
    writer.writeEnum('tcType', THERMOCOUPLE_TYPES, tcType);
    writer.writeFlags('channelsEnabled', CHANNEL_COUNT, channelsEnabled);
  },
};
