import compact from 'lodash/compact';
import lowerFirst from 'lodash/lowerFirst';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FieldGroup } from '../../../Components/Form/FieldGroup';
import { FieldMessage } from '../../../Components/Form/FieldMessage';
import { describeEdit } from '../../../Models/Config/describeEdit';
import type { NumberSetting } from '../../../Models/Config/Setting';
import { MAX_FONT_SCALE, SPACING } from '../../../Theme';
import { joinHints } from './joinHints';
import { getNumberKind, NumberSettingField } from './NumberSettingField';
import { useTextSetting } from './useSettingField';

/** Widths that fit the longest valid value with its unit, at the default text size. */
const SIGNED_FIELD_WIDTH = 150;
const UNSIGNED_FIELD_WIDTH = 96;

interface LabeledSetting {
  setting: NumberSetting;
  label: string;
  /** Names the field in a note such as "deadband was 5". Defaults to `label`. */
  noteLabel?: string;
}

function useMessages({ setting, label, noteLabel = label }: LabeledSetting): {
  error?: string;
  note?: string;
} {
  const { text, savedValue, error, unit } = useTextSetting(setting);
  const note = describeEdit(setting, savedValue, text, unit);
  return { error, note: note && `${lowerFirst(noteLabel)} ${note}`.trimStart() };
}

interface NumberSettingPairProps {
  first: LabeledSetting;
  second: LabeledSetting;
  hint?: string;
}

/** Two related numbers side by side, with their messages below. They stack if they do not fit. */
export function NumberSettingPair({ first, second, hint }: NumberSettingPairProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const messages = [useMessages(first), useMessages(second)];
  const errors = compact(messages.map(({ error }) => error));
  return (
    <FieldGroup>
      <View style={styles.row}>
        {[first, second].map(({ setting, label }) => {
          const isSigned = getNumberKind(setting) === 'signedDecimal';
          const width = isSigned ? SIGNED_FIELD_WIDTH : UNSIGNED_FIELD_WIDTH;
          const flexBasis = width * Math.min(fontScale, MAX_FONT_SCALE);
          return (
            <View key={setting.path} style={[styles.column, { flexBasis, flexGrow: width }]}>
              <NumberSettingField setting={setting} label={label} showsMessage={false} />
            </View>
          );
        })}
      </View>
      {errors.map(error => (
        <FieldMessage key={error} error={error} />
      ))}
      {errors.length === 0 && (
        <FieldMessage hint={joinHints(hint, ...messages.map(({ note }) => note))} />
      )}
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: SPACING.sm },
  column: { flexShrink: 1 },
});
