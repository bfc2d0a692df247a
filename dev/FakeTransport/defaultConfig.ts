import type { DeviceConfig } from '../../App/Models/DeviceConfig';
import { DEFAULT_NAMES } from '../../App/Models/names';

export const DEFAULT_CONFIG: DeviceConfig = {
  thresholds: {
    alarmC: 95,
    tripC: 110,
    fanOnC: 70,
    heaterOnC: 5,
    alarmDb: 5,
    tripDb: 5,
    fanDb: 5,
    heaterDb: 3,
  },
  thermocouples: {
    tcType: 'K',
    channelsEnabled: [true, true, true, true, true, true, false, false],
  },
  outputs: {
    spareOutputs: [
      { source: 'none', channel: null, setpointC: null },
      { source: 'none', channel: null, setpointC: null },
    ],
    analogOut: { sourceChannel: 'max', minC: 0, maxC: 200 },
  },
  fansHeater: {
    fan: { banks: 2, exerciseHours: 168, currentFaultLowA: 1, currentFaultHighA: 8 },
    heater: { currentFaultLowA: 0.5, currentFaultHighA: 3 },
  },
  modbus: { address: 1, baud: 19200, parity: 'even', stopBits: 1 },
  names: DEFAULT_NAMES,
};
