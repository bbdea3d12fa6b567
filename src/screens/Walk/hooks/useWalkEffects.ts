import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/services/ServicesContext';

import { useWalkRecorder } from './useActiveWalk';

/** Continues a walk after a launch, and after she returns from granting location again. */
export function useWalkEffects(): void {
  const recorder = useWalkRecorder();
  const { crashReporter } = useServices();

  useEffect(() => {
    const restoreWalk = (): void => void recorder.restore().catch(crashReporter.reportError);
    restoreWalk();
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && restoreWalk());
    return () => subscription.remove();
  }, [recorder, crashReporter]);
}
