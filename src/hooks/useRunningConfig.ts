import { useSwitchQuery } from './useSwitchQuery';

export function useRunningConfig() {
  return useSwitchQuery(['runningConfig'], (driver) => driver.getRunningConfig(), { isPolled: false });
}
