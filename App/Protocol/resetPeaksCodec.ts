import type { MessageFormat } from './messageFormat';
import { MessageWriter } from './MessageWriter';

const FORMAT: MessageFormat = { name: 'Reset peaks', type: 0x20, byteCount: 3 };

/** The command has no fields. */
export function encodeResetPeaks(): Uint8Array {
  return new MessageWriter(FORMAT).toBytes();
}
