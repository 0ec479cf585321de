import { readFhrpStatus } from '../lib/config/fhrp/status';
import { useSwitchQuery } from './useSwitchQuery';

export function useFhrpStatus() {
  return useSwitchQuery(['fhrpStatus'], readFhrpStatus);
}
