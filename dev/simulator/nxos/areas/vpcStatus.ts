import { abbreviateInterfaceName } from '../../../../src/lib/model/interfaceName';
import { formatVlanList } from '../../../../src/lib/model/vlanList';
import { getValue, listChildren, type ConfigNode } from '../engine/configTree';
import { createTable } from '../formatting';
import { isVlanActive, isVlanMember, readInterfaceStates, type InterfaceState } from '../interfaceStates';
import type { NxosState } from '../NxosState';
import { listVlanIds } from './vlans';

export function findDomainNode(root: ConfigNode): ConfigNode | undefined {
  return listChildren(root, 'vpc domain ')[0];
}

/** The peer answers only at the address that the definition gives it. */
export function getKeepaliveStatus({ config, definition }: NxosState) {
  const keepalive = getValue(findDomainNode(config), 'peer-keepalive');
  if (!keepalive) return { 'vpc-peer-keepalive-status': 'disabled' };
  const destination = /destination (\S+)/.exec(keepalive)?.[1];
  return {
    'vpc-peer-keepalive-status':
      destination === definition.vpc?.peerAddress ? 'peer-alive' : 'peer-not-alive',
    'vpc-keepalive-dest': destination,
    'vpc-keepalive-interval': 1000,
    'vpc-keepalive-timeout': 5,
    'vpc-keepalive-vrf': /vrf (\S+)/.exec(keepalive)?.[1] ?? 'management',
    'vpc-keepalive-udp-port': 3200,
  };
}

function formatActiveVlans(root: ConfigNode, port: InterfaceState): string {
  const vlanIds = listVlanIds(root).filter(
    (vlanId) => port.isUp && isVlanActive(root, vlanId) && isVlanMember(port, vlanId),
  );
  return formatVlanList(vlanIds) || '-';
}

function getPeerStatus(peerLink: InterfaceState | undefined): string {
  if (!peerLink) return 'peer-not-configured';
  return peerLink.isUp ? 'peer-ok' : 'peer-link-down';
}

export function getVpcStatus(state: NxosState): object {
  const { config, definition } = state;
  const domain = findDomainNode(config);
  const channels = readInterfaceStates(state).filter(({ node }) => domain && node.children.has('vpc'));
  const peerLinks = channels.filter(({ node }) => getValue(node, 'vpc') === 'peer-link');
  const memberChannels = channels.filter((channel) => !peerLinks.includes(channel));
  const hasPeer = peerLinks.length > 0;
  return {
    'vpc-domain-id': domain?.text.slice('vpc domain '.length) ?? 'not configured',
    'vpc-peer-status': getPeerStatus(peerLinks[0]),
    'vpc-peer-keepalive-status': getKeepaliveStatus(state)['vpc-peer-keepalive-status'],
    'vpc-peer-consistency': hasPeer ? 'consistent' : 'inconsistent',
    'vpc-per-vlan-peer-consistency': hasPeer ? 'consistent' : 'inconsistent',
    'vpc-peer-consistency-status': hasPeer ? 'SUCCESS' : 'vPC peer-link does not exist',
    'vpc-type-2-consistency': hasPeer ? 'consistent' : 'inconsistent',
    'vpc-role': (hasPeer && definition.vpc?.role) || 'none-established',
    'num-of-vpcs': memberChannels.length,
    'peer-gateway': domain?.children.has('peer-gateway') ? '1' : '0',
    'vpc-auto-recovery-status': domain?.children.has('auto-recovery')
      ? 'Enabled, timer is off.(timeout = 240s)'
      : 'Disabled',
    ...createTable(
      'peerlink',
      peerLinks.map((port) => ({
        'peer-link-id': '1',
        'peerlink-ifindex': abbreviateInterfaceName(port.name),
        'peer-link-port-state': port.isUp ? '1' : '0',
        'peer-up-vlan-bitset': formatActiveVlans(config, port),
      })),
    ),
    ...createTable(
      'vpc',
      memberChannels.map((port) => ({
        'vpc-id': Number(getValue(port.node, 'vpc')),
        'vpc-ifindex': abbreviateInterfaceName(port.name),
        'vpc-port-state': port.isUp ? '1' : '0',
        'vpc-consistency': 'consistent',
        'vpc-consistency-status': 'SUCCESS',
        'up-vlan-bitset': formatActiveVlans(config, port),
      })),
    ),
  };
}
