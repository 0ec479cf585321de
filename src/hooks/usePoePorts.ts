import { useSwitchQuery } from './useSwitchQuery';

export function usePoePorts() {
  return useSwitchQuery(['poePorts'], (driver) => driver.getPoePorts());
}
