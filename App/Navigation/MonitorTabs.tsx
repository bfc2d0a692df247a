import {
  createBottomTabNavigator,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { ConfigurationScreen } from '../Containers/ConfigurationScreen/ConfigurationScreen';
import { DashboardScreen } from '../Containers/DashboardScreen/DashboardScreen';
import { DeviceInfoScreen } from '../Containers/DeviceInfoScreen/DeviceInfoScreen';
import { renderExportButton } from '../Containers/Graphs/ExportButton';
import { GraphsScreen } from '../Containers/GraphsScreen/GraphsScreen';
import { useIsLandscape } from '../Theme';
import { MonitorScreenLayout } from './MonitorScreenLayout';
import type { MonitorTabParams } from './routes';
import { TabBar } from './TabBar';
import { TabSafeArea } from './TabSafeArea';
import { UnsavedChangesSheet } from './UnsavedChanges/UnsavedChangesSheet';
import { useUnsavedChangesGuard } from './UnsavedChanges/useUnsavedChangesGuard';

const Tabs = createBottomTabNavigator<MonitorTabParams>();

interface TabLayoutArgs {
  options: BottomTabNavigationOptions;
  children: ReactElement;
}

function renderTabLayout({ options, children }: TabLayoutArgs): ReactElement {
  return (
    <TabSafeArea>
      <MonitorScreenLayout actions={options.headerRight?.({ canGoBack: true })}>
        {children}
      </MonitorScreenLayout>
    </TabSafeArea>
  );
}

function renderTabBar(tabBarProps: BottomTabBarProps): ReactElement {
  return <TabBar {...tabBarProps} />;
}

export function MonitorTabs(): ReactElement {
  const isLandscape = useIsLandscape();
  const { createTabListeners, sheetProps } = useUnsavedChangesGuard();
  return (
    <>
      <Tabs.Navigator
        // Going back from any tab returns to the Device List.
        backBehavior="none"
        tabBar={renderTabBar}
        screenLayout={renderTabLayout}
        screenListeners={createTabListeners}
        screenOptions={{ headerShown: false, tabBarPosition: isLandscape ? 'left' : 'bottom' }}
      >
        <Tabs.Screen name="Dashboard" component={DashboardScreen} />
        <Tabs.Screen
          name="Graphs"
          component={GraphsScreen}
          options={{ headerRight: renderExportButton }}
        />
        <Tabs.Screen name="Configuration" component={ConfigurationScreen} />
        <Tabs.Screen name="DeviceInfo" component={DeviceInfoScreen} />
      </Tabs.Navigator>
      <UnsavedChangesSheet {...sheetProps} />
    </>
  );
}
