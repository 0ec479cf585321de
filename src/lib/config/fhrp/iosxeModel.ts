import type { Leaves } from '../shared/iosxe/leaves';
import { EMPTY_LEAF } from '../shared/iosxe/planning';
import { type FhrpGroup, getHsrpTimers } from './schema';

/** Below an interface. */
export const GROUP_LISTS = {
  hsrp: { listPath: 'standby/standby-list', keyName: 'group-number' },
  vrrp: { listPath: 'Cisco-IOS-XE-vrrp:vrrp/vrrp-group-v2', keyName: 'group-id' },
  vrrpv3: { listPath: 'Cisco-IOS-XE-vrrp:vrrp/vrrp-group', keyName: 'group-id' },
};

/** A version 3 entry holds one group of each family. */
export const VRRPV3_FAMILY_PATH = 'address-family/ipv4';

export function getGroupLeaves(group: FhrpGroup): Leaves {
  const { virtualAddress, priority, isPreemptEnabled, helloIntervalMs } = group;
  const { hello, hold } = getHsrpTimers(group);
  const shutdown = group.isShutdown ? EMPTY_LEAF : null;
  switch (group.protocol) {
    case 'hsrp':
      return {
        'ip-config/address': virtualAddress,
        preempt: isPreemptEnabled ? {} : null,
        priority,
        timers: { 'hello-interval': { [hello.unit]: hello.value }, 'hold-time': { [hold.unit]: hold.value } },
      };
    case 'vrrp':
      return {
        'ip/primary/address': virtualAddress,
        'preempt-config/preempt': isPreemptEnabled,
        priority,
        shutdown,
        'timers/advertise': { [hello.unit === 'msec' ? 'msec' : 'interval']: hello.value },
      };
    case 'vrrpv3':
      return {
        [`${VRRPV3_FAMILY_PATH}/address/primary`]: virtualAddress && {
          address: virtualAddress,
          primary: EMPTY_LEAF,
        },
        [`${VRRPV3_FAMILY_PATH}/preempt-new/preempt`]: isPreemptEnabled,
        [`${VRRPV3_FAMILY_PATH}/priority`]: priority,
        [`${VRRPV3_FAMILY_PATH}/shutdown`]: shutdown,
        [`${VRRPV3_FAMILY_PATH}/timers/advertise`]: helloIntervalMs,
      };
  }
}
