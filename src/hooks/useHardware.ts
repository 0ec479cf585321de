import { useSwitchQuery } from './useSwitchQuery';

export function useProcesses() {
  return useSwitchQuery(['processes'], (driver) => driver.getProcesses());
}

export function useInventory() {
  return useSwitchQuery(['inventory'], (driver) => driver.getInventory());
}
