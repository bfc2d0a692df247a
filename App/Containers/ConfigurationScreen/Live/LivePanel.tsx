import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../Components/AppText';
import { createThemedStyles, RADII, SPACING } from '../../../Theme';

interface LivePanelProps {
  label: string;
  /** Null when there is no current, valid value. */
  value: string | null;
  /** Shown while `value` is null. */
  placeholder?: string;
  /** Shown below the value. */
  children?: ReactNode;
}

/** A read-only value among the inputs of a form. */
export function LivePanel({
  label,
  value,
  placeholder = 'No valid reading',
  children,
}: LivePanelProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.panel}>
      <View style={styles.line}>
        <AppText variant="small" color="textSecondary" style={styles.text}>
          {label}
        </AppText>
        <AppText
          weight={value === null ? 'regular' : 'bold'}
          color={value === null ? 'textSecondary' : 'text'}
          style={styles.text}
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
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  text: { flexShrink: 1 },
}));
