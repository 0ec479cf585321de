import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

const UPDATE_INTERVAL_MS = 5000;

/** The age of a React Query timestamp, kept current while the screen is in front. */
export function useAgeSeconds(timestamp: number | null): number | null {
  const [currentTime, setCurrentTime] = useState(Date.now);
  const isActive = useIsFocused() && timestamp !== null;
  useEffect(() => {
    if (!isActive) return;
    const timer = setInterval(() => setCurrentTime(Date.now()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isActive]);
  return timestamp === null ? null : Math.max(1, (currentTime - timestamp) / 1000);
}
