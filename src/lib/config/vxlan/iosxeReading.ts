import { requireNumber, requireString } from '../../drivers/iosxe/parsers/leafValues';
import {
  getMember,
  readNumber,
  readRows,
  readString,
  readStrings,
  type ReplyObject,
} from '../../drivers/replyValues';
import { sortNaturally } from '../../model/naturalSort';
import { readInterfaceChoice } from '../shared/iosxe/interfaceChoice';
import {
  AUTO_VALUE,
  type EvpnSettings,
  type Layer2Vni,
  NVE_NAME,
  type NveSettings,
  type Replication,
  type TenantVrf,
  type VxlanConfig,
} from './schema';

export const VLAN_ENTRY_LIST = 'Cisco-IOS-XE-vlan:configuration-entry';
export const EVPN_CONTAINER = 'Cisco-IOS-XE-l2vpn:evpn_cont';
const MANAGEMENT_VRF_NAME = 'Mgmt-vrf';

interface VlanMapping {
  vlanId: number | null;
  instanceId: number | null;
}

/** Keyed by VNI. The list is `configuration` before 17.7, and `evi-member` exists from 17.13. */
function parseVlanMappings(vlanNode: unknown): Map<string, VlanMapping> {
  const entries = readRows(
    getMember(vlanNode, VLAN_ENTRY_LIST) ?? getMember(vlanNode, 'Cisco-IOS-XE-vlan:configuration'),
    VLAN_ENTRY_LIST,
  );
  const mappings = new Map<string, VlanMapping>();
  for (const { member, 'vlan-id': vlanId } of entries) {
    const instance =
      getMember(member, 'evi-member', 'evpn-instance', 'manual-evi-config') ??
      getMember(member, 'evpn-instance');
    const vni = readString(getMember(instance ?? member, 'vni'));
    const instanceId = readNumber(getMember(instance, 'evi') ?? getMember(instance, 'evpn-instance'));
    if (vni) mappings.set(vni, { vlanId: readNumber(vlanId), instanceId });
  }
  return mappings;
}

function indexMembers(memberContainer: unknown): Map<string, ReplyObject> {
  const members = readRows(getMember(memberContainer, 'vni'), 'member/vni');
  return new Map(members.map((member) => [requireString(member['vni-range'], 'vni-range'), member]));
}

function parseReplication(member: ReplyObject | undefined): Replication | null {
  if (!member) return null;
  const group = readString(getMember(member, 'mcast-group', 'multicast-group-min'));
  if (group) return { type: 'multicast', group };
  const peerAddresses = sortNaturally(readStrings(getMember(member, 'ir-peer-config', 'peer-addr')));
  if (peerAddresses.length > 0) return { type: 'static', peerAddresses };
  // 16.12 has the leaf without its container.
  return { type: getMember(member['ir-cp-config'] ?? member, 'ingress-replication') ? 'bgp' : 'inherited' };
}

/** A member is replaced as a whole, which would drop these options. */
function hasUnmodelledOptions(member: ReplyObject): boolean {
  return [member['mcast-group'], member['ir-cp-config']].some((container) =>
    ['local-routing', 'multicast-group-max', 'multicast-group-ipv6'].some((name) =>
      getMember(container, name),
    ),
  );
}

function parseTargets(list: unknown, keyName: string): string[] {
  return sortNaturally(
    readRows(list, 'A route target list').map((entry) => requireString(entry[keyName], keyName)),
  );
}

function parseInstance(settings: unknown): EvpnSettings {
  const targets = getMember(settings, 'route-target-v2') ?? getMember(settings, 'route-target');
  return {
    routeDistinguisher: readString(getMember(settings, 'rd', 'rd-value')),
    importTargets: parseTargets(getMember(targets, 'import'), 'rt-value'),
    exportTargets: parseTargets(getMember(targets, 'export'), 'rt-value'),
  };
}

/** EVPN uses the `stitching` targets. */
function parseVrfEvpn(vrf: ReplyObject): EvpnSettings {
  const targets = getMember(vrf, 'address-family', 'ipv4', 'route-target');
  return {
    routeDistinguisher: readString(vrf.rd) ?? (vrf['rd-auto'] ? AUTO_VALUE : null),
    importTargets: parseTargets(getMember(targets, 'import-route-target', 'with-stitching'), 'asn-ip'),
    exportTargets: parseTargets(getMember(targets, 'export-route-target', 'with-stitching'), 'asn-ip'),
  };
}

function parseNve(nve: ReplyObject): NveSettings {
  return {
    sourceInterfaceName: readInterfaceChoice(nve['source-interface']),
    isEnabled: !nve.shutdown,
    usesEvpn: getMember(nve, 'host-reachability', 'protocol', 'bgp') !== undefined,
  };
}

/** Members of `native`; null where one is absent. */
export type VxlanNodes = Record<'interfaces' | 'vlan' | 'l2vpn' | 'vrf', unknown>;

export function parseVxlanNodes(nodes: VxlanNodes): VxlanConfig {
  const nve = readRows(getMember(nodes.interfaces, 'nve'), 'interface/nve').find(
    ({ name }) => `nve${readString(name)}` === NVE_NAME,
  );
  const nveSettings = nve && parseNve(nve);
  const mappings = parseVlanMappings(nodes.vlan);
  const layer2Members = indexMembers(nve?.member);
  const layer3Members = indexMembers(getMember(nve, 'member-in-one-line', 'member'));
  const instances = new Map(
    readRows(
      getMember(nodes.l2vpn, EVPN_CONTAINER, 'evpn-instance', 'evpn', 'instance', 'instance'),
      'evpn/instance',
    ).map((instance) => [
      requireNumber(instance['evpn-instance-num'], 'evpn-instance-num'),
      instance['vlan-based'],
    ]),
  );
  const vnisByInstanceId = new Map([...mappings].map(([vni, { instanceId }]) => [instanceId, Number(vni)]));
  const isRange = (vni: string) => readNumber(vni) === null;

  function parseLayer2Vni(vni: string): Layer2Vni {
    const { vlanId = null, instanceId = null } = mappings.get(vni) ?? {};
    return {
      vlanId,
      replication: parseReplication(layer2Members.get(vni)),
      evpn: parseInstance(instanceId && instances.get(instanceId)),
    };
  }

  function parseVrf(vrf: ReplyObject): TenantVrf {
    const [vni] = [...layer3Members].find(([, member]) => member.vrf === vrf.name) ?? [];
    return {
      layer3Vni: vni ? { vni: Number(vni), vlanId: mappings.get(vni)?.vlanId ?? null } : null,
      evpn: parseVrfEvpn(vrf),
    };
  }

  return {
    endpoints: nveSettings ? { [NVE_NAME]: nveSettings } : {},
    layer2Vnis: Object.fromEntries(
      [...new Set([...mappings.keys(), ...layer2Members.keys()])]
        .filter((vni) => !isRange(vni) && !layer3Members.get(vni)?.vrf)
        .map((vni) => [vni, parseLayer2Vni(vni)]),
    ),
    vrfs: Object.fromEntries(
      readRows(getMember(nodes.vrf, 'definition'), 'vrf/definition')
        .filter(({ name }) => name !== MANAGEMENT_VRF_NAME)
        .map((vrf) => [requireString(vrf.name, 'vrf/definition name'), parseVrf(vrf)]),
    ),
    context: {
      isEvpnRunning: getMember(nodes.l2vpn, EVPN_CONTAINER) !== undefined || nveSettings?.usesEvpn === true,
      minVni: 4096,
      maxVni: 16_777_215,
      hasAutoValue: false,
      // IOS needs `no rd` first, which also deletes the VRF's route targets and BGP settings.
      canChangeVrfDistinguisher: false,
      fixedVnis: [...layer2Members]
        .filter(([vni, member]) => isRange(vni) || hasUnmodelledOptions(member))
        .map(([vni]) => vni),
      addressedVlanIds: readRows(getMember(nodes.interfaces, 'Vlan'), 'interface/Vlan')
        .filter((svi) => getMember(svi, 'ip', 'address') ?? getMember(svi, 'ipv6', 'address'))
        .map(({ name }) => requireNumber(name, 'interface/Vlan name')),
      unmodelledLines: [...layer2Members.keys()].filter(isRange).map((range) => `member vni ${range}`),
      enabledFeatures: [],
      evpnInstances: [...instances.keys()].map((instanceId) => ({
        instanceId,
        vni: vnisByInstanceId.get(instanceId) ?? null,
      })),
    },
  };
}
