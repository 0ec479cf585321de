import type { SwitchReads } from '../lib/drivers/SwitchDriver';
import { type SwitchQueryOptions, useSwitchQuery } from './useSwitchQuery';

type MacFilter = Parameters<SwitchReads['getMacEntries']>[0];

export function useMacEntries(filter: MacFilter = {}, options?: SwitchQueryOptions) {
  return useSwitchQuery(['macEntries', filter], (driver) => driver.getMacEntries(filter), options);
}
