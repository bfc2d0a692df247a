import { DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SheetQueue } from '../Components/SheetQueue';
import { WindowInsetsContext } from '../Components/WindowInsetsContext';
import { selectConnectionTarget, selectHasSession } from '../Stores/Connection/selectors';
import { selectDirtySections } from '../Stores/Drafts/selectors';
import { useAppStore } from '../Stores/hooks';
import type { RootState } from '../Stores/rootReducer';
import { createThemedStyles, useTheme } from '../Theme';
import { Announcer } from './Announcer';
import { RootStack } from './RootStack';
import { ToastHost } from './ToastHost';

/** After a remount of the React tree, returns to the screen that matches the connection and drafts. */
function getInitialState(state: RootState): InitialState | undefined {
  if (!selectConnectionTarget(state)) {
    return undefined;
  }
  const tabName = selectDirtySections(state).length > 0 ? 'Configuration' : 'Dashboard';
  const route = selectHasSession(state)
    ? { name: 'Monitor', params: { screen: tabName } }
    : { name: 'Connecting' };
  return { index: 1, routes: [{ name: 'DeviceList' }, route] };
}

export function AppNavigator(): ReactElement {
  const styles = useStyles();
  const store = useAppStore();
  const insets = useSafeAreaInsets();
  const { scheme, colors } = useTheme();
  const [initialState] = useState(() => getInitialState(store.getState()));
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [scheme, colors],
  );

  return (
    <WindowInsetsContext value={insets}>
      {/* Neither iOS nor edge-to-edge Android resizes the window for the keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={styles.navigator}>
        <NavigationContainer initialState={initialState} theme={navigationTheme}>
          <SheetQueue>
            <RootStack />
          </SheetQueue>
        </NavigationContainer>
      </KeyboardAvoidingView>
      <ToastHost />
      <Announcer />
    </WindowInsetsContext>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  navigator: { flex: 1, backgroundColor: colors.background },
}));
