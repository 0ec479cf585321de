import { requireNumber } from '../../drivers/iosxe/parsers/leafValues';
import { readNumber, readRows, readString, type ReplyObject } from '../../drivers/replyValues';
import { formatUnmodelledLeaves, getLeaf } from '../shared/iosxe/leaves';
import { listIosxeTransitInterfaces } from '../shared/transitInterfaces';
import { GROUP_LISTS, VRRPV3_FAMILY_PATH } from './iosxeModel';
import {
  createDefaultGroup,
  createFhrpConfig,
  FHRP_PROTOCOLS,
  type FhrpConfig,
  type FhrpGroup,
  type FhrpInterface,
  type FhrpProtocol,
  type GroupIdentity,
} from './schema';

/** Each setting's node in any of the three protocols and any release, newest first. */
const ADDRESS_PATHS = ['ip-config/address', 'ip/address', 'ip/primary/address', 'address/primary/address'];
const VRRP_PREEMPT_PATHS = ['preempt-new/preempt', 'preempt-config/preempt'];
const MODELLED_PATHS = [
  ...ADDRESS_PATHS,
  ...VRRP_PREEMPT_PATHS,
  'group-number',
  'group-id',
  'address/primary/primary',
  'priority',
  'shutdown',
  'timers/hello-interval',
  'timers/hold-time',
  'timers/advertise',
];

/** A timer is a number of milliseconds, or a container with one leaf per unit. */
function readDurationMs(timer: unknown): number | null {
  const seconds = readNumber(getLeaf(timer, 'seconds') ?? getLeaf(timer, 'interval'));
  return seconds === null ? readNumber(getLeaf(timer, 'msec') ?? timer) : seconds * 1000;
}

function parseGroup(identity: GroupIdentity, node: ReplyObject): FhrpGroup {
  const defaults = createDefaultGroup(identity);
  const findLeaf = (...paths: string[]) =>
    paths.map((path) => getLeaf(node, path)).find((value) => value !== undefined);
  const hasPreemptDelay = findLeaf('preempt/delay') !== undefined;
  return {
    ...identity,
    virtualAddress: readString(findLeaf(...ADDRESS_PATHS)),
    priority: readNumber(node.priority) ?? defaults.priority,
    isPreemptEnabled:
      identity.protocol === 'hsrp' ? 'preempt' in node : findLeaf(...VRRP_PREEMPT_PATHS) !== false,
    helloIntervalMs:
      readDurationMs(findLeaf('timers/hello-interval', 'timers/advertise')) ?? defaults.helloIntervalMs,
    holdTimeMs: readDurationMs(findLeaf('timers/hold-time')) ?? defaults.holdTimeMs,
    isShutdown: 'shutdown' in node,
    unmodelledLines: formatUnmodelledLeaves(
      node,
      hasPreemptDelay ? MODELLED_PATHS : [...MODELLED_PATHS, 'preempt'],
    ),
  };
}

/** HSRP keeps the groups of both families in one list. */
function isIpv6Only(node: ReplyObject): boolean {
  return Boolean(node['ipv6-config'] ?? node.ipv6) && !(node['ip-config'] ?? node.ip);
}

function parseGroups(interfaceName: string, config: ReplyObject): FhrpGroup[] {
  return FHRP_PROTOCOLS.flatMap((protocol) => {
    const { listPath, keyName } = GROUP_LISTS[protocol];
    return readRows(getLeaf(config, listPath), listPath).flatMap((row) => {
      const identity = { protocol, interfaceName, groupId: requireNumber(row[keyName], keyName) };
      const nodes =
        protocol === 'vrrpv3' ? readRows(getLeaf(row, VRRPV3_FAMILY_PATH), VRRPV3_FAMILY_PATH) : [row];
      return nodes.filter((node) => !isIpv6Only(node)).map((node) => parseGroup(identity, node));
    });
  });
}

export function parseIosxeFhrpConfig(
  interfaceLists: unknown,
  fhrpNode: unknown,
  isEssentials = false,
): FhrpConfig {
  const interfaces = listIosxeTransitInterfaces(interfaceLists).map(
    ({ interfaceName, ipv4Addresses, config }): FhrpInterface => ({
      interfaceName,
      addresses: ipv4Addresses,
      hsrpVersion: readNumber(getLeaf(config, 'standby/version')) === 2 ? 2 : 1,
      groups: parseGroups(interfaceName, config),
    }),
  );
  const isInUse = (protocol: FhrpProtocol) =>
    interfaces.some(({ groups }) => groups.some((group) => group.protocol === protocol));
  // The Catalyst 9000 model has version 3 only, and selecting it elsewhere would remove version 2 groups.
  const vrrpVersion = isInUse('vrrp') ? 'vrrp' : 'vrrpv3';
  return createFhrpConfig(interfaces, {
    protocols: isEssentials && !isInUse('hsrp') ? [vrrpVersion] : ['hsrp', vrrpVersion],
    minHsrpHelloMs: 15,
    minHsrpHoldMs: 50,
    enabledFeatures: getLeaf(fhrpNode, 'version/vrrp') === 'v3' ? ['vrrpv3'] : [],
  });
}
