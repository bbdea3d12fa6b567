import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

import type { LocationAccess } from '@/services/LocationTracker';
import { useServices } from '@/services/ServicesContext';

export type LocationProblem = Exclude<LocationAccess, 'granted' | 'undetermined'>;

interface LocationAccessState {
  problem: LocationProblem | null;
  /** Shows the system prompt if she has not answered it. Resolves to whether walking is possible. */
  requestAccess(): Promise<boolean>;
}

export function useLocationAccess(): LocationAccessState {
  const { locationTracker } = useServices();
  const [access, setAccess] = useState<LocationAccess>('undetermined');

  useFocusEffect(
    useCallback(() => {
      const refreshAccess = (): void =>
        void locationTracker.getAccess().then((current) =>
          // Android allows another prompt after a first refusal; the explanation stays on screen.
          setAccess((previous) => (previous === 'denied' && current === 'undetermined' ? previous : current)),
        );
      refreshAccess();
      const subscription = AppState.addEventListener('change', refreshAccess);
      return () => subscription.remove();
    }, [locationTracker]),
  );

  const requestAccess = useCallback(async (): Promise<boolean> => {
    const answer = await locationTracker.requestAccess();
    setAccess(answer);
    return answer === 'granted';
  }, [locationTracker]);

  return { problem: access === 'granted' || access === 'undetermined' ? null : access, requestAccess };
}
