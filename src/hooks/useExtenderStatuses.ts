import { readExtenderStatuses } from '../lib/config/fex/status';
import { useSwitchQuery } from './useSwitchQuery';

export function useExtenderStatuses() {
  return useSwitchQuery(['extenderStatuses'], readExtenderStatuses);
}
