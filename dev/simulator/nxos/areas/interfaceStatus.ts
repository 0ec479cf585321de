import { abbreviateInterfaceName } from '../../../../src/lib/model/interfaceName';
import { getAddressFamily, splitIpPrefix } from '../../../../src/lib/model/ipAddress';
import type { CounterSample } from '../../counters';
import { getValue } from '../engine/configTree';
import { requireInterfaceNode } from '../engine/interfaceNodes';
import type { NxosModule } from '../engine/NxosModule';
import { createTable, formatElapsedTime } from '../formatting';
import { readInterfaceStates, type InterfaceState } from '../interfaceStates';
import type { NxosState } from '../NxosState';

const HARDWARE_NAMES: Record<string, string> = {
  Ethernet: '100/1000/10000/25000 Ethernet',
  mgmt: 'GigabitEthernet',
  'port-channel': 'Port-Channel',
  loopback: 'Loopback',
};

/** Returns every interface when `name` is empty. */
export function selectInterfaces(state: NxosState, name: string): InterfaceState[] {
  const selectedNode = name ? requireInterfaceNode(state.config, name) : null;
  return readInterfaceStates(state).filter(({ node }) => !selectedNode || node === selectedNode);
}

export function formatUpOrDown(isUp: boolean): string {
  return isUp ? 'up' : 'down';
}

function formatSpeed(speedMbps: number | null | undefined): string {
  if (!speedMbps) return 'auto-speed';
  return speedMbps > 1000 ? `${speedMbps / 1000} Gb/s` : `${speedMbps} Mb/s`;
}

function getPrimaryAddress({ addresses }: InterfaceState) {
  const prefix = addresses.find((address) => getAddressFamily(address) === 'ipv4');
  return prefix ? splitIpPrefix(prefix) : undefined;
}

function createSviRow(state: NxosState, port: InterfaceState, counters: CounterSample): object {
  const primaryAddress = getPrimaryAddress(port);
  return {
    interface: port.name,
    svi_admin_state: formatUpOrDown(port.isAdminUp),
    svi_rsn_desc: port.downReason ?? undefined,
    svi_line_proto: formatUpOrDown(port.isUp),
    svi_mac: state.definition.bridgeMacAddress,
    svi_desc: getValue(port.node, 'description'),
    svi_ip_addr: primaryAddress?.address,
    svi_ip_mask: primaryAddress?.length.toString(),
    svi_mtu: getValue(port.node, 'mtu') ?? '1500',
    svi_bw: '1000000',
    svi_ucast_pkts_in: String(counters.inPackets),
    svi_ucast_bytes_in: String(counters.inOctets),
    svi_ucast_pkts_out: String(counters.outPackets),
    svi_ucast_bytes_out: String(counters.outOctets),
  };
}

function createCounterFields(type: string, counters: CounterSample): object {
  const inUnicastPackets = counters.inPackets - counters.inMulticastPackets - counters.inBroadcastPackets;
  const outUnicastPackets = counters.outPackets - counters.outMulticastPackets - counters.outBroadcastPackets;
  if (type === 'loopback') {
    return {
      loop_in_pkts: counters.inPackets,
      loop_in_bytes: String(counters.inOctets),
      loop_in_errors: '0',
      loop_out_pkts: String(counters.outPackets),
      loop_out_bytes: String(counters.outOctets),
      loop_out_errors: '0',
    };
  }
  if (type === 'mgmt') {
    return {
      vdc_lvl_in_avg_bits: counters.inBitsPerSecond,
      vdc_lvl_out_avg_bits: String(counters.outBitsPerSecond),
      vdc_lvl_in_pkts: counters.inPackets,
      vdc_lvl_in_ucast: String(inUnicastPackets),
      vdc_lvl_in_mcast: String(counters.inMulticastPackets),
      vdc_lvl_in_bcast: String(counters.inBroadcastPackets),
      vdc_lvl_in_bytes: String(counters.inOctets),
      vdc_lvl_out_pkts: String(counters.outPackets),
      vdc_lvl_out_bytes: String(counters.outOctets),
    };
  }
  return {
    eth_load_interval1_rx: 30,
    eth_inrate1_bits: String(counters.inBitsPerSecond),
    eth_load_interval1_tx: '30',
    eth_outrate1_bits: String(counters.outBitsPerSecond),
    eth_inucast: inUnicastPackets,
    eth_inmcast: counters.inMulticastPackets,
    eth_inbcast: counters.inBroadcastPackets,
    eth_inpkts: counters.inPackets,
    eth_inbytes: counters.inOctets,
    eth_runts: 0,
    eth_giants: 0,
    eth_crc: String(counters.crcErrors),
    eth_inerr: String(counters.crcErrors),
    eth_indiscard: '0',
    eth_outucast: outUnicastPackets,
    eth_outmcast: counters.outMulticastPackets,
    eth_outbcast: counters.outBroadcastPackets,
    eth_outpkts: counters.outPackets,
    eth_outbytes: counters.outOctets,
    eth_outerr: '0',
    eth_coll: '0',
    eth_latecoll: '0',
    eth_outdiscard: '0',
  };
}

function createLinkFields(
  state: NxosState,
  { name, type, mode, isUp, link, speedMbps, members }: InterfaceState,
): object {
  if (type === 'loopback') return { eth_bw: 8_000_000 };
  const changedAt = state.linkHistory.get(name)?.changedAt;
  const lastFlap = changedAt ? formatElapsedTime(state.getCurrentTime() - changedAt) : 'never';
  const duplex = link?.isHalfDuplex ? 'half' : 'full';
  return {
    eth_bw: (speedMbps ?? 25_000) * 1000,
    eth_mode: mode === 'routed' ? undefined : mode,
    eth_duplex: isUp ? duplex : 'auto',
    // A port-channel reports the speed of one member, and their sum as its bandwidth.
    eth_speed: formatSpeed(members.find((member) => member.isUp)?.speedMbps ?? speedMbps),
    eth_members: members.map((member) => abbreviateInterfaceName(member.name)).join(', ') || undefined,
    eth_link_flapped: type === 'Ethernet' ? lastFlap : undefined,
  };
}

function createInterfaceRow(state: NxosState, port: InterfaceState): object {
  const counters = state.counters.readCounters(port.name, port.traffic);
  if (port.type === 'Vlan') return createSviRow(state, port, counters);
  const primaryAddress = getPrimaryAddress(port);
  return {
    interface: port.name,
    state: formatUpOrDown(port.isUp),
    state_rsn_desc: port.downReason ?? undefined,
    admin_state: formatUpOrDown(port.isAdminUp),
    eth_hw_desc: HARDWARE_NAMES[port.type],
    eth_hw_addr: port.type === 'loopback' ? undefined : state.definition.bridgeMacAddress,
    desc: getValue(port.node, 'description'),
    eth_ip_addr: primaryAddress?.address,
    eth_ip_mask: primaryAddress?.length,
    eth_mtu: getValue(port.node, 'mtu') ?? '1500',
    ...createLinkFields(state, port),
    ...createCounterFields(port.type, counters),
  };
}

export const interfaceStatusModule: NxosModule = {
  showCommands: [
    {
      pattern: /^show interface(?: ([a-z-]+ ?[\d/]+))?$/i,
      getJson: ({ state, values: [name] }) =>
        createTable(
          'interface',
          selectInterfaces(state, name).map((port) => createInterfaceRow(state, port)),
        ),
    },
  ],
};
