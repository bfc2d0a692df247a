import type { MessageFormat } from './messageFormat';
import type { MessageReader } from './MessageReader';
import type { MessageWriter } from './MessageWriter';

/** The layout of one config block. It applies no validation rule: those belong to the forms. */
export interface BlockCodec<Value> {
  format: MessageFormat;
  readFields(reader: MessageReader): Value;
  writeFields(writer: MessageWriter, value: Value): void;
}
