const FIRST_DELAY_MS = 2_000;
const MAX_DELAY_MS = 5 * 60_000;

/** Returns an exponential delay with jitter for the retry after `failureCount` consecutive failures. */
export function calculateRetryDelayMs(failureCount: number): number {
  const ceilingMs = Math.min(MAX_DELAY_MS, FIRST_DELAY_MS * 2 ** (failureCount - 1));
  return ceilingMs * (0.5 + Math.random() / 2);
}
