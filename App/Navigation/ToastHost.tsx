import type { ReactElement } from 'react';

import { DropdownToast } from '../Components/DropdownToast';
import { useAppDispatch, useAppSelector } from '../Stores/hooks';
import { selectCurrentToast, selectToastId } from '../Stores/Toast/selectors';
import { toastDismissed } from '../Stores/Toast/slice';

export function ToastHost(): ReactElement | null {
  const dispatch = useAppDispatch();
  const toast = useAppSelector(selectCurrentToast);
  const toastId = useAppSelector(selectToastId);
  if (!toast) {
    return null;
  }
  return (
    <DropdownToast
      key={toastId}
      toast={toast}
      onDismiss={() => dispatch(toastDismissed(toastId))}
    />
  );
}
