import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, SIZES, SPACING } from '../../Theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

interface ToggleRowProps {
  role: 'switch' | 'checkbox' | 'radio';
  label: string;
  /** Defaults to `label`, and must contain it. */
  accessibilityLabel?: string;
  /** Text or an element below the label. */
  detail?: ReactNode;
  leading?: ReactNode;
  isChecked: boolean;
  disabled?: boolean;
  onChange: (isChecked: boolean) => void;
}

/** A switch, checkbox or radio button whose whole row is the touch target. */
export function ToggleRow({
  role,
  label,
  accessibilityLabel = label,
  detail,
  leading,
  isChecked,
  disabled = false,
  onChange,
}: ToggleRowProps): ReactElement {
  const styles = useStyles();
  const checkedColor = isChecked ? 'accent' : 'textSecondary';
  const markColor = disabled ? 'outline' : checkedColor;
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      {role === 'checkbox' && (
        <Icon name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'} color={markColor} />
      )}
      {leading}
      <View style={styles.texts}>
        <AppText weight="medium" color={disabled ? 'textSecondary' : 'text'}>
          {label}
        </AppText>
        {typeof detail === 'string' ? (
          <AppText variant="small" color="textSecondary">
            {detail}
          </AppText>
        ) : (
          detail
        )}
      </View>
      {role === 'radio' && (
        <Icon name={isChecked ? 'radiobox-marked' : 'radiobox-blank'} color={markColor} />
      )}
      {role === 'switch' && (
        <View style={[styles.track, isChecked && styles.onTrack, disabled && styles.disabledTrack]}>
          <View style={isChecked ? styles.onThumb : styles.offThumb}>
            {isChecked && <Icon name="check" size={16} color="primary" />}
          </View>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.control,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1 },
  track: {
    justifyContent: 'center',
    width: 52,
    height: 32,
    borderWidth: 2,
    borderRadius: 16,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceMuted,
  },
  onTrack: { borderColor: colors.primary, backgroundColor: colors.primary },
  disabledTrack: { opacity: 0.45 },
  offThumb: {
    width: 16,
    height: 16,
    marginLeft: 6,
    borderRadius: 8,
    backgroundColor: colors.outline,
  },
  onThumb: {
    alignSelf: 'flex-end',
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    marginRight: 2,
    borderRadius: 12,
    backgroundColor: colors.onPrimary,
  },
}));
