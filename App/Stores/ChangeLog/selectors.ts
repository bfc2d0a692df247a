import { createSelector } from '@reduxjs/toolkit';

import type { ChangeLogEntry } from '../../Models/Records/ChangeLogEntry';
import {
  compareWithAsFound,
  type AsFoundComparison,
  type ConfigHistory,
} from '../../Models/Records/compareWithAsFound';
import { selectTempUnit } from '../AppSettings/selectors';
import { selectAsFoundConfig, selectDeviceConfig } from '../Config/selectors';
import { selectHasSession } from '../Connection/selectors';
import { selectHasUnsharedReport } from '../Report/selectors';
import { requireSessionValue } from '../requireSessionValue';
import type { RootState } from '../rootReducer';
import { selectUnconfirmedSave } from '../Saves/selectors';

export const selectChangeLog = (state: RootState): ChangeLogEntry[] => state.changeLog.entries;

export const selectSessionStartTime = (state: RootState): number =>
  requireSessionValue(state.changeLog.startedAt, 'changeLog.startedAt');

export const selectConfigHistory: (state: RootState) => ConfigHistory = createSelector(
  [selectAsFoundConfig, selectDeviceConfig, selectUnconfirmedSave],
  (asFound, current, unconfirmedSave) => ({ asFound, current, unconfirmedSave }),
);

/** The thresholds that differ from those found, or may. Empty outside a session. */
export const selectChangedThresholds: (state: RootState) => AsFoundComparison[] = createSelector(
  [
    (state: RootState) => (selectHasSession(state) ? selectConfigHistory(state) : null),
    selectTempUnit,
  ],
  (history, unit) =>
    (history ? compareWithAsFound('thresholds', history, unit) : []).filter(
      ({ isChanged, unconfirmedText }) => isChanged || unconfirmedText !== null,
    ),
);

/** True if the user must see `EndSessionWarning` before the session ends. */
export const selectHasEndSessionWarning = (state: RootState): boolean =>
  selectChangedThresholds(state).length > 0 ||
  selectUnconfirmedSave(state) !== null ||
  selectHasUnsharedReport(state);
