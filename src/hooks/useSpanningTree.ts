import { type SwitchQueryOptions, useSwitchQuery } from './useSwitchQuery';

export function useSpanningTree(options?: SwitchQueryOptions) {
  return useSwitchQuery(['spanningTree'], (driver) => driver.getSpanningTree(), options);
}
