export type ProtocolErrorCode = 'invalidLength' | 'invalidValue' | 'unsupportedVersion';

/** Bytes that are not a valid message, or a value that its field cannot represent. */
export class ProtocolError extends Error {
  constructor(
    readonly code: ProtocolErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'ProtocolError';
  }
}
