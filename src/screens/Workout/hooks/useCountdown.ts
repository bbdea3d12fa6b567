import { useEffect, useState } from 'react';

/** Counts down from `initialSec` to 0, once a second while `isRunning`. */
export function useCountdown(initialSec: number, isRunning: boolean): number {
  const [remainingSec, setRemainingSec] = useState(initialSec);
  const isTicking = isRunning && remainingSec > 0;
  useEffect(() => {
    if (!isTicking) return;
    const timer = setInterval(() => setRemainingSec((seconds) => Math.max(0, seconds - 1)), 1000);
    return () => clearInterval(timer);
  }, [isTicking]);
  return remainingSec;
}
