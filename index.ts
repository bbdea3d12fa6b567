import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { registerBackgroundTasks } from '@/background/registerBackgroundTasks';
import { createNativeServices } from '@/services/native/createNativeServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled');

const services = createNativeServices(apiUrl.replace(/\/$/, ''));
registerBackgroundTasks(services);
registerRootComponent(() => createElement(App, { services }));
