import { abbreviateInterfaceName } from '../../../../src/lib/model/interfaceName';
import { getAddressFamily, isAddressInPrefix, splitIpPrefix } from '../../../../src/lib/model/ipAddress';
import { hashText } from '../../counters';
import type { JsonObject } from '../datastore/json';
import type { DeviceModule } from '../DeviceModule';
import { includeSince, isReleaseAtLeast } from '../release';
import type { DeviceState } from '../state/DeviceState';
import { DEFAULT_VRF } from '../state/interfaceConfig';
import { listInterfaces } from '../state/interfaceStates';
import { listVrfNames } from '../state/routingTable';
import { formatDateTime, formatMacAddress } from './leafValues';

const CPU_MAC_ADDRESSES = [
  '01:00:0c:cc:cc:cc',
  '01:00:0c:cc:cc:cd',
  '01:80:c2:00:00:00',
  'ff:ff:ff:ff:ff:ff',
];
const MAX_NEIGHBOUR_AGE_SECONDS = 900;

function createMacTables(state: DeviceState): JsonObject {
  const { definition, interfaces } = state;
  const hasLongNames = isReleaseAtLeast(definition, '17.1');
  const learnedEntries = definition.macEntries.filter(({ interfaceName, vlanId }) =>
    interfaces.get(interfaceName)?.vlanIds.includes(vlanId),
  );
  const ownEntries = listInterfaces(state)
    .filter(({ kind, isUp }) => kind === 'svi' && isUp)
    .map(({ name, config }) => ({
      macAddress: definition.bridgeMacAddress,
      vlanId: Number(config.name),
      interfaceName: name,
    }));

  const entriesByVlanId: Record<number, JsonObject[]> = {};
  for (const { macAddress, vlanId, interfaceName } of [...learnedEntries, ...ownEntries]) {
    (entriesByVlanId[vlanId] ??= []).push({
      'table-type': 'mat-vlan',
      'vlan-id-number': vlanId,
      mac: formatMacAddress(macAddress),
      'mat-addr-type': macAddress === definition.bridgeMacAddress ? 'static' : 'dynamic',
      port: hasLongNames ? interfaceName : abbreviateInterfaceName(interfaceName),
    });
  }
  const vlanTables = Object.entries(entriesByVlanId).map(([vlanId, entries]) => ({
    'table-type': 'mat-vlan',
    'vlan-id-number': Number(vlanId),
    'aging-time': 300,
    'matm-mac-entry': entries,
  }));
  const cpuKeys = { 'table-type': 'mat-vlan-independent', 'vlan-id-number': 1 };
  const cpuEntries = CPU_MAC_ADDRESSES.map((mac) => ({
    ...cpuKeys,
    mac,
    'mat-addr-type': 'static',
    port: 'CPU',
    'vlan-all': [null],
  }));
  return { 'matm-table': [...vlanTables, { ...cpuKeys, 'aging-time': 0, 'matm-mac-entry': cpuEntries }] };
}

/** A neighbour is resolved while its interface is up and has an address in its subnet. */
function listResolvedNeighbours({ definition, interfaces }: DeviceState, family: string) {
  return definition.arpEntries.flatMap((entry) => {
    const { ipAddress, interfaceName } = entry;
    const port = interfaces.get(interfaceName);
    if (!port?.isUp || getAddressFamily(ipAddress) !== family) return [];
    if (![...port.addresses, 'fe80::/10'].some((prefix) => isAddressInPrefix(ipAddress, prefix))) return [];
    return { ...entry, vrfName: port.vrfName, ageSeconds: hashText(ipAddress) % MAX_NEIGHBOUR_AGE_SECONDS };
  });
}

function formatVrfName(vrfName: string): string {
  return vrfName === DEFAULT_VRF ? 'Default' : vrfName;
}

function createArpData(state: DeviceState): JsonObject {
  const { bridgeMacAddress } = state.definition;
  const ownEntries = listInterfaces(state)
    .filter(({ isUp }) => isUp)
    .flatMap(({ name: interfaceName, vrfName, addresses }) =>
      addresses
        .filter((prefix) => getAddressFamily(prefix) === 'ipv4')
        .map((prefix) => ({
          ipAddress: splitIpPrefix(prefix).address,
          macAddress: bridgeMacAddress,
          interfaceName,
          vrfName,
          ageSeconds: 0,
        })),
    );
  const allEntries = [...ownEntries, ...listResolvedNeighbours(state, 'ipv4')];
  return {
    'arp-vrf': listVrfNames(state.config).map((vrfName) => {
      const entries = allEntries
        .filter((entry) => entry.vrfName === vrfName)
        .map(({ ipAddress, interfaceName, macAddress, ageSeconds }) => ({
          address: ipAddress,
          interface: interfaceName,
          enctype: 'ios-encaps-type-arpa',
          type: 'ios-linktype-ip',
          mode: macAddress === bridgeMacAddress ? 'ios-arp-mode-interface' : 'ios-arp-mode-dynamic',
          hwtype: 'ios-snpa-type-ieee48',
          hardware: formatMacAddress(macAddress),
          time: formatDateTime(state.getCurrentTime() - ageSeconds * 1000),
        }));
      return {
        vrf: formatVrfName(vrfName),
        'arp-oper': entries,
        ...includeSince(state.definition, '17.6', { 'arp-entry': entries }),
      };
    }),
  };
}

function createIpv6NeighbourData(state: DeviceState): JsonObject {
  return {
    'nd6-info': listResolvedNeighbours(state, 'ipv6').map((neighbour) => ({
      'vrf-name': formatVrfName(neighbour.vrfName),
      'if-name': neighbour.interfaceName,
      ip: neighbour.ipAddress,
      'mac-address': formatMacAddress(neighbour.macAddress),
      state: 'ipv6-nd-reachable',
      'idle-timer': 0,
      uptime: neighbour.ageSeconds,
    })),
  };
}

export const addressTableModule: DeviceModule = {
  operationalData: {
    'Cisco-IOS-XE-matm-oper:matm-oper-data': createMacTables,
    'Cisco-IOS-XE-arp-oper:arp-data': createArpData,
    'Cisco-IOS-XE-ipv6-oper:ipv6-data': createIpv6NeighbourData,
  },
};
