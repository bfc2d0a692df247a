import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AlertsScreen } from '../Containers/AlertsScreen/AlertsScreen';
import { AppSettingsScreen } from '../Containers/AppSettingsScreen/AppSettingsScreen';
import { ChannelGraphScreen } from '../Containers/ChannelGraphScreen/ChannelGraphScreen';
import { ConnectingScreen } from '../Containers/ConnectingScreen/ConnectingScreen';
import { DeviceListScreen } from '../Containers/DeviceListScreen/DeviceListScreen';
import { renderExportButton } from '../Containers/Graphs/ExportButton';
import { ReportScreen } from '../Containers/ReportScreen/ReportScreen';
import { useServices } from '../Services/ServicesContext';
import { selectConnectionTarget, selectHasSession } from '../Stores/Connection/selectors';
import { useAppSelector, useAppStore } from '../Stores/hooks';
import { MonitorScreenLayout } from './MonitorScreenLayout';
import { MonitorTabs } from './MonitorTabs';
import type { RootStackParams, StackScreenProps } from './routes';

const Stack = createNativeStackNavigator<RootStackParams>();

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // A full-screen back swipe, the default from iOS 26, would compete with the chart's cursor.
  fullScreenGestureEnabled: false,
};

interface DrillDownLayoutArgs {
  options: NativeStackNavigationOptions;
  children: ReactElement;
}

function renderDrillDownLayout({ options, children }: DrillDownLayoutArgs): ReactElement {
  return <MonitorScreenLayout title={options.title}>{children}</MonitorScreenLayout>;
}

function renderChannelGraphLayout({
  route,
  children,
}: Pick<StackScreenProps<'ChannelGraph'>, 'route'> & { children: ReactElement }): ReactElement {
  return (
    <MonitorScreenLayout
      title={`Channel ${route.params.channelNumber}`}
      actions={renderExportButton()}
    >
      {children}
    </MonitorScreenLayout>
  );
}

export function RootStack(): ReactElement {
  const store = useAppStore();
  const { session } = useServices();
  const hasSession = useAppSelector(selectHasSession);

  /** Going back cancels a pending connection and exits Demo. It keeps a monitor's session. */
  function handleDeviceListFocus(): void {
    const state = store.getState();
    const target = selectConnectionTarget(state);
    if (target && (target.isDemo || !selectHasSession(state))) {
      session.disconnect();
    }
  }

  // The connected screens exist only during a session, so its end returns to the Device List.
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen
        name="DeviceList"
        component={DeviceListScreen}
        listeners={{ focus: handleDeviceListFocus }}
      />
      <Stack.Screen name="AppSettings" component={AppSettingsScreen} />
      <Stack.Screen name="Connecting" component={ConnectingScreen} />
      {hasSession && <Stack.Screen name="Monitor" component={MonitorTabs} />}
      {hasSession && (
        <Stack.Group screenLayout={renderDrillDownLayout}>
          <Stack.Screen name="Alerts" component={AlertsScreen} options={{ title: 'Alerts' }} />
          <Stack.Screen
            name="ChannelGraph"
            component={ChannelGraphScreen}
            layout={renderChannelGraphLayout}
          />
          <Stack.Screen name="Report" component={ReportScreen} options={{ title: 'Report' }} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
