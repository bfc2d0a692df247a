import { FAN_BANK_COUNTS, type CurrentLimits, type FansHeaterConfig } from '../Models/DeviceConfig';
import type { BlockCodec } from './BlockCodec';
import type { MessageReader } from './MessageReader';
import type { MessageWriter } from './MessageWriter';

export const fansHeaterCodec: BlockCodec<FansHeaterConfig> = {
  format: { name: 'Fans and heater block', type: 0x13, byteCount: 14 },

  readFields: reader => ({
    fan: {
      banks: reader.readEnum('banks', FAN_BANK_COUNTS),
      exerciseHours: reader.readUint16(),
      ...readCurrentLimits(reader),
    },
    heater: readCurrentLimits(reader),
  }),

  writeFields(writer, { fan, heater }) {
    writer.writeEnum('banks', FAN_BANK_COUNTS, fan.banks);
    writer.writeUint16('exerciseHours', fan.exerciseHours);
    writeCurrentLimits(writer, fan);
    writeCurrentLimits(writer, heater);
  },
};

function readCurrentLimits(reader: MessageReader): CurrentLimits {
  return { currentFaultLowA: reader.readCurrent(), currentFaultHighA: reader.readCurrent() };
}

function writeCurrentLimits(writer: MessageWriter, limits: CurrentLimits): void {
  writer.writeCurrent('currentFaultLowA', limits.currentFaultLowA);
  writer.writeCurrent('currentFaultHighA', limits.currentFaultHighA);
}
