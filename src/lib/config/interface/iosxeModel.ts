import { type IosxeRelease, isReleaseAtLeast } from '../../drivers/iosxe/release';

const SWITCHPORT = 'switchport-config/switchport/Cisco-IOS-XE-switch';
const SPANNING_TREE = 'Cisco-IOS-XE-spanning-tree:spanning-tree';

/** The nodes that the area models, relative to an interface. */
export const NODES = {
  description: 'description',
  shutdown: 'shutdown',
  mtu: 'mtu',
  speed: 'Cisco-IOS-XE-ethernet:speed',
  duplex: 'Cisco-IOS-XE-ethernet:duplex',
  channelGroup: 'Cisco-IOS-XE-ethernet:channel-group',
  poeAuto: 'Cisco-IOS-XE-power:power/inline/auto-choice',
  poeStatic: 'Cisco-IOS-XE-power:power/inline/static-choice',
  poeNever: 'Cisco-IOS-XE-power:power/inline/never-choice',
  isSwitchport: 'switchport-conf/switchport',
  mode: `${SWITCHPORT}:mode`,
  accessVlan: `${SWITCHPORT}:access/vlan/vlan`,
  voiceVlan: `${SWITCHPORT}:voice/vlan/vlan`,
  nativeVlan: `${SWITCHPORT}:trunk/native/vlan/vlan-id`,
  allowedVlans: `${SWITCHPORT}:trunk/allowed`,
  portfast: `${SPANNING_TREE}/portfast`,
  portfastV2: `${SPANNING_TREE}/portfast-v2`,
  bpduGuard: `${SPANNING_TREE}/bpduguard`,
  vrf: 'vrf/forwarding',
  legacyVrf: 'ip/vrf/forwarding/word',
  primaryAddress: 'ip/address/primary',
  secondaryAddresses: 'ip/address/secondary',
  ipv6Addresses: 'ipv6/address/prefix-list',
};

export function getPortfastNode(release: IosxeRelease): string {
  return isReleaseAtLeast(release, 17, 15) ? NODES.portfastV2 : NODES.portfast;
}
