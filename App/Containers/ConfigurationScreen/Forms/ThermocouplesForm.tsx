import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldLabel } from '../../../Components/Form/FieldLabel';
import { FieldMessage } from '../../../Components/Form/FieldMessage';
import { RowGroup } from '../../../Components/RowGroup';
import { THERMOCOUPLE_TYPE } from '../../../Models/Config/configSettings';
import { CHANNEL_NUMBERS } from '../../../Models/LiveFrame';
import { SPACING } from '../../../Theme';
import { ChannelSwitch } from '../Fields/ChannelSwitch';
import { ChoiceSettingField } from '../Fields/ChoiceSettingField';

export function ThermocouplesForm(): ReactElement {
  return (
    <>
      <ChoiceSettingField
        setting={THERMOCOUPLE_TYPE}
        hint="Must match the sensors on all channels"
      />
      <View style={styles.channels}>
        <FieldLabel>Enabled channels</FieldLabel>
        <RowGroup>
          {CHANNEL_NUMBERS.map(channelNumber => (
            <ChannelSwitch key={channelNumber} channelNumber={channelNumber} />
          ))}
        </RowGroup>
        <FieldMessage hint="Every enabled channel can switch Alarm and Trip. A disabled one has no reading, so its effect cannot be predicted." />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ channels: { gap: SPACING.xs } });
