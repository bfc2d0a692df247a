import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../Components/AppText';
import { createThemedStyles, RADII, SPACING, useIsNarrow } from '../../../Theme';

interface LivePanelProps {
  label: string;
  /** Null when there is no current, valid value. */
  value: string | null;
  /** Shown while `value` is null. */
  placeholder?: string;
  /** Shown below the value. */
  children?: ReactNode;
}

/** A read-only value among inputs. Its text never wraps, so a frame cannot move the inputs. */
export function LivePanel({
  label,
  value,
  placeholder = 'No valid reading',
  children,
}: LivePanelProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  return (
    <View accessible style={styles.panel}>
      <View style={!isNarrow && styles.line}>
        <AppText variant="small" color="textSecondary" numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        <AppText
          weight={value === null ? 'regular' : 'bold'}
          color={value === null ? 'textSecondary' : 'text'}
        >
          {value ?? placeholder}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.background,
  },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  label: { flexShrink: 1 },
}));
