import { useToast } from '@/components/ToastProvider';

import { describeCommunityError } from '../describeCommunityError';

type RunRequest = (request: { unwrap: () => Promise<unknown> }, successMessage?: string) => Promise<boolean>;

/** Returns a function that awaits a mutation, shows its outcome as a toast, and resolves to whether it succeeded. */
export function useRequestToast(): RunRequest {
  const { showToast } = useToast();
  return async (request, successMessage) => {
    try {
      await request.unwrap();
      if (successMessage) showToast({ message: successMessage });
      return true;
    } catch (error) {
      showToast({ message: describeCommunityError(error) });
      return false;
    }
  };
}
