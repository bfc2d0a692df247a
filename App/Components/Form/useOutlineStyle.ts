import type { StyleProp, ViewStyle } from 'react-native';

import { createThemedStyles, RADII, SIZES } from '../../Theme';

interface OutlineState {
  isFocused: boolean;
  isInvalid: boolean;
  disabled: boolean;
}

/** The box around a field's value. A shadow thickens the border without moving the content. */
export function useOutlineStyle({
  isFocused,
  isInvalid,
  disabled,
}: OutlineState): StyleProp<ViewStyle> {
  const styles = useStyles();
  return [
    styles.outline,
    disabled ? styles.disabled : isFocused && styles.focused,
    isInvalid && styles.invalid,
  ];
}

const useStyles = createThemedStyles(({ colors }) => ({
  outline: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.control,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADII.input,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.critical, boxShadow: `0 0 0 1px ${colors.critical}` },
  disabled: { borderColor: colors.divider, backgroundColor: colors.surfaceMuted },
}));
