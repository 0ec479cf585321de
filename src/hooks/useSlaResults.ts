import { readSlaResults } from '../lib/config/ipsla/status';
import { useSwitchQuery } from './useSwitchQuery';

export function useSlaResults() {
  return useSwitchQuery(['slaResults'], readSlaResults);
}
