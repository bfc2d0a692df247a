import isEqual from 'lodash/isEqual';

import { listAlertCauses, type AlertCause, type AlertEvent } from './AlertEvent';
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

function isChannelDisabled(cause: AlertCause, channelsEnabled: boolean[]): boolean {
  return cause.kind === 'channel' && !channelsEnabled[cause.channelNumber - 1];
}

/**
 * A channel with neither a reading nor a fault gives no evidence that its fault has ended. A frame
 * sent between disabling the channel and reading that setting back looks like this.
 */
function isChannelUnreported(cause: AlertCause, frame: LiveFrame): boolean {
  if (cause.kind !== 'channel') {
    return false;
  }
  const { tempC, fault } = frame.channels[cause.channelNumber - 1];
  return tempC === null && fault === 'none';
}

/** Applies one frame. Returns `log` itself if the frame raises and clears nothing. */
export function updateAlertLog(
  log: AlertLog,
  frame: LiveFrame,
  channelsEnabled: boolean[],
  isAfterOutage = false,
): AlertLog {
  let { raisedCount } = log;
  const active = listAlertCauses(frame, channelsEnabled).map(
    cause =>
      log.active.find(alert => isEqual(alert.cause, cause)) ?? {
        id: ++raisedCount,
        cause,
        firstSeen: frame.ts,
        clearedAt: null,
        wasChannelDisabled: false,
        wasClearedInOutage: false,
      },
  );

  const cleared: AlertEvent[] = [];
  for (const alert of log.active.filter(previous => !active.includes(previous))) {
    const wasChannelDisabled = isChannelDisabled(alert.cause, channelsEnabled);
    if (!wasChannelDisabled && isChannelUnreported(alert.cause, frame)) {
      active.push(alert);
    } else {
      const wasClearedInOutage = isAfterOutage && !wasChannelDisabled;
      cleared.push({ ...alert, clearedAt: frame.ts, wasChannelDisabled, wasClearedInOutage });
    }
  }

  if (raisedCount === log.raisedCount && cleared.length === 0) {
    return log;
  }
  const history = [...cleared, ...log.history].slice(0, MAX_ALERT_HISTORY_LENGTH);
  return { active, history, raisedCount };
}
