import { useEffect, useState } from 'react';
import { useRuntime } from './useRuntime';

/** Epoch milliseconds, refreshed every `intervalMs`. Use it in the smallest component that shows an age. */
export function useCurrentTime(intervalMs: number): number {
  const { clock } = useRuntime().services;
  const [currentTime, setCurrentTime] = useState(() => clock.getCurrentTime());
  useEffect(() => {
    const timer = setInterval(() => setCurrentTime(clock.getCurrentTime()), intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs]);
  return currentTime;
}
