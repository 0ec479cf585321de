import { useSwitchQuery } from './useSwitchQuery';

export function useVlans() {
  return useSwitchQuery(['vlans'], (driver) => driver.getVlans());
}
