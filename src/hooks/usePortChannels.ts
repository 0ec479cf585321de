import { type SwitchQueryOptions, useSwitchQuery } from './useSwitchQuery';

export function usePortChannels(options?: SwitchQueryOptions) {
  return useSwitchQuery(['portChannels'], (driver) => driver.getPortChannels(), options);
}
