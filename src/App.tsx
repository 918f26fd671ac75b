import { useEffect, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { FormatterProvider } from './context/FormatterContext';
import { RuntimeContext, useRuntime } from './context/RuntimeContext';
import { SessionProvider } from './context/SessionContext';
import { RootNavigator } from './navigation/RootNavigator';
import { LaunchErrorScreen, LaunchScreen } from './screens/auth/LaunchScreen';
import type { Runtime } from './sync/runtime';
import { ThemeProvider, useTheme } from './theme';

function ThemedStatusBar(): ReactElement {
  const { isDark } = useTheme();
  return <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />;
}

function AppContent(): ReactElement {
  const state = useStore(useRuntime().state);
  switch (state.status) {
    case 'loading':
      return <LaunchScreen />;
    case 'load_failed':
      return <LaunchErrorScreen />;
    case 'signed_out':
      return <RootNavigator isSignedIn={false} />;
    case 'signed_in':
      return (
        <SessionProvider key={state.session.worker.id} session={state.session}>
          <RootNavigator isSignedIn />
        </SessionProvider>
      );
  }
}

interface AppProps {
  runtime: Runtime;
  /** Multiplies every font size, on top of the OS font scale. */
  textScale?: number;
}

export function App({ runtime, textScale = 1 }: AppProps): ReactElement {
  useEffect(() => {
    void runtime.start();
  }, [runtime]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <RuntimeContext value={runtime}>
          <I18nextProvider i18n={runtime.i18n}>
            <FormatterProvider
              uses24HourClock={runtime.services.locale.uses24HourClock()}
            >
              <ThemeProvider textScale={textScale}>
                <ThemedStatusBar />
                <AppContent />
              </ThemeProvider>
            </FormatterProvider>
          </I18nextProvider>
        </RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
