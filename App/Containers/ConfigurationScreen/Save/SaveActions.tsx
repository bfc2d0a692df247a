import isEmpty from 'lodash/isEmpty';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '../../../Components/Button';
import { ButtonRow } from '../../../Components/ButtonRow';
import { FieldMessage } from '../../../Components/Form/FieldMessage';
import { SECTION_TITLES, type ConfigSection } from '../../../Models/DeviceConfig';
import { useServices } from '../../../Services/ServicesContext';
import { selectIsConnected } from '../../../Stores/Connection/selectors';
import { draftsDiscarded } from '../../../Stores/Drafts/actions';
import { selectResolvedDraft } from '../../../Stores/Drafts/selectors';
import { useAppDispatch, useAppSelector } from '../../../Stores/hooks';
import {
  selectAreFormsLocked,
  selectSaveFailure,
  selectSavingSection,
} from '../../../Stores/Saves/selectors';

/** The cause of a disabled Save button can be far above it, or on the status bar. */
function explainDisabledSave(isConnected: boolean, isValid: boolean): string | undefined {
  if (!isConnected) {
    return 'You can save once the monitor is connected.';
  }
  return isValid ? undefined : 'Correct the marked settings to save.';
}

export function SaveActions({ section }: { section: ConfigSection }): ReactElement {
  const dispatch = useAppDispatch();
  const { configSaver } = useServices();
  const isDirty = useAppSelector(state => selectResolvedDraft(state, section).isDirty);
  const isValid = useAppSelector(state => isEmpty(selectResolvedDraft(state, section).errors));
  const isSaving = useAppSelector(state => selectSavingSection(state) === section);
  const hasFailedSave = useAppSelector(state => selectSaveFailure(state, section) !== undefined);
  const isConnected = useAppSelector(selectIsConnected);
  const isLocked = useAppSelector(selectAreFormsLocked);
  const title = SECTION_TITLES[section];
  const saveLabel = isSaving ? 'Saving' : 'Save';

  function handleSave(): void {
    Keyboard.dismiss();
    configSaver.saveSection(section);
  }

  return (
    <>
      <ButtonRow
        secondary={
          <Button
            label="Revert"
            accessibilityLabel={`Revert ${title}`}
            variant="secondary"
            disabled={isLocked || !(isDirty || hasFailedSave)}
            onPress={() => dispatch(draftsDiscarded([section]))}
          />
        }
        primary={
          <Button
            label={saveLabel}
            accessibilityLabel={`${saveLabel} ${title}`}
            disabled={isLocked || !isDirty || !isValid}
            isBusy={isSaving}
            onPress={handleSave}
          />
        }
      />
      {isDirty && <FieldMessage hint={explainDisabledSave(isConnected, isValid)} />}
    </>
  );
}
