import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ErrorBoundary } from '@/shared/components/ErrorBoundary';
import { PlatformContext } from '@/shared/hooks/usePlatform';
import { colors } from '@/shared/theme';
import { Startup } from './Startup';
import { createStore } from './store';

/** `platform` holds every device service; docs/architecture.md lists its members. */
export function App({ platform }) {
  const [store] = useState(() => createStore(platform));
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="light" />
        <ErrorBoundary onError={hideSplashScreen}>
          <PlatformContext value={platform}>
            <Provider store={store}>
              <KeyboardProvider>
                <Startup />
              </KeyboardProvider>
            </Provider>
          </PlatformContext>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { backgroundColor: colors.page, flex: 1 },
});
