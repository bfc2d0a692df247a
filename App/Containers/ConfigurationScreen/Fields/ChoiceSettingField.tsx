import type { ReactElement } from 'react';

import { FieldGroup } from '../../../Components/Form/FieldGroup';
import { FieldLabel } from '../../../Components/Form/FieldLabel';
import { FieldMessage } from '../../../Components/Form/FieldMessage';
import { SegmentedControl } from '../../../Components/SegmentedControl';
import type { ChoiceSetting } from '../../../Models/Config/Setting';
import { formatSettingValue } from '../../../Models/Config/settingText';
import { joinHints } from './joinHints';
import { useChoiceSetting } from './useSettingField';

interface ChoiceSettingFieldProps {
  setting: ChoiceSetting;
  /** A part of the setting's label, for a field whose heading supplies the rest. */
  label?: string;
  hint?: string;
}

export function ChoiceSettingField({
  setting,
  label = setting.label,
  hint,
}: ChoiceSettingFieldProps): ReactElement {
  const { value, setValue, savedValue, error, isLocked, unit } = useChoiceSetting(setting);
  const note =
    value === savedValue ? undefined : `was ${formatSettingValue(setting, savedValue, unit)}`;
  return (
    <FieldGroup>
      <FieldLabel>{label}</FieldLabel>
      <SegmentedControl
        accessibilityLabel={setting.label}
        options={setting.options.map((option, optionIndex) => ({
          value: optionIndex,
          label: option.label,
          accessibilityLabel: `${setting.label} ${option.label}`,
        }))}
        value={setting.options.findIndex(option => option.value === value)}
        disabled={isLocked}
        onChange={optionIndex => setValue(setting.options[optionIndex].value)}
      />
      <FieldMessage hint={joinHints(hint, note)} error={error} />
    </FieldGroup>
  );
}
