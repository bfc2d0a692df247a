import type { ReactElement } from 'react';

import { FormScrollView } from '../../Components/Form/FormScrollView';
import { RestoreNotice } from '../Records/RestoreNotice';
import { FansHeaterForm } from './Forms/FansHeaterForm';
import { ModbusForm } from './Forms/ModbusForm';
import { NamesForm } from './Forms/NamesForm';
import { OutputsForm } from './Forms/OutputsForm';
import { ThermocouplesForm } from './Forms/ThermocouplesForm';
import { ThresholdsForm } from './Forms/ThresholdsForm';
import { LinkNotice } from './LinkNotice';
import { SaveConfirmationSheet } from './Save/SaveConfirmationSheet';
import { SectionCard } from './SectionCard';
import { useCleanDraftDisposal } from './useCleanDraftDisposal';

export function ConfigurationScreen(): ReactElement {
  useCleanDraftDisposal();
  return (
    <>
      <FormScrollView>
        <LinkNotice />
        <RestoreNotice />
        <SectionCard section="thresholds" icon="thermometer-alert">
          <ThresholdsForm />
        </SectionCard>
        <SectionCard section="thermocouples" icon="thermometer-probe">
          <ThermocouplesForm />
        </SectionCard>
        <SectionCard section="outputs" icon="export">
          <OutputsForm />
        </SectionCard>
        <SectionCard section="fansHeater" icon="fan">
          <FansHeaterForm />
        </SectionCard>
        <SectionCard section="modbus" icon="serial-port">
          <ModbusForm />
        </SectionCard>
        <SectionCard section="names" icon="rename-outline">
          <NamesForm />
        </SectionCard>
      </FormScrollView>
      <SaveConfirmationSheet />
    </>
  );
}
