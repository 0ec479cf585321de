import type { InterfaceKind } from './interfaceName';

/** `down` is enabled without a link; `disabled` is administratively down. */
export type InterfaceStatus = 'up' | 'down' | 'disabled' | 'errDisabled';

export interface InterfaceCounters {
  /** null where the switch has no 64-bit octet counter; the switch's own rate applies then. */
  inOctets: bigint | null;
  outOctets: bigint | null;
  inErrors: bigint | null;
  outErrors: bigint | null;
  crcErrors: bigint | null;
  inDiscards: bigint | null;
  outDiscards: bigint | null;
  inBroadcasts: bigint | null;
}

/** Every interface name in the model is the platform's long form, as expandInterfaceName returns it. */
export interface SwitchInterface {
  name: string;
  kind: InterfaceKind;
  description: string | null;
  status: InterfaceStatus;
  /** Readable cause of a down or err-disabled status, such as `BPDU guard` or `No transceiver`. */
  statusReason: string | null;
  speedMbps: number | null;
  duplex: 'full' | 'half' | null;
  mtu: number | null;
  macAddress: string | null;
  secondsSinceLastFlap: number | null;
  counters: InterfaceCounters;
  /** The switch's own moving averages. */
  inBitsPerSecond: number | null;
  outBitsPerSecond: number | null;
}

export interface Switchport {
  interfaceName: string;
  mode: 'access' | 'trunk' | 'other';
  accessVlanId: number | null;
  voiceVlanId: number | null;
  nativeVlanId: number | null;
  /** A list for parseVlanList: `1-4094` for all, an empty string for none. */
  allowedVlans: string | null;
}

export interface IpInterface {
  interfaceName: string;
  vrfName: string;
  isUp: boolean | null;
  /** Primary address first. Each has a `/length` suffix where the switch reports one. */
  ipv4Addresses: string[];
  ipv6Addresses: string[];
}

export interface OpticalReading {
  value: number;
  lowAlarm: number | null;
  lowWarning: number | null;
  highWarning: number | null;
  highAlarm: number | null;
}

export interface Transceiver {
  interfaceName: string;
  type: string | null;
  vendor: string | null;
  partNumber: string | null;
  serial: string | null;
  temperatureCelsius: OpticalReading | null;
  /** Empty for a transceiver without diagnostics. */
  lanes: { receiveDbm: OpticalReading | null; transmitDbm: OpticalReading | null }[];
}

export interface PoePort {
  interfaceName: string;
  status: 'on' | 'off' | 'denied' | 'faulty';
  watts: number | null;
  powerClass: string | null;
  deviceName: string | null;
}

export interface PortChannelMember {
  interfaceName: string;
  state: 'bundled' | 'down' | 'suspended' | 'individual' | 'standby' | 'unknown';
}

export interface PortChannel {
  id: number;
  name: string;
  isUp: boolean | null;
  protocol: 'lacp' | 'pagp' | 'static' | null;
  members: PortChannelMember[];
}
