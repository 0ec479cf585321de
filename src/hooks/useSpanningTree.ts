import { useSwitchQuery } from './useSwitchQuery';

export function useSpanningTree() {
  return useSwitchQuery(['spanningTree'], (driver) => driver.getSpanningTree());
}
