import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useToday } from '@/hooks/useClock';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { useMember } from '@/session/hooks';
import { refreshTrackers } from '@/trackers/refreshTrackers';
import { getStepCounter } from '@/trackers/StepCounter';

const STEP_REFRESH_INTERVAL_MS = 60_000;
const ROUTE_BY_CHANNEL = { water: 'Water', fasting: 'Fasting', live: 'LiveSession' } as const;

/** Refreshes at launch, at midnight and on return to the foreground. */
function useTrackerRefresh(): void {
  const member = useMember();
  const today = useToday();
  useEffect(() => {
    void refreshTrackers(member);
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && refreshTrackers(member),
    );
    return () => subscription.remove();
  }, [member, today]);
}

function useLiveSteps(): void {
  const member = useMember();
  useEffect(() => {
    const counter = getStepCounter(member);
    const subscription = counter.watchPedometer();
    const timer = setInterval(() => {
      if (AppState.currentState === 'active')
        counter.refresh().catch(member.services.crashReporter.reportError);
    }, STEP_REFRESH_INTERVAL_MS);
    return () => {
      subscription.unsubscribe();
      clearInterval(timer);
    };
  }, [member]);
}

function useNotificationTaps(): void {
  const { push } = useMember().services;
  const navigation = useRootNavigation();
  useEffect(() => {
    const subscription = push.opened$.subscribe((channel) => navigation.navigate(ROUTE_BY_CHANNEL[channel]));
    return () => subscription.unsubscribe();
  }, [push, navigation]);
}

export function useTrackerEffects(): void {
  useTrackerRefresh();
  useLiveSteps();
  useNotificationTaps();
}
