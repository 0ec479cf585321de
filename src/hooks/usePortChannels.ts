import { useSwitchQuery } from './useSwitchQuery';

export function usePortChannels() {
  return useSwitchQuery(['portChannels'], (driver) => driver.getPortChannels());
}
