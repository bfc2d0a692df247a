import type { ReactElement } from 'react';
import { Platform, StyleSheet, type KeyboardTypeOptions } from 'react-native';

import { toggleSign } from '../../Models/Config/parseNumber';
import { SPACING } from '../../Theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { TextField, type TextFieldProps } from './TextField';

export type NumberKind = 'signedDecimal' | 'decimal' | 'integer';

function getKeyboardType(kind: NumberKind): KeyboardTypeOptions {
  if (kind === 'signedDecimal') {
    // On iOS, `numeric` has no minus. On Android, `numbers-and-punctuation` is the text keyboard.
    return Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
  }
  return kind === 'decimal' ? 'decimal-pad' : 'number-pad';
}

interface NumberFieldProps extends Omit<TextFieldProps, 'keyboardType' | 'trailing'> {
  kind: NumberKind;
  unitSymbol: string;
  value: string;
  onChangeText: (text: string) => void;
}

/** A text field for a number. A signed one has a sign toggle, as some keyboards have no minus. */
export function NumberField({ kind, unitSymbol, ...fieldProps }: NumberFieldProps): ReactElement {
  const { label, accessibilityLabel = label, value, disabled, onChangeText } = fieldProps;
  const isSigned = kind === 'signedDecimal';
  return (
    <TextField
      keyboardType={getKeyboardType(kind)}
      autoCorrect={false}
      autoComplete="off"
      returnKeyType="done"
      trailing={
        <>
          <AppText color="textSecondary" style={!isSigned && styles.finalUnit}>
            {unitSymbol}
          </AppText>
          {isSigned && (
            <Touchable
              aria-label={`Change sign of ${accessibilityLabel}`}
              disabled={disabled}
              onPress={() => onChangeText(toggleSign(value))}
              style={styles.signToggle}
            >
              <Icon name="plus-minus-variant" size={20} color={disabled ? 'outline' : 'text'} />
            </Touchable>
          )}
        </>
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  finalUnit: { paddingRight: SPACING.md },
  signToggle: { alignItems: 'center', justifyContent: 'center' },
});
