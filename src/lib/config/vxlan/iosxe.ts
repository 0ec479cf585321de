import isEqual from 'fast-deep-equal';
import { encodeKeys, getInterfacePath, NATIVE_PATH } from '../../drivers/iosxe/paths';
import { INTERFACE_CONFIG_PATH, VRF_CONFIG_PATH } from '../../drivers/iosxe/readPaths';
import { type IosxeRelease, isReleaseAtLeast } from '../../drivers/iosxe/release';
import type { RestconfWrite } from '../../drivers/operation';
import type { IosxePlanner } from '../ConfigArea';
import { listObjectChanges, type ObjectChange } from '../objectChanges';
import { formatInterfaceChoice } from '../shared/iosxe/interfaceChoice';
import {
  createNodeBody,
  EMPTY_LEAF,
  planEmptyLeaf,
  planNativeMerge,
  planNode,
} from '../shared/iosxe/planning';
import { EVPN_CONTAINER, parseVxlanNodes, VLAN_ENTRY_LIST } from './iosxeReading';
import {
  type EvpnSettings,
  type Layer2Vni,
  NO_EVPN_SETTINGS,
  NVE_NAME,
  type NveSettings,
  type Replication,
  type TenantVrf,
  type VxlanConfig,
} from './schema';

const NVE_PATH = getInterfacePath(NVE_NAME);
const VLAN_PATH = `${NATIVE_PATH}/vlan`;
const L2VPN_PATH = `${NATIVE_PATH}/l2vpn`;
const DIRECTIONS = ['import', 'export'] as const;

function getInstancePath(instanceId: number): string {
  return `${L2VPN_PATH}/${EVPN_CONTAINER}/evpn-instance/evpn/instance/instance=${instanceId}`;
}

function mapVlan(vlanId: number | null, member: object): RestconfWrite {
  return planNativeMerge(`${VLAN_PATH}/${VLAN_ENTRY_LIST}`, [{ 'vlan-id': String(vlanId), member }]);
}

function unmapVlan(vlanId: number | null): RestconfWrite[] {
  return vlanId ? [{ method: 'DELETE', path: `${VLAN_PATH}/${VLAN_ENTRY_LIST}=${vlanId}/member` }] : [];
}

function encodeSource(nve: NveSettings | undefined): object | null {
  return nve?.sourceInterfaceName ? formatInterfaceChoice(nve.sourceInterfaceName) : null;
}

function planNve(before: NveSettings | undefined, after: NveSettings): RestconfWrite[] {
  const creation: RestconfWrite = {
    method: 'POST',
    path: INTERFACE_CONFIG_PATH,
    body: createNodeBody(NVE_PATH, { name: 1 }),
  };
  return [
    ...(before ? [] : [creation]),
    ...planNode(`${NVE_PATH}/source-interface`, encodeSource(before), encodeSource(after)),
    ...planEmptyLeaf(`${NVE_PATH}/host-reachability/protocol/bgp`, before?.usesEvpn ?? false, after.usesEvpn),
    ...planEmptyLeaf(`${NVE_PATH}/shutdown`, before?.isEnabled === false, !after.isEnabled),
  ];
}

function encodeReplication(replication: Replication): object {
  if (replication.type === 'multicast')
    return { 'mcast-group': { 'multicast-group-min': replication.group } };
  if (replication.type === 'static') return { 'ir-peer-config': { 'peer-addr': replication.peerAddresses } };
  return replication.type === 'bgp' ? { 'ir-cp-config': { 'ingress-replication': EMPTY_LEAF } } : {};
}

/** Replication is an argument of the `member vni` line, so only static peers can change in place. */
function planMember(vni: string, before: Replication | null, after: Replication | null): RestconfWrite[] {
  if (isEqual(before, after)) return [];
  const path = `${NVE_PATH}/member/vni=${vni}`;
  const isPeerEdit = before?.type === 'static' && after?.type === 'static';
  return [
    ...(isPeerEdit ? [] : planNode(path, before, null)),
    ...planNode(path, null, after && { 'vni-range': vni, ...encodeReplication(after) }),
  ];
}

/** Adds before it deletes, so that routes that match both sets stay. */
function planTargets(
  listPath: string,
  before: string[],
  after: string[],
  encodeEntry: (target: string) => object,
): RestconfWrite[] {
  return [...new Set([...after, ...before])].flatMap((target) =>
    planNode(
      `${listPath}=${encodeKeys(target)}`,
      before.includes(target) ? encodeEntry(target) : null,
      after.includes(target) ? encodeEntry(target) : null,
    ),
  );
}

/** An instance calls multicast replication `static`. */
function encodeReplicationType(replication: Replication | null | undefined): object | null {
  if (!replication || replication.type === 'inherited') return null;
  return { [replication.type === 'multicast' ? 'static' : 'ingress']: EMPTY_LEAF };
}

function planInstanceSettings(
  instanceId: number,
  before: EvpnSettings,
  after: EvpnSettings,
): RestconfWrite[] {
  const path = `${getInstancePath(instanceId)}/vlan-based`;
  return [
    ...planNode(`${path}/rd/rd-value`, before.routeDistinguisher, after.routeDistinguisher),
    ...DIRECTIONS.flatMap((direction) =>
      planTargets(
        `${path}/route-target-v2/${direction}`,
        before[`${direction}Targets`],
        after[`${direction}Targets`],
        (target) => ({ 'rt-value': target }),
      ),
    ),
  ];
}

/** Automatic route targets contain the instance number, so the VLAN ID makes them agree between switches. */
function chooseInstanceId(vlanId: number, { evpnInstances }: VxlanConfig['context']): number {
  const usedIds = new Set(evpnInstances.map(({ instanceId }) => instanceId));
  let instanceId = vlanId;
  while (usedIds.has(instanceId)) instanceId++;
  return instanceId;
}

function planNewInstance(
  instanceId: number,
  vni: number,
  { vlanId, replication, evpn }: Layer2Vni,
  release: IosxeRelease,
): RestconfWrite[] {
  const settings = {
    encapsulation: 'vxlan',
    'replication-type': encodeReplicationType(replication) ?? undefined,
  };
  const member = isReleaseAtLeast(release, 17, 13)
    ? { 'evi-member': { 'evpn-instance': { 'manual-evi-config': { evi: instanceId, vni } } } }
    : { 'evpn-instance': { 'evpn-instance': instanceId, vni } };
  return [
    ...planNode(getInstancePath(instanceId), null, {
      'evpn-instance-num': instanceId,
      'vlan-based': settings,
    }),
    ...planInstanceSettings(instanceId, NO_EVPN_SETTINGS, evpn),
    mapVlan(vlanId, member),
  ];
}

function planLayer2Vni(
  { key, before, after }: ObjectChange<Layer2Vni>,
  { endpoints, context }: VxlanConfig,
  release: IosxeRelease,
): RestconfWrite[] {
  const vni = Number(key);
  const instanceId = context.evpnInstances.find((instance) => instance.vni === vni)?.instanceId;
  const memberWrites = planMember(key, before?.replication ?? null, after?.replication ?? null);
  if (!after) {
    const instanceWrites: RestconfWrite[] = instanceId
      ? [{ method: 'DELETE', path: getInstancePath(instanceId) }]
      : [];
    return [...memberWrites, ...unmapVlan(before?.vlanId ?? null), ...instanceWrites];
  }
  if (after.vlanId && !before?.vlanId) {
    const mappingWrites = endpoints[NVE_NAME]?.usesEvpn
      ? planNewInstance(chooseInstanceId(after.vlanId, context), vni, after, release)
      : [mapVlan(after.vlanId, { vni })];
    return [...mappingWrites, ...memberWrites];
  }
  if (!before || !instanceId) return memberWrites;
  return [
    ...planNode(
      `${getInstancePath(instanceId)}/vlan-based/replication-type`,
      encodeReplicationType(before.replication),
      encodeReplicationType(after.replication),
    ),
    ...planInstanceSettings(instanceId, before.evpn, after.evpn),
    ...memberWrites,
  ];
}

function planVrf(
  { key: vrfName, before, after }: ObjectChange<TenantVrf>,
  nve: NveSettings | undefined,
): RestconfWrite[] {
  if (!before || !after) return [];
  const vrfPath = `${VRF_CONFIG_PATH}/definition=${encodeKeys(vrfName)}`;
  const getMemberPath = (vni: number) => `${NVE_PATH}/member-in-one-line/member/vni=${vni}`;
  const evpnWrites = [
    ...planNode(`${vrfPath}/rd`, before.evpn.routeDistinguisher, after.evpn.routeDistinguisher),
    ...DIRECTIONS.flatMap((direction) =>
      planTargets(
        `${vrfPath}/address-family/ipv4/route-target/${direction}-route-target/with-stitching`,
        before.evpn[`${direction}Targets`],
        after.evpn[`${direction}Targets`],
        (target) => ({ 'asn-ip': target, stitching: EMPTY_LEAF }),
      ),
    ),
  ];
  if (before.layer3Vni && !after.layer3Vni)
    return [
      { method: 'DELETE', path: getMemberPath(before.layer3Vni.vni) },
      ...unmapVlan(before.layer3Vni.vlanId),
      ...evpnWrites,
    ];
  if (before.layer3Vni || !after.layer3Vni) return evpnWrites;

  const { vni, vlanId } = after.layer3Vni;
  // The VLAN has no ports, so its SVI stays up only without autostate.
  const svi = {
    name: vlanId,
    autostate: false,
    vrf: { forwarding: vrfName },
    ip: { unnumbered: nve?.sourceInterfaceName },
  };
  return [
    ...evpnWrites,
    mapVlan(vlanId, { vni }),
    planNativeMerge(`${INTERFACE_CONFIG_PATH}/Vlan`, [svi]),
    ...planNode(getMemberPath(vni), null, { 'vni-range': String(vni), vrf: vrfName }),
  ];
}

export const iosxeVxlanPlanner: IosxePlanner<VxlanConfig> = {
  async readConfig(reader) {
    const [interfaces, vlan, l2vpn, vrf] = await Promise.all(
      [INTERFACE_CONFIG_PATH, VLAN_PATH, L2VPN_PATH, VRF_CONFIG_PATH].map((path) => reader.readNode(path)),
    );
    return parseVxlanNodes({ interfaces, vlan, l2vpn, vrf });
  },

  needsLicenceCheck: ({ endpoints }) => !endpoints[NVE_NAME],

  planChange({ endpoints, layer2Vnis, vrfs }, desiredConfig, release) {
    const desiredNve = desiredConfig.endpoints[NVE_NAME];
    const vniWrites = [
      ...listObjectChanges(layer2Vnis, desiredConfig.layer2Vnis).flatMap((change) =>
        planLayer2Vni(change, desiredConfig, release),
      ),
      ...listObjectChanges(vrfs, desiredConfig.vrfs).flatMap((change) => planVrf(change, desiredNve)),
    ];
    return desiredNve
      ? [...planNve(endpoints[NVE_NAME], desiredNve), ...vniWrites]
      : [...vniWrites, ...planNode(NVE_PATH, endpoints[NVE_NAME] ?? null, null)];
  },
};
