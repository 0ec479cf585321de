import { readMulticastStatus } from '../lib/config/multicast/status';
import { useSwitchQuery } from './useSwitchQuery';

export function useMulticastStatus() {
  return useSwitchQuery(['multicastStatus'], readMulticastStatus);
}
