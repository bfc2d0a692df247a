import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../Components/AppText';
import { ChannelBadge } from '../../../Components/ChannelBadge';
import { TextField } from '../../../Components/Form/TextField';
import type { NameSetting } from '../../../Models/Config/Setting';
import { MAX_NAME_LENGTH } from '../../../Models/names';
import { SPACING, useIsNarrow } from '../../../Theme';
import { useDraftValue, useTextSetting } from './useSettingField';

interface NameSettingFieldProps {
  setting: NameSetting;
  /** Shows the channel's badge in the field. */
  channelNumber?: number;
}

export function NameSettingField({ setting, channelNumber }: NameSettingFieldProps): ReactElement {
  const { text, setText, savedValue, error, isLocked } = useTextSetting(setting);
  const name = String(useDraftValue(setting));
  // A narrow field needs its whole width for the name. The label and error carry the same facts.
  const hasAccessories = !useIsNarrow();
  const isChanged = name !== savedValue;
  return (
    <TextField
      label={setting.label}
      value={text}
      placeholder={setting.defaultName}
      hint={isChanged ? `Was “${savedValue}”` : undefined}
      error={error}
      disabled={isLocked}
      keyboardType="ascii-capable"
      autoCorrect={false}
      autoComplete="off"
      returnKeyType="done"
      leading={
        hasAccessories &&
        channelNumber !== undefined && (
          <View style={styles.badge}>
            <ChannelBadge channelNumber={channelNumber} isMuted={isLocked} />
          </View>
        )
      }
      trailing={
        hasAccessories &&
        isChanged &&
        name !== setting.defaultName && (
          <AppText
            aria-hidden
            variant="small"
            color={name.length > MAX_NAME_LENGTH ? 'critical' : 'textSecondary'}
            style={styles.counter}
          >
            {name.length}/{MAX_NAME_LENGTH}
          </AppText>
        )
      }
      onChangeText={setText}
    />
  );
}

const styles = StyleSheet.create({
  badge: { paddingLeft: SPACING.md },
  counter: { paddingRight: SPACING.md },
});
