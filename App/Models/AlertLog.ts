import isEqual from 'lodash/isEqual';

import { listAlertCauses, type AlertEvent } from './AlertEvent';
import type { DeviceConfig } from './DeviceConfig';
import type { LiveFrame } from './LiveFrame';

/** Bounds memory when a fault repeats for hours. */
export const MAX_ALERT_HISTORY_LENGTH = 200;

export interface AlertLog {
  /** Most severe first. */
  active: AlertEvent[];
  /** The most recently cleared alerts, newest first. */
  history: AlertEvent[];
  /** Number of alerts raised in the session, including those dropped from `history`. */
  raisedCount: number;
}

export const EMPTY_ALERT_LOG: AlertLog = { active: [], history: [], raisedCount: 0 };

function clearAlert(alert: AlertEvent, clearedAt: number, config: DeviceConfig): AlertEvent {
  const { cause } = alert;
  const wasChannelDisabled =
    cause.kind === 'channel' && !config.thermocouples.channelsEnabled[cause.channelNumber - 1];
  return { ...alert, clearedAt, wasChannelDisabled };
}

/** Applies one frame. Returns `log` itself if the frame raises and clears nothing. */
export function updateAlertLog(log: AlertLog, frame: LiveFrame, config: DeviceConfig): AlertLog {
  let { raisedCount } = log;
  const active = listAlertCauses(frame, config).map(
    cause =>
      log.active.find(alert => isEqual(alert.cause, cause)) ?? {
        id: ++raisedCount,
        cause,
        firstSeen: frame.ts,
        clearedAt: null,
        wasChannelDisabled: false,
      },
  );
  const cleared = log.active
    .filter(alert => !active.includes(alert))
    .map(alert => clearAlert(alert, frame.ts, config));

  if (raisedCount === log.raisedCount && cleared.length === 0) {
    return log;
  }
  const history = [...cleared, ...log.history].slice(0, MAX_ALERT_HISTORY_LENGTH);
  return { active, history, raisedCount };
}
