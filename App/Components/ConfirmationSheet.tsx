import { useRef, type ReactElement } from 'react';

import { Button, type ButtonVariant } from './Button';
import { ButtonRow } from './ButtonRow';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmationSheetProps extends Omit<SheetProps, 'footer' | 'onHidden'> {
  cancelLabel?: string;
  confirmLabel: string;
  confirmVariant?: ButtonVariant;
  isConfirmDisabled?: boolean;
  /** Called after `onClose`, once the sheet is hidden, so it may navigate. */
  onConfirm: () => void;
}

export function ConfirmationSheet({
  cancelLabel = 'Cancel',
  confirmLabel,
  confirmVariant = 'primary',
  isConfirmDisabled = false,
  onConfirm,
  onClose,
  ...sheetProps
}: ConfirmationSheetProps): ReactElement {
  const isConfirmed = useRef(false);

  function closeSheet(isConfirming: boolean): void {
    isConfirmed.current = isConfirming;
    onClose();
  }

  function handleHidden(): void {
    if (isConfirmed.current) {
      isConfirmed.current = false;
      onConfirm();
    }
  }

  return (
    <Sheet
      {...sheetProps}
      onClose={onClose}
      onHidden={handleHidden}
      footer={
        <ButtonRow
          secondary={
            <Button label={cancelLabel} variant="secondary" onPress={() => closeSheet(false)} />
          }
          primary={
            <Button
              label={confirmLabel}
              variant={confirmVariant}
              disabled={isConfirmDisabled}
              onPress={() => closeSheet(true)}
            />
          }
        />
      }
    />
  );
}
