import type { ReactElement } from 'react';

import {
  CURRENT_LIMITS,
  FAN_BANKS,
  FAN_EXERCISE_INTERVAL,
} from '../../../Models/Config/configSettings';
import { ChoiceSettingField } from '../Fields/ChoiceSettingField';
import { NumberSettingField } from '../Fields/NumberSettingField';
import { NumberSettingPair } from '../Fields/NumberSettingPair';
import { LoadCurrent } from '../Live/LoadCurrent';
import { Fieldset } from './Fieldset';

function CurrentLimitFields({ load }: { load: keyof typeof CURRENT_LIMITS }): ReactElement {
  const { low, high } = CURRENT_LIMITS[load];
  return (
    <>
      <NumberSettingPair
        first={{ setting: low, label: 'Low limit' }}
        second={{ setting: high, label: 'High limit' }}
        hint="Running outside these limits is a fault"
      />
      <LoadCurrent load={load} />
    </>
  );
}

export function FansHeaterForm(): ReactElement {
  return (
    <>
      <Fieldset title="Fans">
        <ChoiceSettingField setting={FAN_BANKS} />
        <NumberSettingField
          setting={FAN_EXERCISE_INTERVAL}
          hint="Time between test runs; 0 is off"
        />
        <CurrentLimitFields load="fan" />
      </Fieldset>
      <Fieldset title="Heater">
        <CurrentLimitFields load="heater" />
      </Fieldset>
    </>
  );
}
