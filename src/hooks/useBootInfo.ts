import { useSwitchQuery } from './useSwitchQuery';

export function useBootInfo() {
  return useSwitchQuery(['bootInfo'], (driver) => driver.getBootInfo(), { isPolled: false });
}
