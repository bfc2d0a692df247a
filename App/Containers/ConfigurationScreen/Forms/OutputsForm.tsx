import type { ReactElement } from 'react';

import {
  ANALOG_OUTPUT,
  SPARE_OUTPUTS,
  type SpareOutputSettings,
} from '../../../Models/Config/configSettings';
import type { SpareSource } from '../../../Models/DeviceConfig';
import { getRelayLabel } from '../../../Models/names';
import { selectDeviceConfig } from '../../../Stores/Config/selectors';
import { useAppSelector } from '../../../Stores/hooks';
import { ChannelSettingField } from '../Fields/ChannelSettingField';
import { ChoiceSettingField } from '../Fields/ChoiceSettingField';
import { NumberSettingField } from '../Fields/NumberSettingField';
import { NumberSettingPair } from '../Fields/NumberSettingPair';
import { useDraftValue } from '../Fields/useSettingField';
import { AnalogPreview } from '../Live/AnalogPreview';
import { SourceReading } from '../Live/SourceReading';
import { Fieldset } from './Fieldset';

const SOURCE_HINTS: Record<SpareSource, string> = {
  none: 'Always off',
  alarm: 'Follows the Alarm relay',
  trip: 'Follows the Trip relay',
  fault: 'On during any fault',
  channelOver: 'On at or above the set point',
};

function SpareOutputFields({ spare }: { spare: SpareOutputSettings }): ReactElement {
  const title = useAppSelector(state =>
    getRelayLabel(selectDeviceConfig(state).names, spare.relayId),
  );
  const source = useDraftValue(spare.source) as SpareSource;
  const channel = useDraftValue(spare.channel);
  return (
    <Fieldset title={title}>
      <ChoiceSettingField setting={spare.source} label="Source" hint={SOURCE_HINTS[source]} />
      {source === 'channelOver' && (
        <>
          <ChannelSettingField setting={spare.channel} label="Channel" />
          <NumberSettingField setting={spare.setpoint} label="Set point" />
          {typeof channel === 'number' && <SourceReading source={channel} />}
        </>
      )}
    </Fieldset>
  );
}

export function OutputsForm(): ReactElement {
  return (
    <>
      {SPARE_OUTPUTS.map(spare => (
        <SpareOutputFields key={spare.relayId} spare={spare} />
      ))}
      <Fieldset title="4–20 mA output">
        <ChannelSettingField setting={ANALOG_OUTPUT.source} label="Source" />
        <NumberSettingPair
          first={{ setting: ANALOG_OUTPUT.min, label: 'At 4 mA' }}
          second={{ setting: ANALOG_OUTPUT.max, label: 'At 20 mA' }}
        />
        <AnalogPreview />
      </Fieldset>
    </>
  );
}
