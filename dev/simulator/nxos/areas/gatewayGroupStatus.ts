import { isAddressInPrefix, splitIpPrefix } from '../../../../src/lib/model/ipAddress';
import { type ConfigNode, getValue, matchChildren } from '../engine/configTree';
import type { ShowCommand } from '../engine/NxosModule';
import { createTable } from '../formatting';
import { readInterfaceStates } from '../interfaceStates';
import type { NxosState } from '../NxosState';

export const HSRP_PATTERN = /^hsrp (\d+)$/;
export const VRRP_PATTERN = /^vrrp (\d+)$/;
export const VRRPV3_PATTERN = /^vrrpv3 (\d+) address-family ipv4$/;

export function offsetAddress(prefix: string, offset: number): string {
  return splitIpPrefix(prefix).address.replace(/\d+$/, (octet) => String(Number(octet) + offset));
}

/** A vPC peer has the adjacent address and the same groups, and the switch with a raised priority is active. */
function listGroups(state: NxosState, pattern: RegExp) {
  const { vpc } = state.definition;
  return readInterfaceStates(state).flatMap(({ name, node: interfaceNode, isUp, addresses }) =>
    matchChildren(interfaceNode, pattern).map(({ node, values: [groupId] }) => {
      const [subnet = ''] = addresses;
      const virtualAddress = (getValue(node, 'ip') ?? getValue(node, 'address'))?.split(' ')[0] ?? '0.0.0.0';
      const priority = parseInt(getValue(node, 'priority') ?? '100', 10);
      const isStarted = isUp && !isGroupShutdown(node) && isAddressInPrefix(virtualAddress, subnet);
      const isActive = !vpc || priority > 100;
      const routers = isStarted
        ? [offsetAddress(subnet, 0), vpc && offsetAddress(subnet, vpc.role === 'primary' ? 1 : -1)]
        : [];
      const [activeAddress = '0.0.0.0', standbyAddress = '0.0.0.0'] = isActive ? routers : routers.reverse();
      const stateIndex = isStarted ? 1 + Number(isActive) : 0;
      return {
        name,
        groupId: Number(groupId),
        virtualAddress,
        priority,
        stateIndex,
        activeAddress,
        standbyAddress,
      };
    }),
  );
}

function isGroupShutdown(node: ConfigNode): boolean {
  const line = node.children.get('shutdown')?.text;
  return VRRP_PATTERN.test(node.text) ? line !== 'no shutdown' : line === 'shutdown';
}

export const gatewayShowCommands: ShowCommand[] = [
  {
    pattern: /^show hsrp$/,
    feature: 'hsrp',
    getJson: ({ state }) =>
      createTable(
        'grp_detail',
        listGroups(state, HSRP_PATTERN).map((group) => ({
          sh_if_index: group.name,
          sh_group_num: group.groupId,
          sh_group_type: 'v4',
          sh_group_state: ['Initial', 'Standby', 'Active'][group.stateIndex],
          sh_prio: group.priority,
          sh_vip: group.virtualAddress,
          sh_active_router_addr: group.activeAddress,
          sh_standby_router_addr: group.standbyAddress,
        })),
      ),
  },
  {
    pattern: /^show vrrp detail$/,
    feature: 'vrrp',
    getJson: ({ state }) =>
      createTable(
        'vrrp_group',
        listGroups(state, VRRP_PATTERN).map((group) => ({
          sh_if_index: group.name,
          sh_group_id: group.groupId,
          sh_group_type: 'IPV4',
          sh_group_state: ['Init', 'Backup', 'Master'][group.stateIndex],
          sh_vip_addr: group.virtualAddress,
          sh_priority: group.priority,
          sh_master_router: group.stateIndex > 0 ? group.activeAddress : 'Unknown',
        })),
      ),
  },
  {
    pattern: /^show vrrpv3$/,
    feature: 'vrrpv3',
    getJson: ({ state }) =>
      createTable(
        'grp',
        listGroups(state, VRRPV3_PATTERN).map((group) => ({
          intf: group.name,
          id: group.groupId,
          af: 'IPv4',
          state: ['INIT', 'BACKUP', 'MASTER'][group.stateIndex],
          vip: group.virtualAddress,
          priority: group.priority,
        })),
      ),
  },
];
