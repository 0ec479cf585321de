import type { AddressFamily } from '../lib/model/layer3';
import { useSwitchQuery } from './useSwitchQuery';

export function useArpEntries(family: AddressFamily) {
  return useSwitchQuery(['arpEntries', family], (driver) => driver.getArpEntries(family));
}
