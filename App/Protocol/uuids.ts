import type { ConfigSection } from '../Models/DeviceConfig';

// Provisional, randomly generated UUIDs in the lower-case form that the BLE library reports.

export const SERVICE_UUID = '2d300000-7814-46c2-8f93-09fd6b74a8c3';

export const DEVICE_INFO_UUID = '2d300001-7814-46c2-8f93-09fd6b74a8c3';
export const LIVE_FRAME_UUID = '2d300002-7814-46c2-8f93-09fd6b74a8c3';
export const RESET_PEAKS_UUID = '2d300020-7814-46c2-8f93-09fd6b74a8c3';

export const SECTION_UUIDS: Record<ConfigSection, string> = {
  thresholds: '2d300010-7814-46c2-8f93-09fd6b74a8c3',
  thermocouples: '2d300011-7814-46c2-8f93-09fd6b74a8c3',
  outputs: '2d300012-7814-46c2-8f93-09fd6b74a8c3',
  fansHeater: '2d300013-7814-46c2-8f93-09fd6b74a8c3',
  modbus: '2d300014-7814-46c2-8f93-09fd6b74a8c3',
  names: '2d300015-7814-46c2-8f93-09fd6b74a8c3',
};

/** A monitor without one of these is incompatible. Older firmware may lack reset peaks. */
export const REQUIRED_CHARACTERISTIC_UUIDS: readonly string[] = [
  DEVICE_INFO_UUID,
  LIVE_FRAME_UUID,
  ...Object.values(SECTION_UUIDS),
];
