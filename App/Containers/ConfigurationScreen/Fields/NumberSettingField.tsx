import type { ReactElement } from 'react';

import { NumberField, type NumberKind } from '../../../Components/Form/NumberField';
import { describeEdit } from '../../../Models/Config/describeEdit';
import type { NumberSetting } from '../../../Models/Config/Setting';
import { getUnitSymbol } from '../../../Models/Config/settingText';
import { joinHints } from './joinHints';
import { useTextSetting } from './useSettingField';

export function getNumberKind({ min, fractionDigitCount }: NumberSetting): NumberKind {
  if (min < 0) {
    return 'signedDecimal';
  }
  return fractionDigitCount > 0 ? 'decimal' : 'integer';
}

interface NumberSettingFieldProps {
  setting: NumberSetting;
  /** A part of the setting's label, for a field whose heading supplies the rest. */
  label?: string;
  hint?: string;
  showsMessage?: boolean;
}

export function NumberSettingField({
  setting,
  label = setting.label,
  hint,
  showsMessage,
}: NumberSettingFieldProps): ReactElement {
  const { text, setText, savedValue, error, isLocked, unit } = useTextSetting(setting);
  return (
    <NumberField
      label={label}
      accessibilityLabel={setting.label}
      kind={getNumberKind(setting)}
      unitSymbol={getUnitSymbol(setting, unit)}
      value={text}
      hint={joinHints(hint, describeEdit(setting, savedValue, text, unit))}
      error={error}
      showsMessage={showsMessage}
      disabled={isLocked}
      onChangeText={setText}
    />
  );
}
