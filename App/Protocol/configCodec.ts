import type { ConfigSection, DeviceConfig } from '../Models/DeviceConfig';
import type { BlockCodec } from './BlockCodec';
import { fansHeaterCodec } from './fansHeaterCodec';
import { MessageReader } from './MessageReader';
import { MessageWriter } from './MessageWriter';
import { modbusCodec } from './modbusCodec';
import { namesCodec } from './namesCodec';
import { outputsCodec } from './outputsCodec';
import { thermocouplesCodec } from './thermocouplesCodec';
import { thresholdsCodec } from './thresholdsCodec';

const BLOCK_CODECS: { [Section in ConfigSection]: BlockCodec<DeviceConfig[Section]> } = {
  thresholds: thresholdsCodec,
  thermocouples: thermocouplesCodec,
  outputs: outputsCodec,
  fansHeater: fansHeaterCodec,
  modbus: modbusCodec,
  names: namesCodec,
};

/** Throws `ProtocolError` for malformed bytes. A value that breaks a form's rule is returned. */
export function decodeSection<Section extends ConfigSection>(
  section: Section,
  bytes: Uint8Array,
): DeviceConfig[Section] {
  const codec = BLOCK_CODECS[section];
  return codec.readFields(new MessageReader(codec.format, bytes));
}

/** Throws `ProtocolError` for a value that the block cannot hold exactly. */
export function encodeSection<Section extends ConfigSection>(
  section: Section,
  value: DeviceConfig[Section],
): Uint8Array {
  const codec = BLOCK_CODECS[section];
  const writer = new MessageWriter(codec.format);
  codec.writeFields(writer, value);
  return writer.toBytes();
}
