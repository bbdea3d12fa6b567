import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/services/ServicesContext';
import { useMember } from '@/session/hooks';
import { requestHealthAccess } from '@/trackers/healthAccess';
import { refreshTrackers } from '@/trackers/refreshTrackers';

export interface Permission {
  /** False until the first check, so that no warning flashes. */
  isMissing: boolean;
  /** True after a request that she, or the system without asking her, refused. */
  wasRefused: boolean;
  request: () => Promise<boolean>;
}

/** Checks on mount and whenever she returns, for example from the system settings. */
function usePermission(check: () => Promise<boolean>, showPrompt: () => Promise<boolean>): Permission {
  const member = useMember();
  const { reportError } = member.services.crashReporter;
  const [isMissing, setIsMissing] = useState(false);
  const [wasRequested, setWasRequested] = useState(false);

  useEffect(() => {
    const refresh = (): void => void check().then((isGranted) => setIsMissing(!isGranted), reportError);
    refresh();
    const subscription = AppState.addEventListener('change', refresh);
    return () => subscription.remove();
  }, [check, reportError]);

  async function request(): Promise<boolean> {
    const isGranted = (await showPrompt().catch(reportError)) === true;
    setIsMissing(!isGranted);
    setWasRequested(true);
    void refreshTrackers(member);
    return isGranted;
  }

  return { isMissing, wasRefused: isMissing && wasRequested, request };
}

export function usePushPermission(): Permission {
  const { push } = useServices();
  return usePermission(push.hasPermission, push.register);
}

export function useHealthPermission(): Permission {
  const member = useMember();
  const { healthStore } = member.services;
  const canWrite = useCallback(async () => (await healthStore.listWritableKinds()).length > 0, [healthStore]);
  return usePermission(canWrite, () => requestHealthAccess(member));
}
