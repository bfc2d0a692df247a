import type { AlertLog } from '../../Models/AlertLog';
import type { RootState } from '../rootReducer';

export const selectAlertLog = (state: RootState): AlertLog => state.alerts.log;
