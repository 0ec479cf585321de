import { useSwitchQuery } from './useSwitchQuery';

export function useVrfs() {
  return useSwitchQuery(['vrfs'], (driver) => driver.getVrfs());
}
