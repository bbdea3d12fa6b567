import '@/locales';

import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ModalQueueProvider } from '@/components/ModalQueueProvider';
import { ToastProvider } from '@/components/ToastProvider';
import { RootNavigator } from '@/navigation/RootNavigator';
import { ErrorBoundary } from '@/screens/Status/ErrorBoundary';
import type { Services } from '@/services/Services';
import { ServicesContext } from '@/services/ServicesContext';
import { SessionProvider } from '@/session/SessionProvider';

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="dark" />
        <ServicesContext value={services}>
          <ErrorBoundary crashReporter={services.crashReporter}>
            <SessionProvider>
              <ModalQueueProvider>
                <ToastProvider>
                  <RootNavigator />
                </ToastProvider>
              </ModalQueueProvider>
            </SessionProvider>
          </ErrorBoundary>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
