import { indentLines } from '../shared/commandText';
import { planMode } from '../shared/nxos/planning';
import {
  AUTO_VALUE,
  type EvpnSettings,
  type Layer2Vni,
  type Replication,
  type TenantVrf,
  type VxlanConfig,
} from './schema';

export function formatReplicationLine(replication: Replication | null | undefined): string[] {
  if (!replication || replication.type === 'inherited') return [];
  return [
    replication.type === 'multicast'
      ? `mcast-group ${replication.group}`
      : `ingress-replication protocol ${replication.type}`,
  ];
}

export function formatPeerLines(replication: Replication | null | undefined): string[] {
  return replication?.type === 'static'
    ? replication.peerAddresses.map((address) => `peer-ip ${address}`)
    : [];
}

export function formatDistinguisherLine({ routeDistinguisher }: EvpnSettings): string[] {
  return routeDistinguisher ? [`rd ${routeDistinguisher}`] : [];
}

export function formatTargetLines({ importTargets, exportTargets }: EvpnSettings): string[] {
  return [
    ...importTargets.map((target) => `route-target import ${target}`),
    ...exportTargets.map((target) => `route-target export ${target}`),
  ];
}

/** A VRF prints an automatic target in both directions as one line. */
export function formatVrfTargetLines(evpn: EvpnSettings): string[] {
  const isAutomatic = evpn.importTargets.includes(AUTO_VALUE) && evpn.exportTargets.includes(AUTO_VALUE);
  const lines = isAutomatic
    ? [
        `route-target both ${AUTO_VALUE}`,
        ...formatTargetLines(evpn).filter((line) => !line.endsWith(AUTO_VALUE)),
      ]
    : formatTargetLines(evpn);
  return lines.map((line) => `${line} evpn`);
}

function formatLayer2Vni([vni, { vlanId, replication, evpn }]: [string, Layer2Vni]): string[] {
  return [
    `vni ${vni} l2`,
    ...indentLines([
      ...(vlanId ? [`vlan ${vlanId}`] : []),
      ...formatReplicationLine(replication),
      ...indentLines(formatPeerLines(replication)),
      ...formatDistinguisherLine(evpn),
      ...formatTargetLines(evpn),
    ]),
  ];
}

function formatVrf([vrfName, { layer3Vni, evpn }]: [string, TenantVrf]): string[] {
  return [
    `vrf ${vrfName}`,
    ...indentLines([
      ...(layer3Vni ? [`vni ${layer3Vni.vni}`] : []),
      ...(layer3Vni?.vlanId ? [`vlan ${layer3Vni.vlanId}`] : []),
      ...formatDistinguisherLine(evpn),
      ...formatVrfTargetLines(evpn),
    ]),
  ];
}

/** Both platforms spread one VNI over three or four blocks, so this outline groups its settings instead. */
export function formatVxlanConfig({ endpoints, layer2Vnis, vrfs }: VxlanConfig): string[] {
  return [
    ...Object.entries(endpoints).flatMap(([name, { sourceInterfaceName, usesEvpn, isEnabled }]) =>
      planMode(`interface ${name}`, [
        ...(sourceInterfaceName ? [`source-interface ${sourceInterfaceName}`] : []),
        ...(usesEvpn ? ['host-reachability protocol bgp'] : []),
        isEnabled ? 'no shutdown' : 'shutdown',
      ]),
    ),
    ...Object.entries(layer2Vnis).flatMap(formatLayer2Vni),
    ...Object.entries(vrfs).flatMap(formatVrf),
  ];
}
