import type { ReactElement } from 'react';

import { MODBUS } from '../../../Models/Config/configSettings';
import { formatSerialSettings } from '../../../Models/Config/summarizeSection';
import { selectResolvedDraft } from '../../../Stores/Drafts/selectors';
import { useAppSelector } from '../../../Stores/hooks';
import { ChoiceSettingField } from '../Fields/ChoiceSettingField';
import { NumberSettingField } from '../Fields/NumberSettingField';
import { LivePanel } from '../Live/LivePanel';

function SerialSummary(): ReactElement {
  const summary = useAppSelector(state =>
    formatSerialSettings(selectResolvedDraft(state, 'modbus').config.modbus),
  );
  return <LivePanel label="Serial settings" value={summary} />;
}

export function ModbusForm(): ReactElement {
  const { address, baud, parity, stopBits } = MODBUS;
  return (
    <>
      <NumberSettingField
        setting={address}
        hint={`${address.min} to ${address.max}, unique on the bus`}
      />
      <ChoiceSettingField setting={baud} />
      <ChoiceSettingField setting={parity} />
      <ChoiceSettingField setting={stopBits} />
      <SerialSummary />
    </>
  );
}
