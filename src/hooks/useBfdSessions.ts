import { readBfdSessions } from '../lib/config/bfd/status';
import { useSwitchQuery } from './useSwitchQuery';

export function useBfdSessions() {
  return useSwitchQuery(['bfdSessions'], readBfdSessions);
}
