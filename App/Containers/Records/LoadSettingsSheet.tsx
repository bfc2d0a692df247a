import uniq from 'lodash/uniq';
import { useEffect, useState, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

import { AppText } from '../../Components/AppText';
import { ConfirmationSheet } from '../../Components/ConfirmationSheet';
import { Notice } from '../../Components/Notice';
import type { SheetProps } from '../../Components/Sheet';
import { formatCount } from '../../Helpers/formatCount';
import type { DeviceConfig } from '../../Models/DeviceConfig';
import { describeSaveOrder } from '../../Models/Records/describeSaveOrder';
import { applyLoadOptions, type LoadOption } from '../../Models/Records/LoadOption';
import { selectDeviceConfig } from '../../Stores/Config/selectors';
import { draftLoaded } from '../../Stores/Drafts/actions';
import { selectDirtySections } from '../../Stores/Drafts/selectors';
import { useAppDispatch, useAppSelector } from '../../Stores/hooks';
import { selectSavingSection, selectUnconfirmedSave } from '../../Stores/Saves/selectors';
import { toastRequested } from '../../Stores/Toast/slice';
import { LoadOptionItem } from './LoadOptionItem';

interface LoadSettingsSheetProps extends Pick<
  SheetProps,
  'isVisible' | 'title' | 'subtitle' | 'onClose'
> {
  source: DeviceConfig;
  /** The differences between the monitor's settings and `source`. */
  options: LoadOption[];
  /** Called after the forms are filled, once the sheet is hidden. */
  onLoaded?: () => void;
}

/** Lets the user choose what to copy from `source` into the Configuration forms. It writes nothing. */
export function LoadSettingsSheet({
  source,
  options,
  onLoaded,
  ...sheetProps
}: LoadSettingsSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const current = useAppSelector(selectDeviceConfig);
  const dirtySections = useAppSelector(selectDirtySections, shallowEqual);
  const isSaving = useAppSelector(selectSavingSection) !== null;
  // A draft holds only differences from `current`, which an unconfirmed save may have outdated.
  const isSaveUnconfirmed = useAppSelector(selectUnconfirmedSave) !== null;
  const [choicesByTitle, setChoicesByTitle] = useState<Record<string, boolean>>({});

  useEffect(() => {
    if (sheetProps.isVisible) {
      setChoicesByTitle({});
    }
  }, [sheetProps.isVisible]);

  const chosenOptions = options.filter(
    ({ title, section, optInReason }) =>
      choicesByTitle[title] ?? (!optInReason && !dirtySections.includes(section)),
  );
  const chosenSections = uniq(chosenOptions.map(({ section }) => section));
  const target = applyLoadOptions(current, source, chosenOptions);
  const saveOrder = describeSaveOrder({ current, source, target });

  function loadForms(): void {
    for (const section of chosenSections) {
      dispatch(draftLoaded({ section, savedValue: current[section], value: target[section] }));
    }
    dispatch(
      toastRequested({
        tone: 'info',
        title: 'Loaded, not saved yet',
        message: 'Check and save each section that has a dot.',
      }),
    );
    onLoaded?.();
  }

  return (
    <ConfirmationSheet
      {...sheetProps}
      confirmLabel="Load into forms"
      isConfirmDisabled={chosenSections.length === 0 || isSaving || isSaveUnconfirmed}
      onConfirm={loadForms}
    >
      {isSaveUnconfirmed && (
        <Notice
          tone="warning"
          title="Reconnect first"
          message="The last save is unconfirmed, so the monitor’s current settings are not known."
        />
      )}
      <AppText>
        {formatCount(chosenSections.length, 'section')} chosen. The monitor does not change until
        you save.
      </AppText>
      {saveOrder !== undefined && (
        <Notice tone="info" title="These sections depend on each other" message={saveOrder} />
      )}
      {options.map(option => (
        <LoadOptionItem
          key={option.title}
          option={option}
          isChosen={chosenOptions.includes(option)}
          hasUnsavedEdits={dirtySections.includes(option.section)}
          onChange={isChosen => setChoicesByTitle({ ...choicesByTitle, [option.title]: isChosen })}
        />
      ))}
    </ConfirmationSheet>
  );
}
