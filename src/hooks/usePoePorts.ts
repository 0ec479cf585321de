import { type SwitchQueryOptions, useSwitchQuery } from './useSwitchQuery';

export function usePoePorts(options?: SwitchQueryOptions) {
  return useSwitchQuery(['poePorts'], (driver) => driver.getPoePorts(), options);
}
