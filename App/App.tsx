import type { ReactElement, ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { ErrorBoundary } from './Components/ErrorBoundary';
import { RecoveryScreen } from './Containers/RecoveryScreen/RecoveryScreen';
import { AppNavigator } from './Navigation/AppNavigator';
import type { Runtime } from './Services/createRuntime';
import { ServicesContext } from './Services/ServicesContext';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from './Theme';

function renderRecoveryScreen(error: Error, remount: () => void): ReactNode {
  return <RecoveryScreen error={error} onReload={remount} />;
}

/** The React tree. It holds no connection state, so it can be remounted at any time. */
export function App({ store, services }: Runtime): ReactElement {
  const isDark = useColorScheme() === 'dark';
  return (
    <Provider store={store}>
      <ServicesContext value={services}>
        <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
              <ErrorBoundary renderFallback={renderRecoveryScreen}>
                <AppNavigator />
              </ErrorBoundary>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </ThemeContext>
      </ServicesContext>
    </Provider>
  );
}
