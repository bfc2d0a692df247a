import type { ReactElement } from 'react';

import { AppText } from '../../Components/AppText';
import { ConfirmationSheet } from '../../Components/ConfirmationSheet';
import { Notice } from '../../Components/Notice';
import { formatList } from '../../Helpers/formatList';
import { SECTION_TITLES, type ConfigSection } from '../../Models/DeviceConfig';
import { useAppSelector } from '../../Stores/hooks';
import { selectUnconfirmedSave } from '../../Stores/Saves/selectors';

export interface UnsavedChangesSheetProps {
  isVisible: boolean;
  sections: ConfigSection[];
  onDiscard: () => void;
  onClose: () => void;
}

export function UnsavedChangesSheet({
  isVisible,
  sections,
  onDiscard,
  onClose,
}: UnsavedChangesSheetProps): ReactElement {
  const unconfirmed = useAppSelector(selectUnconfirmedSave);
  const sectionTitles = formatList(sections.map(section => SECTION_TITLES[section]));
  return (
    <ConfirmationSheet
      isVisible={isVisible}
      title="Discard unsaved changes?"
      cancelLabel="Stay"
      confirmLabel="Discard"
      confirmVariant="destructive"
      onConfirm={onDiscard}
      onClose={onClose}
    >
      <AppText>Your changes to {sectionTitles} will be lost if you leave.</AppText>
      {unconfirmed && (
        <Notice
          tone="warning"
          title="Discarding does not undo a save"
          message={`Your last save of ${SECTION_TITLES[unconfirmed.section]} may have been applied. Coilwatch reports the result after reconnecting.`}
        />
      )}
    </ConfirmationSheet>
  );
}
