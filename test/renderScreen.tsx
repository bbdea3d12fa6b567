import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { api } from '@/api/generated';
import { App } from '@/App';
import { ToastProvider } from '@/components/ToastProvider';
import { ServicesContext } from '@/services/ServicesContext';
import { SessionProvider } from '@/session/SessionProvider';
import { useSyncTriggers } from '@/session/useSyncTriggers';

import { TestPhone } from './TestPhone';

const Stack = createNativeStackNavigator();

function SyncTriggers() {
  useSyncTriggers();
  return null;
}

/**
 * Renders one screen or card for a signed-in member whose profile is loaded.
 * `navigationActions` collects its attempts to open other routes.
 */
export async function renderScreen<Props>(
  Screen: ComponentType<Props>,
  { phone = new TestPhone(), params }: { phone?: TestPhone; params?: object } = {},
) {
  const member = phone.sessions.member ?? (await phone.signIn());
  await member.store.dispatch(api.endpoints.getProfile.initiate());
  const navigationActions: { type: string; payload?: object }[] = [];
  const view = render(
    <GestureHandlerRootView>
      <ServicesContext value={phone.services}>
        <SessionProvider>
          <SyncTriggers />
          <ToastProvider>
            <NavigationContainer onUnhandledAction={(action) => navigationActions.push(action)}>
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Subject" component={Screen as ComponentType} initialParams={params} />
              </Stack.Navigator>
            </NavigationContainer>
          </ToastProvider>
        </SessionProvider>
      </ServicesContext>
    </GestureHandlerRootView>,
  );
  await act(() => member.outbox.flush());
  return { phone, member, navigationActions, unmount: view.unmount };
}

/** Renders the whole app, signed in or not as `phone` is. */
export async function renderApp(phone = new TestPhone()) {
  const view = render(<App services={phone.services} />);
  await act(() => phone.sessions.restore());
  return { phone, unmount: view.unmount };
}
