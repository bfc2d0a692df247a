import type { Toast } from '../../Models/Toast';
import type { RootState } from '../rootReducer';

export const selectCurrentToast = (state: RootState): Toast | null => state.toast.current;

export const selectToastId = (state: RootState): number => state.toast.toastId;
