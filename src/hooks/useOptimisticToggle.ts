import { Mutex } from 'async-mutex';

import { useToast } from '@/components/ToastProvider';
import { useMember } from '@/session/hooks';
import { memoizeByMember } from '@/session/memoizeByMember';

// Requests must reach the server in the order of the taps, or an earlier one could win.
const getRequestMutex = memoizeByMember(() => new Mutex());

interface Toggle {
  nextValue: boolean;
  patchCache: (value: boolean) => void;
  sendRequest: () => Promise<{ error?: unknown }>;
}

/** Returns a function that shows a toggle at once, and reverts it with a message if its request fails. */
export function useOptimisticToggle(describeFailure: (error: unknown) => string): (toggle: Toggle) => void {
  const member = useMember();
  const { showToast } = useToast();

  return ({ nextValue, patchCache, sendRequest }) => {
    member.services.haptics.play('tap');
    patchCache(nextValue);
    void getRequestMutex(member).runExclusive(async () => {
      const { error } = await sendRequest();
      if (!error) return;
      patchCache(!nextValue);
      showToast({ message: describeFailure(error) });
    });
  };
}
