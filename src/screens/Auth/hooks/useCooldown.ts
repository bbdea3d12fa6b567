import { useEffect, useState } from 'react';

/** Counts down from `durationSeconds`, starting on mount and again on each `restart`. */
export function useCooldown(durationSeconds: number): { remainingSeconds: number; restart: () => void } {
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    // Timers pause while she is in her mail app, so each tick reads the clock.
    const endMs = Date.now() + durationSeconds * 1000;
    const timer = setInterval(
      () => setRemainingSeconds(Math.max(0, Math.round((endMs - Date.now()) / 1000))),
      1000,
    );
    return () => clearInterval(timer);
  }, [durationSeconds, isRunning]);

  return { remainingSeconds, restart: () => setRemainingSeconds(durationSeconds) };
}
