import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootStackParamList } from './types';

/** Navigates from outside a screen, such as after a tap on a notification. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();
