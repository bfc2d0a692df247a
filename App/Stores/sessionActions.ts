import { createAction, isAnyOf } from '@reduxjs/toolkit';

import type { ConnectionTarget } from '../Models/Connection';
import type { DeviceConfig, SectionValue } from '../Models/DeviceConfig';
import type { DeviceInfo } from '../Models/DeviceInfo';
import type { LiveFrame } from '../Models/LiveFrame';
import type { PeakResetRecord } from '../Models/Records/PeakResetRecord';

// Events that MonitorSession dispatches and several slices handle. `ts` is session time.

/** The first successful read of a monitor, or a reconnect that found another serial number. */
export const sessionStarted = createAction<{
  target: ConnectionTarget;
  info: DeviceInfo;
  config: DeviceConfig;
  ts: number;
}>('session/started');

/** A reconnect that found the same monitor. */
export const sessionResumed = createAction<{ info: DeviceInfo; config: DeviceConfig; ts: number }>(
  'session/resumed',
);

export const sessionEnded = createAction('session/ended');

export const frameReceived = createAction<LiveFrame>('session/frameReceived');

export const sectionRead = createAction<SectionValue>('session/sectionRead');

export const peakResetFinished = createAction<PeakResetRecord>('session/peakResetFinished');

/** Matches the actions after which no data of the previous session may remain. */
export const isSessionBoundary = isAnyOf(sessionStarted, sessionEnded);
