import { useState, type ReactElement, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import {
  createThemedStyles,
  FONT_FAMILIES,
  MAX_FONT_SCALE,
  SIZES,
  SPACING,
  TEXT_STYLES,
  useTheme,
} from '../../Theme';
import { FieldGroup } from './FieldGroup';
import { FieldLabel } from './FieldLabel';
import { FieldMessage } from './FieldMessage';
import { useOutlineStyle } from './useOutlineStyle';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'editable'> {
  label: string;
  /** Defaults to `label`, and must contain it. */
  accessibilityLabel?: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
  /** False when the caller shows `hint` and `error` below several fields. */
  showsMessage?: boolean;
  disabled?: boolean;
  /** Shown inside the outline, before the text. */
  leading?: ReactNode;
  /** Shown inside the outline, after the text. */
  trailing?: ReactNode;
}

/** A label above an outlined input, with its hint or error below. */
export function TextField({
  label,
  accessibilityLabel = label,
  hint,
  error,
  showsMessage = true,
  disabled = false,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const outlineStyle = useOutlineStyle({ isFocused, isInvalid: error !== undefined, disabled });
  return (
    <FieldGroup>
      <FieldLabel>{label}</FieldLabel>
      <View style={outlineStyle}>
        {leading}
        <TextInput
          aria-label={accessibilityLabel}
          accessibilityHint={error ?? hint}
          editable={!disabled}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          // Android's full-screen editor in landscape would hide the label and the error.
          disableFullscreenUI
          placeholderTextColor={colors.textSecondary}
          style={[
            styles.input,
            inputProps.multiline && styles.multilineInput,
            disabled && styles.disabledInput,
          ]}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
      {showsMessage && <FieldMessage hint={hint} error={error} />}
    </FieldGroup>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.md,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TEXT_STYLES.title.fontSize,
    color: colors.text,
  },
  multilineInput: {
    minHeight: 120,
    maxHeight: 200,
    paddingVertical: SPACING.md,
    textAlignVertical: 'top',
  },
  disabledInput: { color: colors.textSecondary },
}));
