import { abbreviateInterfaceName } from '../../../../src/lib/model/interfaceName';
import { hasNode, type JsonObject } from '../datastore/json';
import type { DeviceModule } from '../DeviceModule';
import type { DeviceState } from '../state/DeviceState';
import { listInterfaces } from '../state/interfaceStates';

/** CDP's text ends with a space in the captures. */
const CAPABILITIES = {
  switch: { cdp: 'Router Switch IGMP ', lldp: ['bridge', 'router'] },
  router: { cdp: 'Router ', lldp: ['router'] },
  phone: { cdp: 'Host Phone Two-port Mac Relay ', lldp: ['bridge', 'telephone'] },
  accessPoint: { cdp: 'Trans-Bridge Source-Route-Bridge IGMP ', lldp: ['bridge', 'access-point'] },
  host: { cdp: 'Host ', lldp: ['station'] },
};

function listNeighbours(state: DeviceState, protocol: 'cdp' | 'lldp') {
  return listInterfaces(state).flatMap((port) => {
    const neighbour = port.link?.neighbour;
    return (port.isUp || port.isSuspended) && neighbour?.protocols.includes(protocol)
      ? { port, neighbour }
      : [];
  });
}

function createCdpData(state: DeviceState): JsonObject {
  return {
    'cdp-neighbor-detail': listNeighbours(state, 'cdp').map(({ port, neighbour }) => ({
      'device-id': 2000 + port.ifIndex,
      'device-name': neighbour.deviceName,
      'local-intf-name': port.name,
      'port-id': neighbour.interfaceName,
      capability: CAPABILITIES[neighbour.kind].cdp,
      'platform-name': neighbour.model?.replace(/^(?!cisco )/i, 'cisco ') ?? '',
      duplex: port.isHalfDuplex ? 'cdp-half-duplex' : 'cdp-full-duplex',
      'adv-version': 'cdp-advertised-v2',
      'native-vlan': neighbour.kind === 'switch' ? (port.switchport?.nativeVlanId ?? 0) : 0,
      'mgmt-address': neighbour.managementAddress,
    })),
  };
}

function createLldpData(state: DeviceState): JsonObject {
  const neighbours = hasNode(state.config, 'lldp/run') ? listNeighbours(state, 'lldp') : [];
  return {
    'lldp-entry': neighbours.map(({ port, neighbour }) => ({
      'device-id': neighbour.deviceName,
      'local-interface': abbreviateInterfaceName(port.name),
      // IOS advertises its short port name and NX-OS its long one.
      'connecting-interface': neighbour.interfaceName.includes('Gig')
        ? abbreviateInterfaceName(neighbour.interfaceName)
        : neighbour.interfaceName,
      ttl: 120,
      capabilities: Object.fromEntries(CAPABILITIES[neighbour.kind].lldp.map((name) => [name, [null]])),
    })),
  };
}

export const neighbourModule: DeviceModule = {
  operationalData: {
    'Cisco-IOS-XE-cdp-oper:cdp-neighbor-details': createCdpData,
    'Cisco-IOS-XE-lldp-oper:lldp-entries': createLldpData,
  },
};
