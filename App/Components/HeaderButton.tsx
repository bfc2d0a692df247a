import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_BAR_FONT_SCALE, SPACING } from '../Theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface HeaderButtonProps {
  icon: IconName;
  label: string;
  isLabelVisible?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function HeaderButton({
  icon,
  label,
  isLabelVisible = false,
  disabled = false,
  onPress,
}: HeaderButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, disabled && styles.disabled]}
    >
      <Icon name={icon} color="onHeader" />
      {isLabelVisible && (
        <AppText weight="medium" color="onHeader" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
  },
  disabled: { opacity: 0.4 },
});
