import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useRootNavigation } from '@/navigation/useRootNavigation';

type Destination = { name: 'Previous' | 'Main' } | { name: 'WorkoutSummary'; sessionId: string };

/** Routes Android back and the close button to `onLeaveAttempt`. Returns the function that really leaves. */
export function useWorkoutExit(onLeaveAttempt: () => void): (destination: Destination) => void {
  const navigation = useRootNavigation();
  const [destination, setDestination] = useState<Destination | null>(null);
  usePreventRemove(destination === null, onLeaveAttempt);

  useEffect(() => {
    if (destination?.name === 'Previous') navigation.goBack();
    if (destination?.name === 'Main') navigation.popToTop();
    if (destination?.name === 'WorkoutSummary')
      navigation.replace('WorkoutSummary', { sessionId: destination.sessionId });
  }, [destination, navigation]);

  return setDestination;
}
