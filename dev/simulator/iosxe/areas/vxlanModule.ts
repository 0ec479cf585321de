import { splitIpPrefix } from '../../../../src/lib/model/ipAddress';
import { getEntries, getNode, getNumber, getText, type Json, type JsonObject } from '../datastore/json';
import { createRefusalError } from '../datastore/RestconfError';
import type { DeviceModule } from '../DeviceModule';
import { includeSince } from '../release';
import type { DeviceState } from '../state/DeviceState';
import { listVlans } from '../state/vlans';

const INSTANCES_PATH = 'l2vpn/Cisco-IOS-XE-l2vpn:evpn_cont/evpn-instance/evpn/instance/instance';
const VLAN_ENTRIES_PATH = 'vlan/Cisco-IOS-XE-vlan:configuration-entry';
const VRF_TARGET_LISTS = {
  children: { 'with-stitching': { keys: ['asn-ip'] }, 'without-stitching': { keys: ['asn-ip'] } },
};

function listVlanMappings(config: JsonObject) {
  return getEntries(config, VLAN_ENTRIES_PATH).map((entry) => {
    const instance =
      getNode(entry, 'member/evi-member/evpn-instance/manual-evi-config') ??
      getNode(entry, 'member/evpn-instance');
    return {
      vlanId: getNumber(entry, 'vlan-id'),
      vni: getNumber(instance ?? entry.member, 'vni'),
      instanceId: getNumber(instance, 'evi') ?? getNumber(instance, 'evpn-instance'),
    };
  });
}

function createVniState(config: JsonObject, member: JsonObject, isNveUp: boolean): JsonObject {
  const vni = getNumber(member, 'vni-range');
  const vlanId = listVlanMappings(config).find((mapping) => mapping.vni === vni)?.vlanId;
  const isUp = isNveUp && listVlans(config).some(({ id, isActive }) => id === vlanId && isActive);
  return {
    'vni-id': vni,
    'vni-oper-state': isUp ? 'nve-vni-state-up' : 'nve-vni-state-down',
    'vlan-id': vlanId ?? 0,
    'vni-type': member.vrf ? 'nve-vni-type-l3' : 'nve-vni-type-l2',
    'nve-vni-vrf': member.vrf,
  };
}

/** No protocol runs, so only static peers appear. */
function createNveState({ config, interfaces }: DeviceState, nve: JsonObject): JsonObject {
  const source = interfaces.get(`Loopback${getText(nve, 'source-interface/Loopback')}`);
  const [sourcePrefix] = source?.isUp ? source.addresses : [];
  const isUp = !nve.shutdown && sourcePrefix !== undefined;
  const members = [...getEntries(nve, 'member/vni'), ...getEntries(nve, 'member-in-one-line/member/vni')];
  const peerAddresses = new Set<Json>(
    members.flatMap((member) => getNode(member, 'ir-peer-config/peer-addr') ?? []),
  );
  return {
    'unit-number': nve.name,
    'oper-state': isUp ? 'nve-state-up' : 'nve-state-down',
    'src-ipv4-address': splitIpPrefix(sourcePrefix ?? '0.0.0.0').address,
    'nve-vni-oper': members.map((member) => createVniState(config, member, isUp)),
    'nve-peer-oper': [...peerAddresses].map((address) => ({
      'peer-addr': address,
      'peer-state': isUp ? 'nve-peer-add-complete' : 'nve-peer-init',
    })),
  };
}

export const vxlanModule: DeviceModule = {
  subtrees: {
    'license/boot/level': {
      children: { 'network-essentials': { isPresence: true }, 'network-advantage': { isPresence: true } },
    },
    'interface/nve': {
      keys: ['name'],
      children: {
        'member/vni': { keys: ['vni-range'] },
        'member-in-one-line/member/vni': { keys: ['vni-range'] },
      },
    },
    'interface/*/autostate': {},
    'interface/*/ip/unnumbered': {},
    [VLAN_ENTRIES_PATH]: { keys: ['vlan-id'], children: { 'member/evi-member': { since: '17.13' } } },
    'l2vpn/Cisco-IOS-XE-l2vpn:evpn_cont/evpn': { isPresence: true },
    [INSTANCES_PATH]: {
      keys: ['evpn-instance-num'],
      children: {
        'vlan-based': {
          isPresence: true,
          children: {
            'route-target-v2/import': { keys: ['rt-value'] },
            'route-target-v2/export': { keys: ['rt-value'] },
          },
        },
      },
    },
    'vrf/definition/address-family/ipv4/route-target': {
      children: { 'import-route-target': VRF_TARGET_LISTS, 'export-route-target': VRF_TARGET_LISTS },
    },
  },

  validateChange({ config }) {
    const instanceIds = getEntries(config, INSTANCES_PATH).map((instance) =>
      getNumber(instance, 'evpn-instance-num'),
    );
    for (const { vlanId, instanceId } of listVlanMappings(config)) {
      if (instanceId && !instanceIds.includes(instanceId))
        throw createRefusalError(`EVPN instance ${instanceId} of VLAN ${vlanId} is not configured`);
    }
  },

  operationalData: {
    'Cisco-IOS-XE-nve-oper:nve-oper-data': (state) =>
      includeSince(state.definition, '17.15', {
        'nve-oper': getEntries(state.config, 'interface/nve').map((nve) => createNveState(state, nve)),
      }),
  },
};
