import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../Theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { FieldGroup } from './FieldGroup';
import { FieldLabel } from './FieldLabel';
import { FieldMessage } from './FieldMessage';
import { useOutlineStyle } from './useOutlineStyle';

interface SelectFieldProps {
  label: string;
  /** Must contain `label`. */
  accessibilityLabel: string;
  /** The chosen option. */
  text: string;
  leading?: ReactNode;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
  disabled: boolean;
  onPress: () => void;
}

/** A field that looks like a text field and opens a list of options. */
export function SelectField({
  label,
  accessibilityLabel,
  text,
  leading,
  hint,
  error,
  disabled,
  onPress,
}: SelectFieldProps): ReactElement {
  const outlineStyle = useOutlineStyle({
    isFocused: false,
    isInvalid: error !== undefined,
    disabled,
  });
  return (
    <FieldGroup>
      <FieldLabel>{label}</FieldLabel>
      <Touchable
        aria-label={`${accessibilityLabel}: ${text}`}
        accessibilityHint={error}
        disabled={disabled}
        onPress={onPress}
        style={[outlineStyle, styles.button]}
      >
        {leading}
        <AppText
          variant="title"
          weight="regular"
          color={disabled ? 'textSecondary' : 'text'}
          style={styles.text}
        >
          {text}
        </AppText>
        <Icon name="menu-down" color="textSecondary" />
      </Touchable>
      <FieldMessage hint={hint} error={error} />
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  button: { gap: SPACING.sm, paddingHorizontal: SPACING.md },
  text: { flex: 1 },
});
