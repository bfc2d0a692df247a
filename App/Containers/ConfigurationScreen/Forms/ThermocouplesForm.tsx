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
        <FieldLabel>Channels</FieldLabel>
        <RowGroup>
          {CHANNEL_NUMBERS.map(channelNumber => (
            <ChannelSwitch key={channelNumber} channelNumber={channelNumber} />
          ))}
        </RowGroup>
        <FieldMessage hint="Any enabled channel can switch Alarm and Trip. Check a sensor before you enable it: Coilwatch cannot see its reading until then." />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ channels: { gap: SPACING.xs } });
