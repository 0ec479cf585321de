import { useSwitchQuery } from './useSwitchQuery';

export function useLogs() {
  return useSwitchQuery(['logs'], (driver) => driver.getLogs());
}
