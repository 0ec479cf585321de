import { abbreviateInterfaceName } from '../../../../src/lib/model/interfaceName';
import { hashText } from '../../counters';
import type { LinkDefinition } from '../../SwitchDefinition';
import { createMacAddress } from '../../topology/builders';
import type { NxosModule } from '../engine/NxosModule';
import { createTable } from '../formatting';
import { readInterfaceStates } from '../interfaceStates';
import type { NxosState } from '../NxosState';

type Neighbour = NonNullable<LinkDefinition['neighbour']> & { localName: string };

const CAPABILITIES = {
  switch: { lldp: 'B, R', cdp: ['router', 'switch', 'IGMP_cnd_filtering'] },
  router: { lldp: 'R', cdp: 'router' },
  phone: { lldp: 'B, T', cdp: ['host', 'phone'] },
  accessPoint: { lldp: 'B, W', cdp: 'trans-bridge' },
  host: { lldp: 'S', cdp: 'host' },
};

function listNeighbours(state: NxosState, protocol: 'lldp' | 'cdp'): Neighbour[] {
  return readInterfaceStates(state).flatMap(({ name, isUp, link }) =>
    isUp && link?.neighbour?.protocols.includes(protocol) ? [{ ...link.neighbour, localName: name }] : [],
  );
}

function createLldpRow({
  deviceName,
  interfaceName,
  localName,
  kind,
  model,
  managementAddress,
}: Neighbour): object {
  return {
    chassis_type: 'Mac Address',
    chassis_id: createMacAddress(hashText(deviceName) % 256),
    port_type: 'Interface Name',
    port_id: interfaceName,
    l_port_id: abbreviateInterfaceName(localName),
    port_desc: 'null',
    sys_name: deviceName,
    sys_desc: model ?? 'null',
    ttl: 105,
    system_capability: CAPABILITIES[kind].lldp,
    enabled_capability: CAPABILITIES[kind].lldp,
    mgmt_addr_type: managementAddress ? 'IPV4' : 'Address not advertised',
    mgmt_addr: managementAddress ?? 'not advertised',
  };
}

function createCdpRow({
  deviceName,
  interfaceName,
  localName,
  kind,
  model,
  managementAddress,
}: Neighbour): object {
  return {
    device_id: deviceName,
    sysname: deviceName,
    v4addr: managementAddress,
    platform_id: model,
    capability: CAPABILITIES[kind].cdp,
    intf_id: localName,
    port_id: interfaceName,
    ttl: 137,
    version_no: 'v2',
    duplexmode: 'full',
    v4mgmtaddr: managementAddress,
  };
}

export const neighboursModule: NxosModule = {
  features: [{ name: 'lldp' }],
  showCommands: [
    {
      pattern: /^show lldp neighbors detail$/,
      feature: 'lldp',
      getJson({ state }) {
        const rows = listNeighbours(state, 'lldp').map(createLldpRow);
        return { neigh_hdr: 'neigh_hdr', ...createTable('nbor_detail', rows), neigh_count: rows.length };
      },
    },
    {
      pattern: /^show cdp neighbors detail$/,
      getJson: ({ state }) =>
        createTable('cdp_neighbor_detail_info', listNeighbours(state, 'cdp').map(createCdpRow)),
    },
  ],
  createInitialConfig: () => ['feature lldp'],
};
