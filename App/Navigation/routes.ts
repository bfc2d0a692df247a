import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type MonitorTabParams = {
  Dashboard: undefined;
  Graphs: undefined;
  Configuration: undefined;
  DeviceInfo: undefined;
};

export type RootStackParams = {
  DeviceList: undefined;
  AppSettings: undefined;
  Connecting: undefined;
  Monitor: NavigatorScreenParams<MonitorTabParams> | undefined;
  Alerts: undefined;
  ChannelGraph: { channelNumber: number };
  Report: undefined;
};

export type StackScreenProps<Route extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Route
>;

export type TabScreenProps<Route extends keyof MonitorTabParams> = CompositeScreenProps<
  BottomTabScreenProps<MonitorTabParams, Route>,
  StackScreenProps<'Monitor'>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
