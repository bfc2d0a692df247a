import type { SaveConfirmation } from '../../Models/Config/SaveConfirmation';
import type { SaveRecord } from '../../Models/Config/SaveRecord';
import type { SaveReport } from '../../Models/Config/SaveReport';
import type { ConfigSection } from '../../Models/DeviceConfig';
import { selectIsConnected } from '../Connection/selectors';
import type { RootState } from '../rootReducer';

export const selectActiveSaveId = (state: RootState): number | null =>
  state.saves.active?.id ?? null;

/** The section that is being checked or written. */
export const selectSavingSection = (state: RootState): ConfigSection | null =>
  state.saves.active?.section ?? null;

export const selectConfirmation = (state: RootState): SaveConfirmation | null =>
  state.saves.confirmation;

export const selectUnconfirmedSave = (state: RootState): SaveRecord | null =>
  state.saves.unconfirmed;

export const selectSaveReport = (
  state: RootState,
  section: ConfigSection,
): SaveReport | undefined => state.saves.reports[section];

/** The section's report, unless its last save was verified. */
export function selectSaveFailure(
  state: RootState,
  section: ConfigSection,
): SaveReport | undefined {
  const report = selectSaveReport(state, section);
  return report?.result === 'verified' ? undefined : report;
}

/** Forms accept input only while the monitor is connected and no save is running. */
export const selectAreFormsLocked = (state: RootState): boolean =>
  !selectIsConnected(state) || state.saves.active !== null;
