import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '../../../Components/Button';
import { ChannelBadge } from '../../../Components/ChannelBadge';
import { SelectField } from '../../../Components/Form/SelectField';
import { ToggleRow } from '../../../Components/Form/ToggleRow';
import { Icon } from '../../../Components/Icon';
import { RowGroup } from '../../../Components/RowGroup';
import { Sheet } from '../../../Components/Sheet';
import type { ChoiceSetting, ChoiceValue, SettingValue } from '../../../Models/Config/Setting';
import { formatSettingValue } from '../../../Models/Config/settingText';
import { getChannelLabel } from '../../../Models/names';
import { selectDeviceConfig } from '../../../Stores/Config/selectors';
import { useAppSelector } from '../../../Stores/hooks';
import { LiveChannelText } from '../Live/LiveChannelText';
import { useChoiceSetting } from './useSettingField';

interface ChannelSettingFieldProps {
  /** Its options are channel numbers, and possibly `max`. */
  setting: ChoiceSetting;
  label: string;
}

function renderOptionIcon(value: SettingValue, isMuted: boolean): ReactElement | null {
  if (typeof value === 'number') {
    return <ChannelBadge channelNumber={value} isMuted={isMuted} />;
  }
  return value === 'max' ? (
    <Icon name="thermometer-chevron-up" size={22} color={isMuted ? 'textSecondary' : 'text'} />
  ) : null;
}

/** Chooses the channel that feeds an output, from a sheet with each channel's live reading. */
export function ChannelSettingField({ setting, label }: ChannelSettingFieldProps): ReactElement {
  const { value, setValue, savedValue, error, isLocked, unit } = useChoiceSetting(setting);
  const { names, thermocouples } = useAppSelector(selectDeviceConfig);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function getOptionName(option: SettingValue): string {
    return typeof option === 'number'
      ? names.channels[option - 1]
      : formatSettingValue(setting, option, unit);
  }

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  function closeSheet(): void {
    setIsSheetVisible(false);
  }

  function renderOption(option: ChoiceValue): ReactElement {
    const isChannel = typeof option === 'number';
    const isDisabled = isChannel && !thermocouples.channelsEnabled[option - 1];
    return (
      <ToggleRow
        key={String(option)}
        role="radio"
        label={getOptionName(option)}
        accessibilityLabel={isChannel ? getChannelLabel(names, option) : undefined}
        detail={
          isChannel ? <LiveChannelText channelNumber={option} /> : 'Among the enabled channels'
        }
        leading={renderOptionIcon(option, isDisabled)}
        isChecked={option === value}
        disabled={isDisabled || isLocked}
        onChange={() => {
          setValue(option);
          closeSheet();
        }}
      />
    );
  }

  return (
    <>
      <SelectField
        label={label}
        accessibilityLabel={setting.label}
        text={value === null ? 'Choose a channel' : getOptionName(value)}
        leading={renderOptionIcon(value, isLocked)}
        hint={
          savedValue === null || savedValue === value
            ? undefined
            : `Was ${getOptionName(savedValue)}`
        }
        error={error}
        disabled={isLocked}
        onPress={openSheet}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={setting.label}
        footer={<Button label="Cancel" variant="secondary" onPress={closeSheet} />}
        onClose={closeSheet}
      >
        <RowGroup>{setting.options.map(option => renderOption(option.value))}</RowGroup>
      </Sheet>
    </>
  );
}
