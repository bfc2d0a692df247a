import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChannelBadge } from '../../../Components/ChannelBadge';
import { FieldMessage } from '../../../Components/Form/FieldMessage';
import { ToggleRow } from '../../../Components/Form/ToggleRow';
import { CHANNEL_SWITCHES } from '../../../Models/Config/configSettings';
import { getChannelLabel } from '../../../Models/names';
import { selectDeviceConfig } from '../../../Stores/Config/selectors';
import { useAppSelector } from '../../../Stores/hooks';
import { SPACING } from '../../../Theme';
import { LiveChannelText } from '../Live/LiveChannelText';
import { useChoiceSetting } from './useSettingField';

export function ChannelSwitch({ channelNumber }: { channelNumber: number }): ReactElement {
  const { value, setValue, savedValue, error, isLocked } = useChoiceSetting(
    CHANNEL_SWITCHES[channelNumber - 1],
  );
  const names = useAppSelector(state => selectDeviceConfig(state).names);
  const isEnabled = value === true;
  return (
    <View style={error !== undefined && styles.rowWithError}>
      <ToggleRow
        role="switch"
        label={names.channels[channelNumber - 1]}
        accessibilityLabel={`Enable ${getChannelLabel(names, channelNumber)}`}
        leading={<ChannelBadge channelNumber={channelNumber} isMuted={!isEnabled} />}
        detail={<LiveChannelText channelNumber={channelNumber} isToggled={value !== savedValue} />}
        isChecked={isEnabled}
        disabled={isLocked}
        onChange={setValue}
      />
      <FieldMessage error={error} />
    </View>
  );
}

const styles = StyleSheet.create({ rowWithError: { paddingBottom: SPACING.md } });
