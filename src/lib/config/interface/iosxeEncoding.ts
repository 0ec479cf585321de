import { type IosxeRelease, isReleaseAtLeast } from '../../drivers/iosxe/release';
import { formatSubnetMask, splitIpPrefix } from '../../model/ipAddress';
import { ALL_VLANS } from '../../model/vlanList';
import type { Leaves } from '../shared/iosxe/leaves';
import { EMPTY_LEAF } from '../shared/iosxe/planning';
import { getPortfastNode, NODES } from './iosxeModel';
import type { InterfaceSettings, PortMode, StpPortType } from './schema';

const MAX_VLANS_LENGTH = 224;
const MAX_ADDED_VLANS_LENGTH = 219;

const MODE_VALUES: Partial<Record<PortMode, object>> = {
  access: { access: {} },
  trunk: { trunk: {} },
  'dynamic desirable': { dynamic: 'desirable' },
};

const PORTFAST_LEAVES = { edge: 'access', 'edge trunk': 'trunk', normal: 'disable', network: 'network' };

/** Splits between ranges. */
function splitVlanList(vlanList: string, maxLength: number): string[] {
  if (vlanList.length <= maxLength) return [vlanList];
  const commaIndex = vlanList.lastIndexOf(',', maxLength);
  return [
    vlanList.slice(0, commaIndex),
    ...splitVlanList(vlanList.slice(commaIndex + 1), MAX_ADDED_VLANS_LENGTH),
  ];
}

function encodeAllowedVlans(allowedVlans: string, release: IosxeRelease): Leaves {
  if (allowedVlans === ALL_VLANS) return {};
  const encodeChoice = (vlans = '') => (vlans === '' ? { none: EMPTY_LEAF } : { vlans });
  if (!isReleaseAtLeast(release, 17, 13))
    return { [`${NODES.allowedVlans}/vlan`]: encodeChoice(allowedVlans) };
  const [firstList, ...addedLists] = splitVlanList(allowedVlans, MAX_VLANS_LENGTH);
  return {
    [`${NODES.allowedVlans}/vlan-v2`]: {
      'vlan-choices': encodeChoice(firstList),
      ...(addedLists.length > 0 && { 'add-vlans': { add: addedLists.map((vlans) => ({ vlans })) } }),
    },
  };
}

function encodePortfast(portType: StpPortType, path: string): object | null {
  if (portType === 'default') return null;
  // The older container is a presence container without an `access` leaf.
  return portType === 'edge' && path === NODES.portfast ? {} : { [PORTFAST_LEAVES[portType]]: EMPTY_LEAF };
}

function encodePoeMode(poeMode: string): Leaves {
  if (poeMode === 'auto') return {};
  if (poeMode === 'never') return { [NODES.poeNever]: EMPTY_LEAF };
  const [allocation, maxMilliwatts] = poeMode.split(' max ');
  return {
    [allocation === 'static' ? NODES.poeStatic : NODES.poeAuto]: maxMilliwatts
      ? { max: Number(maxMilliwatts) }
      : {},
  };
}

export function encodeIpv4Address(prefix: string): { address: string; mask: string } {
  const { address, length } = splitIpPrefix(prefix);
  return { address, mask: formatSubnetMask(length) };
}

/** Leaves and choices, whose old value a merge overwrites. */
export function encodeMergedNodes(settings: InterfaceSettings): Leaves {
  const { speed, duplex, accessVlanId, nativeVlanId, bpduGuard, ipv4Address } = settings;
  return {
    [NODES.description]: settings.description,
    [NODES.accessVlan]: accessVlanId === 1 ? null : accessVlanId,
    [NODES.mode]: MODE_VALUES[settings.mode] ?? null,
    [NODES.nativeVlan]: nativeVlanId === 1 ? null : nativeVlanId,
    [NODES.voiceVlan]: settings.voiceVlanId,
    [NODES.shutdown]: settings.adminState === 'shutdown' ? EMPTY_LEAF : null,
    [NODES.primaryAddress]: ipv4Address && encodeIpv4Address(ipv4Address),
    [NODES.mtu]: settings.mtu,
    [NODES.duplex]: duplex === 'auto' ? null : duplex,
    [NODES.speed]: speed === 'auto' ? null : { [speed.replace(/^\d/, 'value-$&')]: EMPTY_LEAF },
    [NODES.bpduGuard]: bpduGuard === 'default' ? null : { [bpduGuard]: EMPTY_LEAF },
    ...encodePoeMode(settings.poeMode),
  };
}

/** Containers in which a merge would leave old members behind. */
export function encodeReplacedNodes(
  { allowedVlans, portType }: InterfaceSettings,
  release: IosxeRelease,
): Leaves {
  const portfastPath = getPortfastNode(release);
  return {
    ...encodeAllowedVlans(allowedVlans, release),
    [portfastPath]: encodePortfast(portType, portfastPath),
  };
}
