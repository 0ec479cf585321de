import { readNtpPeers } from '../lib/config/ntp/status';
import { useSwitchQuery } from './useSwitchQuery';

export function useNtpPeers() {
  return useSwitchQuery(['ntpPeers'], readNtpPeers);
}
