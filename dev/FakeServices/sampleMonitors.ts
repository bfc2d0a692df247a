import type { MonitorOptions } from '../FakeTransport';

/** Three distinct monitors, strongest signal first. The last is too old to reset peaks. */
export const SAMPLE_MONITORS = [
  { id: 'C4:7F:51:0A:20:41', serial: 'SIM8-20417', firmware: '2.1.0', rssi: -58 },
  { id: 'E2:19:8C:44:B7:03', serial: 'SIM8-20533', firmware: '2.0.3', rssi: -71 },
  { id: 'D8:3A:6E:92:1F:C5', serial: 'SIM8-18062', firmware: '1.8.4', rssi: -86 },
] as const satisfies readonly MonitorOptions[];
