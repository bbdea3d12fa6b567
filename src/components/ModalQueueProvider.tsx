import { createContext, type ReactNode, useContext, useState } from 'react';
import { Platform } from 'react-native';

/** UIKit ignores a request to present a view controller while another one is still dismissing. */
const DISMISSAL_DURATION_MS = Platform.OS === 'ios' ? 450 : 0;

interface ModalQueue {
  markDismissing(): void;
  /** Runs `callback` once no modal is dismissing, and returns a function that cancels it. */
  runAfterDismissal(callback: () => void): () => void;
}

function createModalQueue(dismissalDurationMs: number): ModalQueue {
  let dismissalEndMs = 0;
  return {
    markDismissing() {
      dismissalEndMs = performance.now() + dismissalDurationMs;
    },
    runAfterDismissal(callback) {
      const delayMs = dismissalEndMs - performance.now();
      if (delayMs <= 0) {
        callback();
        return () => {};
      }
      const timer = setTimeout(callback, delayMs);
      return () => clearTimeout(timer);
    },
  };
}

const ModalQueueContext = createContext(createModalQueue(0));

interface ModalQueueProviderProps {
  children: ReactNode;
}

export function ModalQueueProvider({ children }: ModalQueueProviderProps): ReactNode {
  const [queue] = useState(() => createModalQueue(DISMISSAL_DURATION_MS));
  return <ModalQueueContext value={queue}>{children}</ModalQueueContext>;
}

export function useModalQueue(): ModalQueue {
  return useContext(ModalQueueContext);
}
