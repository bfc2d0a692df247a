import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, RADII, SPACING } from '../Theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  /** Defaults to `label`, and must contain it. */
  accessibilityLabel?: string;
}

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: readonly Option<Value>[];
  value: Value;
  disabled?: boolean;
  onChange: (value: Value) => void;
}

/** A single choice among a few options. The segments wrap when they do not fit on one line. */
export function SegmentedControl<Value extends string | number>({
  accessibilityLabel,
  options,
  value,
  disabled = false,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <AppText
              weight={isSelected ? 'bold' : 'regular'}
              color={isSelected && !disabled ? 'text' : 'textSecondary'}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADII.control,
  },
  selectedSegment: { borderColor: colors.outline, backgroundColor: colors.surface },
}));
