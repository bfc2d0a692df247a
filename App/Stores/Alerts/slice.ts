import type { UnknownAction } from '@reduxjs/toolkit';

import { EMPTY_ALERT_LOG, updateAlertLog, type AlertLog } from '../../Models/AlertLog';
import { STALE_TIMEOUT_MS } from '../../Models/LiveFrame';
import { reduceChannelsEnabled } from '../reduceChannelsEnabled';
import { frameReceived, isSessionBoundary } from '../sessionActions';

interface AlertsState {
  log: AlertLog;
  channelsEnabled: boolean[];
  lastFrameTs: number;
}

const initialState: AlertsState = { log: EMPTY_ALERT_LOG, channelsEnabled: [], lastFrameTs: 0 };

/** A plain reducer: `updateAlertLog` is immutable already, and compares alerts by identity. */
export function alertsReducer(state = initialState, action: UnknownAction): AlertsState {
  if (frameReceived.match(action)) {
    const frame = action.payload;
    const isAfterOutage = frame.ts - state.lastFrameTs > STALE_TIMEOUT_MS;
    const log = updateAlertLog(state.log, frame, state.channelsEnabled, isAfterOutage);
    return { ...state, log, lastFrameTs: frame.ts };
  }
  const base = isSessionBoundary(action) ? initialState : state;
  const channelsEnabled = reduceChannelsEnabled(base.channelsEnabled, action);
  return channelsEnabled === base.channelsEnabled ? base : { ...base, channelsEnabled };
}
