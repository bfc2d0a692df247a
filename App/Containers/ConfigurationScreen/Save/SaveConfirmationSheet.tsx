import { useState, type ReactElement } from 'react';

import { AppText } from '../../../Components/AppText';
import { ConfirmationSheet } from '../../../Components/ConfirmationSheet';
import { ChangeList } from '../../../Components/Form/ChangeList';
import { Notice } from '../../../Components/Notice';
import { describeRisks } from '../../../Models/Config/describeRisks';
import { diffSection } from '../../../Models/Config/diffConfig';
import { SECTION_TITLES } from '../../../Models/DeviceConfig';
import { useServices } from '../../../Services/ServicesContext';
import { selectTempUnit } from '../../../Stores/AppSettings/selectors';
import { selectDeviceInfo, selectDisplayName } from '../../../Stores/Connection/selectors';
import { useAppDispatch, useAppSelector } from '../../../Stores/hooks';
import { selectConfirmation } from '../../../Stores/Saves/selectors';
import { confirmationClosed } from '../../../Stores/Saves/slice';

export function SaveConfirmationSheet(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { configSaver } = useServices();
  const unit = useAppSelector(selectTempUnit);
  const displayName = useAppSelector(selectDisplayName);
  const { serial } = useAppSelector(selectDeviceInfo);
  const openConfirmation = useAppSelector(selectConfirmation);

  // The sheet keeps its content while it closes, and confirms only once it is hidden.
  const [confirmation, setConfirmation] = useState(openConfirmation);
  if (openConfirmation && openConfirmation !== confirmation) {
    setConfirmation(openConfirmation);
  }
  if (!confirmation) {
    return null;
  }

  const { section, savedConfig, requestedConfig, isRepeated } = confirmation;
  const warnings = describeRisks(confirmation, unit);
  return (
    <ConfirmationSheet
      isVisible={openConfirmation !== null}
      title={`Save ${SECTION_TITLES[section].toLowerCase()}?`}
      subtitle={displayName === serial ? `Serial ${serial}` : `${displayName} · Serial ${serial}`}
      confirmLabel="Save anyway"
      confirmVariant={warnings.some(({ tone }) => tone === 'critical') ? 'destructive' : 'primary'}
      onConfirm={() => configSaver.confirmSave(confirmation)}
      onClose={() => dispatch(confirmationClosed())}
    >
      {isRepeated && (
        <AppText weight="medium">
          Nothing was sent, because the expected effect changed while you were deciding.
        </AppText>
      )}
      {warnings.map(warning => (
        <Notice key={warning.title} {...warning} />
      ))}
      <ChangeList
        changes={diffSection(section, savedConfig[section], requestedConfig[section], unit)}
      />
    </ConfirmationSheet>
  );
}
