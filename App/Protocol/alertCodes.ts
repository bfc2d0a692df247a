import type { DeviceAlert } from '../Models/LiveFrame';

export const ALERT_CODES = {
  heaterUnderCurrent: 1,
  heaterOverCurrent: 2,
  boardOverTemperature: 3,
  coldJunctionFailure: 4,
  settingsMemoryFailure: 5,
} as const;

const KNOWN_ALERTS: readonly DeviceAlert[] = [
  { code: ALERT_CODES.heaterUnderCurrent, source: 'heater', text: 'Under-current' },
  { code: ALERT_CODES.heaterOverCurrent, source: 'heater', text: 'Over-current' },
  { code: ALERT_CODES.boardOverTemperature, source: 'monitor', text: 'Board too hot' },
  { code: ALERT_CODES.coldJunctionFailure, source: 'monitor', text: 'Cold junction fault' },
  { code: ALERT_CODES.settingsMemoryFailure, source: 'monitor', text: 'Settings memory fault' },
];

export function describeAlertCode(code: number): DeviceAlert {
  const knownAlert = KNOWN_ALERTS.find(alert => alert.code === code);
  return knownAlert ?? { code, source: 'monitor', text: `Alert code ${code}` };
}
