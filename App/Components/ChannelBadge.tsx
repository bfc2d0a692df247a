import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { RADII, useTheme } from '../Theme';
import { AppText } from './AppText';
import { useFillTransition } from './useColorTransition';

interface ChannelBadgeProps {
  channelNumber: number;
  /** Grey, for a stale or disabled channel. */
  isMuted?: boolean;
}

/** The channel's number on its series color. */
export const ChannelBadge = memo(function ChannelBadgeView({
  channelNumber,
  isMuted = false,
}: ChannelBadgeProps): ReactElement {
  const { colors, seriesColors } = useTheme();
  const fill = useFillTransition(isMuted ? colors.textSecondary : seriesColors[channelNumber - 1]);
  return (
    <Animated.View aria-hidden style={[styles.badge, fill]}>
      <AppText variant="small" weight="bold" color="onFill">
        {channelNumber}
      </AppText>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    minWidth: 22,
    paddingVertical: 2,
    paddingHorizontal: 6,
    borderRadius: RADII.input,
  },
});
