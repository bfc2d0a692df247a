import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { AppHeader } from '../Components/AppHeader';
import { selectDeviceInfo, selectDisplayName, selectIsDemo } from '../Stores/Connection/selectors';
import { useAppSelector } from '../Stores/hooks';
import { ConnectionBar } from './ConnectionBar';
import { DemoRibbon } from './DemoRibbon';

interface MonitorScreenLayoutProps {
  /** The title of a drill-down screen. A tab has none and shows the monitor's name. */
  title?: string;
  actions?: ReactNode;
  children: ReactNode;
}

/** The header, DEMO ribbon and status bar around a connected screen. */
export function MonitorScreenLayout({
  title,
  actions,
  children,
}: MonitorScreenLayoutProps): ReactElement {
  const navigation = useNavigation();
  const displayName = useAppSelector(selectDisplayName);
  const { serial } = useAppSelector(selectDeviceInfo);
  const isDemo = useAppSelector(selectIsDemo);
  const identity = isDemo ? 'Simulated readings' : `Serial ${serial}`;
  return (
    <>
      <AppHeader
        title={title ?? displayName}
        subtitle={title === undefined ? identity : displayName}
        onBack={() => navigation.goBack()}
        actions={
          <>
            {actions}
            {isDemo && <DemoRibbon />}
          </>
        }
      />
      <ConnectionBar />
      {children}
    </>
  );
}
