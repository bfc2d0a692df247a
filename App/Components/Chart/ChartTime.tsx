import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatClockTime } from '../../Helpers/timeText';
import { createThemedStyles, RADII, SIZES, SPACING } from '../../Theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

interface ChartTimeProps {
  endTs: number;
  isStale: boolean;
  cursorTs: number | null;
  onCursorClear: () => void;
}

/** States the time of the values on screen whenever they are not live. */
export function ChartTime({
  endTs,
  isStale,
  cursorTs,
  onCursorClear,
}: ChartTimeProps): ReactElement {
  const styles = useStyles();
  if (cursorTs !== null) {
    const label = `At ${formatClockTime(cursorTs)}`;
    return (
      <Touchable aria-label={`${label}, clear cursor`} onPress={onCursorClear} style={styles.slot}>
        <View style={styles.chip}>
          <AppText variant="small" weight="medium" color="accent">
            {label}
          </AppText>
          <Icon name="close" size={16} color="accent" />
        </View>
      </Touchable>
    );
  }
  return (
    <View style={styles.slot}>
      {isStale && <Icon name="clock-alert-outline" size={16} color="warning" />}
      <AppText
        variant="small"
        weight={isStale ? 'medium' : 'regular'}
        color={isStale ? 'warning' : 'textSecondary'}
      >
        {isStale ? `Ends ${formatClockTime(endTs)}` : 'Tap for values'}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Every state has the height of the button, so the plot does not move under a finger.
  slot: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: SIZES.touchTarget,
    paddingVertical: SPACING.sm,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: colors.accentBackground,
  },
}));
