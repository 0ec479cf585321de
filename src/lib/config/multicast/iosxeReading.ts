import { requireString } from '../../drivers/iosxe/parsers/leafValues';
import { parseInterfaceConfigs } from '../../drivers/iosxe/parsers/parseInterfaceConfigs';
import { getMember, readNumber, readRows, readString, type ReplyObject } from '../../drivers/replyValues';
import { getInterfaceKind } from '../../model/interfaceName';
import { DEFAULT_VRF_NAME } from '../../model/layer3';
import { readUnprefixedMembers } from '../shared/iosxe/leaves';
import { formatRendezvousPoint, MODE_KEYWORDS } from './formatConfig';
import {
  createPimInterface,
  indexRendezvousPoints,
  type MulticastConfig,
  PIM_MODES,
  type PimInterface,
  type SsmRange,
} from './schema';

export const MULTICAST_PREFIX = 'Cisco-IOS-XE-multicast:';
const RENDEZVOUS_POINT_OPTIONS = ['override', 'bidir', 'prefer-highest-ip'];

interface VrfSettings {
  vrfName: string;
  settings: ReplyObject;
}

function parsePimInterface(interfaceConfig: ReplyObject): PimInterface | null {
  const pim = readUnprefixedMembers(getMember(interfaceConfig, 'ip', 'pim'), 'ip/pim');
  // 16.12 has only the `pim-mode` leaf.
  const hasModeNode = (name: string) =>
    getMember(pim, 'pim-mode-choice-cfg', name) !== undefined || pim['pim-mode'] === name;
  const mode = PIM_MODES.find((candidate) => hasModeNode(MODE_KEYWORDS[candidate]));
  return mode ? createPimInterface({ mode, drPriority: readNumber(pim['dr-priority']) }) : null;
}

function parseRendezvousPoints({ vrfName, settings }: VrfSettings) {
  const entries = [
    ...readRows(settings['rp-address-conf'], 'rp-address-conf'),
    ...readRows(settings['rp-address-list'], 'rp-address-list'),
  ];
  // 16.12 has only `rp-address`, which later releases may repeat.
  return (entries.length > 0 ? entries : readRows(settings['rp-address'], 'rp-address')).map((entry) => ({
    point: {
      vrfName,
      address: requireString(entry.address ?? entry['rp-address'], 'The address of a rendezvous point'),
      groups: readString(entry['access-list']),
    },
    options: RENDEZVOUS_POINT_OPTIONS.filter((option) => option in entry),
  }));
}

function parseSsmRange({ ssm }: ReplyObject): SsmRange {
  const groups = readString(getMember(ssm, 'range'));
  if (groups) return { mode: 'custom', groups };
  return { mode: getMember(ssm, 'default') ? 'standard' : 'off', groups: null };
}

/** The values of the subtrees that the planner reads; null where one is absent. */
export type MulticastNodes = Record<
  'interfaces' | 'pim' | 'routing' | 'vrfRouting' | 'igmp' | 'accessLists',
  unknown
>;

export function parseMulticastNodes(nodes: MulticastNodes): MulticastConfig {
  const pim = readUnprefixedMembers(nodes.pim, 'ip/pim');
  const vrfs: VrfSettings[] = [
    { vrfName: DEFAULT_VRF_NAME, settings: pim },
    ...readRows(pim.vrf, 'ip/pim/vrf').map((settings) => ({
      vrfName: requireString(settings.id, 'ip/pim/vrf id'),
      settings,
    })),
  ];
  const routedInterfaces = parseInterfaceConfigs(nodes.interfaces)
    .filter(({ interfaceName }) => getInterfaceKind(interfaceName) !== 'management')
    .filter(
      ({ config: { ip } }) => getMember(ip, 'address') ?? getMember(ip, 'unnumbered') ?? getMember(ip, 'pim'),
    );
  const entries = vrfs.flatMap(parseRendezvousPoints);
  const fixedEntries = entries.filter(({ options }) => options.length > 0);
  const routedVrfNames = readRows(getMember(nodes.vrfRouting, 'vrf'), 'multicast-routing/vrf').map(
    ({ name }) => requireString(name, 'multicast-routing/vrf name'),
  );

  return {
    settings: {
      isRoutingEnabled: getMember(nodes.routing, 'multicast-routing') !== undefined,
      isSnoopingEnabled: getMember(nodes.igmp, 'snooping-conf', 'snooping') !== false,
    },
    interfaces: Object.fromEntries(
      routedInterfaces.flatMap(({ interfaceName, config }) => {
        const pimInterface = parsePimInterface(config);
        return pimInterface ? [[interfaceName, pimInterface]] : [];
      }),
    ),
    rendezvousPoints: indexRendezvousPoints(
      entries.filter(({ options }) => options.length === 0).map(({ point }) => point),
    ),
    ssmRanges: Object.fromEntries(
      vrfs
        .map(({ vrfName, settings }) => [vrfName, parseSsmRange(settings)] as const)
        .filter(([, { mode }]) => mode !== 'off'),
    ),
    context: {
      groupSyntax: 'accessList',
      accessListNames: readRows(nodes.accessLists, 'access-list/standard').map(({ name }) =>
        requireString(name, 'access-list name'),
      ),
      defaultSsmMode: 'off',
      interfaceVrfNames: Object.fromEntries(
        routedInterfaces.map(({ interfaceName, config }) => [
          interfaceName,
          readString(
            getMember(config, 'vrf', 'forwarding') ?? getMember(config, 'ip', 'vrf', 'forwarding', 'word'),
          ) ?? DEFAULT_VRF_NAME,
        ]),
      ),
      routedVrfNames,
      fixedRendezvousPoints: fixedEntries.map(({ point }) => point),
      fixedSsmVrfNames: [],
      unmodelledLines: fixedEntries.map(({ point, options }) =>
        [...formatRendezvousPoint(point, 'accessList'), ...options].join(' '),
      ),
    },
  };
}
