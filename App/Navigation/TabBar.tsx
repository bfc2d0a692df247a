import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { AppText } from '../Components/AppText';
import { Icon, type IconName } from '../Components/Icon';
import { Touchable } from '../Components/Touchable';
import { useIsKeyboardVisible } from '../Components/useIsKeyboardVisible';
import { createThemedStyles, MAX_BAR_FONT_SCALE, SPACING, useIsLandscape } from '../Theme';
import type { MonitorTabParams } from './routes';

// VoiceOver has no trait for `tab`.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const TABS: Record<keyof MonitorTabParams, { label: string; icon: IconName }> = {
  Dashboard: { label: 'Dashboard', icon: 'view-dashboard-outline' },
  Graphs: { label: 'Graphs', icon: 'chart-line' },
  Configuration: { label: 'Configuration', icon: 'tune-variant' },
  DeviceInfo: { label: 'Device Info', icon: 'information-outline' },
};

/** A bottom bar in portrait and a left rail in landscape. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
  const styles = useStyles();
  const isLandscape = useIsLandscape();
  const isKeyboardVisible = useIsKeyboardVisible();
  if (isKeyboardVisible && !isLandscape) {
    return null;
  }

  function selectTab({ key, name }: { key: string; name: string }): void {
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (!event.defaultPrevented) {
      navigation.navigate(name);
    }
  }

  const barStyle = isLandscape
    ? [styles.rail, { paddingTop: insets.top, paddingLeft: insets.left }]
    : styles.bottomBar;
  return (
    <View role="tablist" style={[barStyle, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, routeIndex) => {
        const { label, icon } = TABS[route.name as keyof MonitorTabParams];
        const isSelected = routeIndex === state.index;
        return (
          <Touchable
            key={route.key}
            role={TAB_ROLE}
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => selectTab(route)}
            style={[styles.tab, isLandscape && styles.railTab]}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon name={icon} color={isSelected ? 'onPrimary' : 'textSecondary'} />
            </View>
            <AppText
              variant="caption"
              weight="medium"
              color={isSelected ? 'text' : 'textSecondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bottomBar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  rail: {
    justifyContent: 'center',
    borderRightWidth: 1,
    borderRightColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: 6,
  },
  railTab: { maxHeight: 104, paddingHorizontal: SPACING.sm },
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 30,
    borderRadius: 15,
    backgroundColor: colors.surface,
  },
  selectedIndicator: { backgroundColor: colors.primary },
}));
