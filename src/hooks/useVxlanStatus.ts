import { readVxlanStatus } from '../lib/config/vxlan/status';
import { useSwitchQuery } from './useSwitchQuery';

export function useVxlanStatus() {
  return useSwitchQuery(['vxlanStatus'], readVxlanStatus);
}
