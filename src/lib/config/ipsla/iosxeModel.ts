import { DEFAULT_VRF_NAME } from '../../model/layer3';
import type { Leaves } from '../shared/iosxe/leaves';
import type { SlaSettings } from './schema';

/** Below `native`. */
export const SLA_CONTAINER = 'ip/Cisco-IOS-XE-sla:sla';

export const PROBE_LEAF_NAMES = {
  'icmp-echo': { target: 'destination', port: null },
  'udp-jitter': { target: 'dest-addr', port: 'portno' },
  'tcp-connect': { target: 'dest-addr', port: 'dest-port' },
};

export function getSettingLeaves({ vrfName, frequencySeconds, timeoutMs, thresholdMs }: SlaSettings): Leaves {
  return {
    frequency: frequencySeconds,
    timeout: timeoutMs,
    threshold: thresholdMs,
    vrf: vrfName === DEFAULT_VRF_NAME ? null : vrfName,
  };
}
