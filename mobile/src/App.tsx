import { QueryClientProvider } from '@tanstack/react-query';
import type { ComponentType, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { BackgroundTasks } from './BackgroundTasks';
import { StartupGate } from './components/startup/StartupGate';
import { FormatterProvider } from './hooks/format/useFormat';
import { RuntimeContext } from './hooks/useRuntime';
import { createRuntime } from './lib/createRuntime';
import type { Services } from './native/services';
import { RootNavigator } from './navigation/RootNavigator';
import { ThemeProvider } from './styles/theme';

export function createApp(services: Services): ComponentType {
  const runtime = createRuntime(services);
  return function App(): ReactNode {
    return (
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider initialMetrics={services.safeAreaMetrics}>
          <RuntimeContext value={runtime}>
            <StoreProvider store={runtime.store}>
              <QueryClientProvider client={runtime.queryClient}>
                <I18nextProvider i18n={runtime.i18n}>
                  <ThemeProvider>
                    <FormatterProvider>
                      <StartupGate>
                        <BackgroundTasks />
                        <RootNavigator />
                      </StartupGate>
                    </FormatterProvider>
                  </ThemeProvider>
                </I18nextProvider>
              </QueryClientProvider>
            </StoreProvider>
          </RuntimeContext>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}

const styles = StyleSheet.create({ root: { flex: 1 } });
