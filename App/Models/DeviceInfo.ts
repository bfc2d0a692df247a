export interface DeviceInfo {
  model: string;
  firmware: string;
  serial: string;
  /** Capability flag, derived from `firmware` by the protocol layer. */
  supportsResetPeaks: boolean;
}
