import type { Platform } from '../../src/lib/model/platform';

/**
 * A switch's hardware, cabling and initial configuration. Each platform builds its running configuration
 * from this once, and derives operational replies from that configuration and the cabling.
 */
export interface SwitchDefinition {
  name: string;
  site: string;
  /** A label only; no socket is opened to it. */
  host: string;
  platform: Platform;
  model: string;
  osVersion: string;
  serial: string;
  uptimeSeconds: number;
  cpuPercent: number;
  memoryPercent: number;
  vlans: { id: number; name: string }[];
  /** Physical ports, the management port, port-channels, SVIs and loopbacks. */
  interfaces: InterfaceDefinition[];
  /** An entry is reported while its interface is up and carries its VLAN. */
  macEntries: { macAddress: string; vlanId: number; interfaceName: string }[];
  /** IPv4 and IPv6. The VRF is the interface's. */
  arpEntries: { ipAddress: string; macAddress: string; interfaceName: string }[];
  /** Static routes become configuration. Connected and local routes are derived from interface addresses. */
  routes: { vrfName: string; prefix: string; protocol: 'static' | 'ospf' | 'bgp'; nextHops: string[] }[];
  /** Absent on the root bridge. */
  stpRoot?: { macAddress: string; priority: number; interfaceName: string };
  stpPriority?: number;
  bridgeMacAddress: string;
  vpc?: { domainId: number; role: 'primary' | 'secondary'; peerAddress: string; peerLinkName: string };
  /** IOS-XE only; defaults to transparent. */
  vtpMode?: 'server' | 'client' | 'transparent' | 'off';
  hasFailedFan?: boolean;
  hasUnpoweredSupply?: boolean;
}

export interface InterfaceDefinition {
  /** The platform's long name. */
  name: string;
  description?: string;
  isShutdown?: boolean;
  switchport?:
    | { mode: 'access'; vlanId: number; voiceVlanId?: number }
    | { mode: 'trunk'; allowedVlans?: string; nativeVlanId?: number };
  channelGroupId?: number;
  vpcId?: number;
  vrfName?: string;
  /** IPv4 and IPv6, each with its prefix length. */
  addresses?: string[];
  /** What is plugged in. A physical port without it is down. */
  link?: LinkDefinition;
}

export interface LinkDefinition {
  speedMbps: number;
  isHalfDuplex?: boolean;
  /** Means; the actual rates vary smoothly around them. */
  inBitsPerSecond: number;
  outBitsPerSecond: number;
  crcErrorsPerSecond?: number;
  /** The port starts err-disabled, until it is shut down and enabled again. */
  errDisabledCause?: 'bpduGuard' | 'linkFlap';
  isStpBlocked?: boolean;
  /** Present on an optical link. */
  receiveDbm?: number;
  poeWatts?: number;
  neighbour?: {
    deviceName: string;
    interfaceName: string;
    kind: 'switch' | 'router' | 'phone' | 'accessPoint' | 'host';
    protocols: ('lldp' | 'cdp')[];
    model?: string;
    managementAddress?: string;
  };
}
