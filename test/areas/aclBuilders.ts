import { parseConfigTree } from '../../src/lib/drivers/nxos/configTree';
import { parseIosxeAclConfig } from '../../src/lib/config/acl/iosxeReading';
import { parseNxosAclConfig } from '../../src/lib/config/acl/nxosReading';

export const WEB_RULE = 'permit tcp any 192.0.2.0/24 eq 80';
export const PING_RULE = 'permit icmp any any';
export const PING_NODE = { action: 'permit', protocol: 'icmp', any: [null], 'dst-any': [null] };
export const WEB_NODE = {
  action: 'permit',
  protocol: 'tcp',
  any: [null],
  'dest-ipv4-address': '192.0.2.0',
  'dest-mask': '0.0.0.255',
  'dst-eq': 80,
};
export const BINDING_LINES = ['interface Vlan10', '  ip access-group WEB in'];
export const VTY_LINES = ['line vty', '  access-class WEB in'];

export function buildNxosConfig(...otherLines: string[]) {
  const lines = [
    'interface Ethernet1/1',
    'ip access-list WEB',
    `  10 ${WEB_RULE}`,
    `  25 ${PING_RULE}`,
    ...otherLines,
  ];
  return parseNxosAclConfig(parseConfigTree(lines.join('\n')), ['Ethernet1/1']);
}

export function buildIosxeConfig(entryNodes: object[], { ip, ...otherMembers }: Record<string, object> = {}) {
  const accessLists = { 'Cisco-IOS-XE-acl:extended': [{ name: 'WEB', 'access-list-seq-rule': entryNodes }] };
  return parseIosxeAclConfig({ ip: { 'access-list': accessLists, ...ip }, ...otherMembers });
}
