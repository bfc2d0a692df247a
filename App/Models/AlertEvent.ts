import type { NamesConfig } from './DeviceConfig';
import {
  CHANNEL_FAULT_LABELS,
  type ChannelFault,
  type DeviceAlert,
  type FanFault,
  type LiveValues,
} from './LiveFrame';
import { getChannelLabel, getRelayLabel } from './names';

/** An abnormal condition that a live frame reports. */
export type AlertCause =
  | { kind: 'relay'; relayId: 'trip' | 'alarm' }
  | { kind: 'channel'; channelNumber: number; fault: Exclude<ChannelFault, 'none'> }
  | ({ kind: 'fan' } & FanFault)
  | ({ kind: 'device' } & DeviceAlert);

export interface AlertEvent {
  /** Unique within a session. */
  id: number;
  cause: AlertCause;
  /** Session time, as is `clearedAt`. */
  firstSeen: number;
  clearedAt: number | null;
  /** True if the alert ended because its channel was disabled, not because the fault did. */
  wasChannelDisabled: boolean;
  /** True if the alert ended while no frames arrived, so `clearedAt` is only an upper bound. */
  wasClearedInOutage: boolean;
}

export interface AlertDescription {
  /** For example "Ch 3 Winding C". */
  source: string;
  /** For example "Open". */
  type: string;
  /** For example "Ch 3 Winding C sensor is open". */
  summary: string;
}

const SENSOR_FAULT_PHRASES: Record<Exclude<ChannelFault, 'none'>, string> = {
  open: 'is open',
  badConnection: 'has a bad connection',
  shorted: 'is shorted',
};

const FAN_FAULT_LABELS: Record<FanFault['type'], string> = {
  overCurrent: 'Over-current',
  underCurrent: 'Under-current',
};

/** Lists the conditions in `values`, most severe first. A disabled channel raises none. */
export function listAlertCauses(values: LiveValues, channelsEnabled: boolean[]): AlertCause[] {
  const causes: AlertCause[] = [];
  for (const relayId of ['trip', 'alarm'] as const) {
    if (values.relays[relayId]) {
      causes.push({ kind: 'relay', relayId });
    }
  }
  for (const { index, fault } of values.channels) {
    if (fault !== 'none' && channelsEnabled[index - 1]) {
      causes.push({ kind: 'channel', channelNumber: index, fault });
    }
  }
  values.fanFaults.forEach(fanFault => causes.push({ kind: 'fan', ...fanFault }));
  values.alerts.forEach(deviceAlert => causes.push({ kind: 'device', ...deviceAlert }));
  return causes;
}

export function getAlertSeverity(cause: AlertCause): 'critical' | 'warning' {
  return cause.kind === 'relay' && cause.relayId === 'trip' ? 'critical' : 'warning';
}

export function describeAlert(cause: AlertCause, names: NamesConfig): AlertDescription {
  switch (cause.kind) {
    case 'relay': {
      const type = `${cause.relayId === 'trip' ? 'Trip' : 'Alarm'} relay is on`;
      return { source: `Relay: ${getRelayLabel(names, cause.relayId)}`, type, summary: type };
    }
    case 'channel':
      return {
        source: getChannelLabel(names, cause.channelNumber),
        type: CHANNEL_FAULT_LABELS[cause.fault],
        summary: `${getChannelLabel(names, cause.channelNumber)} sensor ${SENSOR_FAULT_PHRASES[cause.fault]}`,
      };
    case 'fan': {
      const source = `Fan bank ${cause.bank}`;
      const type = FAN_FAULT_LABELS[cause.type];
      return { source, type, summary: `${source}: ${type}` };
    }
    case 'device': {
      const source = cause.source === 'heater' ? 'Heater' : 'Monitor';
      return { source, type: cause.text, summary: `${source}: ${cause.text}` };
    }
  }
}
