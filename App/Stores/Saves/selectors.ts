import type { SaveConfirmation } from '../../Models/Config/SaveConfirmation';
import type { SaveRecord } from '../../Models/Config/SaveRecord';
import type { SaveReport } from '../../Models/Config/SaveReport';
import type { ConfigSection } from '../../Models/DeviceConfig';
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
