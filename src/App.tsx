import { useEffect, useState } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ErrorBoundary } from './components/ErrorBoundary';
import { ReduceMotionProvider } from './contexts/ReduceMotionContext';
import { ServicesContext } from './contexts/ServicesContext';
import { SessionContext } from './contexts/SessionContext';
import { useDeviceEvents } from './hooks/useDeviceEvents';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services';
import { SessionManager } from './session/SessionManager';
import { commonStyles } from './theme/layout';
import { useColors, useIsDarkMode } from './theme/useColors';

/** The entry point supplies the services, and the safe-area insets as a context. */
export function App({ services }: { services: Services }) {
  const colors = useColors();
  const isDarkMode = useIsDarkMode();
  const [sessionManager] = useState(() => new SessionManager(services));

  useDeviceEvents(services.network);
  useEffect(() => {
    sessionManager.restore();
  }, [sessionManager]);

  return (
    <GestureHandlerRootView
      style={[commonStyles.fill, { backgroundColor: colors.background }]}
    >
      <StatusBar barStyle={isDarkMode ? 'light-content' : 'dark-content'} />
      <ServicesContext value={services}>
        <SessionContext value={sessionManager}>
          <ReduceMotionProvider>
            <ErrorBoundary>
              <RootNavigator />
            </ErrorBoundary>
          </ReduceMotionProvider>
        </SessionContext>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
