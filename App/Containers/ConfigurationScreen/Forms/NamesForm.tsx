import partition from 'lodash/partition';
import type { ReactElement } from 'react';

import { FieldMessage } from '../../../Components/Form/FieldMessage';
import { CHANNEL_NAMES, RELAY_NAMES } from '../../../Models/Config/configSettings';
import type { NameSetting } from '../../../Models/Config/Setting';
import { MAX_NAME_LENGTH } from '../../../Models/names';
import { NameSettingField } from '../Fields/NameSettingField';
import { Fieldset } from './Fieldset';

const [SPARE_NAMES, FIXED_RELAY_NAMES] = partition(RELAY_NAMES, ({ path }) =>
  path.includes('spare'),
);

function renderRelayField(setting: NameSetting): ReactElement {
  return <NameSettingField key={setting.path} setting={setting} />;
}

export function NamesForm(): ReactElement {
  return (
    <>
      <FieldMessage
        hint={`Up to ${MAX_NAME_LENGTH} characters: A–Z, digits and punctuation. A blank name restores the default.`}
      />
      <Fieldset title="Channels">
        {CHANNEL_NAMES.map((setting, channelIndex) => (
          <NameSettingField key={setting.path} setting={setting} channelNumber={channelIndex + 1} />
        ))}
      </Fieldset>
      <Fieldset title="Spare outputs">{SPARE_NAMES.map(renderRelayField)}</Fieldset>
      <Fieldset title="Relays">{FIXED_RELAY_NAMES.map(renderRelayField)}</Fieldset>
    </>
  );
}
