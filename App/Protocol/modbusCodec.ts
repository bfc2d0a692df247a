import { BAUD_RATES, PARITIES, STOP_BIT_COUNTS, type ModbusConfig } from '../Models/DeviceConfig';
import type { BlockCodec } from './BlockCodec';

export const modbusCodec: BlockCodec<ModbusConfig> = {
  format: { name: 'Modbus block', type: 0x14, byteCount: 7 },

  readFields: reader => ({
    address: reader.readUint8(),
    baud: reader.readEnum('baud', BAUD_RATES),
    parity: reader.readEnum('parity', PARITIES),
    stopBits: reader.readEnum('stopBits', STOP_BIT_COUNTS),
  }),

  writeFields(writer, { address, baud, parity, stopBits }) {
    writer.writeUint8('address', address);
    writer.writeEnum('baud', BAUD_RATES, baud);
    writer.writeEnum('parity', PARITIES, parity);
    writer.writeEnum('stopBits', STOP_BIT_COUNTS, stopBits);
  },
};
