import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { RADII, SIZES, SPACING, useTheme, type ColorName } from '../Theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'destructiveOutline';

type ButtonColors = Record<'fill' | 'border' | 'content', ColorName>;

const VARIANT_COLORS: Record<ButtonVariant | 'disabled', ButtonColors> = {
  primary: { fill: 'primary', border: 'primary', content: 'onPrimary' },
  secondary: { fill: 'surface', border: 'outline', content: 'text' },
  destructive: { fill: 'critical', border: 'critical', content: 'onFill' },
  destructiveOutline: { fill: 'surface', border: 'outline', content: 'critical' },
  disabled: { fill: 'surfaceMuted', border: 'surfaceMuted', content: 'textSecondary' },
};

interface ButtonProps {
  label: string;
  /** Defaults to `label`, and must contain it. */
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

export function Button({
  label,
  accessibilityLabel = label,
  variant = 'primary',
  icon,
  disabled = false,
  isBusy = false,
  style,
  onPress,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, border, content } = VARIANT_COLORS[disabled && !isBusy ? 'disabled' : variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[fill], borderColor: colors[border] }, style]}
    >
      {isBusy && <ActivityIndicator color={colors[content]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} size={22} color={content} />}
      <AppText variant="title" color={content} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    minHeight: SIZES.control,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADII.control,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
