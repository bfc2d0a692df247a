import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../Components/AppText';
import { Icon } from '../Components/Icon';
import { useFillTransition } from '../Components/useColorTransition';
import { useFocusedSelector } from '../Stores/hooks';
import { createThemedStyles, MAX_BAR_FONT_SCALE, SPACING, useTheme } from '../Theme';
import { DataAge } from './DataAge';
import { LinkFailure } from './LinkFailure';
import { selectLinkStatus } from './linkStatus';

/** The status bar at the top of every connected screen. */
export function ConnectionBar(): ReactElement | null {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const status = useFocusedSelector(selectLinkStatus);
  const fill = useFillTransition(colors[status?.background ?? 'surface']);
  if (!status) {
    return null;
  }

  const padding = {
    paddingLeft: SPACING.lg + insets.left,
    paddingRight: SPACING.lg + insets.right,
  };
  return (
    <Animated.View style={[styles.bar, padding, fill]}>
      <View accessible style={styles.statusLine}>
        <Icon name={status.icon} size={16} color={status.color} />
        <AppText
          variant="small"
          weight="medium"
          color={status.color}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.label}
        >
          {status.label}
        </AppText>
        <DataAge color={status.background === 'surface' ? 'textSecondary' : status.color} />
      </View>
      {status.failure && (
        <LinkFailure failure={status.failure} canReconnect={status.canReconnect ?? false} />
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  statusLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  label: { flexGrow: 1 },
}));
