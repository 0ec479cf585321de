import { type SwitchQueryOptions, useSwitchQuery } from './useSwitchQuery';

export function useVrfs(options?: SwitchQueryOptions) {
  return useSwitchQuery(['vrfs'], (driver) => driver.getVrfs(), options);
}
