import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

const POLL_INTERVAL_MS = 2000;

/** Refetches while a video is being transcoded and the screen is showing. */
export function useProcessingPoll(isProcessing: boolean, refetch: () => unknown): void {
  const isPolling = useIsFocused() && isProcessing;
  useEffect(() => {
    if (!isPolling) return;
    const timer = setInterval(refetch, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isPolling, refetch]);
}
