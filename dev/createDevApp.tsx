import axios from 'axios';
import Constants from 'expo-constants';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/App';
import { registerBackgroundTasks } from '@/background/registerBackgroundTasks';
import { systemClock } from '@/services/native/clock';
import { keyValueStorage } from '@/services/native/keyValueStorage';
import { getSessionManager } from '@/session/SessionManager';

import type { DevContext } from './DevContext';
import { DevSettings } from './DevSettings';
import { DevPanel, type TestLogin } from './panel/DevPanel';
import { clockOffsetSetting } from './settings/general';

const DEV_API_PORT = 8000;

function getDefaultApiUrl(): string {
  const metroHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? globalThis.location?.hostname;
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${metroHost}:${DEV_API_PORT}`;
}

/** Builds the app's own root component around this platform's dev services, beside the dev panel. */
export async function createDevApp(): Promise<ComponentType> {
  const settings = new DevSettings(keyValueStorage);
  await settings.load();
  const apiUrl = settings.get({ key: 'apiUrl', defaultValue: getDefaultApiUrl() });
  const context: DevContext = {
    settings,
    clock: { ...systemClock, now: () => new Date(Date.now() + settings.get(clockOffsetSetting)) },
    storage: keyValueStorage,
    http: axios.create({ baseURL: apiUrl }),
    calls: [],
  };

  const { createServices } = await (Platform.OS === 'web'
    ? import('./browserServices')
    : import('./phoneServices'));
  const services = createServices(apiUrl, context);
  registerBackgroundTasks(services);

  const sessions = getSessionManager(services);
  context.http.interceptors.request.use((config) => {
    if (sessions.member) config.headers.Authorization = `Bearer ${sessions.member.token}`;
    return config;
  });
  const signIn = async (kind: TestLogin): Promise<void> => {
    await sessions.signOut();
    await sessions.signIn((await context.http.post('/dev/login', { kind })).data);
  };
  const isPanelHidden = settings.get({ key: 'isPanelHidden', defaultValue: false });

  return function DevApp() {
    return (
      <SafeAreaProvider>
        <App services={services} />
        {!isPanelHidden && <DevPanel context={context} onSignIn={signIn} />}
      </SafeAreaProvider>
    );
  };
}
