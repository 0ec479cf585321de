import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ToastProvider } from './components/Toast';
import { createQueryClient } from './hooks/createQueryClient';
import { useAppLifecycle } from './hooks/useAppLifecycle';
import { RuntimeContext } from './hooks/useRuntime';
import { type AppRuntime, createAppRuntime } from './lib/createAppRuntime';
import { i18n } from './lib/i18n/i18n';
import type { AppServices } from './lib/services/AppServices';
import { AppLockGate } from './screens/appLock/AppLockGate';
import { RootNavigator } from './screens/navigation/RootNavigator';
import { AppErrorBoundary } from './screens/shared/AppErrorBoundary';
import { fontAssets } from './theme/fontAssets';
import { useNavigationTheme } from './theme/navigationTheme';

interface AppProps {
  services: AppServices;
  /** Rendered above the screens, with access to the runtime. */
  children?: ReactNode;
}

const runtimesByServices = new WeakMap<AppServices, AppRuntime>();

/**
 * Android mounts the app again in the same process when it recreates the activity, as after a change of text size.
 * A second runtime would ignore the write lock of a running change and overwrite what the first one stores.
 */
function getAppRuntime(services: AppServices): AppRuntime {
  const runtime = runtimesByServices.get(services) ?? createAppRuntime(services);
  runtimesByServices.set(services, runtime);
  return runtime;
}

export function App(props: AppProps) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  // The native splash screen stays up until something renders.
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <StatusBar />
            <AppErrorBoundary>
              <ToastProvider>
                <RunningApp {...props} />
              </ToastProvider>
            </AppErrorBoundary>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function RunningApp({ services, children }: AppProps) {
  const runtime = getAppRuntime(services);
  const [queryClient] = useState(createQueryClient);
  const navigationTheme = useNavigationTheme();
  useAppLifecycle(runtime);

  return (
    <RuntimeContext value={runtime}>
      <StoreProvider store={runtime.store}>
        <QueryClientProvider client={queryClient}>
          <AppLockGate>
            {/* This inner boundary keeps the app lock and the lifecycle listeners in place after a rendering error. */}
            <AppErrorBoundary>
              <NavigationContainer theme={navigationTheme}>
                <RootNavigator />
              </NavigationContainer>
            </AppErrorBoundary>
          </AppLockGate>
          {children}
        </QueryClientProvider>
      </StoreProvider>
    </RuntimeContext>
  );
}
