import { expandInterfaceName } from '../../../../src/lib/model/interfaceName';
import { formatSubnetMask, getAddressFamily, splitIpPrefix } from '../../../../src/lib/model/ipAddress';
import { getNumber, getText, type JsonObject } from '../datastore/json';
import { createInvalidValueError } from '../datastore/RestconfError';
import type { DeviceModule } from '../DeviceModule';
import { includeSince } from '../release';
import type { DeviceState } from '../state/DeviceState';
import { DEFAULT_VRF } from '../state/interfaceConfig';
import { listInterfaces, type InterfaceState } from '../state/interfaceStates';
import { clearInterfaceCounters } from '../state/linkEvents';
import { formatDateTime, formatMacAddress } from './leafValues';

const COUNTER32_MODULUS = 2 ** 32;
const INTERFACE_TYPES: Record<string, string> = {
  svi: 'iana-iftype-propvirtual',
  portChannel: 'iana-iftype-propvirtual',
  loopback: 'iana-iftype-sw-loopback',
};
const ERROR_REASONS = { bpduGuard: 'port-err-bpduguard', linkFlap: 'port-err-link-flap' };

function createStatistics(state: DeviceState, { name, traffic }: InterfaceState): JsonObject {
  const sample = state.counters.readCounters(name, traffic);
  const bitsPerPacket = sample.inPackets > 0 ? (sample.inOctets * 8) / sample.inPackets : Infinity;
  return {
    'discontinuity-time': formatDateTime(state.counterClearTimes.get(name) ?? state.bootTime),
    'in-octets': String(sample.inOctets),
    'in-unicast-pkts': String(sample.inPackets - sample.inBroadcastPackets - sample.inMulticastPackets),
    'in-broadcast-pkts': String(sample.inBroadcastPackets),
    'in-multicast-pkts': String(sample.inMulticastPackets),
    'in-discards': 0,
    'in-errors': sample.crcErrors % COUNTER32_MODULUS,
    'in-unknown-protos': 0,
    'out-octets': sample.outOctets % COUNTER32_MODULUS,
    'out-unicast-pkts': String(sample.outPackets - sample.outBroadcastPackets - sample.outMulticastPackets),
    'out-broadcast-pkts': String(sample.outBroadcastPackets),
    'out-multicast-pkts': String(sample.outMulticastPackets),
    'out-discards': '0',
    'out-errors': '0',
    'rx-pps': (sample.inBitsPerSecond / bitsPerPacket).toFixed(0),
    'rx-kbps': (sample.inBitsPerSecond / 1000).toFixed(0),
    'tx-pps': (sample.outBitsPerSecond / bitsPerPacket).toFixed(0),
    'tx-kbps': (sample.outBitsPerSecond / 1000).toFixed(0),
    'num-flaps': String(state.linkChanges.get(name)?.flapCount ?? 0),
    'in-crc-errors': String(sample.crcErrors),
    ...includeSince(state.definition, '17.1', {
      'in-discards-64': '0',
      'in-errors-64': String(sample.crcErrors),
      'in-unknown-protos-64': '0',
      'out-octets-64': String(sample.outOctets),
    }),
  };
}

/** Captures report `auto-negotiate` as false on every port that is up. */
function createEthernetState({ isUp, isHalfDuplex, speedMbps }: InterfaceState): JsonObject {
  const duplex = isHalfDuplex ? 'half-duplex' : 'full-duplex';
  const speed = speedMbps % 1000 === 0 ? `speed-${speedMbps / 1000}gb` : `speed-${speedMbps}mb`;
  return {
    'negotiated-duplex-mode': isUp ? duplex : 'auto-duplex',
    'negotiated-port-speed': isUp ? speed : 'speed-auto',
    'auto-negotiate': !isUp,
    'enable-flow-control': false,
  };
}

function createInterfaceEntry(state: DeviceState, port: InterfaceState): JsonObject {
  const { name, kind, config, isShutdown } = port;
  const addresses = port.addresses.map(splitIpPrefix);
  const ipv4Address = addresses.find(({ address }) => getAddressFamily(address) === 'ipv4');
  const errorCause = state.errDisabledNames.has(name) ? port.link?.errDisabledCause : undefined;
  const downStatus = isShutdown ? 'if-oper-state-no-pass' : 'if-oper-state-lower-layer-down';
  return {
    name,
    'interface-type': INTERFACE_TYPES[kind] ?? 'iana-iftype-ethernet-csmacd',
    'admin-status': isShutdown ? 'if-state-down' : 'if-state-up',
    'oper-status': port.isUp ? 'if-oper-state-ready' : downStatus,
    'last-change': formatDateTime(state.linkChanges.get(name)?.changedAt ?? state.bootTime),
    'if-index': port.ifIndex,
    'phys-address': formatMacAddress(state.definition.bridgeMacAddress),
    speed: String(port.speedMbps * 1e6),
    statistics: createStatistics(state, port),
    vrf: port.vrfName === DEFAULT_VRF ? '' : port.vrfName,
    ipv4: ipv4Address?.address ?? '0.0.0.0',
    'ipv4-subnet-mask': ipv4Address ? formatSubnetMask(ipv4Address.length) : '0.0.0.0',
    description: config.description ?? '',
    mtu: getNumber(config, 'mtu') ?? 1500,
    'input-security-acl': getText(config, 'ip/access-group/in/acl/acl-name') ?? '',
    'output-security-acl': getText(config, 'ip/access-group/out/acl/acl-name') ?? '',
    'ipv6-addrs': addresses.flatMap(({ address }) => (getAddressFamily(address) === 'ipv6' ? address : [])),
    ...includeSince(state.definition, '17.1', {
      'intf-ext-state-support': [null],
      'intf-ext-state': {
        'error-type': errorCause ? 'port-error-disable' : 'port-error-none',
        'port-error-reason': errorCause ? ERROR_REASONS[errorCause] : 'port-err-none',
      },
    }),
    'ether-state': kind === 'physical' || kind === 'management' ? createEthernetState(port) : undefined,
  };
}

export const interfaceStateModule: DeviceModule = {
  operationalData: {
    'Cisco-IOS-XE-interfaces-oper:interfaces': (state) => ({
      interface: listInterfaces(state).map((port) => createInterfaceEntry(state, port)),
    }),
  },

  rpcs: {
    'Cisco-IOS-XE-rpc:clear': {
      getRequestKind: () => 'action',
      /** `count` is `clear counters`; an empty string selects every interface. */
      invokeRpc(state, input) {
        const count = getText(input, 'count');
        const interfaceName = count ? expandInterfaceName(count, 'iosxe') : undefined;
        if (count === undefined || (interfaceName && !state.interfaces.has(interfaceName))) {
          throw createInvalidValueError("inconsistent value: % Invalid input detected at '^' marker.");
        }
        clearInterfaceCounters(state, interfaceName);
        return { result: 'RPC request successful' };
      },
    },
  },
};
