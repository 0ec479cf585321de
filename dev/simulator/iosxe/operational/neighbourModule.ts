import { abbreviateInterfaceName } from '../../../../src/lib/model/interfaceName';
import { hashText } from '../../counters';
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
const MAX_LLDP_DEVICE_ID_LENGTH = 20;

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
  const advertisements = neighbours.map(({ port, neighbour }) => ({
    ...neighbour,
    localName: port.name,
    chassisId: `0000.5e00.53${hashText(neighbour.deviceName).toString(16).slice(-2)}`,
    // IOS advertises its short port name and NX-OS its long one.
    portId: neighbour.interfaceName.includes('Gig')
      ? abbreviateInterfaceName(neighbour.interfaceName)
      : neighbour.interfaceName,
    capabilities: Object.fromEntries(CAPABILITIES[neighbour.kind].lldp.map((name) => [name, [null]])),
  }));
  return {
    'lldp-entry': advertisements.map(({ deviceName, localName, portId, capabilities }) => ({
      'device-id': deviceName.slice(0, MAX_LLDP_DEVICE_ID_LENGTH),
      'local-interface': abbreviateInterfaceName(localName),
      'connecting-interface': portId,
      ttl: 120,
      capabilities,
    })),
    'lldp-intf-details': advertisements.map(
      ({ localName, chassisId, portId, capabilities, ...neighbour }) => ({
        'if-name': localName,
        isenabled: true,
        'lldp-neighbor-details': [
          {
            identifier: chassisId + portId,
            'chassis-id': chassisId,
            'chassis-id-type': 'chassis-mac',
            'port-id': portId,
            'port-id-type': 'port-ifname',
            'port-desc': neighbour.interfaceName,
            'system-name': neighbour.deviceName,
            'system-desc': neighbour.model ?? '',
            'time-remaining': 93,
            'mgmt-addrs': [
              {
                'mgmt-addr': neighbour.managementAddress ?? 'Not Advertised',
                'mgmt-addr-type': neighbour.managementAddress ? 'mgmt-ip' : 'mgmt-not-advertised',
              },
            ],
            'system-capabilities': capabilities,
            'enabled-capabilities': capabilities,
          },
        ],
      }),
    ),
  };
}

export const neighbourModule: DeviceModule = {
  operationalData: {
    'Cisco-IOS-XE-cdp-oper:cdp-neighbor-details': createCdpData,
    'Cisco-IOS-XE-lldp-oper:lldp-entries': createLldpData,
  },
};
