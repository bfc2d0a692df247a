import type { Toast } from '../../Models/Toast';
import type { RootState } from '../rootReducer';

export const selectPendingToast = (state: RootState): Toast | null => state.toast.pending;
