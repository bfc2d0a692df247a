import type { ThresholdsConfig } from '../Models/DeviceConfig';
import type { BlockCodec } from './BlockCodec';

export const thresholdsCodec: BlockCodec<ThresholdsConfig> = {
  format: { name: 'Thresholds block', type: 0x10, byteCount: 19 },

  readFields: reader => ({
    alarmC: reader.readTemperature('alarmC'),
    tripC: reader.readTemperature('tripC'),
    fanOnC: reader.readTemperature('fanOnC'),
    heaterOnC: reader.readTemperature('heaterOnC'),
    alarmDb: reader.readTemperature('alarmDb'),
    tripDb: reader.readTemperature('tripDb'),
    fanDb: reader.readTemperature('fanDb'),
    heaterDb: reader.readTemperature('heaterDb'),
  }),

  writeFields(writer, thresholds) {
    writer.writeTemperature('alarmC', thresholds.alarmC);
    writer.writeTemperature('tripC', thresholds.tripC);
    writer.writeTemperature('fanOnC', thresholds.fanOnC);
    writer.writeTemperature('heaterOnC', thresholds.heaterOnC);
    writer.writeTemperature('alarmDb', thresholds.alarmDb);
    writer.writeTemperature('tripDb', thresholds.tripDb);
    writer.writeTemperature('fanDb', thresholds.fanDb);
    writer.writeTemperature('heaterDb', thresholds.heaterDb);
  },
};
