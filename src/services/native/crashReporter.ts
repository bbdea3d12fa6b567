import Constants from 'expo-constants';

import type { CrashReporter } from '../CrashReporter';

async function sendToCrashlytics(error: unknown): Promise<void> {
  // Imported on demand: a build without the Firebase files does not link the native module.
  const { getCrashlytics, recordError } = await import('@react-native-firebase/crashlytics');
  recordError(getCrashlytics(), error instanceof Error ? error : new Error('Non-Error value thrown'));
}

export const crashReporter: CrashReporter = {
  reportError(error) {
    if (Constants.expoConfig?.extra?.hasFirebase) sendToCrashlytics(error).catch(() => undefined);
  },
};
