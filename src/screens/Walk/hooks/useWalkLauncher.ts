import { useTranslation } from 'react-i18next';

import type { RouteRecord } from '@/api/generated';
import { useToast } from '@/components/ToastProvider';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { useServices } from '@/services/ServicesContext';

import { useHasActiveWalk, useWalkRecorder } from './useActiveWalk';
import { type LocationProblem, useLocationAccess } from './useLocationAccess';

export interface WalkLauncher {
  problem: LocationProblem | null;
  hasActiveWalk: boolean;
  /** Starts a free walk when `route` is null. */
  startWalk(route: RouteRecord | null): Promise<void>;
  createRoute(): Promise<void>;
}

/** The actions that need location access, each asking for it first. */
export function useWalkLauncher(): WalkLauncher {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { crashReporter, haptics } = useServices();
  const navigation = useRootNavigation();
  const recorder = useWalkRecorder();
  const hasActiveWalk = useHasActiveWalk();
  const { problem, requestAccess } = useLocationAccess();

  async function startWalk(route: RouteRecord | null): Promise<void> {
    if (!(await requestAccess())) return;
    try {
      await recorder.start(route && { id: route.id, name: route.name, points: route.points });
      haptics.play('tap');
      navigation.navigate('LiveWalk');
    } catch (error) {
      crashReporter.reportError(error);
      showToast({ message: t('walks.access.startFailed') });
    }
  }

  async function createRoute(): Promise<void> {
    if (await requestAccess()) navigation.navigate('RouteBuilder');
  }

  return { problem, hasActiveWalk, startWalk, createRoute };
}
