import { readSessionStates } from '../lib/config/span/status';
import { useSwitchQuery } from './useSwitchQuery';

export function useSpanSessionStates() {
  return useSwitchQuery(['spanSessionStates'], readSessionStates);
}
